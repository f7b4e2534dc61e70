import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database, Queries } from './database';
import { settings } from './schema';

export async function readSettings(q: Queries): Promise<Settings> {
  const rows = await q.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}

export async function writeSettings(tx: Queries, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes))
    await tx
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
}

export const loadSettings = (db: Database): Promise<Settings> => db.read(readSettings);

export function saveSettings(db: Database, changes: Partial<Settings>): Promise<void> {
  return db.write((tx) => writeSettings(tx, changes));
}
