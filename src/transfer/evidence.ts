import type { Evidence } from '../analysis/evidence';
import { buildLedger, type Ledger } from '../analysis/ledger';
import { resultsOf, summarise, type Results } from '../analysis/results';
import { isInParts } from '../analysis/spans';
import { watchedSinceOf } from '../analysis/targets';
import { partOf, reach, type Progress } from '../domain/progress';
import type { Project } from '../domain/project';
import { loadDoubts } from '../store/checks';
import type { Database } from '../store/database';
import { loadPoints } from '../store/points';
import { readFixes } from '../store/tracks';
import { loadFindings } from './findings';

/** For a project, or one of its surveys. */
export async function loadEvidence(
  db: Database,
  project: Project,
  surveyId?: string,
  progress: Progress = {},
): Promise<Evidence> {
  const { project: _settings, ...findings } = await loadFindings(db, project, surveyId);
  await reach(progress, 0.5);
  const points = await loadPoints(db, { projectId: project.id, surveyId }, partOf(progress, 0.5, 1));
  const fixes: Evidence['fixes'] = new Map();
  for (const { id, key } of findings.surveys.filter((survey) => survey.trackM && isInParts(survey)))
    fixes.set(id, await db.read((q) => readFixes(q, key)));
  return { ...findings, points, fixes, ...(await loadDoubts(db, { projectId: project.id, surveyId })) };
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

export async function loadResults(db: Database, project: Project, progress?: Progress): Promise<Results> {
  const ledger = await loadLedger(db, project, undefined, progress);
  return resultsOf(summarise(ledger, project.seasons, watchedSinceOf(project.birds)), project);
}
