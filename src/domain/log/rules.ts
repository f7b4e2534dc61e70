// The rules of the data, beyond the schema's own CHECKs. Both a write here and a file from elsewhere must keep them.
import { z } from 'zod';

import { durationS } from '../flight';
import { FLIGHT_TYPES } from '../modelInputs';
import { BEHAVIOURS, MAX_COUNT, MAX_HEIGHT_M } from '../observation';
import { clearsGround } from '../projectForm';
import { LAYER_KINDS } from '../site';
import { TRAVEL_MODES, type Period } from '../survey';
import { DAY_MS } from '../time';
import { RAINS, WINDS } from '../weather';
import { SHARED_TABLES, type SharedTable } from './shared';

const text = z.string();
const between = (min: number, max: number) => z.number().min(min).max(max);
const size = z.number().min(0);
/** Ids end up in paths and addresses. */
const id = text.regex(/^[\w~-]{1,200}$/);
const changeId = text.regex(/^[\w.+~-]{1,400}$/);
/** From the first local midnight of 1970, which is where a clock that has been reset starts. */
const time = between(-DAY_MS, 2e14).int();
const offsetMin = between(-1080, 1080).int();
const position = { lat: between(-90, 90), lon: between(-180, 180) };
const line = z.array(z.object(position));
const count = between(1, MAX_COUNT).int();

const speciesRef = z.object({ key: z.int().nullable(), scientificName: text, commonName: text });
const speciesColumns = {
  speciesId: text,
  speciesKey: z.int().nullable(),
  scientificName: text,
  commonName: text,
};
const remarks = { behaviour: z.enum(BEHAVIOURS).nullable(), ageSex: text, notes: text };
const band = z.object({ id: text, label: text, minM: size, maxM: size.nullable() });
const bands = z.array(band.extend({ retired: z.boolean() })).refine(
  (all) =>
    all
      .filter(({ retired }) => !retired)
      .sort((a, b) => a.minM - b.minM)
      .every(
        ({ minM, maxM }, index, live) =>
          minM < (maxM ?? Infinity) && (maxM ?? Infinity) <= (live[index + 1]?.minM ?? Infinity),
      ),
  'bands overlap',
);

const pair = z.tuple([position.lon, position.lat]);
const polygon = z.array(z.array(pair).min(4)).min(1);
const shaped = (type: string, coordinates: z.ZodType) => z.object({ type: z.literal(type), coordinates });
const area = shaped('MultiPolygon', z.array(polygon));
const shape = z.discriminatedUnion('type', [
  shaped('Point', pair),
  shaped('MultiPoint', z.array(pair)),
  shaped('LineString', z.array(pair)),
  shaped('MultiLineString', z.array(z.array(pair))),
  shaped('Polygon', polygon),
  area,
]);
const arc = z.object({
  bearingDeg: between(0, 360),
  widthDeg: between(1, 360),
  reachM: between(1, 1e5),
  visibleKm2: z.number().positive().nullable(),
});

const inOrder = (periods: Period[]): boolean =>
  periods.every(
    ({ startedAt, endedAt }, index) =>
      startedAt <= (endedAt ?? Infinity) &&
      (endedAt ?? Infinity) <= (periods[index + 1]?.startedAt ?? Infinity),
  );
const periods = z
  .array(
    z.object({
      startedAt: time,
      startOffsetMin: offsetMin,
      endedAt: time.nullable(),
      endOffsetMin: offsetMin.nullable(),
    }),
  )
  .min(1)
  .refine(inOrder, 'periods overlap');

const place = {
  ...position,
  source: z.enum(['gps', 'manual']),
  accuracyM: size.nullable(),
  observerLat: position.lat.nullable(),
  observerLon: position.lon.nullable(),
};
const positive = z.number().positive();
const percent = between(0, 100);
const seasons = z
  .array(z.object({ id: text, name: text, firstMonth: between(0, 11).int() }))
  .min(1)
  .refine((all) => new Set(all.map(({ firstMonth }) => firstMonth)).size === all.length, 'seasons overlap');
const scenario = z.object({
  id: text,
  name: text,
  turbineCount: positive,
  hubHeightM: positive,
  rotorDiameterM: positive,
  rotorRpm: positive,
  maxChordM: positive,
  pitchDeg: between(0, 90),
  bladeCount: positive,
  operatingPercent: percent,
  latitudeDeg: position.lat.nullable(),
});
const bird = z.object({
  species: speciesRef,
  lengthM: positive.nullable(),
  wingspanM: positive.nullable(),
  speedMs: positive.nullable(),
  sizeSource: text,
  upwindPercent: percent,
  conduct: z
    .object({
      avoidancePercent: percent,
      nightPercent: percent,
      flightType: z.enum(FLIGHT_TYPES),
      source: text,
    })
    .nullable(),
  watchedSince: time.nullable(),
  density: z
    .object({ perKm2: z.record(text, size), rotorPercent: z.record(text, percent), source: text })
    .nullable(),
});

const ofProject = { id, projectId: id, name: text };
const ofSurvey = { id, surveyId: id, offsetMin };

export const RECORD_RULES: Record<SharedTable, z.ZodType> = {
  projects: z
    .object({
      id,
      name: text.min(1),
      site: text,
      hubHeightM: size.nullable(),
      rotorDiameterM: size.nullable(),
      bands,
      targetSpecies: z.array(speciesRef),
      gridEpsg: z.int().nullable(),
      analysisArea: z.union([z.object({ bufferM: between(1, 1e5) }), z.object({ layerId: id })]).nullable(),
      seasons,
      targetHours: positive,
      scenarios: z.array(scenario),
      birds: z.array(bird),
      sensitiveSpecies: z.array(speciesRef),
      exampleSeed: z.int().nullable(),
      createdAt: time,
    })
    .refine(clearsGround, 'the blades reach the ground'),
  turbines: z.object({ ...ofProject, ...position, rotorDiameterM: size.nullable() }),
  layers: z.object({
    ...ofProject,
    kind: z.enum(LAYER_KINDS),
    features: z.array(z.object({ name: text, shape })),
  }),
  vantage_points: z.object({ ...ofProject, ...position, viewshed: z.union([arc, area]) }),
  surveys: z
    .object({
      ...ofProject,
      kind: z.enum(['transect', 'watch']),
      vantagePointId: id.nullable(),
      observer: text,
      route: text,
      travel: z.enum(TRAVEL_MODES),
      weather: text,
      windDirDeg: between(0, 359).nullable(),
      windSpeedMs: size.nullable(),
      typedLengthM: size.nullable(),
      exclusions: z.array(z.object({ span: z.tuple([time, time]).nullable(), reason: text })),
      acceptedChecks: z.array(text),
      plannedMin: size.nullable(),
      targetSpecies: z.array(speciesRef),
      periods,
      startedAt: time,
      offsetMin,
      finishedAt: time.nullable(),
    })
    .refine(
      (survey) => survey.finishedAt === null || survey.periods.at(-1)?.endedAt === survey.finishedAt,
      'it ends apart from its periods',
    ),
  observations: z.object({
    ...ofSurvey,
    ...speciesColumns,
    ...place,
    ...remarks,
    count,
    directionDeg: between(0, 359).nullable(),
    bandId: text.nullable(),
    bandLabel: text.nullable(),
    bandMinM: size.nullable(),
    bandMaxM: size.nullable(),
    heightM: between(0, MAX_HEIGHT_M).nullable(),
    distanceM: size.nullable(),
    observedAt: time,
  }),
  flights: z
    .object({
      ...ofSurvey,
      ...speciesColumns,
      ...remarks,
      count,
      line,
      startedAt: time,
      endedAt: time.nullable(),
      taps: z.array(z.object({ at: time, band })),
      bandTimes: z.array(z.object({ band: band.nullable(), seconds: size.int() })),
    })
    .refine(
      (flight) =>
        durationS(flight) === Math.round(((flight.endedAt ?? flight.startedAt) - flight.startedAt) / 1000),
      'its bands do not sum to its duration',
    ),
  tallies: z.object({ ...ofSurvey, ...speciesColumns, count, at: time }),
  weather: z.object({
    ...ofSurvey,
    at: time,
    windFrom: z.enum(WINDS).nullable(),
    windBeaufort: between(0, 12).nullable(),
    cloudOktas: between(0, 8).nullable(),
    rain: z.enum(RAINS).nullable(),
    visibilityKm: size.nullable(),
    temperatureC: z.number().nullable(),
  }),
};

const fix = z.object({ ...position, at: time, accuracyM: size });
const typed = { speciesText: text, species: speciesRef.nullable(), count: text, ...remarks };

/** For the rows that travel outside the log, and for the log's own. */
export const ROW_RULES = {
  changes: z.object({
    id: changeId,
    projectId: id,
    surveyId: id.nullable(),
    tableName: z.enum(SHARED_TABLES),
    recordId: id,
    kind: z.enum(['save', 'delete']),
    author: text,
    at: time,
    offsetMin,
    stamp: z.int(),
    fields: z.array(text).nullable(),
    saw: z.array(text),
  }),
  drafts: z.object({
    ...ofSurvey,
    observedAt: time,
    values: z.object({
      ...typed,
      directionDeg: between(0, 359).nullable(),
      band: band.nullable(),
      heightM: text,
      distanceM: text,
      place: z.object(place).nullable(),
      fixWarning: z.enum(['stale', 'inaccurate']).nullable(),
    }),
  }),
  flightDrafts: z.object({
    values: z.object({ ...typed, start: text, times: z.array(z.object({ band, seconds: text })), line }),
  }),
  species: speciesRef.extend({ id: text, code: text }),
  tracks: z.object({
    summary: z.object({
      fixCount: size,
      lengthM: size,
      lastMovedAt: time.nullable(),
      last: fix.nullable(),
      anchor: fix.nullable(),
      sketch: z.array(line),
      sketchStepM: size,
    }),
  }),
};

/** Such as `in flights, line.0.lon is not valid`. Null if the row keeps the rule. */
export function breachOf(rule: z.ZodType, row: unknown, table: string): string | null {
  const issue = z.validate(rule, row) ? undefined : rule.safeParse(row).error?.issues[0];
  if (!issue) return null;
  return `in ${table}, ${issue.code === 'custom' ? issue.message : `${issue.path.join('.')} is not valid`}`;
}
