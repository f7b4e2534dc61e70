import type { Findings } from '../domain/findings';
import type { Project } from '../domain/project';
import type { Database } from '../store/database';
import { loadSurveysInScope } from '../store/exports';
import { loadSite } from '../store/site';
import { loadWatchRecords } from '../store/watchRecords';

export async function loadFindings(db: Database, project: Project, surveyId?: string): Promise<Findings> {
  const scope = { projectId: project.id, surveyId };
  return {
    project,
    site: await loadSite(db, project.id),
    surveys: await loadSurveysInScope(db, scope),
    ...(await loadWatchRecords(db, scope)),
  };
}
