import { formatBytes } from '../domain/numbers';
import type { FileStore, PickedFile, SqlFile } from '../domain/platform';
import { pass, type Progress } from '../domain/progress';

const CHUNK_BYTES = 4_000_000;

export function refuseAbove(limitBytes: number, { sizeBytes }: PickedFile): void {
  if (sizeBytes > limitBytes)
    throw new Error(
      `The file is ${formatBytes(sizeBytes)}, over this device’s limit of ${formatBytes(limitBytes)}.`,
    );
}

export async function* piecesOf(
  file: PickedFile,
  progress: Progress = {},
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    pass(progress, offset / file.sizeBytes);
    yield await file.read(offset, CHUNK_BYTES);
  }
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
