import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { POINT_FIELDS, type Point } from '../analysis/evidence';
import { inBatches } from '../domain/collections';
import { reach, type Progress } from '../domain/progress';
import type { Database } from './database';
import { inScope, type Scope } from './scope';
import { column, listOf } from './wholeRows';

const POINT = sql.raw(`json_object(${POINT_FIELDS.map((key) => `'${key}', ${toSnakeCase(key)}`).join()})`);

/** Each batch takes its own turn at the database, so a survey can be recorded meanwhile. */
export async function loadPoints(db: Database, scope: Scope, progress: Progress): Promise<Point[]> {
  const batches = inBatches(
    await db.read((q) => column<number>(q, sql`select rowid from observations where ${inScope(scope)}`)),
  );
  const points: Point[][] = [];
  for (const batch of batches) {
    const [row] = await db.read((q) =>
      q.values<[string]>(
        sql`select json_group_array(${POINT}) from observations where rowid in ${listOf(batch)}`,
      ),
    );
    points.push(JSON.parse(row?.[0] ?? '[]') as Point[]);
    await reach(progress, points.length / batches.length);
  }
  return points.flat();
}
