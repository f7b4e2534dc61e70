import type { ReactElement } from 'react';

import { useNow } from '../../data/useNow';
import { effortMs, stateOf, type Survey } from '../../domain/survey';
import { formatElapsed, MINUTE_MS } from '../../domain/time';
import { fixWarning, type Fix } from '../../domain/track';
import { useCurrentFix } from '../location';
import { Figure, FigureRow, type FigureProps } from '../survey';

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

export function TransectHeader({
  survey,
  pointCount,
  onList,
}: {
  survey: Survey;
  pointCount: number;
  onList: () => void;
}): ReactElement {
  const fix = useCurrentFix();
  const nowMs = useNow();
  const paused = stateOf(survey) === 'paused';
  const points = pointCount === 1 ? 'point' : 'points';

  return (
    <FigureRow>
      <Figure value={formatElapsed(effortMs(survey.periods, nowMs))} label={paused ? 'paused' : 'elapsed'} />
      <Figure {...(paused ? { value: 'Off', label: 'GPS' } : gpsFigure(fix, nowMs))} />
      <Figure value={String(pointCount)} label={points} onPress={onList} />
    </FigureRow>
  );
}
