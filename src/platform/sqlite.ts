import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../domain/platform';
import { toConnection } from './sqlConnection';

export async function connect(): Promise<SqlConnection> {
  return toConnection(await openDatabaseAsync('surveys.db'));
}
