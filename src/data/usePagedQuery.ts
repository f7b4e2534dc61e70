import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import type { Database, Page } from '../store/database';
import { useDatabase } from './DataProvider';
import { dependsOn } from './useStoreQuery';

const PAGE_ROWS = 25;

/** For a list that may be of any length. It gives a `FlatList` its props, and reads on as the user scrolls. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  tables: readonly Table[],
  load: (db: Database, page: Page) => Promise<Row[]>,
): { data: Row[] | undefined; onEndReached: () => void } {
  const db = useDatabase();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(db, { offset: pageParam, limit: PAGE_ROWS }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => (rows.length === PAGE_ROWS ? offset + PAGE_ROWS : null),
    meta: dependsOn(tables),
    enabled: useIsFocused(),
    gcTime: 0,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  // A list says only once that it has reached its end, and that may be while its rows are being read again.
  const [reachedAt, setReachedAt] = useState<number | null>(null);
  const wantsMore = hasNextPage && !isFetching && !isError && reachedAt === rows?.length;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, reachedAt, fetchNextPage]);

  return { data: rows, onEndReached: () => setReachedAt(rows?.length ?? null) };
}
