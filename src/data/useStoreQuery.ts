import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Database } from '../store/database';
import { useDatabase } from './DataProvider';

/** The `meta` of a query that must be read again when one of these tables is written. */
export function dependsOn(tables: readonly Table[]): { tables: string[] } {
  return { tables: tables.map(getTableName) };
}

export function useStoreQuery<T>(
  queryKey: QueryKey,
  tables: readonly Table[],
  load: (db: Database) => Promise<T>,
  options?: Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn' | 'meta'>,
): UseQueryResult<T> {
  const db = useDatabase();
  return useQuery({ ...options, queryKey, queryFn: () => load(db), meta: dependsOn(tables) });
}
