import type { Bounds } from '../../domain/geo';
import { sumOf } from '../../domain/numbers';
import type { SqlConnection } from '../../domain/platform';
import type { ColumnType } from '../dataTable';
import { geometryBlobs, WGS84 } from './geometryBlobs';
import type { Coordinates, Feature, Layer } from './layers';

const SQL_TYPES: Record<ColumnType, string> = { string: 'TEXT', int: 'MEDIUMINT', double: 'REAL' };

const WGS84_DEFINITION =
  'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563,AUTHORITY["EPSG","7030"]],AUTHORITY["EPSG","6326"]],PRIMEM["Greenwich",0,AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],AXIS["Latitude",NORTH],AXIS["Longitude",EAST],AUTHORITY["EPSG","4326"]]';

/** The marks, tables and rows that GeoPackage 1.2 requires. */
const FRAME = `
  PRAGMA application_id = 0x47504B47;
  PRAGMA user_version = 10200;
  CREATE TABLE gpkg_spatial_ref_sys (
    srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY, organization TEXT NOT NULL,
    organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT);
  CREATE TABLE gpkg_contents (
    table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE, description TEXT DEFAULT '',
    last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER REFERENCES gpkg_spatial_ref_sys (srs_id));
  CREATE TABLE gpkg_geometry_columns (
    table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents (table_name), column_name TEXT NOT NULL,
    geometry_type_name TEXT NOT NULL, srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys (srs_id),
    z TINYINT NOT NULL, m TINYINT NOT NULL, PRIMARY KEY (table_name, column_name));
  INSERT INTO gpkg_spatial_ref_sys VALUES
    ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
    ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL),
    ('WGS 84 geodetic', ${WGS84}, 'EPSG', ${WGS84}, '${WGS84_DEFINITION}', NULL);`;

const BATCH_POSITIONS = 400;

function positionsIn(part: Coordinates | null): number {
  if (!Array.isArray(part)) return 1;
  return Array.isArray(part[0]) ? sumOf(part, positionsIn) : part.length;
}

/** Joins small batches, since a statement for each of thousands of short surveys would cost more than its rows. */
async function* gathered(features: Layer['features']): AsyncGenerator<Feature[]> {
  const held: Feature[] = [];
  let positions = 0;
  for await (const batch of features()) {
    for (const feature of batch) {
      held.push(feature);
      if ((positions += positionsIn(feature.coordinates)) < BATCH_POSITIONS) continue;
      positions = 0;
      yield held.splice(0);
    }
  }
  if (held.length > 0) yield held;
}

async function writeLayer(
  file: SqlConnection,
  { name, about, type, columns, features }: Layer,
): Promise<void> {
  const fields = columns.map(([field, kind]) => `"${field}" ${SQL_TYPES[kind]}`);
  await file.exec(
    `CREATE TABLE ${name} (fid INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, geom ${type.toUpperCase()}, ${fields.join()})`,
  );

  // A batch crosses to SQLite as two values: its geometries in one blob, and its cells as JSON.
  const values = columns.map((_, index) => `nullif(value ->> '$[1][${index}]', '')`);
  const insert = `INSERT INTO ${name}
    SELECT NULL, substr(?, (value ->> '$[0][0]') + 1, value ->> '$[0][1]'), ${values.join()} FROM json_each(?)`;
  const extent: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for await (const batch of gathered(features)) {
    const { bytes, spans } = geometryBlobs(
      type,
      batch.map(({ coordinates }) => coordinates),
      extent,
    );
    await file.query(insert, [bytes, JSON.stringify(batch.map(({ cells }, index) => [spans[index], cells]))]);
  }

  await file.query(
    `INSERT INTO gpkg_contents (table_name, data_type, identifier, description, min_x, min_y, max_x, max_y, srs_id)
      VALUES (?, 'features', ?, ?, ?, ?, ?, ?, ${WGS84})`,
    [name, name, about, ...extent.map((edge) => (Number.isFinite(edge) ? edge : null))],
  );
  await file.query(`INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', ?, ${WGS84}, 0, 0)`, [
    name,
    type.toUpperCase(),
  ]);
}

/** Makes an empty SQLite database a GeoPackage of these layers. */
export async function writeGeoPackage(file: SqlConnection, layers: readonly Layer[]): Promise<void> {
  // A file that fails is deleted whole, so it needs no journal beside it.
  await file.exec(`PRAGMA journal_mode = MEMORY; BEGIN; ${FRAME}`);
  for (const layer of layers) await writeLayer(file, layer);
  await file.exec('COMMIT');
}
