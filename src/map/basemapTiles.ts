import type { Basemap } from '../domain/basemap';
import { fileAt } from '../platform/files';

/** The phones' map engine reads both kinds of file itself. */
export function tilesOf({ format, filePath }: Basemap): { url?: string; tiles?: string[] } {
  const { uri } = fileAt(filePath);
  return { url: format === 'mbtiles' ? uri.replace('file://', 'mbtiles://') : `pmtiles://${uri}` };
}
