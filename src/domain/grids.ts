import proj4 from 'proj4';

import { distanceM, fromLonLat, isWithin, toLonLat, type Bounds, type Position } from './geo';
import { normaliseName } from './species/ref';

/** A coordinate system, with the part of the world that it is meant for. */
export interface Grid {
  epsg: number;
  name: string;
  definition: string;
  area: Bounds;
}

/**
 * Each with its shift to WGS84, from the EPSG dataset. Without one proj4 is silently 55 to 325 m out.
 * The patterns match the names that .prj files give them.
 */
const DATUMS = {
  // WGS84, and the frames that lie within about 2 m of it.
  modern: {
    names:
      /wgs_?(19)?84|world_geodetic|etr[sf]|european_terrestrial|rgf_?(19)?93|geodesique_francais|irenet|sweref_?99|euref|nad_?83|north_american(_datum)?_1983|gda_?(94|1994|2020)|nzgd_?2000/,
    shift: '+datum=WGS84',
  },
  british: {
    names: /osgb_?(19)?36|great_britain_1936/,
    shift: '+ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
  },
  irish: {
    names: /tm_?[67]5|geodetic_datum_of_1965/,
    shift: '+a=6377340.189 +rf=299.3249646 +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15',
  },
  dutch: {
    names: /amersfoort/,
    shift: '+ellps=bessel +towgs84=565.417,50.3319,465.552,-0.398957,0.343988,-1.8774,4.0725',
  },
  german: {
    names: /dhdn|hauptdreiecksnetz|potsdam/,
    shift: '+ellps=bessel +towgs84=598.1,73.7,418.2,0.202,0.045,-2.455,6.7',
  },
  ed50: { names: /european(_datum)?_1950|ed_?(19)?50/, shift: '+ellps=intl +towgs84=-87,-98,-121' },
};

const WORLD: Bounds = [-180, -90, 180, 90];
const IRELAND: Bounds = [-11.5, 51, -5, 56];
const GERMANY: Bounds = [3, 47, 16, 56];
const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

function grid(
  epsg: number,
  name: string,
  projection: string,
  datum: keyof typeof DATUMS,
  area: Bounds,
): Grid {
  return { epsg, name, area, definition: `+proj=${projection} ${DATUMS[datum].shift}` };
}

function utm(base: number, frame: string, zone: number, datum: keyof typeof DATUMS, south = false): Grid {
  const middle = zone * 6 - 183;
  // Countries stretch one zone well past its 6°, as Norway and Germany do.
  const [bottom, top] = south ? [-81, 1] : [frame === 'WGS84' ? -1 : 26, 85];
  return grid(
    base + zone,
    `${frame} UTM zone ${zone}${south ? 'S' : 'N'}`,
    `utm +zone=${zone}${south ? ' +south' : ''}`,
    datum,
    [middle - 17, bottom, middle + 17, top],
  );
}

const irishGrid = (epsg: number, name: string): Grid =>
  grid(epsg, name, 'tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000', 'irish', IRELAND);

const gaussKruger = (epsg: number, zone: number, suffix = ''): Grid =>
  grid(
    epsg,
    `German Gauss-Krüger zone ${zone}${suffix}`,
    `tmerc +lon_0=${zone * 3} +k=1 +x_0=${zone}500000`,
    'german',
    GERMANY,
  );

export const WGS84 = grid(4326, 'WGS84 latitude and longitude', 'longlat', 'modern', WORLD);

export const BRITISH_GRID = grid(
  27700,
  'British National Grid',
  'tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000',
  'british',
  [-9, 49.8, 3.5, 61.5],
);

export const GRIDS: readonly Grid[] = [
  BRITISH_GRID,
  irishGrid(29903, 'Irish Grid'),
  grid(
    2157,
    'Irish Transverse Mercator',
    'tmerc +lat_0=53.5 +lon_0=-8 +k=0.99982 +x_0=600000 +y_0=750000',
    'modern',
    IRELAND,
  ),
  grid(
    2154,
    'French Lambert-93',
    'lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000',
    'modern',
    [-10, 41, 10.5, 52],
  ),
  grid(
    2180,
    'Poland CS92',
    'tmerc +lon_0=19 +k=0.9993 +x_0=500000 +y_0=-5300000',
    'modern',
    [14, 48.9, 24.3, 56],
  ),
  grid(
    28992,
    'Dutch RD',
    'sterea +lat_0=52.1561605555556 +lon_0=5.38763888888889 +k=0.9999079 +x_0=155000 +y_0=463000',
    'dutch',
    [2.5, 50.6, 7.4, 55.8],
  ),
  WGS84,
  ...range(2, 5).map((zone) => gaussKruger(31464 + zone, zone)),
  ...range(28, 38).map((zone) => utm(25800, 'ETRS89', zone, 'modern')),
  ...range(1, 60).map((zone) => utm(32600, 'WGS84', zone, 'modern')),
  ...range(1, 60).map((zone) => utm(32700, 'WGS84', zone, 'modern', true)),
  ...range(28, 38).map((zone) => utm(23000, 'ED50', zone, 'ed50')),
  ...range(2, 5).map((zone) => gaussKruger(5674 + zone, zone, ' (E-N)')),
  ...(
    [
      [4647, 32],
      [5650, 33],
    ] as const
  ).map(([epsg, zone]) =>
    grid(
      epsg,
      `German UTM, eastings starting ${zone}`,
      `tmerc +lon_0=${zone * 6 - 183} +k=0.9996 +x_0=${zone}500000`,
      'modern',
      GERMANY,
    ),
  ),
  { ...utm(25800, 'ETRS89', 33, 'modern'), epsg: 3006, name: 'Swedish SWEREF99 TM' },
  { ...utm(25800, 'ETRS89', 35, 'modern'), epsg: 3067, name: 'Finnish TM35FIN' },
  grid(
    3035,
    'European LAEA',
    'laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000',
    'modern',
    [-36, 24, 45, 85],
  ),
  irishGrid(29902, 'Irish Grid (TM65)'),
  grid(4258, 'ETRS89 latitude and longitude', 'longlat', 'modern', WORLD),
  grid(4277, 'OSGB36 latitude and longitude', 'longlat', 'british', BRITISH_GRID.area),
  grid(4230, 'ED50 latitude and longitude', 'longlat', 'ed50', [-17, 26, 49, 85]),
  { epsg: 3857, name: 'Web Mercator', definition: 'EPSG:3857', area: WORLD },
];

/** Other codes for the same grids: with heights, or with the axes listed the other way round. */
const SAME_AS: Record<number, number> = {
  4937: 4258,
  4979: 4326,
  5698: 2154,
  7405: 27700,
  7415: 28992,
  9793: 2154,
  9794: 2154,
  ...Object.fromEntries(range(28, 37).map((zone) => [3012 + zone, 25800 + zone])),
};

export function gridOf(epsg: number | null | undefined): Grid | undefined {
  const code = SAME_AS[epsg ?? 0] ?? epsg;
  return GRIDS.find((each) => each.epsg === code);
}

export const isInDegrees = ({ definition }: Grid): boolean => definition.includes('longlat');

const NICKNAMES: Record<number, string> = {
  27700: 'OSGB36 BNG',
  2157: 'ITM',
  2180: 'PUWG 1992',
  28992: 'Amersfoort',
};

export function searchGrids(query: string): Grid[] {
  const words = normaliseName(query)
    .replace(/epsg:?/, '')
    .split(' ');
  return GRIDS.filter(({ epsg, name }) =>
    words.every((word) => normaliseName(`${name} ${epsg} ${NICKNAMES[epsg] ?? ''}`).includes(word)),
  );
}

/** From easting and northing. A point that cannot be converted is not on earth. */
export type Unproject = (coordinates: readonly number[]) => Position;

function unprojector(from: InstanceType<typeof proj4.Proj>): Unproject {
  const converter = proj4(from, proj4.WGS84);
  return ([x = NaN, y = NaN]) =>
    fromLonLat((Number.isFinite(x + y) && (converter.forward([x, y]) as number[] | null)) || []);
}

export function fromGrid({ definition }: Grid): Unproject {
  return definition === WGS84.definition ? fromLonLat : unprojector(new proj4.Proj(definition));
}

/** The grids in which these coordinates lie within reach of a place. Datums a few hundred metres apart all do. */
export function gridsNear(coordinates: readonly number[], place: Position, reachM: number): Grid[] {
  return GRIDS.filter(({ area }) => isWithin(place, area)).filter((each) => {
    const position = fromGrid(each)(coordinates);
    return isWithin(position, each.area) && distanceM(position, place) <= reachM;
  });
}

/** Null for a .prj that cannot be read, or whose datum cannot be shifted. */
export function fromWkt(wkt: string): Unproject | null {
  const name = /(?:DATUM|ENSEMBLE)\s*\[\s*"([^"]*)"/i.exec(wkt)?.[1] ?? '';
  // GDAL names a datum of the user's own after its shift “towgs84”, which does not make it WGS84.
  const words = name
    .toLowerCase()
    .replaceAll(' ', '_')
    .replace(/to_?wgs.*/, '');
  const datum = Object.values(DATUMS).find(({ names }) => names.test(words));
  if (!datum && !/TOWGS84\s*\[[^\]]*[1-9]/i.test(wkt)) return null;
  try {
    const projection = new proj4.Proj(wkt.trim());
    if (datum && datum !== DATUMS.modern)
      projection.datum = new proj4.Proj(`+proj=longlat ${datum.shift}`).datum;
    return unprojector(projection);
  } catch {
    return null;
  }
}

/** `412345 E, 654321 N`, to the metre. */
export function formatInGrid(position: Position, { definition }: Grid): string {
  const [easting = NaN, northing = NaN] = proj4(definition).forward(toLonLat(position));
  return `${Math.round(easting)} E, ${Math.round(northing)} N`;
}
