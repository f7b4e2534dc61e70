import type { SqlConnection } from '../domain/platform';

/** `opening` is SQL that goes with the BEGIN, to save a trip to the engine. */
export async function inTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
  opening = '',
): Promise<T> {
  try {
    await connection.exec(`BEGIN IMMEDIATE; ${opening}`);
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and its complaint would hide the real cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
