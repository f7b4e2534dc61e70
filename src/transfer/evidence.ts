import type { Evidence } from '../analysis/evidence';
import { buildLedger, type Ledger } from '../analysis/ledger';
import { isInParts } from '../analysis/spans';
import { partOf, reach, type Progress } from '../domain/progress';
import type { Project } from '../domain/project';
import { loadDoubts } from '../store/checks';
import type { Database } from '../store/database';
import { loadPoints } from '../store/points';
import { loadSurveysInScope } from '../store/scope';
import { loadSite } from '../store/site';
import { readFixes } from '../store/tracks';
import { loadWatchRecords } from '../store/watchRecords';

/** For a project, or one of its surveys. */
export async function loadEvidence(
  db: Database,
  project: Project,
  surveyId?: string,
  progress: Progress = {},
): Promise<Evidence> {
  const scope = { projectId: project.id, surveyId };
  const findings = {
    site: await loadSite(db, project.id),
    surveys: await loadSurveysInScope(db, scope),
    ...(await loadWatchRecords(db, scope)),
  };
  await reach(progress, 0.5);
  const points = await loadPoints(db, scope, partOf(progress, 0.5, 1));
  const fixes: Evidence['fixes'] = new Map();
  for (const { id, key } of findings.surveys.filter((survey) => survey.trackM && isInParts(survey)))
    fixes.set(id, await db.read((q) => readFixes(q, key)));
  return { ...findings, points, fixes, ...(await loadDoubts(db, scope)) };
}

export async function loadLedger(
  db: Database,
  project: Project,
  surveyId?: string,
  progress: Progress = {},
): Promise<Ledger> {
  const evidence = await loadEvidence(db, project, surveyId, partOf(progress, 0, 0.7));
  return buildLedger(evidence, project.analysisArea, partOf(progress, 0.7, 1));
}
