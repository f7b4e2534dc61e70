// The published types describe an older version.
declare module 'shpjs' {
  export function parseShp(shp: DataView): (import('geojson').Geometry | null)[];
  export function parseDbf(dbf: DataView, encoding: string): Record<string, unknown>[];
}
