import type { CountedSurvey } from '../domain/findings';
import { sumOf } from '../domain/numbers';
import type { Project } from '../domain/project';
import { startsSegment, type TrackFix } from '../domain/track';
import type { FieldData } from '../formats/fieldData';
import type { Database } from '../store/database';
import { streamFixes, streamPoints } from '../store/exportRows';
import { flights, tallies, weather } from '../store/schema';
import { loadSurveysInScope } from '../store/scope';
import { loadSite } from '../store/site';
import { loadFlightBands, streamWatchRecords } from '../store/watchRecords';

/** For progress, a track weighs as much as this many records. */
const TRACK_WEIGHT = 50;

export const recordsIn = (surveys: readonly CountedSurvey[]): number =>
  sumOf(surveys, ({ pointCount, flightCount }) => pointCount + flightCount);

/** What `step` is told in all when every record and track is read once. */
export const weightOf = (surveys: readonly CountedSurvey[]): number =>
  recordsIn(surveys) + TRACK_WEIGHT * surveys.filter(({ kind }) => kind === 'transect').length;

/** Nothing long is read until a writer asks for it. `step` is awaited with the weight of each batch. */
export async function openFieldData(
  db: Database,
  project: Project,
  surveyId: string | undefined,
  step: (weight: number) => Promise<void>,
): Promise<FieldData> {
  const scope = { projectId: project.id, surveyId };

  async function* paced<Row>(batches: AsyncIterable<Row[]>, rowWeight: number): AsyncGenerator<Row[]> {
    for await (const batch of batches) {
      await step(batch.length * rowWeight);
      yield batch;
    }
  }

  async function track(survey: CountedSurvey): Promise<TrackFix[][]> {
    if (survey.kind === 'watch') return [];
    const segments: TrackFix[][] = [];
    let segment: TrackFix[] = [];
    for await (const fixes of paced(streamFixes(db, survey), 0))
      fixes.forEach((fix) => {
        if (startsSegment(segment[segment.length - 1], fix)) segments.push((segment = []));
        segment.push(fix);
      });
    await step(TRACK_WEIGHT);
    return segments.filter(({ length }) => length > 1);
  }

  return {
    project,
    site: await loadSite(db, project.id),
    surveys: await loadSurveysInScope(db, scope),
    flightBands: await loadFlightBands(db, scope),
    points: ({ id, pointCount }) => (pointCount > 0 ? paced(streamPoints(db, id), 1) : []),
    track,
    flights: () => paced(streamWatchRecords(db, flights, scope), 1),
    tallies: () => paced(streamWatchRecords(db, tallies, scope), 0),
    weather: () => paced(streamWatchRecords(db, weather, scope), 0),
  };
}
