import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wrapPosition, type Position } from '../domain/geo';
import { Icon } from '../ui/Icon';
import { positionFeatures } from './features';
import { MapFrame, OVERVIEW } from './MapFrame';
import { fit } from './mercator';

interface Props {
  centre: Position | null;
  observer: Position | null;
  onlineTiles: boolean;
  onMove: (position: Position) => void;
}

/** A map that is dragged under a fixed cross, so that no finger hides the spot. */
export function PlacePicker({ centre, observer, onlineTiles, onMove }: Props): ReactElement {
  const [start] = useState(() => fit(centre ? [centre] : [], 1) ?? OVERVIEW);
  const data = useMemo(() => ({ position: positionFeatures(observer) }), [observer]);
  const moved = useRef(false);
  return (
    <MapFrame
      onlineTiles={onlineTiles}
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
