import { formatBytes } from '../domain/numbers';
import type { FileStore, PickedFile, SqlFile } from '../domain/platform';
import { reach, type Progress } from '../domain/progress';

const CHUNK_BYTES = 4_000_000;

export function refuseAbove(limitBytes: number, { sizeBytes }: PickedFile): void {
  if (sizeBytes > limitBytes)
    throw new Error(
      `The file is ${formatBytes(sizeBytes)}, over this device’s limit of ${formatBytes(limitBytes)}.`,
    );
}

/** Into the app's own folder, a piece at a time. */
export async function copyIn(
  files: FileStore,
  file: PickedFile,
  path: string,
  progress: Progress,
): Promise<void> {
  const sink = await files.create(path);
  try {
    for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
      await reach(progress, offset / file.sizeBytes);
      await sink.write(await file.read(offset, CHUNK_BYTES));
    }
  } catch (error) {
    await sink.close().catch(() => undefined);
    throw error;
  }
  await sink.close();
}

export async function withSqlFile<T>(
  files: FileStore,
  path: string,
  work: (file: SqlFile) => Promise<T>,
  options?: { save: boolean },
): Promise<T> {
  const file = await files.openSql(path);
  try {
    return await work(file);
  } finally {
    await file.close(options);
  }
}
