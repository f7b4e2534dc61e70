import { degrees } from '../columns';
import { rowWriter } from '../rowWriter';
import type { Coordinates, Layer } from './layers';

function nested(coordinates: Coordinates): string {
  return Array.isArray(coordinates)
    ? `[${coordinates.map(nested).join()}]`
    : `[${degrees(coordinates.lon)},${degrees(coordinates.lat)}]`;
}

/** RFC 7946: one collection, with a feature to a line. The property `layer` tells the kinds apart. */
export async function* writeGeoJson(layers: readonly Layer[]): AsyncGenerator<string> {
  let separator = '\n';
  yield '{"type":"FeatureCollection","features":[';
  for (const { name, type, columns, features } of layers) {
    const keys = columns.map(([key]) => `,"${key}":`);
    const properties = rowWriter(
      columns.length,
      (value, index) => keys[index] + JSON.stringify(value === '' ? null : value),
    );
    for await (const batch of features()) {
      if (batch.length === 0) continue;
      const lines = batch.map(({ cells, coordinates }) => {
        const geometry = coordinates && `{"type":"${type}","coordinates":${nested(coordinates)}}`;
        return `{"type":"Feature","geometry":${geometry},"properties":{"layer":"${name}"${properties(cells)}}}`;
      });
      yield separator + lines.join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}
