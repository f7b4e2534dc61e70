import { byId, groupBy } from '../../domain/collections';
import { durationS, type Flight } from '../../domain/flight';
import { distanceM } from '../../domain/geo';
import { normaliseName } from '../../domain/species/ref';
import { isArc, type VantagePoint } from '../../domain/vantagePoint';
import type { Point } from '../evidence';
import type { Ledger } from '../ledger';
import { inSurvey, nameFlight, namePoint, type Finding, type Subject } from './subject';

/** One person saves a record twice in moments. Two people who see the same bird agree less well. */
const SAVED_TWICE = { ms: 10_000, m: 25 };
const SEEN_TWICE = { ms: 60_000, m: 100 };
const FLIGHTS_APART_S = 5;
/** Bounds the work where thousands of records share one time. */
const LOOK_BACK = 20;

/** Each item that repeats one shortly before it, with that one. They must be in time order. */
function repeats<Item>(
  items: readonly Item[],
  times: readonly number[],
  withinMs: number,
  isSame: (a: Item, b: Item) => boolean,
): [later: Item, earlier: Item][] {
  const found: [Item, Item][] = [];
  for (let index = 1; index < items.length; index++) {
    const sinceMs = (times[index] ?? 0) - withinMs;
    for (
      let back = index - 1;
      back >= 0 && index - back <= LOOK_BACK && (times[back] ?? 0) >= sinceMs;
      back--
    ) {
      if (!isSame(items[index] as Item, items[back] as Item)) continue;
      found.push([items[index] as Item, items[back] as Item]);
      break;
    }
  }
  return found;
}

function isSamePoint(a: Point, b: Point): boolean {
  if (a.count !== b.count) return false;
  if (a.surveyId !== b.surveyId) return distanceM(a, b) <= SEEN_TWICE.m;
  const alike = a.bandMinM === b.bandMinM && a.directionDeg === b.directionDeg && a.behaviour === b.behaviour;
  return alike && a.observedAt - b.observedAt <= SAVED_TWICE.ms && distanceM(a, b) <= SAVED_TWICE.m;
}

export function* duplicatePoints({ stints, evidence }: Ledger): Generator<Finding> {
  const surveys = byId(evidence.surveys);
  const counted = stints.flatMap(({ points }) => points);
  for (const points of groupBy(counted, (point) => point.speciesId).values()) {
    // By id too, so that every device doubts the same one of a pair.
    points.sort((a, b) => a.observedAt - b.observedAt || (a.id < b.id ? -1 : 1));
    const times = points.map((point) => point.observedAt);
    for (const [point, earlier] of repeats(points, times, SEEN_TWICE.ms, isSamePoint)) {
      const [survey, other] = [surveys.get(point.surveyId), surveys.get(earlier.surveyId)];
      const detail = `${namePoint(point)} ${survey === other ? 'was saved twice' : `is also in ${other?.name}`}`;
      if (survey) yield inSurvey('duplicate', survey, point.id, detail);
    }
  }
}

const isSameFlight = (a: Flight, b: Flight): boolean =>
  a.speciesId !== '' &&
  a.speciesId === b.speciesId &&
  a.count === b.count &&
  Math.abs(durationS(a) - durationS(b)) <= FLIGHTS_APART_S;

export function* duplicateFlights(subjects: readonly Subject[]): Generator<Finding> {
  for (const { survey, flights } of subjects) {
    const inOrder = [...flights].sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
    const times = inOrder.map((flight) => flight.startedAt);
    for (const [flight] of repeats(inOrder, times, FLIGHTS_APART_S * 1000, isSameFlight))
      yield inSurvey('duplicate', survey, flight.id, `${nameFlight(flight)} was timed twice`);
  }
}

const TWINS_WITHIN_M = 100;

/** Two watchers back to back are no twins. */
function faceApart({ viewshed: a }: VantagePoint, { viewshed: b }: VantagePoint): boolean {
  if (!isArc(a) || !isArc(b)) return false;
  const apartDeg = 180 - Math.abs(Math.abs(a.bearingDeg - b.bearingDeg) - 180);
  return apartDeg > Math.max(a.widthDeg, b.widthDeg) / 2;
}

export function* twinVantagePoints({ evidence: { site, surveys } }: Ledger): Generator<Finding> {
  const points = site.vantagePoints.map((point) => ({
    ...point,
    plainName: normaliseName(point.name).replace(/ /g, ''),
  }));
  for (const [index, point] of points.entries()) {
    for (const other of points.slice(0, index)) {
      const samePlace = distanceM(point, other) <= TWINS_WITHIN_M && !faceApart(point, other);
      if (!samePlace && point.plainName !== other.plainName) continue;
      const ids = [point.id, other.id].sort();
      yield {
        kind: 'twin',
        key: ids.join(':'),
        // Their first watch keeps the acceptance.
        survey: surveys.find(({ vantagePointId }) => ids.includes(vantagePointId ?? '')),
        heading: 'Site',
        detail: `${other.name} and ${point.name} have the same ${samePlace ? 'place' : 'name'}`,
        remedy: { in: 'vantagePoint', id: point.id },
      };
    }
  }
}
