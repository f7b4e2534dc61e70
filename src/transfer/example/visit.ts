import { bandForHeight } from '../../domain/bands';
import type { ChosenBand } from '../../domain/draft';
import type { Project } from '../../domain/project';
import { bandChoices } from '../../domain/recordForm';
import { BLANK_SURVEY, finishedTiming, type Period, type Survey } from '../../domain/survey';
import { MINUTE_MS } from '../../domain/time';

const SUMMER_TIME_ENDS = Date.UTC(2025, 9, 26);

export type Visit = Omit<Survey, 'key'>;
export type Stretch = Period & { endedAt: number };

/** `date` is the UTC milliseconds of its midnight, and `startMin` is by the local clock. */
export function stretchOn(date: number, startMin: number, lengthMin: number): Stretch {
  const offsetMin = date < SUMMER_TIME_ENDS ? 60 : 0;
  const startedAt = date + (startMin - offsetMin) * MINUTE_MS;
  return {
    startedAt,
    startOffsetMin: offsetMin,
    endedAt: startedAt + lengthMin * MINUTE_MS,
    endOffsetMin: offsetMin,
  };
}

export function aVisit(
  project: Project,
  periods: Period[],
  details: Pick<Visit, 'id' | 'kind' | 'name' | 'observer'> & Partial<Visit>,
): Visit {
  return {
    projectId: project.id,
    status: 'finished',
    ...BLANK_SURVEY,
    updatedAt: project.updatedAt,
    ...finishedTiming(periods),
    ...details,
  };
}

export function bandAt({ bands }: Project, heightM: number): ChosenBand {
  const band = bandForHeight(bandChoices(bands), heightM);
  if (!band) throw new Error(`No band holds ${heightM} m.`);
  return band;
}
