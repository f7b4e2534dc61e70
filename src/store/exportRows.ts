import { sql } from 'drizzle-orm';

import { periodHolding, type Survey } from '../domain/survey';
import { formatIso } from '../domain/time';
import { FRESH_MS, type TrackFix } from '../domain/track';
import type { PointRow } from '../formats/columns';
import type { Database } from './database';
import { jsonRows } from './jsonRows';

const BATCH_ROWS = 1000;
const LAST_ROW = sql.raw(String(BATCH_ROWS - 1));

/** SQLite writes a whole number several times faster than a real one, so coordinates cross as whole centimetres. */
const DEGREE = 1e7;
const scaled = (column: string): string => `cast(round(${column} * ${DEGREE}) as integer)`;
const whole = (column: string): string =>
  `iif(${column} = cast(${column} as integer), cast(${column} as integer), ${column})`;

const POINT_COLUMNS = sql.raw(`
  observed_at, scientific_name, common_name, count, ${scaled('lat')}, ${scaled('lon')}, ${whole('accuracy_m')}, source, direction_deg,
  band_label, ${whole('height_m')}, behaviour, ${whole('distance_m')}, age_sex, notes,
  ${whole('band_min_m')}, ${whole('band_max_m')}, id, species_key, offset_min`);

/** Its time is still in milliseconds. */
type RawPoint = [...PointRow, offsetMin: number];

function finishRow(row: RawPoint): PointRow {
  row[0] = formatIso({ at: Number(row[0]), offsetMin: row[19] });
  row[4] /= DEGREE;
  row[5] /= DEGREE;
  return row as unknown as PointRow;
}

/** Each batch takes its own turn at the database, so fixes are stored while a long export runs. */
export async function* streamPoints(db: Database, surveyId: string): AsyncGenerator<PointRow[]> {
  for (let afterMs = -Number.MAX_SAFE_INTEGER; ;) {
    const later = sql`from observations indexed by observations_by_survey where survey_id = ${surveyId} and observed_at > ${afterMs}`;
    // The index gives the order. With a limit in place of the batch's last time, SQLite would copy each row first.
    const select = sql`select * ${later} and observed_at <= ifnull((select observed_at ${later} order by 1 limit 1 offset ${LAST_ROW}), 9e15)`;
    const rows = await db.read((q) => jsonRows<RawPoint>(q, POINT_COLUMNS, select));
    afterMs = Number(rows.at(-1)?.[0]);
    yield rows.map(finishRow);
    if (rows.length < BATCH_ROWS) return;
  }
}

const BATCH_FIXES = 4000;
const FIX_COLUMNS = sql.raw(`at, period, ${scaled('lat')}, ${scaled('lon')}, cast(accuracy_m as integer)`);

/** The fixes that make up a survey's track, to the centimetre. */
export async function* streamFixes(db: Database, { key, periods }: Survey): AsyncGenerator<TrackFix[]> {
  for (let afterMs = 0; ;) {
    const select = sql`select * from fixes where survey_key = ${key} and at > ${afterMs} order by at limit ${BATCH_FIXES}`;
    const rows = await db.read((q) =>
      jsonRows<[number, number, number, number, number]>(q, FIX_COLUMNS, select),
    );
    yield rows
      .map((row) => ({
        at: row[0],
        period: row[1],
        lat: row[2] / DEGREE,
        lon: row[3] / DEGREE,
        accuracyM: row[4],
      }))
      .filter(({ at }) => periodHolding(periods, at, at, FRESH_MS));
    const last = rows[BATCH_FIXES - 1];
    if (!last) return;
    afterMs = last[0];
  }
}
