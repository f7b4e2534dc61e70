import './globalSelf';

import type { Geometry } from 'geojson';
import { parseDbf, parseShp } from 'shpjs';

import { fromWkt } from '../../domain/grids';
import { decode, notText } from '../text';
import { orDamaged, type RawLayer } from './types';

const SHAPE_TYPE_AT = 32;
const MULTIPATCH = 31;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The library reads what is there and says nothing of the rest, so the lengths are checked first. */
function readShapes(shp: Uint8Array): (Geometry | null)[] {
  const view = viewOf(shp);
  if (view.getInt32(0) !== 9994 || view.getInt32(24) * 2 > shp.length) throw new RangeError();
  for (let at = 100; at < view.getInt32(24) * 2; at += 8 + view.getInt32(at + 4) * 2) {
    if (view.getInt32(at + 4) < 2) throw new RangeError();
  }
  // Read as its flat type: heights are not wanted, and the library fails on a lone multipoint that has one.
  const flat = viewOf(new Uint8Array(shp));
  flat.setUint8(SHAPE_TYPE_AT, flat.getUint8(SHAPE_TYPE_AT) % 10);
  return parseShp(flat);
}

/** Null for a deleted row, which stays in the file behind a star until a GIS repacks it. */
function readAttributes(dbf: Uint8Array, encoding: string): (Record<string, unknown> | null)[] {
  const view = viewOf(dbf);
  const [headerBytes, rowBytes] = [view.getUint16(8, true), Math.max(1, view.getUint16(10, true))];
  if (headerBytes + view.getUint32(4, true) * rowBytes > dbf.length) throw new RangeError();
  return parseDbf(view, encoding).map((row, index) =>
    dbf[headerBytes + index * rowBytes] === 0x2a ? null : row,
  );
}

function frameOfPrj(prj: Uint8Array | undefined): RawLayer['frame'] {
  if (!prj) return 'The shapefile has no .prj, so it does not say which grid it uses.';
  const wkt = decode(prj, 'windows-1252').replace(/^[^A-Za-z]+/, '');
  const unproject = fromWkt(wkt);
  const name = /"([^"]{1,60})"/.exec(wkt)?.[1] ?? 'unnamed';
  return unproject
    ? { unproject }
    : `The shapefile’s grid, ${name}, is on a datum that the app cannot shift.`;
}

/** `part` gives the file with that extension, if the archive has it. */
export function readShapefile(
  part: (extension: string) => Uint8Array | undefined,
  chosenEncoding?: string,
): RawLayer {
  const [shp = new Uint8Array(), dbf, cpg] = [part('shp'), part('dbf'), part('cpg')];
  const encoding = chosenEncoding ?? (cpg ? decode(cpg, 'windows-1252').trim() : 'utf-8');
  if (shp[SHAPE_TYPE_AT] === MULTIPATCH)
    throw new Error('The shapefile holds 3D models. Export it as points, lines or polygons.');
  const shapes = orDamaged('shapefile', () => readShapes(shp));
  const rows = dbf && orDamaged('shapefile’s .dbf', () => readAttributes(dbf, encoding));
  if (rows && rows.length !== shapes.length)
    throw new Error('The shapefile’s .dbf does not belong to its .shp.');
  if (JSON.stringify(rows)?.includes('\ufffd')) throw notText(encoding);
  return {
    features: shapes.flatMap((geometry, index) =>
      rows?.[index] === null ? [] : { type: 'Feature', geometry, properties: rows?.[index] ?? {} },
    ),
    frame: frameOfPrj(part('prj')),
  };
}
