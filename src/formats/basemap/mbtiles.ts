import type { TileSet } from '../../domain/basemap';
import { unproject } from '../../domain/mercator';
import type { SqlConnection } from '../../domain/platform';
import { startsWith } from '../sqliteHeader';
import { checkedExtent, damaged, plainCredit, vectorLayersOf } from './metadata';

const isPicture = (tile: Uint8Array): boolean =>
  ['\x89PNG', '\xff\xd8\xff', 'RIFF'].some((mark) => startsWith(tile, mark));

/** Rows count from the south. */
export async function readMbtile(
  file: SqlConnection,
  z: number,
  x: number,
  y: number,
): Promise<Uint8Array | undefined> {
  const [row] = await file.query(
    'select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?',
    [z, x, 2 ** z - 1 - y],
  );
  return row?.[0] as Uint8Array | undefined;
}

async function readFacts(file: SqlConnection) {
  const first = async (sql: string): Promise<unknown[]> => (await file.query(sql, []))[0] ?? [];
  const [minZoom, maxZoom] = (
    await first('select (select min(zoom_level) from tiles), (select max(zoom_level) from tiles)')
  ).map(Number);
  return {
    minZoom: minZoom ?? 0,
    maxZoom: maxZoom ?? 0,
    metadata: new Map((await file.query('select name, value from metadata', [])) as [string, unknown][]),
    tile: (await first('select tile_data from tiles where length(tile_data) > 0 limit 1'))[0],
    corners: await first(
      'select min(tile_column), min(tile_row), max(tile_column) + 1, max(tile_row) + 1 from tiles where zoom_level = (select min(zoom_level) from tiles)',
    ),
  };
}

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return null;
  }
}

/** Zoom levels and kind come from the tiles themselves, since the metadata is often missing or wrong. */
export async function describeMbtiles(file: SqlConnection): Promise<TileSet> {
  const { minZoom, maxZoom, metadata, tile, corners } = await readFacts(file).catch((error: Error) => {
    throw /no such (table|column)/.test(error.message)
      ? new Error('The file is a database, but not MBTiles.')
      : damaged(error);
  });
  if (!ArrayBuffer.isView(tile)) throw new Error('The map file holds no tiles.');
  const [left = 0, bottom = 0, right = 0, top = 0] = corners.map((value) => Number(value) / 2 ** minZoom);
  const [southWest, northEast] = [unproject(left, 1 - bottom), unproject(right, 1 - top)];
  const bounds = metadata.has('bounds')
    ? String(metadata.get('bounds')).split(',').map(parseFloat)
    : [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  return {
    format: 'mbtiles',
    ...checkedExtent(bounds, minZoom, maxZoom),
    attribution: plainCredit(metadata.get('attribution')),
    vectorLayers: isPicture(tile as Uint8Array) ? null : vectorLayersOf(parseJson(metadata.get('json'))),
  };
}

/**
 * The phones' map engine trusts these rows: it goes blank past a last level that is not there, and takes the app
 * down on one that is no number. Without them it looks at the tiles. For the app's own copy only.
 */
export async function dropStatedLevels(file: SqlConnection): Promise<void> {
  await file
    .exec("delete from metadata where name in ('minzoom', 'maxzoom', 'scale')")
    .catch((error: Error) => {
      throw damaged(error);
    });
}
