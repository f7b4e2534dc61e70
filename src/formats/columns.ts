import type { Heading } from './dataTable';

export const TIME = 'ISO 8601, with the UTC offset in force';

/** The points table: the columns of the CSV, and the attributes of the KML. */
export const COLUMNS: readonly Heading[] = [
  ['project', 'string', 'The project’s name'],
  ['site', 'string', 'The site’s name'],
  ['transect', 'string', 'The survey’s name'],
  ['observer', 'string', 'Who surveyed'],
  ['observed_at', 'string', TIME],
  ['species_scientific', 'string', 'Blank for a name that was typed freely'],
  ['species_common', 'string', 'As recorded'],
  ['count', 'int', 'Birds'],
  ['lat', 'double', 'Where the bird was, in WGS84 degrees'],
  ['lon', 'double', 'Where the bird was, in WGS84 degrees'],
  ['accuracy_m', 'double', 'Of the GPS fix. Blank for a manual point'],
  ['source', 'string', 'gps, or manual if the bird was placed away from the fix'],
  ['direction_deg', 'int', 'Of flight, from true north'],
  ['height_band', 'string', 'The band’s label, when it was chosen'],
  ['height_m', 'double', 'As estimated'],
  ['behaviour', 'string', 'As recorded'],
  ['distance_m', 'double', 'From the observer'],
  ['age_sex', 'string', 'As recorded'],
  ['notes', 'string', 'As recorded'],
];

/** The fifteen columns after the four that a survey's points share, and then what other tables need. */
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
  id: string,
  speciesKey: number | null,
];

/** Places in a `PointRow`. */
export const POINT = {
  scientificName: 1,
  commonName: 2,
  count: 3,
  lat: 4,
  lon: 5,
  ageSex: 13,
  notes: 14,
  bandMinM: 15,
  bandMaxM: 16,
  id: 17,
  speciesKey: 18,
} as const;

export const POINT_CELLS = 15;

const THOUSANDTHS = Array.from({ length: 1000 }, (_, value) => String(value).padStart(3, '0'));
const LAST_THOUSANDTHS = THOUSANDTHS.map((digits) => digits.replace(/0+$/, ''));

/** Seven decimals of a degree are a centimetre. The digits are looked up, which beats the engine's own search for them. */
export function degrees(value: number): string {
  const units = Math.abs(Math.round(value * 1e7));
  const thousands = Math.floor(units / 1000);
  const last = units - thousands * 1000;
  if (last === 0) return `${Math.round(value * 1e7) / 1e7}`;
  const tenths = Math.floor(thousands / 1000);
  return `${value < 0 ? '-' : ''}${Math.floor(tenths / 10)}.${tenths % 10}${THOUSANDTHS[thousands % 1000]}${LAST_THOUSANDTHS[last]}`;
}

/** Never in exponent form, which a spreadsheet or GIS may misread. */
export function plainNumber(value: number): string {
  if (Math.abs(value) <= 180 && Math.round(value * 1e7) / 1e7 === value) return degrees(value);
  return Math.abs(value) < 1e-6 ? value.toFixed(15).replace(/\.?0+$/, '') : `${value}`;
}
