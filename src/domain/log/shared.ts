const SPECIES = ['speciesId', 'speciesKey', 'scientificName', 'commonName'];
const POSITION = ['lat', 'lon'];
const alone = (...names: string[]): Record<string, string[]> =>
  Object.fromEntries(names.map((name) => [name, [name]]));

/**
 * What devices share, parents first: each table's fields, and the columns that make up each field. Columns that
 * must agree, such as a latitude and its longitude, are one field, so no merge can mix two people's halves.
 * Any other column is this device's own.
 */
export const SHARED = {
  projects: {
    ...alone('name', 'site', 'bands', 'targetSpecies', 'gridEpsg', 'analysisArea', 'createdAt'),
    ...alone('seasons', 'targetHours', 'scenarios', 'birds', 'sensitiveSpecies', 'exampleSeed'),
    turbine: ['hubHeightM', 'rotorDiameterM'],
  },
  turbines: { ...alone('projectId', 'name', 'rotorDiameterM'), position: POSITION },
  layers: alone('projectId', 'name', 'kind', 'features'),
  vantage_points: { ...alone('projectId', 'name', 'viewshed'), position: POSITION },
  surveys: {
    ...alone(
      'name',
      'observer',
      'route',
      'travel',
      'weather',
      'windDirDeg',
      'windSpeedMs',
      'plannedMin',
      'targetSpecies',
    ),
    ...alone('typedLengthM', 'exclusions', 'acceptedChecks'),
    home: ['projectId', 'kind', 'vantagePointId'],
    times: ['periods', 'startedAt', 'offsetMin', 'finishedAt'],
  },
  observations: {
    ...alone('surveyId', 'count', 'directionDeg', 'behaviour', 'distanceM', 'ageSex', 'notes'),
    species: SPECIES,
    position: [...POSITION, 'source', 'accuracyM', 'observerLat', 'observerLon'],
    height: ['bandId', 'bandLabel', 'bandMinM', 'bandMaxM', 'heightM'],
    time: ['observedAt', 'offsetMin'],
  },
  flights: {
    ...alone('surveyId', 'count', 'behaviour', 'ageSex', 'notes', 'line'),
    species: SPECIES,
    timing: ['startedAt', 'offsetMin', 'endedAt', 'taps', 'bandTimes'],
  },
  tallies: { ...alone('surveyId', 'count'), species: SPECIES, time: ['at', 'offsetMin'] },
  weather: {
    ...alone('surveyId', 'windFrom', 'windBeaufort', 'cloudOktas', 'rain', 'visibilityKm', 'temperatureC'),
    time: ['at', 'offsetMin'],
  },
} satisfies Record<string, Record<string, string[]>>;

export type SharedTable = keyof typeof SHARED;
export const SHARED_TABLES = Object.keys(SHARED) as [SharedTable, ...SharedTable[]];

/** What a lead hands out before the first survey. */
export const SET_UP_TABLES: readonly SharedTable[] = ['projects', 'turbines', 'layers', 'vantage_points'];

export const fieldsOf = (table: SharedTable): Record<string, string[]> => SHARED[table];
export const columnsOf = (table: SharedTable): string[] => ['id', ...Object.values(fieldsOf(table)).flat()];
export const isOfSurvey = (table: SharedTable): boolean => 'surveyId' in SHARED[table];
export const RECORD_TABLES = SHARED_TABLES.filter(isOfSurvey);
