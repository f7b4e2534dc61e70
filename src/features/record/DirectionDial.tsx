import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { compassPoint, formatDirection, snapDirection } from '../../domain/direction';
import { Hint, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useHeading } from '../location';

const SIZE = 136;
const MIDDLE = SIZE / 2;
/** A touch this near the middle has no direction worth the name. */
const DEAD_RADIUS = 8;
const TICKS = Array.from({ length: 16 }, (_, index) => index * 22.5);
const KEY_STEPS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

const turn = (deg: number): string => `rotate(${deg} ${MIDDLE} ${MIDDLE})`;

/** The direction of flight, by tap, drag or arrow keys. A blue mark shows where the phone points. */
export function DirectionDial({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (deg: number) => void;
}): ReactElement {
  const theme = useTheme();
  const headingDeg = useHeading();
  const step = (steps: number): void => onChange(snapDirection(value ?? 0, steps));

  function follow({ nativeEvent }: GestureResponderEvent): boolean {
    const [east, north] = [nativeEvent.locationX - MIDDLE, MIDDLE - nativeEvent.locationY];
    const deg = snapDirection((Math.atan2(east, north) * 180) / Math.PI);
    if (Math.hypot(east, north) > DEAD_RADIUS && deg !== value) onChange(deg);
    // Stops Android's scroll view from taking the drag.
    return true;
  }

  const keyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const steps = KEY_STEPS[event.key];
      if (!steps) return;
      event.preventDefault();
      step(steps);
    },
  };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label="Direction"
      aria-valuemin={0}
      aria-valuemax={359}
      aria-valuenow={value ?? 0}
      aria-valuetext={value === null ? 'not set' : formatDirection(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      {...keyboard}
      style={styles.dial}
    >
      <View style={styles.face}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE - 1} fill={theme.paper} stroke={theme.outline} />
          {TICKS.map((deg) => (
            <Line
              key={deg}
              x1={MIDDLE}
              x2={MIDDLE}
              y1={1}
              y2={7}
              stroke={theme.muted}
              transform={turn(deg)}
            />
          ))}
          {headingDeg !== null && (
            <Circle cx={MIDDLE} cy={6} r={5} fill="#1a73e8" transform={turn(headingDeg)} />
          )}
          {value !== null && (
            <Path d={`M${MIDDLE} 3l13 26h-26z`} fill={theme.action} transform={turn(value)} />
          )}
        </Svg>
        {CARDINALS.map(
          ([deg, position]) =>
            deg !== value && (
              <Text key={deg} variant="label" allowFontScaling={false} style={[styles.cardinal, position]}>
                {compassPoint(deg)}
              </Text>
            ),
        )}
        {value !== null && (
          <Text variant="title" allowFontScaling={false}>
            {compassPoint(value)}
          </Text>
        )}
        <Hint allowFontScaling={false}>{value === null ? 'flying to' : `${value}°`}</Hint>
      </View>
    </View>
  );
}

const CARDINALS = [
  [0, { top: 8 }],
  [90, { right: 11 }],
  [180, { bottom: 8 }],
  [270, { left: 10 }],
] as const;

const styles = StyleSheet.create({
  // Without touchAction a browser scrolls the sheet instead.
  dial: {
    width: SIZE,
    height: SIZE,
    borderRadius: MIDDLE,
    touchAction: 'none',
    userSelect: 'none',
  } as ViewStyle,
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  cardinal: { position: 'absolute' },
});
