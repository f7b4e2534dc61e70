import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../domain/platform';
import { toConnection } from './sqlConnection';

/** Enough for all that a survey's screen reads and writes. */
const KEPT_STATEMENTS = 64;

export async function connect(): Promise<SqlConnection> {
  return toConnection(await openDatabaseAsync('surveys.db'), KEPT_STATEMENTS);
}
