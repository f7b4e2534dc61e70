import type { SqlConnection } from '../domain/platform';
import { NewerDatabaseError } from './errors';
import bundled from './migrations/bundle.json';
import { inTransaction } from './transaction';

export const MIGRATIONS: readonly string[] = bundled;

/** Brings the schema up to date, by `user_version`. A newer database is refused untouched. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError();
  if (version === migrations.length) return;

  // With keys on, rebuilding a table deletes its children; and the pragma is ignored inside a transaction.
  await connection.exec('PRAGMA foreign_keys = OFF');
  await inTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.exec(migration);
    const orphans = await connection.query('PRAGMA foreign_key_check', []);
    if (orphans.length > 0) throw new Error('The update would have cut records off from their survey.');
    await connection.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
