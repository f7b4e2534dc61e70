import { sumOf } from '../domain/numbers';
import type { FileStore } from '../domain/platform';
import { pacerOf, type Progress } from '../domain/progress';
import type { Project } from '../domain/project';
import type { Moment } from '../domain/time';
import type { Chunks } from '../formats/chunks';
import { writeCsv, writeCsvTable, type CsvDialect } from '../formats/csv';
import { effortTable } from '../formats/effortTable';
import { writeGeoJson } from '../formats/gis/geoJson';
import { layersOf } from '../formats/gis/layers';
import { writeKml } from '../formats/kml';
import { flightBandTable, tallyTable, weatherTable } from '../formats/watchTables';
import type { Database } from '../store/database';
import type { ExportRecord } from '../store/exports';
import { keepExports, type Output } from './exportFiles';
import { openFieldData, recordsIn, weightOf } from './fieldData';
import { writeFile, writeGeoPackageFile } from './writeFile';

export type ExportFormat = Exclude<ExportRecord['format'], 'zip'>;

export interface ExportRequest extends Progress {
  project: Project;
  /** The whole project when not given. */
  surveyId?: string;
  formats: readonly ExportFormat[];
  dialect: CsvDialect;
  now: Moment;
  newId: () => string;
}

/** Streams from the store to files. Transects with no points make none, but a watch with no birds is a result. */
export async function exportSurveys(
  db: Database,
  files: FileStore,
  request: ExportRequest,
): Promise<ExportRecord[]> {
  const { project, surveyId, formats, dialect, now } = request;
  const pacer = pacerOf(request);
  const data = await openFieldData(db, project, surveyId, pacer.step);
  const { surveys } = data;
  pacer.total = sumOf(formats, (format) => (format === 'csv' ? recordsIn : weightOf)(surveys));
  const hasPoints = surveys.some(({ pointCount }) => pointCount > 0);
  const hasWatches = surveys.some(({ kind }) => kind === 'watch');

  function outputsOf(format: ExportFormat): Output[] {
    const output = (chunks: Chunks, part?: string): Output => ({
      format,
      part,
      write: (path) => writeFile(files, path, chunks),
    });
    if (format === 'csv')
      return [
        ...(hasPoints ? [output(writeCsv(data, dialect))] : []),
        ...(hasWatches ? [flightBandTable, tallyTable, weatherTable, effortTable] : [])
          .map((build) => build(data, now.at))
          .map((table) => output(writeCsvTable(table, dialect), table.name)),
      ];
    if (recordsIn(surveys) === 0) return [];
    if (format === 'gpkg')
      return [{ format, write: (path) => writeGeoPackageFile(files, path, layersOf(data)) }];
    return [output(format === 'kml' ? writeKml(data) : writeGeoJson(layersOf(data)))];
  }

  const title = surveyId ? `${project.name} ${surveys[0]?.name}` : project.name;
  return keepExports(db, files, { ...request, title }, formats.flatMap(outputsOf));
}
