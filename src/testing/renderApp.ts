import { renderRouter } from 'expo-router/testing-library';

import { database } from '../platform/database';
import type { Database } from '../store/database';
import { useOverlays } from '../ui/overlays';
import { testDatabase } from './nodeDatabase';

/** Renders the whole app at a route, on the database given or an empty one. */
export async function renderApp(initialUrl = '/', given?: Database): Promise<Database> {
  const db = given ?? (await testDatabase());
  jest.mocked(database).mockResolvedValue(db);
  useOverlays.setState(useOverlays.getInitialState());
  renderRouter('src/app', { initialUrl });
  return db;
}
