import type { Bounds, Position } from '../../domain/geo';
import { sumOf } from '../../domain/numbers';
import type { Coordinates, GeometryType } from './layers';

export const WGS84 = 4326;

/** Well-known binary's code at each depth of nesting. Rings, and the positions of a line, have none. */
const CODES: Record<GeometryType, number[]> = {
  Point: [1],
  LineString: [2],
  MultiLineString: [5, 2],
  MultiPolygon: [6, 3],
};

/** `GP`, version 1, little-endian with no envelope, and the reference system. */
const HEADER = Uint8Array.of(0x47, 0x50, 0, 1, WGS84 & 0xff, WGS84 >> 8, 0, 0);
const BYTES = { code: 5, count: 4, position: 16 };

interface Blobs {
  /** All of them, end to end. */
  bytes: Uint8Array;
  /** Where each one lies. */
  spans: ([offset: number, length: number] | null)[];
}

/** Geometries as a GeoPackage stores them. `extent` is widened to hold them. */
export function geometryBlobs(
  type: GeometryType,
  shapes: readonly (Coordinates | null)[],
  extent: Bounds,
): Blobs {
  const codes = CODES[type];

  function sizeOf(part: Coordinates, depth: number): number {
    const code = depth < codes.length ? BYTES.code : 0;
    if (!Array.isArray(part)) return code + BYTES.position;
    const inner = Array.isArray(part[0])
      ? sumOf(part, (each) => sizeOf(each, depth + 1))
      : part.length * BYTES.position;
    return code + BYTES.count + inner;
  }

  const bytes = new Uint8Array(sumOf(shapes, (shape) => (shape ? HEADER.length + sizeOf(shape, 0) : 0)));
  const view = new DataView(bytes.buffer);
  let offset = 0;

  function writePosition({ lon, lat }: Position): void {
    view.setFloat64(offset, lon, true);
    view.setFloat64(offset + 8, lat, true);
    offset += BYTES.position;
    if (lon < extent[0]) extent[0] = lon;
    if (lat < extent[1]) extent[1] = lat;
    if (lon > extent[2]) extent[2] = lon;
    if (lat > extent[3]) extent[3] = lat;
  }

  function write(part: Coordinates, depth: number): void {
    const code = codes[depth];
    if (code) {
      view.setUint8(offset, 1);
      view.setUint32(offset + 1, code, true);
      offset += BYTES.code;
    }
    if (!Array.isArray(part)) return writePosition(part);
    view.setUint32(offset, part.length, true);
    offset += BYTES.count;
    if (Array.isArray(part[0])) for (const each of part) write(each, depth + 1);
    else (part as Position[]).forEach(writePosition);
  }

  const spans = shapes.map((shape): Blobs['spans'][number] => {
    if (!shape) return null;
    const start = offset;
    bytes.set(HEADER, offset);
    offset += HEADER.length;
    write(shape, 0);
    return [start, offset - start];
  });
  return { bytes, spans };
}
