import type { Survey } from '../domain/survey';
import { surveys } from '../store/schema';
import { loadSurvey } from '../store/surveys';
import { useStoreQuery } from './useStoreQuery';

/** Undefined while it is being read, and null when there is none. */
export function useSurvey(id: string | undefined): Survey | null | undefined {
  return useStoreQuery(['survey', id], [surveys], (db) => loadSurvey(db, id ?? '')).data;
}
