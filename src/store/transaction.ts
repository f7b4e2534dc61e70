import type { SqlConnection } from '../domain/platform';

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and its complaint would hide the real cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
