import { snapDirection } from '../../domain/direction';
import { bearingDeg, distanceM, positionAt, type Position } from '../../domain/geo';
import type { Observation } from '../../domain/observation';
import { placeAtFix, placeByHand } from '../../domain/place';
import type { Project } from '../../domain/project';
import type { Random } from '../../domain/random';
import { positionsOf } from '../../domain/shapes';
import type { SiteLayer } from '../../domain/site';
import { MINUTE_MS, MONTHS } from '../../domain/time';
import type { TrackFix } from '../../domain/track';
import type { WholeSurvey } from '../../store/example';
import { aFlock, aHeightM, SECONDARY, SMALL_BIRDS, TARGETS, type Habits } from './birds';
import { rounded } from './site';
import { aVisit, bandAt, stretchOn } from './visit';

/** From 0 for January 2025. */
const VISIT_MONTHS = [3, 4, 5, 6, 10, 13];
const STEP = { ms: 20_000, m: 18 };
/** Records are about this many steps apart, or a multiple of it. */
const STEPS_PER_RECORD = 9;

/** From waypoint to waypoint, straying as one does in heather. */
function walk(random: Random, [start, ...waypoints]: Position[]): Position[] {
  if (!start) return [];
  let [position, strayDeg] = [start, 0];
  const path = [position];
  for (const waypoint of waypoints) {
    while (distanceM(position, waypoint) > 2 * STEP.m) {
      strayDeg = 0.85 * strayDeg + random.between(-12, 12);
      position = rounded(positionAt(position, bearingDeg(position, waypoint) + strayDeg, STEP.m));
      path.push(position);
    }
  }
  return path;
}

function sighting(
  random: Random,
  project: Project,
  habits: Habits,
  fix: TrackFix,
): Omit<Observation, 'id' | 'surveyId' | 'offsetMin'> {
  const behaviour = random.pick(habits.behaviours);
  const heightM = aHeightM(random, habits);
  const band = behaviour === 'perched' ? null : bandAt(project, heightM);
  const { place, ...range } = SMALL_BIRDS.includes(habits)
    ? { place: placeAtFix(fix), distanceM: null }
    : placeByHand(rounded(positionAt(fix, random.below(360), random.between(60, 400))), fix);
  return {
    ...aFlock(random, habits),
    ...place,
    ...range,
    directionDeg: band && snapDirection(random.below(360)),
    bandId: band && band.id,
    bandLabel: band && band.label,
    bandMinM: band && band.minM,
    bandMaxM: band && band.maxM,
    heightM: band && random() < 0.3 ? heightM : null,
    behaviour,
    ageSex: '',
    notes: '',
    observedAt: fix.at,
    updatedAt: fix.at,
  };
}

function aTransect(
  random: Random,
  project: Project,
  route: SiteLayer['features'][number],
  date: number,
): WholeSurvey {
  const month = new Date(date).getUTCMonth();
  const path = walk(random, positionsOf(route.shape));
  const lengthMin = Math.ceil(((path.length - 1) * STEP.ms) / MINUTE_MS);
  const survey = aVisit(project, [stretchOn(date, random.between(9 * 60, 11 * 60), lengthMin)], {
    id: `${project.id}-transect-${new Date(date).toISOString().slice(0, 10)}`,
    kind: 'transect',
    name: `${route.name}, ${MONTHS[month]}`,
    observer: 'Observer C',
    route: route.name,
    weather: random.pick(['Dry and bright', 'Overcast', 'Light showers']),
    windDirDeg: random.pick([180, 225, 270]),
    windSpeedMs: random.between(2, 7),
  });
  const { id, startedAt, offsetMin } = survey;
  const fixes = path.map((position, step) => ({
    ...position,
    at: startedAt + step * STEP.ms,
    period: 1,
    accuracyM: random.between(3, 7),
  }));
  const inSeason = TARGETS.filter(({ flightsPerWatch }) => (flightsPerWatch[month] ?? 0) > 0.5);
  const about = [...SMALL_BIRDS, ...SMALL_BIRDS, ...SECONDARY, ...inSeason];
  const observations = fixes
    .filter((_, step) => step % STEPS_PER_RECORD === 1 && random() < 0.6)
    .map((fix, index) => ({
      id: `${id}-point-${index}`,
      surveyId: id,
      offsetMin,
      ...sighting(random, project, random.pick(about), fix),
    }));
  return { survey, fixes, observations, flights: [], tallies: [], weather: [] };
}

/** Each route is walked monthly in spring, and twice in winter. */
export function* exampleTransects(
  random: Random,
  project: Project,
  layers: SiteLayer[],
): Generator<WholeSurvey> {
  const routes = layers.flatMap(({ kind, features }) => (kind === 'route' ? features : []));
  for (const month of VISIT_MONTHS) {
    const day = random.between(8, 20);
    for (const [index, route] of routes.entries())
      yield aTransect(random, project, route, Date.UTC(2025, month, day + index));
  }
}
