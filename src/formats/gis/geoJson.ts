import { Blocks } from '../blocks';
import type { Bytes } from '../chunks';
import { degrees, plainNumber } from '../columns';
import type { Cell } from '../dataTable';
import { rowWriters } from '../rowWriter';
import type { Coordinates, Layer } from './layers';

function nested(coordinates: Coordinates): string {
  return Array.isArray(coordinates)
    ? `[${coordinates.map(nested).join()}]`
    : `[${degrees(coordinates.lon)},${degrees(coordinates.lat)}]`;
}

const textOf = (value: Cell): string =>
  typeof value === 'number' ? plainNumber(value) : JSON.stringify(value || null);

/** RFC 7946: one collection, with a feature to a line. The property `layer` tells the kinds apart. */
export async function* writeGeoJson(layers: readonly Layer[]): AsyncGenerator<Bytes> {
  const out = new Blocks();
  let separator = '\n';
  out.add('{"type":"FeatureCollection","features":[');
  for (const { name, type, columns, features } of layers) {
    const start = `{"type":"Feature","properties":{"layer":"${name}"`;
    const properties = rowWriters(textOf)(columns.map(([key], index) => ({ index, before: `,"${key}":` })));
    for await (const batch of features()) {
      for (const { cells, coordinates } of batch) {
        const geometry = coordinates ? `{"type":"${type}","coordinates":${nested(coordinates)}}` : 'null';
        out.add(`${separator}${start}${properties(cells)}},"geometry":${geometry}}`);
        separator = ',\n';
      }
      yield* out.takeFilled();
    }
  }
  out.add('\n]}\n');
  yield out.takeAll();
}
