import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Device, SqlConnection, SqlValue } from '../domain/platform';
import { explainFailure } from './errors';
import { refuseBreaches } from './log/guard';
import { signSql, startLogSql } from './log/triggers';
import { migrate } from './migrate';
import { inTransaction } from './transaction';
import { tablesWrittenBy } from './writtenTables';

/** Drizzle's query builder. Raw `all()` and `values()` give rows as arrays. */
export type Queries = SqliteRemoteDatabase;

/** A part of a long list. */
export interface Page {
  offset: number;
  limit: number;
}

type Listener = (tableNames: ReadonlySet<string>) => void;

interface WriteOptions {
  /** For work that keeps the log itself, or must leave no trace in it. */
  unlogged?: boolean;
}

/** Attaches a file, and gives the way to detach it. */
type Attach = (connection: SqlConnection) => Promise<(succeeded: boolean) => Promise<void>>;

/** All work takes its turn on one connection, so nothing reads or joins another's transaction. */
export interface Database {
  read<T>(work: (q: Queries) => Promise<T>): Promise<T>;
  /** One transaction. It resolves once the change is on disk. */
  write<T>(work: (tx: Queries) => Promise<T>, options?: WriteOptions): Promise<T>;
  /** Keeps a file attached, one at a time, while `work` takes its turns among other reads and writes. */
  withFile<T>(attach: Attach, work: () => Promise<T>): Promise<T>;
  /** Hears which tables each committed write may have changed. Returns the way to stop. */
  subscribe(listener: Listener): () => void;
}

export function queriesOn(connection: SqlConnection, onWrite?: (table: string) => void): Queries {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      for (const table of tablesWrittenBy(sql)) onWrite?.(table);
      const rows = await connection.query(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/** Gives a function that runs its work after all that it was given before. */
function newQueue(): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work).catch((error: unknown) => {
      throw explainFailure(error);
    });
    last = turn.catch(() => undefined);
    return turn;
  };
}

export async function openDatabase(connection: SqlConnection, device: Device): Promise<Database> {
  // The browser's SQLite allows WAL only under an exclusive lock.
  await connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL');
  // Room for a large merge, which with the default 2 MB writes the same index pages to disk again and again.
  await connection.exec('PRAGMA cache_size = -48000');
  await migrate(connection);
  await connection.exec(
    `PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 8000000; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; ${startLogSql(device.newId())}`,
  );

  const listeners = new Set<Listener>();
  let written = new Set<string>();
  const [enqueue, enqueueFile] = [newQueue(), newQueue()];
  const queries = queriesOn(connection, (table) => written.add(table));

  return {
    read: (work) => enqueue(() => work(queries)),
    write: (work, { unlogged } = {}) =>
      enqueue(async () => {
        const tableNames = (written = new Set());
        const checkedWork = async (): ReturnType<typeof work> => {
          const result = await work(queries);
          if (!unlogged) await refuseBreaches(connection, tableNames);
          return result;
        };
        const result = await inTransaction(connection, checkedWork, signSql(device.now(), !unlogged));
        // Apart from the write, so that a listener that throws cannot make a saved record look lost.
        for (const listener of listeners) void Promise.resolve(tableNames).then(listener);
        return result;
      }),
    withFile: (attach, work) =>
      enqueueFile(async () => {
        const detach = await enqueue(() => attach(connection));
        let succeeded = false;
        try {
          const result = await work();
          succeeded = true;
          return result;
        } finally {
          await enqueue(() => detach(succeeded));
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
