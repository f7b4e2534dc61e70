import { newFlight } from '../../domain/flight';
import type { Project } from '../../domain/project';
import type { Random } from '../../domain/random';
import { watchName } from '../../domain/surveyForm';
import { tallyBlocks } from '../../domain/tally';
import { DAY_MS, HOUR_MS, type Moment } from '../../domain/time';
import { viewshedOf, type VantagePoint } from '../../domain/vantagePoint';
import type { Weather } from '../../domain/weather';
import type { WholeSurvey } from '../../store/example';
import { aFlock, SECONDARY, TARGETS } from './birds';
import { flown } from './flights';
import { aVisit, stretchOn, type Stretch } from './visit';

const WATCH_MIN = 180;
const BREAK_MIN = 30;

/** Twelve watches make the 36 hours, so the third vantage point falls short in the breeding season. */
const ROUNDS = [
  { firstDate: Date.UTC(2025, 3, 2), days: 150, watchesByPoint: [13, 13, 11] },
  { firstDate: Date.UTC(2025, 8, 3), days: 208, watchesByPoint: [13, 13, 13] },
];

/** By the local clock, from January. */
const LIGHT_FROM_H = [9, 8.5, 7, 7, 5.5, 4.5, 5, 6.5, 7.5, 8.5, 8.5, 9];
const LIGHT_UNTIL_H = [15.5, 16.5, 18, 20, 21, 22, 21.5, 20, 19, 16.5, 15.5, 15.5];
const TEMPERATURE_C = [1, 1, 3, 6, 9, 12, 14, 13, 11, 7, 4, 2];

/** One watch in three has a break halfway. */
function periodsOn(random: Random, date: number, month: number): Stretch[] {
  const [fromH = 0, untilH = 0] = [LIGHT_FROM_H[month], LIGHT_UNTIL_H[month]];
  const startMin = 5 * random.between(fromH * 12, untilH * 12 - (WATCH_MIN + BREAK_MIN) / 5);
  const halfMin = WATCH_MIN / 2;
  return random.below(3) > 0
    ? [stretchOn(date, startMin, WATCH_MIN)]
    : [stretchOn(date, startMin, halfMin), stretchOn(date, startMin + halfMin + BREAK_MIN, halfMin)];
}

const hoursOf = ({ startedAt, endedAt, startOffsetMin }: Stretch): Moment[] =>
  Array.from({ length: Math.ceil((endedAt - startedAt) / HOUR_MS) }, (_, hour) => ({
    at: startedAt + hour * HOUR_MS,
    offsetMin: startOffsetMin,
  }));

function weatherOf(random: Random, surveyId: string, periods: Stretch[], month: number): Weather[] {
  const windFrom = random.pick(['SW', 'SW', 'SW', 'W', 'W', 'S', 'NW', 'N', 'E'] as const);
  const [force, cloud] = [random.between(1, 4), random.between(1, 7)];
  const temperatureC = (TEMPERATURE_C[month] ?? 0) + random.between(-3, 3);
  return periods.flatMap(hoursOf).map((moment, index) => {
    const cloudOktas = cloud + random.between(-1, 1);
    const wet = cloudOktas > 5 && random() < 0.5;
    return {
      id: `${surveyId}-weather-${index}`,
      surveyId,
      ...moment,
      windFrom,
      windBeaufort: force + random.below(2),
      cloudOktas,
      rain: !wet ? 'none' : temperatureC < 1 ? 'snow' : random.pick(['drizzle', 'showers'] as const),
      visibilityKm: wet ? 5 : 5 * random.between(2, 5),
      temperatureC: temperatureC + random.below(2),
    };
  });
}

function aWatch(random: Random, project: Project, point: VantagePoint, date: number): WholeSurvey {
  const month = new Date(date).getUTCMonth();
  const periods = periodsOn(random, date, month);
  const id = `${point.id}-${new Date(date).toISOString().slice(0, 10)}`;
  const outlook = { from: point, ground: viewshedOf(point) };
  const blocks = tallyBlocks(periods, 0);
  return {
    survey: aVisit(project, periods, {
      id,
      kind: 'watch',
      name: watchName(point.name),
      observer: random.pick(['Observer A', 'Observer B']),
      vantagePointId: point.id,
      plannedMin: WATCH_MIN,
      targetSpecies: project.targetSpecies,
    }),
    // At most one starts in any five minutes, and it is over before the next five.
    flights: blocks.flatMap(({ at, offsetMin }, index) => {
      const target = TARGETS.find(
        ({ flightsPerWatch }) => random() * blocks.length < (flightsPerWatch[month] ?? 0),
      );
      if (!target) return [];
      const start = { at: at + random.below(100) * 1000, offsetMin };
      return flown(random, project, outlook, target, newFlight(`${id}-flight-${index}`, id, start));
    }),
    tallies: blocks
      .filter(() => random() < 0.05)
      .map((block, index) => ({
        id: `${id}-tally-${index}`,
        surveyId: id,
        ...block,
        ...aFlock(random, random.pick(SECONDARY)),
      })),
    weather: weatherOf(random, id, periods, month),
    observations: [],
    fixes: [],
  };
}

/** Spread evenly through each season, and never two on one day. */
export function* exampleWatches(
  random: Random,
  project: Project,
  points: VantagePoint[],
): Generator<WholeSurvey> {
  const taken = new Set<number>();
  for (const { firstDate, days, watchesByPoint } of ROUNDS) {
    for (const [index, point] of points.entries()) {
      const count = watchesByPoint[index] ?? 0;
      for (let visit = 0; visit < count; visit++) {
        let date = firstDate + (Math.floor((visit * days) / count) + random.below(5)) * DAY_MS;
        while (taken.has(date)) date += DAY_MS;
        taken.add(date);
        yield aWatch(random, project, point, date);
      }
    }
  }
}
