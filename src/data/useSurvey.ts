import type { TimedSurvey } from '../domain/survey';
import { periods, projects, surveys } from '../store/schema';
import { loadSurvey } from '../store/surveys';
import { useStoreQuery } from './useStoreQuery';

/** Undefined while it is being read, and null when there is none. */
export function useSurvey(id: string | undefined): TimedSurvey | null | undefined {
  return useStoreQuery(['survey', id], [surveys, periods, projects], (db) => loadSurvey(db, id ?? '')).data;
}
