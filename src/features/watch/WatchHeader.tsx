import type { ReactElement } from 'react';

import { useNow } from '../../data/useNow';
import { effortMs, stateOf, type Survey } from '../../domain/survey';
import { formatSixtieths, MINUTE_MS } from '../../domain/time';
import { Figure, FigureRow } from '../survey';

interface Props {
  survey: Survey;
  pointName: string;
  flightCount: number;
  onList: () => void;
}

export function WatchHeader({ survey, pointName, flightCount, onList }: Props): ReactElement {
  const minutes = effortMs(survey.periods, useNow()) / MINUTE_MS;
  const plannedMin = survey.plannedMin ?? 0;
  return (
    <FigureRow>
      <Figure
        value={formatSixtieths(minutes)}
        label={`of ${formatSixtieths(plannedMin)} h`}
        alarming={minutes >= plannedMin}
      />
      <Figure value={pointName} label={stateOf(survey) === 'paused' ? 'on a break' : 'watch'} />
      <Figure value={String(flightCount)} label={flightCount === 1 ? 'flight' : 'flights'} onPress={onList} />
    </FigureRow>
  );
}
