import type { FileStore } from '../domain/platform';
import type { Project } from '../domain/project';
import type { Moment } from '../domain/time';
import { toSegments } from '../domain/track';
import type { PointRow } from '../formats/columns';
import { writeCsv, type CsvDialect } from '../formats/csv';
import { fileName } from '../formats/fileName';
import { writeKml, type MappedTransect } from '../formats/kml';
import type { Database } from '../store/database';
import {
  addExports,
  loadExports,
  loadSurveysInScope,
  streamPoints,
  type ExportRecord,
} from '../store/exports';
import { readFixes } from '../store/tracks';
import { exportFolder, nameOf } from './exportFiles';

export interface ExportRequest {
  project: Project;
  /** The whole project when not given. */
  surveyId?: string;
  formats: readonly ExportRecord['format'][];
  dialect: CsvDialect;
  now: Moment;
  newId: () => string;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

async function writeFile(files: FileStore, path: string, chunks: AsyncIterable<string>): Promise<number> {
  const encoder = new TextEncoder();
  const sink = await files.create(path);
  let sizeBytes = 0;
  let writing = Promise.resolve();
  try {
    for await (const chunk of chunks) {
      const bytes = encoder.encode(chunk);
      sizeBytes += bytes.length;
      await writing;
      // The next chunk is made while this one is written; a failure is met at the next await.
      writing = sink.write(bytes);
      writing.catch(() => undefined);
    }
    await writing;
  } catch (error) {
    await sink.close().catch(() => undefined);
    throw error;
  }
  await sink.close();
  return sizeBytes;
}

/** Streams from the store to files. With no points it makes none; a failed or cancelled export leaves none. */
export async function exportSurveys(
  db: Database,
  files: FileStore,
  request: ExportRequest,
): Promise<ExportRecord[]> {
  const { project, surveyId, formats, now } = request;
  const surveys = await loadSurveysInScope(db, { projectId: project.id, surveyId });
  const totalRows = surveys.reduce((sum, { pointCount }) => sum + pointCount, 0) * formats.length;
  if (totalRows === 0) return [];
  let doneRows = 0;

  async function* pointsOf(id: string): AsyncGenerator<PointRow[]> {
    for await (const rows of streamPoints(db, id)) {
      if (request.signal?.aborted) throw new Error('The export was cancelled.');
      yield rows;
      request.onProgress?.(Math.min(1, (doneRows += rows.length) / totalRows));
    }
  }

  async function* transects(): AsyncGenerator<MappedTransect> {
    for (const { id, key, name, observer } of surveys) {
      yield {
        cells: [project.name, project.site, name, observer],
        points: pointsOf(id),
        segments: async () => toSegments(await db.read((q) => readFixes(q, key))),
      };
    }
  }

  const title = surveyId ? `${project.name} ${surveys[0]?.name}` : project.name;
  const taken = (await loadExports(db, project.id)).map(nameOf);
  const records = formats.map((format) => ({
    id: request.newId(),
    projectId: project.id,
    surveyId: surveyId ?? null,
    format,
    filePath: `${exportFolder(project.id)}/${fileName(title, now, format, taken)}`,
    sizeBytes: 0,
    createdAt: now.at,
    offsetMin: now.offsetMin,
  }));

  try {
    for (const record of records) {
      const chunks =
        record.format === 'csv' ? writeCsv(transects(), request.dialect) : writeKml(project, transects());
      record.sizeBytes = await writeFile(files, record.filePath, chunks);
    }
    await addExports(db, records);
    return records;
  } catch (error) {
    await Promise.allSettled(records.map(({ filePath }) => files.remove(filePath)));
    throw error;
  }
}
