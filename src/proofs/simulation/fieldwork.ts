// What a team would put into the app about the birds of `sky.ts`: the site, the watches and the flights.
import type { Flight } from '../../domain/flight';
import type { Position } from '../../domain/geo';
import { birdInputsOf } from '../../domain/modelInputs';
import type { Area } from '../../domain/shapes';
import type { Site } from '../../domain/site';
import { toColumns } from '../../domain/species/ref';
import type { Survey } from '../../domain/survey';
import type { VantagePoint } from '../../domain/vantagePoint';
import { aFlight, aProject, aVantagePoint, aWatch } from '../../testing/fixtures';
import { LATITUDE_DEG, ROTOR, SPEED_MS, TURBINES, type Flock, type Leg, type Spell } from './sky';

const { PI, cos, max, min, round } = Math;

const M_PER_DEGREE = 111_195;
const onEarth = (x: number, y: number): Position => ({
  lat: LATITUDE_DEG + y / M_PER_DEGREE,
  lon: x / M_PER_DEGREE / cos((LATITUDE_DEG * PI) / 180),
});

type Box = Record<'west' | 'south' | 'east' | 'north', number>;

const isIn = ({ west, south, east, north }: Box, x: number, y: number): boolean =>
  west < x && x < east && south < y && y < north;

function polygonOf(...rings: Box[]): Area {
  const corners = ({ west, south, east, north }: Box): Position[] => [
    onEarth(west, south),
    onEarth(east, south),
    onEarth(east, north),
    onEarth(west, north),
    onEarth(west, south),
  ];
  const polygon = rings.map((box) => corners(box).map(({ lon, lat }) => [lon, lat]));
  return { type: 'MultiPolygon', coordinates: [polygon] };
}

interface Post {
  point: VantagePoint;
  sees: (x: number, y: number) => boolean;
}

function overlooking(id: string, ground: Box, ...hollows: Box[]): Post {
  const viewshed = polygonOf(ground, ...hollows);
  return {
    point: aVantagePoint({ id, name: id, ...onEarth(ground.west, ground.south), viewshed }),
    sees: (x, y) => isIn(ground, x, y) && !hollows.some((hollow) => isIn(hollow, x, y)),
  };
}

/** 3.9 km² round a hollow, half a disc of 3.1 km² that overlaps it, and 1.2 km². All reach past the analysis area. */
export const POSTS: Post[] = [
  overlooking(
    'west',
    { west: -1900, south: -1000, east: 200, north: 1000 },
    { west: -800, south: -400, east: -300, north: 200 },
  ),
  {
    point: aVantagePoint({
      id: 'north',
      ...onEarth(300, 1200),
      viewshed: { bearingDeg: 180, widthDeg: 180, reachM: 1400, visibleKm2: null },
    }),
    sees: (x, y) => y < 1200 && (x - 300) ** 2 + (y - 1200) ** 2 < 1400 ** 2,
  },
  overlooking('south', { west: 300, south: -1400, east: 1400, north: -300 }),
];

const named = (id: string) => ({ id, projectId: 'project', name: id });

export const SITE: Site = {
  turbines: TURBINES.map(({ x, y }, index) => ({
    ...named(`T${index}`),
    ...onEarth(x, y),
    rotorDiameterM: null,
  })),
  vantagePoints: POSTS.map(({ point }) => point),
  layers: [
    {
      ...named('boundary'),
      kind: 'boundary',
      features: [{ name: '', shape: polygonOf({ west: -1100, south: -1100, east: 1100, north: 1100 }) }],
    },
  ],
};

/** The rotor cuts the second and the third. */
const BANDS = [0, 20, 100, 200].map((minM, index, floors) => ({
  id: `from-${minM}`,
  label: `From ${minM} m`,
  minM,
  maxM: floors[index + 1] ?? null,
}));
const SPECIES = { key: null, scientificName: '', commonName: 'Simulated bird' };
const FLIGHT = aFlight(toColumns(SPECIES));

export const PROJECT = aProject({
  bands: BANDS.map((band) => ({ ...band, retired: false })),
  analysisArea: { bufferM: 500 },
  birds: [{ ...birdInputsOf([], SPECIES), lengthM: 0.6, wingspanM: 1.5, speedMs: SPEED_MS }],
  scenarios: [
    {
      id: 'built',
      name: 'As built',
      turbineCount: TURBINES.length,
      hubHeightM: ROTOR.hubM,
      rotorDiameterM: 2 * ROTOR.radiusM,
      rotorRpm: 10,
      maxChordM: 4,
      pitchDeg: 15,
      bladeCount: 3,
      operatingPercent: 85,
      latitudeDeg: null,
    },
  ],
});

const xAt = (leg: Leg, atS: number): number => leg.x + leg.dx * SPEED_MS * (atS - leg.fromS);
const yAt = (leg: Leg, atS: number): number => leg.y + leg.dy * SPEED_MS * (atS - leg.fromS);

const GLANCE_S = 2;

/** From the first leg that comes into view to the last, so most lines start and end outside the viewshed. */
function followed({ sees }: Post, watch: Spell, { legs }: Flock): Leg[] {
  const during = legs
    .filter(({ fromS, toS }) => fromS < watch.toS && toS > watch.fromS)
    .map((leg) => {
      const fromS = max(leg.fromS, watch.fromS);
      return { ...leg, fromS, toS: min(leg.toS, watch.toS), x: xAt(leg, fromS), y: yAt(leg, fromS) };
    });
  const seen = during.map((leg) => {
    for (let atS = leg.fromS; atS < leg.toS; atS += GLANCE_S)
      if (sees(xAt(leg, atS), yAt(leg, atS))) return true;
    return false;
  });
  return seen.includes(true) ? during.slice(seen.indexOf(true), seen.lastIndexOf(true) + 1) : [];
}

/** Every flock in view is seen, and is timed to the second. */
export function keepWatch(post: Post, spell: Spell, flocks: Flock[]): { watch: Survey; flights: Flight[] } {
  const watch = aWatch({
    id: `${post.point.id}-${spell.fromS}`,
    vantagePointId: post.point.id,
    startedAt: spell.fromS * 1000,
    finishedAt: spell.toS * 1000,
  });
  const flights = flocks.flatMap((flock, index) => {
    const legs = followed(post, spell, flock);
    const [first, last] = [legs[0], legs.at(-1)];
    if (!first || !last) return [];
    const bandTimes = BANDS.map((band) => ({
      band,
      seconds: legs
        .filter(({ heightM }) => band.minM <= heightM && (band.maxM === null || heightM < band.maxM))
        .reduce((sum, { fromS, toS }) => sum + round(toS) - round(fromS), 0),
    }));
    return {
      ...FLIGHT,
      id: `${watch.id}-${index}`,
      surveyId: watch.id,
      count: flock.size,
      startedAt: round(first.fromS) * 1000,
      endedAt: round(last.toS) * 1000,
      bandTimes: bandTimes.filter(({ seconds }) => seconds > 0),
      line: [...legs.map(({ x, y }) => onEarth(x, y)), onEarth(xAt(last, last.toS), yAt(last, last.toS))],
    };
  });
  return { watch, flights };
}
