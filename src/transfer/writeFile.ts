import type { FileStore } from '../domain/platform';
import { writeGeoPackage } from '../formats/gis/geoPackage';
import type { Layer } from '../formats/gis/layers';
import { toBytes, type Chunks } from '../formats/chunks';

/** Gives the size of the file. */
export async function writeFile(files: FileStore, path: string, chunks: Chunks): Promise<number> {
  const sink = await files.create(path);
  let sizeBytes = 0;
  let writing = Promise.resolve();
  try {
    for await (const chunk of chunks) {
      const bytes = toBytes(chunk);
      sizeBytes += bytes.length;
      await writing;
      // The next chunk is made while this one is written; a failure is met at the next await.
      writing = sink.write(bytes);
      writing.catch(() => undefined);
    }
    await writing;
  } catch (error) {
    await sink.close().catch(() => undefined);
    throw error;
  }
  await sink.close();
  return sizeBytes;
}

/** Gives the size of the file. */
export async function writeGeoPackageFile(
  files: FileStore,
  path: string,
  layers: readonly Layer[],
): Promise<number> {
  // One may have been left half made, if the app was killed.
  await files.remove(path);
  const file = await files.openSql(path);
  let sizeBytes = 0;
  try {
    await writeGeoPackage(file, layers);
    const [row] = await file.query(
      'select page_count * page_size from pragma_page_count, pragma_page_size',
      [],
    );
    sizeBytes = Number(row?.[0]);
  } finally {
    await file.close({ save: sizeBytes > 0 });
  }
  return sizeBytes;
}
