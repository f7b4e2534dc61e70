import type { Basemap, TileSet } from '../domain/basemap';
import type { FileStore, PickedFile, SqlConnection } from '../domain/platform';
import type { Progress } from '../domain/progress';
import { describeMbtiles, dropStatedLevels } from '../formats/basemap/mbtiles';
import { damaged } from '../formats/basemap/metadata';
import { describePmtiles } from '../formats/basemap/pmtiles';
import { stemOf } from '../formats/fileName';
import { readSqliteHeader, SQLITE_HEADER_BYTES, startsWith } from '../formats/sqliteHeader';
import { addBasemap, deleteBasemapRecord } from '../store/basemaps';
import type { Database } from '../store/database';
import { piecesOf, refuseAbove, withSqlFile } from './incoming';
import { writeFile } from './writeFile';

export const basemapFolder = (projectId: string): string => `basemaps/${projectId}`;

export const isBasemap = ({ name }: PickedFile): boolean => /\.(mb|pm)tiles$/i.test(name);

async function adoptMbtiles(copy: SqlConnection): Promise<TileSet> {
  const tileSet = await describeMbtiles(copy);
  await dropStatedLevels(copy);
  return tileSet;
}

/** A file that fails a check, or a copy that is cancelled, leaves nothing behind. */
export async function importBasemap(
  db: Database,
  files: FileStore,
  request: Progress & { id: string; projectId: string; file: PickedFile },
): Promise<Basemap> {
  const { id, projectId, file } = request;
  const head = await file.read(0, SQLITE_HEADER_BYTES);
  const sqlite = readSqliteHeader(head, file.sizeBytes);
  if (!sqlite && !startsWith(head, 'PMTiles\x03'))
    throw new Error('The file is neither MBTiles nor PMTiles version 3.');
  refuseAbove(sqlite ? files.limits.sqlBytes : files.limits.anyBytes, file);
  if (sqlite?.cutShort) throw damaged();
  const pmtiles = sqlite ? null : await describePmtiles(file);

  const filePath = `${basemapFolder(projectId)}/${id}.${sqlite ? 'mbtiles' : 'pmtiles'}`;
  try {
    await writeFile(files, filePath, piecesOf(file, request));
    const tileSet = pmtiles ?? (await withSqlFile(files, filePath, adoptMbtiles));
    const basemap = {
      ...tileSet,
      id,
      projectId,
      filePath,
      name: stemOf(file.name),
      sizeBytes: file.sizeBytes,
      shown: true,
    };
    await addBasemap(db, basemap);
    return basemap;
  } catch (error) {
    await files.remove(filePath);
    throw error;
  }
}

export async function deleteBasemap(db: Database, files: FileStore, basemap: Basemap): Promise<void> {
  await deleteBasemapRecord(db, basemap);
  await files.remove(basemap.filePath);
}
