import { useMemo, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import type { Zone } from '../domain/bands';
import { wrapPosition, type Position } from '../domain/geo';
import { project, unproject, worldPx, type Camera } from '../domain/mercator';
import { roundTo } from '../domain/numbers';
import { flightFeatures, pointFeatures } from './features';
import { FittedMap } from './FittedMap';

interface Props extends Pick<ComponentProps<typeof FittedMap>, 'scene' | 'focus' | 'data'> {
  line: Position[];
  zone: Zone | null;
  /** Otherwise a finger moves the map. */
  drawing: boolean;
  /** One tap, or one drag. */
  onStroke: (positions: Position[]) => void;
}

/** A drag adds a point each time it has gone this far. */
const STEP_PX = 10;

/** A map to draw on. Touches are placed from its own camera, since a phone's map would answer too late. */
export function LineCanvas({ line, zone, drawing, onStroke, data, ...map }: Props): ReactElement {
  const [camera, setCamera] = useState<Camera>();
  const [shown, setShown] = useState<Position[]>([]);
  const size = useRef({ width: 0, height: 0 });
  const stroke = useRef({ positions: [] as Position[], x: 0, y: 0 });
  const pinched = useRef(false);

  function follow({ nativeEvent: { locationX: x, locationY: y, touches } }: GestureResponderEvent): boolean {
    // Two fingers are a try at zooming, and no part of the line.
    pinched.current ||= touches.length > 1;
    if (pinched.current) return true;
    const { positions, ...last } = stroke.current;
    if (!camera || (positions.length > 0 && Math.hypot(x - last.x, y - last.y) < STEP_PX)) return true;
    const [midX, midY] = project(camera.centre);
    const scale = worldPx(camera.zoom);
    const { lat, lon } = wrapPosition(
      unproject(midX + (x - size.current.width / 2) / scale, midY + (y - size.current.height / 2) / scale),
    );
    stroke.current = { positions: [...positions, { lat: roundTo(lat, 6), lon: roundTo(lon, 6) }], x, y };
    setShown(stroke.current.positions);
    return true;
  }

  function lift(): void {
    if (stroke.current.positions.length > 0 && !pinched.current) onStroke(stroke.current.positions);
    pinched.current = false;
    stroke.current.positions = [];
    setShown([]);
  }

  const drawn = useMemo(() => {
    const whole = [...line, ...shown];
    const start = whole.slice(0, 1).map((position) => ({ ...position, id: '', zone, directionDeg: null }));
    return {
      ...data,
      drawing: flightFeatures([{ id: '', line: whole, zone }]),
      points: pointFeatures(start),
    };
  }, [data, line, shown, zone]);

  return (
    <FittedMap {...map} data={drawn} onSettle={setCamera}>
      {drawing && (
        <View
          testID="drawing"
          onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={follow}
          onResponderMove={follow}
          onResponderRelease={lift}
          onResponderTerminate={lift}
          style={[StyleSheet.absoluteFill, NO_SCROLL]}
        />
      )}
    </FittedMap>
  );
}

const NO_SCROLL = { touchAction: 'none', userSelect: 'none' } as ViewStyle;
