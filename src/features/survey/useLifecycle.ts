import { router } from 'expo-router';
import { useRef } from 'react';

import { useAction } from '../../data/useAction';
import { endOf, type Survey } from '../../domain/survey';
import { formatMoment, HOUR_MS } from '../../domain/time';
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
import { confirm } from '../../ui/overlays';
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

const LONGEST_BREAK_MS = 6 * HOUR_MS;

/** A slip at the desk would add today's hours to a watch of last month. */
async function meansToContinue(survey: Survey): Promise<boolean> {
  const end = endOf(survey);
  if (survey.kind !== 'watch' || !end || now().at - end.at < LONGEST_BREAK_MS) return true;
  return confirm({
    title: 'Continue this old watch?',
    message: `Its end was ${formatMoment(end, now())}. Time from now on would count as its effort. Its records can be added to and corrected without that.`,
    label: 'Continue',
  });
}

/** `following` are the flights in the air, which end with the watch and not before. */
export function useLifecycle(
  survey: Survey,
  following: readonly { id: string; name: string }[] = [],
): Record<'pause' | 'carryOn' | 'finish', () => void> {
  const { id, kind } = survey;
  const lead = [
    kind === 'transect' && 'Tracking stops.',
    following.length > 0 &&
      `Still being timed, and ending with it: ${following.map(({ name }) => name).join(', ')}.`,
    'You can continue it later.',
  ];
  return {
    pause: useStep<void>((db) => pauseSurvey(db, { id, end: now() })),
    carryOn: useStep<void>(async (db) => {
      const way = (await meansToContinue(survey)) && (await makeWayFor(db, id));
      if (way) await continueSurvey(db, { id, now: now(), ...way });
    }),
    finish: useStep<void>(async (db) => {
      const active = await loadLooseEnds(db, now());
      if (active?.survey.id !== id) return;
      const ending = await askToFinish(active, `End this ${kind}?`, lead.filter(Boolean).join(' '));
      if (ending) await finishSurvey(db, { ...ending, flightIds: following.map((flight) => flight.id) });
    }),
  };
}
