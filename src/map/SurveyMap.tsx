import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../domain/geo';
import type { MapPoint } from '../domain/observation';
import type { Fix, TrackFix } from '../domain/track';
import { IconButton } from '../ui/Button';
import { space } from '../ui/theme';
import { NOTHING, pointFeatures, positionFeatures } from './features';
import { MapFrame, OVERVIEW } from './MapFrame';
import { fit } from '../domain/mercator';
import type { CanvasProps, Scene } from './types';
import { useTrackParts } from './useTrackParts';

interface Props {
  track: readonly TrackFix[];
  points: readonly MapPoint[];
  /** The map follows it until the user moves the map. */
  position?: Fix | null;
  /** Where to open when there is nothing else to show. */
  near?: Position | null;
  selectedId?: string | null;
  scene: Scene;
  insetBottom?: number;
  onPressFeature?: (id: string) => void;
  onLongPress?: (position: Position) => void;
}

const FIT_PX = 250;

export function SurveyMap({
  track,
  points,
  position = null,
  near,
  selectedId,
  ...frame
}: Props): ReactElement {
  function overview(): typeof OVERVIEW {
    return (
      fit(position ? [position] : [...track, ...points], FIT_PX) ??
      fit(frame.scene.extent, FIT_PX) ??
      fit(near ? [near] : [], FIT_PX) ??
      OVERVIEW
    );
  }

  const [start] = useState(overview);
  const [target, setTarget] = useState<CanvasProps['target']>(start);
  const [following, setFollowing] = useState(true);
  const [followed, setFollowed] = useState(position);

  if (position !== followed) {
    setFollowed(position);
    if (position && following) setTarget(followed ? { centre: position } : overview());
  }

  const data = {
    ...useTrackParts(track),
    position: useMemo(() => positionFeatures(position), [position]),
    points: useMemo(() => pointFeatures(points), [points]),
    selected: useMemo(
      () => (selectedId ? pointFeatures(points.filter(({ id }) => id === selectedId)) : NOTHING),
      [points, selectedId],
    ),
  };

  function recentre(): void {
    setFollowing(true);
    setTarget({ ...overview() });
  }

  function showSite(): void {
    setFollowing(false);
    setTarget(fit(frame.scene.extent, FIT_PX) ?? target);
  }

  return (
    <MapFrame {...frame} data={data} start={start} target={target} onUserMove={() => setFollowing(false)}>
      <View style={[styles.buttons, { bottom: (frame.insetBottom ?? 0) + 64 }]}>
        {!following && <IconButton raised icon="locate" label="Recentre" onPress={recentre} />}
        {frame.scene.extent.length > 0 && (
          <IconButton raised icon="site" label="Zoom to site" onPress={showSite} />
        )}
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', right: space.md, gap: space.sm } });
