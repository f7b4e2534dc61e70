import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useStoreQuery } from '../../data/useStoreQuery';
import { loadInterruptedSurvey } from '../../store/drafts';

/** At launch, goes back to a record form that a kill interrupted. */
export function useReturnToForm(): void {
  const pathname = usePathname();
  const survey = useStoreQuery(['interrupted-survey'], [], loadInterruptedSurvey).data;
  const returnTo = useEffectEvent((id: string, projectId: string) => {
    if (pathname !== '/') return;
    router.push(`/project/${projectId}`);
    router.push(`/transect/${id}`);
  });
  useEffect(() => {
    if (survey) returnTo(survey.id, survey.projectId);
  }, [survey]);
}
