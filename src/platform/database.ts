import { openDatabase, type Database } from '../store/database';
import { newId, now } from './device';
import { claimSoleUse } from './soleUse';
import { connect } from './sqlite';

let opening: Promise<Database> | undefined;

/** The one handle, for screens and the background task alike. After a failure the next call tries again. */
export function database(): Promise<Database> {
  opening ??= claimSoleUse()
    .then(connect)
    .then((connection) => openDatabase(connection, { now, newId }))
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
