import type { FileStore } from '../domain/platform';
import type { Database } from '../store/database';
import { deleteProject } from '../store/projects';
import { basemapFolder } from './basemaps';
import { exportFolder } from './exportFiles';
import { INCOMING, OUTGOING } from './projectFiles';

/** The files go second: were the delete to fail, they might be the only copy left. */
export async function deleteProjectAndFiles(
  db: Database,
  files: FileStore,
  projectId: string,
): Promise<void> {
  await deleteProject(db, projectId);
  for (const folder of [exportFolder(projectId), basemapFolder(projectId), OUTGOING, INCOMING])
    await files.remove(folder);
}
