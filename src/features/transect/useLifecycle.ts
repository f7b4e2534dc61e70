import { router } from 'expo-router';
import { useRef } from 'react';

import { useAction } from '../../data/useAction';
import { newId, now } from '../../platform/device';
import type { Database } from '../../store/database';
import {
  continueSurvey,
  finishSurvey,
  loadLooseEnds,
  pauseSurvey,
  startTransect,
  type Ending,
} from '../../store/surveys';
import { askToFinish } from './askToFinish';

/** An action that ignores a second tap while the first is under way. */
function useStep(step: (db: Database) => Promise<void>): () => void {
  const busy = useRef(false);
  const { mutate } = useAction(step);
  return () => {
    if (busy.current) return;
    busy.current = true;
    mutate(undefined, { onSettled: () => (busy.current = false) });
  };
}

/** There is one GPS and one observer, so any other active survey must end first. Null if the user says no. */
async function makeWayFor(db: Database, id: string): Promise<{ after?: Ending } | null> {
  const active = await loadLooseEnds(db, now());
  if (!active || active.survey.id === id) return {};
  const after = await askToFinish(
    active,
    'Finish the active transect first?',
    `“${active.survey.name}” is still active, and only one can be.`,
  );
  return after && { after };
}

export function useStartTransect(projectId: string): () => void {
  return useStep(async (db) => {
    const id = newId();
    const way = await makeWayFor(db, id);
    if (!way) return;
    await startTransect(db, { id, projectId, now: now(), ...way });
    router.push(`/transect/${id}`);
  });
}

export function useLifecycle(id: string): Record<'pause' | 'carryOn' | 'finish', () => void> {
  return {
    pause: useStep((db) => pauseSurvey(db, { id, end: now() })),
    carryOn: useStep(async (db) => {
      const way = await makeWayFor(db, id);
      if (way) await continueSurvey(db, { id, now: now(), ...way });
    }),
    finish: useStep(async (db) => {
      const active = await loadLooseEnds(db, now());
      const ending =
        active?.survey.id === id &&
        (await askToFinish(active, 'End this transect?', 'Tracking stops. You can continue it later.'));
      if (ending) await finishSurvey(db, ending);
    }),
  };
}
