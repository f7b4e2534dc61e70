import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../domain/platform';

const MAX_KEPT_CHARACTERS = 20_000;

/** A pragma may do its work when it is prepared, and a statement holds on to its last values. */
const isWorthKeeping = (sql: string, params: readonly SqlValue[]): boolean =>
  /^(select|insert|update|delete)\b/.test(sql) &&
  [sql, ...params].every(
    (value) => value === null || typeof value === 'number' || value.length < MAX_KEPT_CHARACTERS,
  );

/** Finalizing repeats a failed statement's error in other words, which would hide a full disk. */
const finalize = (statement: SQLiteStatement): Promise<void> =>
  statement.finalizeAsync().catch(() => undefined);

/**
 * Each call to a statement is a trip to SQLite's thread, and preparing a write compiles the log's triggers too. So a
 * connection that is never closed can keep the last `keptStatements` prepared.
 */
export function toConnection(
  handle: SQLiteDatabase,
  keptStatements = 0,
): SqlConnection & { handle: SQLiteDatabase } {
  // The least recently used first. One that is running is taken out, so that no two queries share it.
  const idle = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return finalize(statement);
    const [oldest] = idle.set(sql, statement);
    if (!oldest || idle.size <= keptStatements) return;
    idle.delete(oldest[0]);
    await finalize(oldest[1]);
  }

  return {
    handle,
    exec: (sql) => handle.execAsync(sql),
    async query(sql, params) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await handle.prepareAsync(sql));
      let rows: unknown[][] | undefined;
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return (rows = await result.getAllAsync());
      } finally {
        await (rows && isWorthKeeping(sql, params) ? keep(sql, statement) : finalize(statement));
      }
    },
  };
}
