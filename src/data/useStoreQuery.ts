import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useIsFocused } from 'expo-router';

import type { Database } from '../store/database';
import { useDatabase } from './DataProvider';

/** The `meta` of a query that must be read again when one of these tables is written. */
export function dependsOn(tables: readonly Table[]): { tables: string[] } {
  return { tables: tables.map(getTableName) };
}

/** A screen that is covered by another keeps what it has, and catches up when it is shown again. */
export function useStoreQuery<T>(
  queryKey: QueryKey,
  tables: readonly Table[],
  load: (db: Database, signal: AbortSignal) => Promise<T>,
  { enabled = true, ...options }: Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn' | 'meta'> = {},
): UseQueryResult<T> {
  const db = useDatabase();
  return useQuery({
    ...options,
    queryKey,
    queryFn: ({ signal }) => load(db, signal),
    meta: dependsOn(tables),
    enabled: useIsFocused() && enabled,
  });
}
