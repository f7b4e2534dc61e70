export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The device’s storage is full. Free some space, then try again.', { cause });
  }
}

export class NewerDatabaseError extends Error {
  constructor() {
    super('Your surveys were saved by a newer version of the app. Update the app to open them.');
  }
}

/** Drizzle wraps the engine's error in one that quotes the statement, findings and all. */
export function explainFailure(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  const cause = 'query' in error && error.cause instanceof Error ? error.cause : error;
  return /database or disk is full|SQLITE_FULL/.test(cause.message) ? new StorageFullError(cause) : cause;
}
