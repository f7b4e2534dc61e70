import type { FileStore } from '../domain/platform';
import type { Database } from '../store/database';
import { deleteExportRecord, type ExportRecord } from '../store/exports';
import { deleteProject } from '../store/projects';
import { basemapFolder } from './basemaps';

export const exportFolder = (projectId: string): string => `exports/${projectId}`;

export const nameOf = ({ filePath }: ExportRecord): string => filePath.slice(filePath.lastIndexOf('/') + 1);

export async function deleteExport(db: Database, files: FileStore, record: ExportRecord): Promise<void> {
  await files.remove(record.filePath);
  await deleteExportRecord(db, record.id);
}

/** The files go second: were the delete to fail, they might be the only copy left. */
export async function deleteProjectAndFiles(
  db: Database,
  files: FileStore,
  projectId: string,
): Promise<void> {
  await deleteProject(db, projectId);
  await files.remove(exportFolder(projectId));
  await files.remove(basemapFolder(projectId));
}
