import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../domain/platform';
import { explainFailure } from './errors';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

/** Drizzle's query builder. Raw `all()` and `values()` give rows as arrays. */
export type Queries = SqliteRemoteDatabase;

type Listener = (tableNames: ReadonlySet<string>) => void;

/** All work takes its turn on one connection, so nothing reads or joins another's transaction. */
export interface Database {
  read<T>(work: (q: Queries) => Promise<T>): Promise<T>;
  /** One transaction. It resolves once the change is on disk. */
  write<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Hears which tables each committed write named; cascades are not listed. Returns the way to stop. */
  subscribe(listener: Listener): () => void;
}

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // The browser's SQLite allows WAL only under an exclusive lock.
  await connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL');
  await migrate(connection);
  await connection.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );

  const listeners = new Set<Listener>();
  let written = new Set<string>();
  let queue: Promise<unknown> = Promise.resolve();

  const queries = drizzle(
    async (sql, params: SqlValue[], method) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      const rows = await connection.query(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const turn = queue.then(work).catch((error: unknown) => {
      throw explainFailure(error);
    });
    queue = turn.catch(() => undefined);
    return turn;
  }

  return {
    read: (work) => enqueue(() => work(queries)),
    write: (work) =>
      enqueue(async () => {
        const tableNames = (written = new Set());
        const result = await inTransaction(connection, () => work(queries));
        // Apart from the write, so that a listener that throws cannot make a saved record look lost.
        for (const listener of listeners) void Promise.resolve(tableNames).then(listener);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
