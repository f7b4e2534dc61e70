import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Change } from '../domain/log/changes';
import { SHARED_TABLES } from '../domain/log/shared';
import type { Flight } from '../domain/flight';
import type { FlightValues } from '../domain/flightForm';
import { RAINS, WINDS } from '../domain/weather';
import type { Bounds } from '../domain/geo';
import { LAYER_KINDS, type AnalysisArea, type SiteLayer } from '../domain/site';
import type { Viewshed } from '../domain/vantagePoint';
import type { HeightBand } from '../domain/bands';
import type { RecordValues } from '../domain/draft';
import { BEHAVIOURS } from '../domain/observation';
import type { BirdInputs, Scenario } from '../domain/modelInputs';
import { DEFAULT_SEASONS, DEFAULT_TARGET_HOURS, type Season } from '../domain/seasons';
import type { SpeciesRef } from '../domain/species/ref';
import { TRAVEL_MODES, type Exclusion, type Period } from '../domain/survey';
import type { TrackSummary } from '../domain/trackSummary';

// Columns are snake_case in SQL. After a change here, run `npm run migrations`.

const CASCADE = { onDelete: 'cascade' } as const;
const words = () => text().notNull().default('');
const list = <Item>() => text({ mode: 'json' }).$type<Item[]>().notNull().default([]);
const projectId = () =>
  text()
    .notNull()
    .references(() => projects.id, CASCADE);
const surveyId = () =>
  text()
    .notNull()
    .references(() => surveys.id, CASCADE);
const speciesColumns = () => ({
  speciesId: text().notNull(),
  speciesKey: integer(),
  scientificName: words(),
  commonName: words(),
});
const COUNTED = sql`typeof(count) = 'integer' and count between 1 and 10000`;
const ON_EARTH = sql`lat between -90 and 90 and lon between -180 and 180`;

export const projects = sqliteTable(
  'projects',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    site: words(),
    hubHeightM: real(),
    rotorDiameterM: real(),
    bands: text({ mode: 'json' }).$type<HeightBand[]>().notNull(),
    targetSpecies: list<SpeciesRef>(),
    gridEpsg: integer(),
    analysisArea: text({ mode: 'json' }).$type<AnalysisArea>(),
    seasons: text({ mode: 'json' }).$type<Season[]>().notNull().default(DEFAULT_SEASONS),
    targetHours: real().notNull().default(DEFAULT_TARGET_HOURS),
    scenarios: list<Scenario>(),
    birds: list<BirdInputs>(),
    sensitiveSpecies: list<SpeciesRef>(),
    exampleSeed: integer(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  () => [
    check('project_name', sql`name <> ''`),
    check('blades_clear_the_ground', sql`hub_height_m > rotor_diameter_m / 2`),
  ],
);

const landmark = () => ({
  id: text().primaryKey(),
  projectId: projectId(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
});

export const turbines = sqliteTable('turbines', { ...landmark(), rotorDiameterM: real() }, (table) => [
  index('turbines_by_project').on(table.projectId),
  check('turbine_position', ON_EARTH),
]);

export const vantagePoints = sqliteTable(
  'vantage_points',
  { ...landmark(), viewshed: text({ mode: 'json' }).$type<Viewshed>().notNull() },
  () => [check('vantage_point_position', ON_EARTH)],
);

export const layers = sqliteTable('layers', {
  id: text().primaryKey(),
  projectId: projectId(),
  name: text().notNull(),
  kind: text({ enum: LAYER_KINDS }).notNull(),
  features: text({ mode: 'json' }).$type<SiteLayer['features']>().notNull(),
});

export const basemaps = sqliteTable('basemaps', {
  id: text().primaryKey(),
  projectId: projectId(),
  name: text().notNull(),
  filePath: text().notNull(),
  sizeBytes: integer().notNull(),
  format: text({ enum: ['mbtiles', 'pmtiles'] }).notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
  bounds: text({ mode: 'json' }).$type<Bounds>().notNull(),
  attribution: words(),
  vectorLayers: text({ mode: 'json' }).$type<string[]>(),
  shown: integer({ mode: 'boolean' }).notNull(),
});

export const surveys = sqliteTable(
  'surveys',
  {
    key: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    projectId: projectId(),
    kind: text({ enum: ['transect', 'watch'] })
      .notNull()
      .default('transect'),
    status: text({ enum: ['active', 'finished'] }).notNull(),
    name: text().notNull(),
    observer: words(),
    route: words(),
    travel: text({ enum: TRAVEL_MODES }).notNull().default('walked'),
    weather: words(),
    windDirDeg: integer(),
    windSpeedMs: real(),
    typedLengthM: real(),
    exclusions: list<Exclusion>(),
    acceptedChecks: list<string>(),
    vantagePointId: text().references(() => vantagePoints.id),
    plannedMin: integer(),
    targetSpecies: list<SpeciesRef>(),
    periods: text({ mode: 'json' }).$type<Period[]>().notNull(),
    startedAt: integer().notNull(),
    offsetMin: integer().notNull(),
    finishedAt: integer(),
    endGuessed: integer({ mode: 'boolean' }).notNull().default(false),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('surveys_by_project').on(table.projectId, table.startedAt),
    uniqueIndex('one_active_survey')
      .on(table.status)
      .where(sql`status = 'active'`),
    check('survey_status', sql`status = iif(finished_at is null, 'active', 'finished')`),
    check('survey_kind', sql`kind = iif(vantage_point_id is null, 'transect', 'watch')`),
    check('survey_travel', sql`travel in ('walked', 'driven')`),
    check('survey_wind', sql`wind_dir_deg between 0 and 359 and wind_speed_ms >= 0`),
  ],
);

/** WITHOUT ROWID, which the migration script adds: Drizzle cannot say it. */
export const fixes = sqliteTable(
  'fixes',
  {
    surveyKey: integer()
      .notNull()
      .references(() => surveys.key, CASCADE),
    at: integer().notNull(),
    period: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    accuracyM: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.surveyKey, table.at] }), check('fix_position', ON_EARTH)],
);

/** Derived from the fixes, so that no list has to read them. */
export const tracks = sqliteTable('tracks', {
  surveyKey: integer()
    .primaryKey()
    .references(() => surveys.key, CASCADE),
  summary: text({ mode: 'json' }).$type<TrackSummary>().notNull(),
});

export const observations = sqliteTable(
  'observations',
  {
    id: text().primaryKey(),
    surveyId: surveyId(),
    ...speciesColumns(),
    count: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    source: text({ enum: ['gps', 'manual'] }).notNull(),
    accuracyM: real(),
    observerLat: real(),
    observerLon: real(),
    directionDeg: integer(),
    bandId: text(),
    bandLabel: text(),
    bandMinM: real(),
    bandMaxM: real(),
    heightM: real(),
    behaviour: text({ enum: BEHAVIOURS }),
    distanceM: real(),
    ageSex: words(),
    notes: words(),
    observedAt: integer().notNull(),
    offsetMin: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('observations_by_survey').on(table.surveyId, table.observedAt),
    check('observation_species', sql`scientific_name <> '' or common_name <> ''`),
    check('observation_count', COUNTED),
    check('observation_position', ON_EARTH),
    check('observation_source', sql`source = 'gps' or (source = 'manual' and accuracy_m is null)`),
    check('observation_direction', sql`direction_deg between 0 and 359`),
    check('observation_height', sql`height_m between 0 and 2000`),
    check('observation_distance', sql`distance_m >= 0`),
  ],
);

export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  surveyId: surveyId(),
  editing: integer({ mode: 'boolean' }).notNull(),
  parked: integer({ mode: 'boolean' }).notNull(),
  observedAt: integer().notNull(),
  offsetMin: integer().notNull(),
  values: text({ mode: 'json' }).$type<RecordValues>().notNull(),
});

export const flights = sqliteTable(
  'flights',
  {
    id: text().primaryKey(),
    surveyId: surveyId(),
    ...speciesColumns(),
    count: integer().notNull(),
    behaviour: text({ enum: BEHAVIOURS }),
    ageSex: words(),
    notes: words(),
    startedAt: integer().notNull(),
    offsetMin: integer().notNull(),
    endedAt: integer(),
    taps: text({ mode: 'json' }).$type<Flight['taps']>().notNull(),
    bandTimes: text({ mode: 'json' }).$type<Flight['bandTimes']>().notNull(),
    line: text({ mode: 'json' }).$type<Flight['line']>().notNull(),
    aliveAt: integer().notNull(),
  },
  (table) => [
    index('flights_by_survey').on(table.surveyId, table.startedAt),
    check('flight_count', COUNTED),
    check('flight_order', sql`ended_at >= started_at`),
  ],
);

/** A flight's form, until it is saved. */
export const flightDrafts = sqliteTable('flight_drafts', {
  id: text()
    .primaryKey()
    .references(() => flights.id, CASCADE),
  values: text({ mode: 'json' }).$type<FlightValues>().notNull(),
});

const moment = () => ({
  id: text().primaryKey(),
  surveyId: surveyId(),
  at: integer().notNull(),
  offsetMin: integer().notNull(),
});

export const tallies = sqliteTable(
  'tallies',
  { ...moment(), ...speciesColumns(), count: integer().notNull() },
  (table) => [index('tallies_by_survey').on(table.surveyId, table.at), check('tally_count', COUNTED)],
);

export const weather = sqliteTable(
  'weather',
  {
    ...moment(),
    windFrom: text({ enum: WINDS }),
    windBeaufort: integer(),
    cloudOktas: integer(),
    rain: text({ enum: RAINS }),
    visibilityKm: real(),
    temperatureC: real(),
  },
  (table) => [
    index('weather_by_survey').on(table.surveyId, table.at),
    check(
      'weather_scales',
      sql`wind_beaufort between 0 and 12 and cloud_oktas between 0 and 8 and visibility_km >= 0`,
    ),
  ],
);

/** Written by the triggers of `log/triggers.ts`. */
export const changes = sqliteTable(
  'changes',
  {
    id: text().primaryKey(),
    projectId: projectId(),
    surveyId: text(),
    tableName: text({ enum: SHARED_TABLES }).notNull(),
    recordId: text().notNull(),
    kind: text({ enum: ['save', 'delete'] }).notNull(),
    author: words(),
    at: integer().notNull(),
    offsetMin: integer().notNull(),
    stamp: integer().notNull(),
    backedUp: integer({ mode: 'boolean' }).notNull().default(false),
    fields: text({ mode: 'json' }).$type<Change['fields']>(),
    saw: text({ mode: 'json' }).$type<Change['saw']>().notNull(),
    record: text({ mode: 'json' }).$type<Change['record']>(),
  },
  (table) => [
    index('changes_by_record').on(table.recordId),
    index('changes_by_survey').on(table.surveyId),
    index('changes_not_backed_up')
      .on(table.projectId, table.tableName, table.recordId)
      .where(sql`backed_up = 0`),
    index('changes_that_delete')
      .on(table.recordId)
      .where(sql`kind = 'delete'`),
    check('change_kind', sql`kind = 'save' or (kind = 'delete' and record is null)`),
  ],
);

/** The records that a merge left in conflict. Whether one still is can be read from its changes. */
export const disputes = sqliteTable('disputes', { recordId: text().primaryKey(), projectId: projectId() });

/** The user's own list. Its id is `speciesId()`, so a species is on it once. */
export const species = sqliteTable('species', {
  id: text().primaryKey(),
  key: integer(),
  scientificName: words(),
  commonName: words(),
  code: words(),
  addedAt: integer().notNull(),
});

export const exportRecords = sqliteTable('export_records', {
  id: text().primaryKey(),
  projectId: projectId(),
  surveyId: text().references(() => surveys.id, { onDelete: 'set null' }),
  format: text({ enum: ['csv', 'kml', 'geojson', 'gpkg', 'zip'] }).notNull(),
  /** Relative, because iOS moves an app's folder when it is updated. */
  filePath: text().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: integer().notNull(),
  offsetMin: integer().notNull(),
});

export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
