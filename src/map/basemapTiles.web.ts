import { gunzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles } from 'pmtiles';

import type { Basemap } from '../domain/basemap';
import { readMbtile } from '../formats/basemap/mbtiles';
import { files } from '../platform/files';
import { originFile } from '../platform/originFiles';

interface Reader {
  tile(z: number, x: number, y: number): Promise<ArrayBuffer | undefined>;
  close?(): Promise<void>;
}

async function openReader(path: string): Promise<Reader> {
  if (path.endsWith('.pmtiles')) {
    const archive = new PMTiles(new FileSource(await originFile(path)));
    return { tile: async (z, x, y) => (await archive.getZxy(z, x, y))?.data };
  }
  const file = await files.openSql(path);
  return {
    close: file.close,
    async tile(z, x, y) {
      const bytes = await readMbtile(file, z, x, y);
      return bytes && (bytes[0] === 0x1f ? gunzipSync(bytes) : bytes).slice().buffer;
    },
  };
}

/** Only one is kept open, since an MBTiles file is held in memory. */
let open: { path: string; reader: Promise<Reader> } | undefined;

addProtocol('basemap', async ({ url }) => {
  const [path = '', tile = ''] = url.replace('basemap://', '').split('?');
  if (open?.path !== path) {
    open?.reader.then((reader) => reader.close?.()).catch(() => undefined);
    open = { path, reader: openReader(path) };
  }
  const data = await (await open.reader).tile(...(tile.split('/').map(Number) as [number, number, number]));
  // As a server would answer, so that the map falls back on the level above.
  if (!data) throw Object.assign(new Error('No such tile.'), { status: 404 });
  return { data };
});

export function tilesOf({ filePath }: Basemap): { url?: string; tiles?: string[] } {
  return { tiles: [`basemap://${filePath}?{z}/{x}/{y}`] };
}
