import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { CountedSurvey } from '../domain/findings';
import type { Database } from './database';
import { surveys } from './schema';

/** A project, or one of its surveys. */
export interface Scope {
  projectId: string;
  surveyId?: string;
}

/** Oldest first. */
export function loadSurveysInScope(db: Database, scope: Scope): Promise<CountedSurvey[]> {
  return db.read((q) =>
    q
      .select({
        ...getTableColumns(surveys),
        pointCount: sql<number>`(select count(*) from observations where survey_id = surveys.id)`,
        flightCount: sql<number>`(select count(*) from flights where survey_id = surveys.id)`,
        trackM: sql<
          number | null
        >`(select nullif(summary ->> 'lengthM', 0) from tracks where survey_key = surveys.key)`,
      })
      .from(surveys)
      .where(surveyInScope(scope))
      .orderBy(surveys.startedAt),
  );
}

export function surveyInScope({ projectId, surveyId }: Scope): SQL {
  return surveyId ? eq(surveys.id, surveyId) : eq(surveys.projectId, projectId);
}

/** For the rows that belong to a survey. */
export function inScope({ projectId, surveyId }: Scope): SQL {
  return surveyId
    ? sql`survey_id = ${surveyId}`
    : sql`survey_id in (select id from surveys where project_id = ${projectId})`;
}
