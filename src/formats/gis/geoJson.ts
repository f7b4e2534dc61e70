import { Blocks } from '../blocks';
import { toBytes, type Bytes } from '../chunks';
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
  out.text('{"type":"FeatureCollection","features":[');
  for (const { name, type, columns, features } of layers) {
    const start = toBytes(`{"type":"Feature","properties":{"layer":"${name}"`);
    const properties = rowWriters(
      out,
      textOf,
    )(columns.map(([key], index) => ({ index, before: `,"${key}":` })));
    const geometry = toBytes(`},"geometry":{"type":"${type}","coordinates":`);
    for await (const batch of features()) {
      for (const { cells, coordinates } of batch) {
        out.text(separator);
        out.bytes(start);
        properties(cells);
        if (coordinates) out.bytes(geometry);
        out.text(coordinates ? `${nested(coordinates)}}}` : '},"geometry":null}');
        separator = ',\n';
      }
      yield* out.takeFilled();
    }
  }
  out.text('\n]}\n');
  yield out.takeAll();
}
