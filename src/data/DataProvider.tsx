import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Database } from '../store/database';
import { showBanner } from '../ui/overlays';

const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const db = use(DatabaseContext);
  if (!db) throw new Error('useDatabase needs a DataProvider above it.');
  return db;
}

function createClient(): QueryClient {
  return new QueryClient({
    // Everything is local: it works with no network, and goes stale only when the store says so.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError: (error) => showBanner(`Could not read your data. ${error.message}`),
    }),
  });
}

/** Refreshes each query whose `meta.tables` names a table that was written. */
export function DataProvider({ db, children }: { db: Database; children: ReactNode }): ReactElement {
  const [client] = useState(createClient);
  useEffect(() => {
    const stop = db.subscribe((written) => {
      const predicate = ({ meta }: { meta?: Record<string, unknown> }): boolean =>
        (meta?.tables as string[] | undefined)?.some((name) => written.has(name)) ?? false;
      // Invalidating alone would let a first read that began before the write stand as fresh.
      void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
    });
    return () => {
      stop();
      client.clear();
    };
  }, [db, client]);
  return (
    <DatabaseContext value={db}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
