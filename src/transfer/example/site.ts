import { positionAt, toLonLat, type Position } from '../../domain/geo';
import type { Random } from '../../domain/random';
import type { Area } from '../../domain/shapes';
import type { Site } from '../../domain/site';

const CENTRE: Position = { lat: 57.2, lon: -4.2 };

/** To about 10 cm, so that engines whose sines differ in the last digit make the same project. */
export const rounded = ({ lat, lon }: Position): Position => ({
  lat: Math.round(lat * 1e6) / 1e6,
  lon: Math.round(lon * 1e6) / 1e6,
});

type Offset = [eastM: number, northM: number];

const place = ([eastM, northM]: Offset): Position =>
  rounded(positionAt(positionAt(CENTRE, 90, eastM), 0, northM));

/** Metres east and north of the centre, in pairs. */
const places = (offsets: string): Position[] =>
  offsets.split(', ').map((pair) => place(pair.split(' ').map(Number) as Offset));

const TURBINES = '-950 -250, -560 130, -130 470, 340 760, -400 -620, 20 -230, 480 120, 950 420, 620 -520';
const BOUNDARY =
  '-1750 -350, -1250 -1150, -200 -1400, 1050 -1200, 1650 -250, 1700 800, 850 1500, -300 1300, -1350 650, -1750 -350';
const ROUTES = {
  'Ridge route': '-1400 -100, -1050 250, -700 420, -380 800, 50 950, 520 1120, 900 930, 1300 760',
  'Burn route': '-1050 -950, -620 -1020, -150 -830, 260 -930, 700 -870, 980 -480, 1120 -120, 1420 180',
};

const REACH_M = 2000;

function areaOf(...rings: Position[][]): Area {
  const closed = rings.map((ring) => [...ring, ...ring.slice(0, 1)].map(rounded).map(toLonLat));
  return { type: 'MultiPolygon', coordinates: [closed] };
}

/** Half a disc, cut short where spurs block the view, with one hollow of dead ground. */
function viewshedFrom(random: Random, point: Position, towardsDeg: number): Area {
  const [spur, knoll] = [random() * 6, random() * 6];
  const skyline = Array.from({ length: 61 }, (_, step) => {
    const hidden = 0.08 + 0.16 * Math.sin(spur + step / 4) + 0.06 * Math.sin(knoll + step / 1.5);
    return positionAt(point, towardsDeg + 90 - step * 3, REACH_M * (1 - Math.max(0, hidden)));
  });
  const dip = positionAt(point, towardsDeg + random.between(-50, 50), 950);
  const hollow = Array.from({ length: 18 }, (_, step) =>
    positionAt(dip, step * 20, 190 + 60 * Math.sin(spur + (step * Math.PI) / 4.5)),
  );
  return areaOf([point, ...skyline], hollow);
}

/** Nine turbines on a moor, watched from three sides. */
export function exampleSite(random: Random, projectId: string): Site {
  const named = (name: string) => ({
    id: `${projectId}-${name.toLowerCase().replace(/ /g, '-')}`,
    projectId,
    name,
  });
  const [west, north, southEast] = [place([-1450, -800]), place([450, 1550]), place([1400, -950])];
  return {
    turbines: places(TURBINES).map((position, index) => ({
      ...named(`T${index + 1}`),
      ...position,
      rotorDiameterM: null,
    })),
    vantagePoints: [
      { ...named('VP1'), ...west, viewshed: viewshedFrom(random, west, 55) },
      { ...named('VP2'), ...north, viewshed: viewshedFrom(random, north, 190) },
      {
        ...named('VP3'),
        ...southEast,
        viewshed: { bearingDeg: 310, widthDeg: 180, reachM: REACH_M, visibleKm2: 5.1 },
      },
    ],
    layers: [
      {
        ...named('Site boundary'),
        kind: 'boundary',
        features: [{ name: '', shape: areaOf(places(BOUNDARY)) }],
      },
      {
        ...named('Transect routes'),
        kind: 'route',
        features: Object.entries(ROUTES).map(([name, offsets]) => ({
          name,
          shape: { type: 'LineString', coordinates: places(offsets).map(toLonLat) },
        })),
      },
    ],
  };
}
