import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Device, SqlFile } from '../domain/platform';
import { openDatabase, type Database } from '../store/database';

/** `source` is a path, or the bytes of a database to hold in memory. */
export function nodeConnection(source: string | Buffer = ':memory:'): SqlFile {
  const handle = new Sqlite(source);
  // The app's connection keeps its statements prepared too.
  const kept = new Map<string, Sqlite.Statement>();
  // The driver's errors come from outside Jest's sandbox, where they would not be an `Error`.
  const run = <T>(work: () => T): Promise<T> =>
    new Promise<T>((resolve) => resolve(work())).catch((error: Error) => {
      throw new Error(error.message);
    });
  return {
    exec: (text) => run(() => void handle.exec(text)),
    query: (text, params) =>
      run(() => {
        const statement = kept.get(text) ?? handle.prepare(text);
        if (text.startsWith('select')) kept.set(text, statement);
        // This driver binds every number as REAL, unlike the app's engines.
        const bound = params.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));
        if (statement.reader) return statement.raw().all(bound) as unknown[][];
        statement.run(bound);
        return [];
      }),
    close: async () => void handle.close(),
  };
}

export const NODE_DEVICE: Device = { now: () => ({ at: Date.now(), offsetMin: 0 }), newId: randomUUID };

/** The app's database on real SQLite, in memory unless given a path. */
export function testDatabase(path?: string, device = NODE_DEVICE): Promise<Database> {
  return openDatabase(nodeConnection(path), device);
}

/** From here on, a write that needs a new page fails as on a full disk. Returns the way to free space. */
export async function fillDisk(db: Database): Promise<() => Promise<unknown>> {
  await db.read((q) => q.run(sql`PRAGMA max_page_count = 1`));
  return () => db.read((q) => q.run(sql`PRAGMA max_page_count = 1000000`));
}
