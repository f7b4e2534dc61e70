import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '../domain/platform';

export function toConnection(handle: SQLiteDatabase): SqlConnection & { handle: SQLiteDatabase } {
  return {
    handle,
    exec: (sql) => handle.execAsync(sql),
    async query(sql, params) {
      const statement = await handle.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats a failed statement's error in other words, which would hide a full disk.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
