import type { Feature } from 'geojson';
import { spawnSync } from 'node:child_process';

/** What a program prints. It throws if the program fails, or so much as warns. */
export function quietly(program: string, ...args: string[]): string {
  const { status, stdout, stderr } = spawnSync(program, args, { encoding: 'utf8', maxBuffer: 1e9 });
  if (status !== 0 || stderr) throw new Error(`${program}: ${stderr || stdout}`);
  return stdout;
}

/** The features of one layer, as GDAL reads them. */
export function gdalFeatures(path: string, ...layer: string[]): Feature[] {
  return JSON.parse(quietly('ogr2ogr', '-f', 'GeoJSON', '/vsistdout/', path, ...layer)).features;
}

/** How many features GDAL finds in each layer. */
export function gdalCounts(path: string): Record<string, number> {
  const layers = quietly('ogrinfo', '-ro', '-so', '-al', path).matchAll(
    /Layer name: (.*)[^]*?Feature Count: (\d+)/g,
  );
  return Object.fromEntries([...layers].map(([, name, count]) => [name, Number(count)]));
}

/** GDAL's check of the GeoPackage standard. Debian installs it, for its own Python, with `gdal-bin`. */
export function validateGeoPackage(path: string): string {
  return quietly(
    '/usr/bin/python3',
    '-m',
    'osgeo_utils.samples.validate_gpkg',
    '--extra',
    '--warning-as-error',
    path,
  );
}
