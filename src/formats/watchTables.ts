import { formatRange } from '../domain/bands';
import { byId } from '../domain/collections';
import { directionOf, durationS, type BandTime, type Flight } from '../domain/flight';
import { roundTo, sumOf } from '../domain/numbers';
import type { SpeciesColumns } from '../domain/species/ref';
import { startOf } from '../domain/survey';
import type { Tally } from '../domain/tally';
import { formatIso } from '../domain/time';
import type { Weather } from '../domain/weather';
import { TIME } from './columns';
import {
  cellReader,
  dataTable,
  headingsOf,
  mapBatches,
  type Cell,
  type Column,
  type DataTable,
  type Heading,
} from './dataTable';
import type { FieldData } from './fieldData';

export function surveyColumns<Row extends { surveyId: string }>({
  project,
  surveys,
  site,
}: FieldData): Column<Row>[] {
  const [surveyOf, pointOf] = [byId(surveys), byId(site.vantagePoints)];
  return [
    ['project', 'string', 'The project’s name', () => project.name],
    ['survey_id', 'string', 'Joins the tables', (row) => row.surveyId],
    ['survey', 'string', 'The survey’s name', (row) => surveyOf.get(row.surveyId)?.name],
    [
      'vantage_point',
      'string',
      'Blank for a transect',
      (row) => pointOf.get(surveyOf.get(row.surveyId)?.vantagePointId ?? null)?.name,
    ],
    ['observer', 'string', 'Who surveyed', (row) => surveyOf.get(row.surveyId)?.observer],
  ];
}

const BIRD_COLUMNS: Column<SpeciesColumns & { count: number }>[] = [
  ['species_scientific', 'string', 'Blank for a name that was typed freely', (row) => row.scientificName],
  ['species_common', 'string', 'As recorded', (row) => row.commonName],
  ['count', 'int', 'Birds', (row) => row.count],
];

export const COUNTED: Heading = [
  'counted',
  'int',
  '1 if it is in the results. 0 if it was excluded or incomplete, or its survey is not finished',
];

function flightVerdicts({ counted }: FieldData): Column<Flight>[] {
  if (!counted) return [];
  const share =
    (part: 'timeShare' | 'areaShare') =>
    ({ id }: Flight) => {
      const value = counted.flights.get(id)?.[part];
      return value && roundTo(value, 8);
    };
  return [
    [...COUNTED, ({ id }) => Number(counted.flights.has(id))],
    ['time_share', 'double', 'Of its time, within the watch and not excluded', share('timeShare')],
    ['area_share', 'double', 'Of its line, within the viewshed and the analysis area', share('areaShare')],
  ];
}

const flightColumns = (data: FieldData): Column<Flight>[] => [
  ...surveyColumns(data),
  ['flight_id', 'string', 'Joins the tables and map layers', (flight) => flight.id],
  ['started_at', 'string', TIME, (flight) => formatIso(startOf(flight))],
  ...BIRD_COLUMNS,
  [
    'duration_s',
    'int',
    'The whole flight. Blank if its timing was never ended',
    (flight) => (flight.endedAt === null ? null : durationS(flight)),
  ],
  ['direction_deg', 'int', 'From the start of its line to the end, by true north', directionOf],
  ['behaviour', 'string', 'As recorded', (flight) => flight.behaviour],
  ['age_sex', 'string', 'As recorded', (flight) => flight.ageSex],
  ['notes', 'string', 'As recorded', (flight) => flight.notes],
];

const BAND_COLUMNS: Column<Partial<BandTime>>[] = [
  ['height_band', 'string', 'Blank if no height was given', ({ band }) => band?.label],
  ['band_min_m', 'double', 'The band’s bottom, when it was chosen', ({ band }) => band?.minM],
  ['band_max_m', 'double', 'The band’s top. Blank if it had none', ({ band }) => band?.maxM],
  ['seconds', 'int', 'In this band. Multiply by count for bird-seconds', ({ seconds }) => seconds],
];

export function flightBandTable(data: FieldData): DataTable {
  const [whole, verdicts] = [flightColumns(data), flightVerdicts(data)];
  const [wholeOf, bandOf, verdictsOf] = [cellReader(whole), cellReader(BAND_COLUMNS), cellReader(verdicts)];
  function rowsOf(flight: Flight): Cell[][] {
    const [before, after] = [wholeOf(flight), verdictsOf(flight)];
    return (flight.bandTimes.length > 0 ? flight.bandTimes : [{}]).map((time) =>
      before.concat(bandOf(time), after),
    );
  }
  return {
    name: 'flights',
    about: 'One height band of one timed flight',
    columns: [...headingsOf(whole), ...headingsOf(BAND_COLUMNS), ...headingsOf(verdicts)],
    rows: mapBatches(data.flights, (flights) => flights.flatMap(rowsOf)),
  };
}

/** For a row to each flight, with a column for each band, as a map layer needs. */
export function flightLineColumns(data: FieldData): Column<Flight>[] {
  return [
    ...flightColumns(data),
    ...data.flightBands.map(({ minM, maxM }): Column<Flight> => [
      `s_${minM}_${maxM ?? 'up'}`.replaceAll('.', 'p'),
      'int',
      `Seconds at ${formatRange({ minM, maxM })}. Blank if the flight has no heights`,
      ({ bandTimes }) =>
        bandTimes.some(({ band }) => band)
          ? sumOf(bandTimes, ({ band, seconds }) => (band?.minM === minM && band.maxM === maxM ? seconds : 0))
          : null,
    ]),
    ...flightVerdicts(data),
  ];
}

export function tallyTable(data: FieldData): DataTable {
  const { counted } = data;
  const verdicts: Column<Tally>[] = counted ? [[...COUNTED, ({ id }) => Number(counted.ids.has(id))]] : [];
  return dataTable<Tally>(
    'tallies',
    'The untimed birds of one species in five minutes of a watch',
    data.tallies,
    [
      ...surveyColumns(data),
      ['started_at', 'string', `The start of the five minutes. ${TIME}`, formatIso],
      ...BIRD_COLUMNS,
      ['tally_id', 'string', 'Its id', ({ id }) => id],
      ...verdicts,
    ],
  );
}

export function weatherTable(data: FieldData): DataTable {
  return dataTable<Weather>('weather', 'One weather note of a watch', data.weather, [
    ...surveyColumns(data),
    ['noted_at', 'string', TIME, formatIso],
    ['wind_from', 'string', 'Compass point', (note) => note.windFrom],
    ['wind_beaufort', 'int', 'Force, 0 to 12', (note) => note.windBeaufort],
    ['cloud_oktas', 'int', 'Eighths of the sky', (note) => note.cloudOktas],
    ['rain', 'string', 'Or snow', (note) => note.rain],
    ['visibility_km', 'double', 'Kilometres', (note) => note.visibilityKm],
    ['temperature_c', 'double', 'Degrees Celsius', (note) => note.temperatureC],
    ['weather_id', 'string', 'Its id', ({ id }) => id],
  ]);
}
