import { router } from 'expo-router';
import { useRef } from 'react';

import { useAction } from '../../data/useAction';
import type { Survey } from '../../domain/survey';
import { newId, now } from '../../platform/device';
import type { Database } from '../../store/database';
import { loadLooseEnds } from '../../store/looseEnds';
import {
  continueSurvey,
  finishSurvey,
  pauseSurvey,
  startTransect,
  startWatch,
  type Ending,
  type WatchStart,
} from '../../store/surveys';
import { askToFinish } from './askToFinish';

/** An action that ignores a second tap while the first is under way. */
function useStep<Arg>(step: (db: Database, arg: Arg) => Promise<void>): (arg: Arg) => void {
  const busy = useRef(false);
  const { mutate } = useAction(step);
  return (arg) => {
    if (busy.current) return;
    busy.current = true;
    mutate(arg, { onSettled: () => (busy.current = false) });
  };
}

/** There is one GPS and one observer, so any other active survey must end first. Null if the user says no. */
async function makeWayFor(db: Database, id: string): Promise<{ after?: Ending } | null> {
  const active = await loadLooseEnds(db, now());
  if (!active || active.survey.id === id) return {};
  const after = await askToFinish(
    active,
    `Finish the active ${active.survey.kind} first?`,
    `“${active.survey.name}” is still active, and only one can be.`,
  );
  return after && { after };
}

export function useStartTransect(projectId: string): () => void {
  return useStep<void>(async (db) => {
    const id = newId();
    const way = await makeWayFor(db, id);
    if (!way) return;
    await startTransect(db, { id, projectId, now: now(), ...way });
    router.push(`/transect/${id}`);
  });
}

export function useStartWatch(
  projectId: string,
  onStarted: () => void,
): (watch: Pick<WatchStart, 'plan' | 'periods' | 'refineBands'>) => void {
  return useStep(async (db, watch) => {
    const id = newId();
    const way = watch.periods ? {} : await makeWayFor(db, id);
    if (!way) return;
    await startWatch(db, { id, projectId, now: now(), ...watch, ...way });
    onStarted();
    router.push(`/watch/${id}`);
  });
}

export function useLifecycle({ id, kind }: Survey): Record<'pause' | 'carryOn' | 'finish', () => void> {
  return {
    pause: useStep<void>((db) => pauseSurvey(db, { id, end: now() })),
    carryOn: useStep<void>(async (db) => {
      const way = await makeWayFor(db, id);
      if (way) await continueSurvey(db, { id, now: now(), ...way });
    }),
    finish: useStep<void>(async (db) => {
      const active = await loadLooseEnds(db, now());
      const lead = `${kind === 'transect' ? 'Tracking stops. ' : ''}You can continue it later.`;
      const ending = active?.survey.id === id && (await askToFinish(active, `End this ${kind}?`, lead));
      if (ending) await finishSurvey(db, ending);
    }),
  };
}
