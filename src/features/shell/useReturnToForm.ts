import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useStoreQuery } from '../../data/useStoreQuery';
import type { Survey } from '../../domain/survey';
import { loadInterruptedSurvey } from '../../store/drafts';

/** At launch, goes back to a record form or a timed flight that a kill interrupted. True once it has looked. */
export function useReturnToForm(): boolean {
  const pathname = usePathname();
  const survey = useStoreQuery(['interrupted-survey'], [], loadInterruptedSurvey).data;
  const returnTo = useEffectEvent(({ id, kind, projectId }: Survey) => {
    if (pathname !== '/') return;
    router.push(`/project/${projectId}`);
    router.push(`/${kind}/${id}`);
  });
  useEffect(() => {
    if (survey) returnTo(survey);
  }, [survey]);
  return survey !== undefined;
}
