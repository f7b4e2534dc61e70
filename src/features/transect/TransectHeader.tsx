import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { effortMs, stateOf, type TimedSurvey } from '../../domain/survey';
import { formatElapsed, MINUTE_MS } from '../../domain/time';
import { fixWarning, type Fix } from '../../domain/track';
import { now } from '../../platform/device';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useCurrentFix } from '../location';

interface FigureProps {
  value: string;
  label: string;
  alarming?: boolean;
}

/** The age of the last fix is the only true sign that tracking is alive. */
function gpsFigure(fix: Fix | null, nowMs: number): FigureProps {
  if (!fix) return { value: 'No fix', label: 'GPS', alarming: true };
  const warning = fixWarning(fix, nowMs);
  const ageMs = nowMs - fix.at;
  if (warning === 'stale') {
    return {
      value: 'No fix',
      label:
        ageMs < MINUTE_MS ? `for ${Math.floor(ageMs / 1000)} s` : `for ${Math.floor(ageMs / MINUTE_MS)} min`,
      alarming: true,
    };
  }
  return {
    value: `±${Math.round(fix.accuracyM)} m`,
    label: warning ? 'poor GPS' : 'GPS',
    alarming: warning !== null,
  };
}

function Figure({ value, label, alarming }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant="figure" tone={alarming ? 'danger' : 'ink'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function TransectHeader({
  survey,
  pointCount,
  onList,
}: {
  survey: TimedSurvey;
  pointCount: number;
  onList: () => void;
}): ReactElement {
  const fix = useCurrentFix();
  const [nowMs, setNowMs] = useState(() => now().at);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(now().at), 1000);
    return () => clearInterval(timer);
  }, []);
  const paused = stateOf(survey) === 'paused';
  const points = pointCount === 1 ? 'point' : 'points';

  return (
    <View style={styles.row}>
      <Figure value={formatElapsed(effortMs(survey.periods, nowMs))} label={paused ? 'paused' : 'elapsed'} />
      <Figure {...(paused ? { value: 'Off', label: 'GPS' } : gpsFigure(fix, nowMs))} />
      <Touchable label={`${pointCount} ${points}`} onPress={onList} style={styles.figure}>
        <Figure value={String(pointCount)} label={points} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: 356,
    marginRight: 'auto',
    paddingRight: 8,
  },
  figure: { alignItems: 'center', justifyContent: 'center' },
});
