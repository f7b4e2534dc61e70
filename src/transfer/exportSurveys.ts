import type { Findings } from '../domain/findings';
import { sumOf } from '../domain/numbers';
import type { FileStore } from '../domain/platform';
import type { Progress } from '../domain/progress';
import type { Project } from '../domain/project';
import type { Moment } from '../domain/time';
import { toSegments } from '../domain/track';
import type { PointRow } from '../formats/columns';
import { writeCsv, writeCsvTable, type CsvDialect } from '../formats/csv';
import { writeKml, type MappedTransect } from '../formats/kml';
import {
  effortTable,
  flightBandTable,
  flightLineTable,
  tallyTable,
  weatherTable,
} from '../formats/watchTables';
import type { Database } from '../store/database';
import { streamPoints, type ExportRecord } from '../store/exports';
import { readFixes } from '../store/tracks';
import { keepExports, type Output } from './exportFiles';
import { loadFindings } from './findings';
import { writeFile, type Chunks } from './writeFile';

export interface ExportRequest extends Progress {
  project: Project;
  /** The whole project when not given. */
  surveyId?: string;
  formats: readonly ('csv' | 'kml')[];
  dialect: CsvDialect;
  now: Moment;
  newId: () => string;
}

/** Gives the way to stream the surveys' points, which may be done `passes` times in all. */
export function pointStreams(
  db: Database,
  { project, surveys }: Findings,
  passes: number,
  { signal, onProgress }: Progress,
): () => AsyncGenerator<MappedTransect> {
  const totalRows = sumOf(surveys, ({ pointCount }) => pointCount) * passes;
  let doneRows = 0;

  async function* pointsOf(id: string): AsyncGenerator<PointRow[]> {
    for await (const rows of streamPoints(db, id)) {
      if (signal?.aborted) throw new Error('The export was cancelled.');
      yield rows;
      onProgress?.(Math.min(1, (doneRows += rows.length) / Math.max(1, totalRows)));
    }
  }

  return async function* () {
    for (const { id, key, kind, name, observer, pointCount } of surveys) {
      if (kind === 'watch' && pointCount === 0) continue;
      yield {
        cells: [project.name, project.site, name, observer],
        points: pointsOf(id),
        segments: async () => toSegments(await db.read((q) => readFixes(q, key))),
      };
    }
  };
}

/** Streams from the store to files. Transects with no points make none, but a watch with no birds is a result. */
export async function exportSurveys(
  db: Database,
  files: FileStore,
  request: ExportRequest,
): Promise<ExportRecord[]> {
  const { project, surveyId, formats, dialect, now } = request;
  const findings = await loadFindings(db, project, surveyId);
  const { surveys, flights } = findings;
  const hasPoints = surveys.some(({ pointCount }) => pointCount > 0);
  const hasWatches = surveys.some(({ kind }) => kind === 'watch');
  const transects = pointStreams(db, findings, formats.length, request);
  const output = (format: Output['format'], chunks: Chunks, part?: string): Output => ({
    format,
    part,
    write: (path) => writeFile(files, path, chunks),
  });

  const outputs: Record<ExportRequest['formats'][number], () => Output[]> = {
    csv: () => [
      ...(hasPoints ? [output('csv', writeCsv(transects(), dialect))] : []),
      ...(hasWatches ? [flightBandTable, tallyTable, weatherTable, effortTable] : [])
        .map((build) => build(findings, now.at))
        .map((table) => output('csv', writeCsvTable(table, dialect), table.name)),
    ],
    kml: () =>
      hasPoints || flights.length > 0
        ? [output('kml', writeKml(project, transects(), flights, flightLineTable(findings)))]
        : [],
  };
  const title = surveyId ? `${project.name} ${surveys[0]?.name}` : project.name;
  return keepExports(
    db,
    files,
    { ...request, title },
    formats.flatMap((format) => outputs[format]()),
  );
}
