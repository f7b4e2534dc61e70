// The project's own small files of each kind that the site readers take.
import Sqlite from 'better-sqlite3';
import { zipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

export const LAYOUT = [
  { name: 'T1', lat: 56.252, lon: -3.503 },
  { name: 'T2', lat: 56.254, lon: -3.497 },
  { name: 'Tür 3', lat: 56.249, lon: -3.492 },
];

export const LAYOUT_CSV = `Name,Latitude,Longitude,Hub height (m),Rotor diameter (m)\n${LAYOUT.map(({ name, lat, lon }) => `${name},${lat},${lon},90,130\n`).join('')}`;

export const BOUNDARY = JSON.stringify({
  type: 'Feature',
  properties: { name: 'Red line' },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [-3.51, 56.245],
        [-3.485, 56.245],
        [-3.485, 56.258],
        [-3.51, 56.258],
        [-3.51, 56.245],
      ],
    ],
  },
});

/** The layout as GDAL writes it, by file name. */
export function layoutAs(name: string, ...options: string[]): Record<string, Buffer> {
  const features = LAYOUT.map(({ name: label, lat, lon }) => ({
    type: 'Feature',
    properties: { name: label },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return converted(JSON.stringify({ type: 'FeatureCollection', features }), name, ...options);
}

/** The same for any GeoJSON. */
export function converted(geoJson: string, name: string, ...options: string[]): Record<string, Buffer> {
  const folder = mkdtempSync(join(tmpdir(), 'layout-'));
  const source = join(folder, 'source.geojson');
  writeFileSync(source, geoJson);
  execFileSync('ogr2ogr', [...options, join(folder, name), source], { stdio: 'pipe' });
  rmSync(source);
  const written = Object.fromEntries(
    readdirSync(folder).map((each) => [each, readFileSync(join(folder, each))]),
  );
  rmSync(folder, { recursive: true });
  return written;
}

export const zipped = (entries: Record<string, Uint8Array>): Buffer =>
  Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [name, new Uint8Array(bytes)])),
      { mtime: '2027-01-01' },
    ),
  );

export function aShapefile(epsg = 27700): Record<string, Buffer> {
  return layoutAs('layout.shp', '-t_srs', `EPSG:${epsg}`, '-lco', 'ENCODING=UTF-8');
}

/** One magenta pixel, a colour that the app never draws. */
function aPng(): Buffer {
  function chunk(type: string, data: Uint8Array): Buffer {
    const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    framed.writeUInt32BE(data.length);
    framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
    return framed;
  }
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.from('00000001000000010802000000', 'hex')),
    chunk('IDAT', deflateSync(Buffer.from([0, 255, 0, 255]))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** The whole world in one tile. */
export function anMbtiles(
  metadata: Record<string, string> = { attribution: '<b>&copy; Hill Maps</b>' },
): Buffer {
  const db = new Sqlite(':memory:');
  db.exec(
    'pragma page_size = 512; create table metadata (name, value); create table tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  for (const row of Object.entries(metadata)) db.prepare('insert into metadata values (?, ?)').run(row);
  db.prepare('insert into tiles values (0, 0, 0, ?)').run(aPng());
  return db.serialize();
}

export function aPmtiles(gzip?: (bytes: Buffer) => Buffer): Buffer {
  const pack = gzip ?? ((bytes: Buffer) => bytes);
  const tile = aPng();
  const parts = [
    pack(Buffer.from([1, 0, 1, tile.length, 1])),
    pack(Buffer.from('{"attribution":"Hill Maps"}')),
    Buffer.alloc(0),
    tile,
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  parts.reduce((offset, part, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(part.length, 16 + index * 16);
    return offset + part.length;
  }, header.length);
  // Clustered, how the index and the tiles are packed, PNG, zoom 0 to 0.
  header.set([1, gzip ? 2 : 1, 1, 2, 0, 0], 96);
  [-180, -85, 180, 85].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, ...parts]);
}
