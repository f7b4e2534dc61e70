import { execFileSync } from 'node:child_process';

import { distanceM, toLonLat } from './geo';
import { formatInGrid, fromGrid, fromWkt, gridOf, GRIDS, searchGrids } from './grids';
import { gridSchema } from './placeForms';

/** Places on land in each national grid, as longitude and latitude. */
const IRELAND = [
  [-9.9, 51.9],
  [-6.2, 53.4],
  [-7.7, 55],
];
const GERMANY = {
  2: [[6.6, 50.4]],
  3: [
    [9.2, 48.6],
    [8.9, 54.4],
  ],
  4: [
    [11.6, 48.3],
    [12.4, 52.3],
  ],
  5: [[14.2, 51.4]],
};
const PLACES = {
  27700: [
    [-5.2, 50.2],
    [1.2, 52.6],
    [-3.5, 56.25],
    [-6.6, 58.2],
    [-1.2, 60.3],
  ],
  29903: IRELAND,
  29902: IRELAND,
  2157: IRELAND,
  2154: [
    [-4, 48.3],
    [7.5, 48.5],
    [2.8, 42.8],
  ],
  2180: [
    [14.8, 53.6],
    [22.8, 49.6],
  ],
  28992: [
    [3.7, 51.5],
    [6.9, 53.3],
    [5.9, 50.9],
  ],
  4230: [[-3.7, 40.4]],
  23029: [[-8, 42.8]],
  23030: [[-3.7, 40.4]],
  23031: [[2, 41.7]],
  23032: [[9.2, 56.2]],
  23033: [[15.5, 41.2]],
  23034: [[22, 39.5]],
  23035: [[27.5, 39.5]],
  23036: [[33, 39]],
  23037: [[39, 38.5]],
  23038: [[43, 39]],
  ...Object.fromEntries(
    Object.entries(GERMANY).flatMap(([zone, places]) => [
      [31464 + Number(zone), places],
      [5674 + Number(zone), places],
    ]),
  ),
};

function placesIn({ epsg, area: [west, south, east] }) {
  const lat = south < -80 && south > -90 ? -35 : 52;
  return PLACES[epsg] ?? [[(west + east) / 2 + 2, lat]];
}

function byGdal(epsg, places) {
  const output = execFileSync(
    'gdaltransform',
    ['-s_srs', 'EPSG:4326', '-t_srs', `EPSG:${epsg}`, '-output_xy'],
    {
      input: places.map((place) => place.join(' ')).join('\n'),
      encoding: 'utf8',
    },
  );
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(' ').map(Number));
}

function worstM(unproject, grid) {
  const places = placesIn(grid);
  return Math.max(
    ...byGdal(grid.epsg, places).map((pair, index) =>
      distanceM(unproject(pair), { lon: places[index][0], lat: places[index][1] }),
    ),
  );
}

const limitM = ({ name }) => (name.startsWith('ED50') ? 15 : 5);

test('every grid agrees with GDAL: within 5 m, and ED50 within 15 m', () => {
  const misses = GRIDS.filter((grid) => !(worstM(fromGrid(grid), grid) <= limitM(grid)));
  expect(misses.map(({ name }) => name)).toEqual([]);
  expect(GRIDS.filter(({ name }) => name.startsWith('WGS84 UTM'))).toHaveLength(120);
});

const wktOf = (epsg, flavour) =>
  execFileSync('gdalsrsinfo', ['--single-line', '-o', flavour, `EPSG:${epsg}`], { encoding: 'utf8' });

describe.each(['wkt_esri', 'wkt1'])('a .prj in %s', (flavour) => {
  test.each([
    27700, 29903, 29902, 2157, 2154, 2180, 28992, 31467, 5678, 23030, 25832, 32630, 32755, 4326, 4230, 3857,
  ])('of EPSG:%i is followed', (epsg) => {
    const grid = gridOf(epsg);
    expect(worstM(fromWkt(wktOf(epsg, flavour)), grid)).toBeLessThan(limitM(grid));
  });
});

test.each([31370, 2100, 3003, 27572, 4267])('the datum of EPSG:%i is not guessed at', (epsg) => {
  expect(fromWkt(wktOf(epsg, 'wkt_esri'))).toBeNull();
});

test('a position is shown and taken in the project’s grid', () => {
  const grid = gridOf(27700);
  const place = { lat: 56.25, lon: -3.5 };
  const [easting, northing] = formatInGrid(place, grid).match(/\d+/g);
  const [[x, y]] = byGdal(27700, [toLonLat(place)]);
  expect(Math.hypot(easting - x, northing - y)).toBeLessThan(5);
  expect(distanceM(gridSchema(grid).parse({ easting, northing }), place)).toBeLessThan(1);
  expect(gridSchema(grid).safeParse({ easting, northing: `${northing}0` }).error.issues[0].message).toMatch(
    /outside/,
  );
});

test.each([
  ['gauss kruger zone 3', 31467],
  ['osgb', 27700],
  ['EPSG: 25832', 25832],
])('a search for %s finds EPSG:%i', (query, epsg) => {
  expect(searchGrids(query)).toContain(gridOf(epsg));
});
