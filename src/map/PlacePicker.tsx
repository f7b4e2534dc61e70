import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scene } from './types';
import { wrapPosition, type Position } from '../domain/geo';
import { Icon } from '../ui/Icon';
import { positionFeatures } from './features';
import { MapFrame, OVERVIEW } from './MapFrame';
import { fit } from '../domain/mercator';

interface Props {
  centre: Position | null;
  observer: Position | null;
  scene: Scene;
  onMove: (position: Position) => void;
}

/** A map that is dragged under a fixed cross, so that no finger hides the spot. */
export function PlacePicker({ centre, observer, scene, onMove }: Props): ReactElement {
  const [start] = useState(() => fit(centre ? [centre] : scene.extent, 250) ?? OVERVIEW);
  const data = useMemo(() => ({ position: positionFeatures(observer) }), [observer]);
  const moved = useRef(false);
  return (
    <MapFrame
      scene={scene}
      data={data}
      start={start}
      target={start}
      onUserMove={() => (moved.current = true)}
      onSettle={(camera) => moved.current && onMove(wrapPosition(camera.centre))}
    >
      <View style={[StyleSheet.absoluteFill, styles.cross]}>
        <Icon name="locate" size={44} />
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  cross: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
