import type { FileStore } from '../domain/platform';
import { pass, type Progress } from '../domain/progress';
import type { Moment } from '../domain/time';
import { fileName } from '../formats/fileName';
import type { Database } from '../store/database';
import { addExports, deleteExportRecord, loadExports, type ExportRecord } from '../store/exports';

export const exportFolder = (projectId: string): string => `exports/${projectId}`;

export const nameOf = ({ filePath }: ExportRecord): string => filePath.slice(filePath.lastIndexOf('/') + 1);

export interface Output {
  format: ExportRecord['format'];
  /** Tells it from others of the same export and format. */
  part?: string;
  /** Gives the size of the file. */
  write: (path: string) => Promise<number>;
}

interface Occasion extends Progress {
  project: { id: string };
  surveyId?: string;
  title: string;
  now: Moment;
  newId: () => string;
}

/** Writes and lists them all. An export that fails or is cancelled leaves none. */
export async function keepExports(
  db: Database,
  files: FileStore,
  { project, surveyId, title, now, newId, ...progress }: Occasion,
  outputs: Output[],
): Promise<ExportRecord[]> {
  const taken = (await loadExports(db, project.id)).map(nameOf);
  const records: ExportRecord[] = [];
  try {
    for (const { format, part, write } of outputs) {
      const filePath = `${exportFolder(project.id)}/${fileName(title, now, format, taken, part)}`;
      const record = {
        id: newId(),
        projectId: project.id,
        surveyId: surveyId ?? null,
        format,
        filePath,
        sizeBytes: 0,
        createdAt: now.at,
        offsetMin: now.offsetMin,
      };
      records.push(record);
      record.sizeBytes = await write(filePath);
    }
    pass(progress, 1);
    if (records.length > 0) await addExports(db, records);
    return records;
  } catch (error) {
    await Promise.allSettled(records.map(({ filePath }) => files.remove(filePath)));
    throw error;
  }
}

export async function deleteExport(db: Database, files: FileStore, record: ExportRecord): Promise<void> {
  await files.remove(record.filePath);
  await deleteExportRecord(db, record.id);
}
