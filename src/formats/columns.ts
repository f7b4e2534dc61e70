/** The points table: the columns of the CSV, and the attributes of the KML. */
export const COLUMNS = [
  ['project', 'string'],
  ['site', 'string'],
  ['transect', 'string'],
  ['observer', 'string'],
  ['observed_at', 'string'],
  ['species_scientific', 'string'],
  ['species_common', 'string'],
  ['count', 'int'],
  ['lat', 'double'],
  ['lon', 'double'],
  ['accuracy_m', 'double'],
  ['source', 'string'],
  ['direction_deg', 'int'],
  ['height_band', 'string'],
  ['height_m', 'double'],
  ['behaviour', 'string'],
  ['distance_m', 'double'],
  ['age_sex', 'string'],
  ['notes', 'string'],
] as const;

/** The first four columns, which all the points of a transect share. */
type TransectCells = [project: string, site: string, transect: string, observer: string];

/** The other fifteen, then the band's limits. */
export type PointRow = [
  observedAt: string,
  scientificName: string,
  commonName: string,
  count: number,
  lat: number,
  lon: number,
  accuracyM: number | null,
  source: string,
  directionDeg: number | null,
  band: string | null,
  heightM: number | null,
  behaviour: string | null,
  distanceM: number | null,
  ageSex: string,
  notes: string,
  bandMinM: number | null,
  bandMaxM: number | null,
];

export const POINT_CELLS = 15;

export interface TransectTable {
  cells: TransectCells;
  /** In batches, in time order. */
  points: AsyncIterable<PointRow[]>;
}

/** Never in exponent form, which a spreadsheet or GIS may misread; seven decimals of a degree are a centimetre. */
export function plainNumber(value: number): string {
  return Math.abs(value) < 1e-6 && value !== 0 ? value.toFixed(7) : String(value);
}
