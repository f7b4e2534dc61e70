import { groupBy } from '../domain/collections';
import type { CountedSurvey } from '../domain/findings';
import type { Flight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { sumOf } from '../domain/numbers';
import { pacerOf, type Progress } from '../domain/progress';
import { areaKm2, overlapOf, type Area } from '../domain/shapes';
import { analysisAreaOf, type AnalysisArea } from '../domain/site';
import { fromColumns, type SpeciesRef } from '../domain/species/ref';
import { effortMs } from '../domain/survey';
import type { Tally } from '../domain/tally';
import { dateOf } from '../domain/time';
import { EMPTY_TRACK, extendTrack } from '../domain/trackSummary';
import { viewshedOf, visibleKm2, type VantagePoint } from '../domain/vantagePoint';
import { clipperFor } from './clip';
import type { Evidence, Point } from './evidence';
import { countedSpans, isExcludedAt, overlapMs, type Span } from './spans';

/** What a vantage point sees of the analysis area. */
export interface View {
  point: VantagePoint;
  km2: number;
  shareOf: (line: readonly Position[]) => number;
}

export interface CountedFlight {
  flight: Flight;
  /** Of its time, within the watch and not excluded. */
  timeShare: number;
  /** Of its line, within the view. A flight with no line counts whole. */
  areaShare: number;
}

/** What counts of one survey on one date. */
export interface Stint {
  survey: CountedSurvey;
  /** A watch's. */
  view: View | undefined;
  /** The UTC milliseconds of the date's midnight. */
  date: number;
  /** Twelve times the year, plus the month from 0. */
  month: number;
  spans: Span[];
  seconds: number;
  /** Null for a watch, and for a transect with neither a track nor a typed length. */
  km: number | null;
  points: Point[];
  flights: CountedFlight[];
  tallies: Tally[];
}

/** The one account of what counts, from which every figure is drawn. */
export interface Ledger {
  evidence: Evidence;
  area: Area | null;
  views: View[];
  /** Oldest first. */
  stints: Stint[];
  /** By species id. */
  species: Map<string, SpeciesRef>;
}

function viewFrom(point: VantagePoint, area: Area | null): View {
  const viewshed = viewshedOf(point);
  const ground = area ? overlapOf(viewshed, area) : viewshed;
  // An arc's hidden ground is taken to be spread evenly over it.
  const km2 = visibleKm2(point.viewshed) * (area ? areaKm2(ground) / areaKm2(viewshed) || 0 : 1);
  return { point, km2, shareOf: clipperFor(ground) };
}

function lengthKm(survey: CountedSurvey, spans: Span[], { fixes }: Evidence): number | null {
  const { kind, typedLengthM, trackM, periods } = survey;
  if (kind === 'watch' || !(typedLengthM || trackM)) return null;
  if (typedLengthM) return ((typedLengthM / 1000) * overlapMs(spans)) / effortMs(periods, 0);
  const track = fixes.get(survey.id);
  const lengthM = track
    ? sumOf(
        spans,
        ({ fromMs, toMs }) =>
          track.filter(({ at }) => fromMs <= at && at <= toMs).reduce(extendTrack, EMPTY_TRACK).lengthM,
      )
    : trackM;
  return lengthM ? lengthM / 1000 : null;
}

function timeShareOf({ startedAt, endedAt }: Flight, spans: Span[]): number {
  const durationMs = Math.max(1, (endedAt ?? startedAt) - startedAt);
  const countedMs = overlapMs(spans, startedAt, startedAt + durationMs);
  // Typed times are whole seconds, and may overhang by less than one.
  return countedMs > 0 && durationMs - countedMs < 1000 ? 1 : countedMs / durationMs;
}

type Records = Pick<Evidence, 'points' | 'flights' | 'tallies'>;

function stintsOf(
  survey: CountedSurvey,
  view: View | undefined,
  records: Records,
  evidence: Evidence,
): Stint[] {
  const counted = countedSpans(survey);
  const stints = [...groupBy(counted, ({ date }) => date)].map(([date, spans]): Stint => ({
    survey,
    view,
    date,
    month: new Date(date).getUTCFullYear() * 12 + new Date(date).getUTCMonth(),
    spans,
    seconds: overlapMs(spans) / 1000,
    km: lengthKm(survey, spans, evidence),
    points: [],
    flights: [],
    tallies: [],
  }));
  function stintAt(at: number, offsetMin: number): Stint | undefined {
    if (stints.length < 2) return stints[0];
    return stints.find(({ date }) => date >= dateOf(at, offsetMin)) ?? stints.at(-1);
  }

  for (const point of records.points)
    if (!isExcludedAt(survey, point.observedAt))
      stintAt(point.observedAt, point.offsetMin)?.points.push(point);
  for (const tally of records.tallies)
    if (!isExcludedAt(survey, tally.at)) stintAt(tally.at, tally.offsetMin)?.tallies.push(tally);
  for (const flight of records.flights) {
    const timeShare = timeShareOf(flight, counted);
    if (timeShare === 0 || !flight.speciesId) continue;
    const areaShare = view && flight.line.length > 1 ? view.shareOf(flight.line) : 1;
    stintAt(flight.startedAt, flight.offsetMin)?.flights.push({ flight, timeShare, areaShare });
  }
  return stints;
}

export async function buildLedger(
  evidence: Evidence,
  choice: AnalysisArea | null,
  progress: Progress = {},
): Promise<Ledger> {
  const { site, surveys } = evidence;
  const area = analysisAreaOf(choice, site);
  const views = site.vantagePoints.map((point) => viewFrom(point, area));
  const bySurvey = <Item extends { surveyId: string }>(items: Item[]) =>
    groupBy(items, ({ surveyId }) => surveyId);
  const [points, flights, tallies] = [
    bySurvey(evidence.points),
    bySurvey(evidence.flights),
    bySurvey(evidence.tallies),
  ];

  const stints: Stint[] = [];
  const pacer = pacerOf(progress);
  pacer.total = surveys.length;
  for (const survey of surveys) {
    const { id, vantagePointId } = survey;
    const records = {
      points: points.get(id) ?? [],
      flights: flights.get(id) ?? [],
      tallies: tallies.get(id) ?? [],
    };
    stints.push(
      ...stintsOf(
        survey,
        views.find(({ point }) => point.id === vantagePointId),
        records,
        evidence,
      ),
    );
    await pacer.step(1);
  }

  const species = new Map<string, SpeciesRef>();
  for (const records of [evidence.flights, evidence.points, evidence.tallies])
    for (const record of records)
      if (!species.has(record.speciesId)) species.set(record.speciesId, fromColumns(record));
  species.delete('');
  return { evidence, area, views, stints: stints.sort((a, b) => a.date - b.date), species };
}
