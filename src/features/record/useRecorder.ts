import { useState } from 'react';

import { useDatabase } from '../../data/DataProvider';
import { inBackground } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Draft, RecordValues } from '../../domain/draft';
import type { Position } from '../../domain/geo';
import type { Observation } from '../../domain/observation';
import { placeAtFix, placeByHand } from '../../domain/place';
import { BLANK_VALUES, draftToEdit, repeatValues } from '../../domain/recordForm';
import { fixWarning } from '../../domain/track';
import { numberText } from '../../domain/typedNumber';
import { newId, now } from '../../platform/device';
import { loadDrafts, saveDraft } from '../../store/drafts';
import { loadLastRecord } from '../../store/observations';
import { drafts, observations, projects } from '../../store/schema';
import { hideToast } from '../../ui/overlays';
import { currentFix } from '../location';

export interface Recorder {
  surveyId: string;
  /** The draft whose form is showing. */
  open: Draft | null;
  parked: Draft[];
  addPoint: () => void;
  addPointAt: (position: Position) => void;
  /** Null until the survey has a record to copy. */
  sameAgain: (() => void) | null;
  resume: (draft: Draft) => void;
  edit: (observation: Observation) => void;
  close: () => void;
}

function atCurrentFix(): Partial<RecordValues> {
  const fix = currentFix();
  return fix ? { place: placeAtFix(fix), fixWarning: fixWarning(fix, now().at) } : {};
}

function atPosition(bird: Position, standpoint?: Position): Partial<RecordValues> {
  const fix = currentFix();
  const { place, distanceM } = placeByHand(
    bird,
    standpoint ?? (fix && !fixWarning(fix, now().at) ? fix : null),
  );
  return { place, distanceM: numberText(distanceM) };
}

/** Opens the record form. The first tap stores the time and place, and the form does not wait for that. */
export function useRecorder(surveyId: string, askedId?: string, standpoint?: Position): Recorder {
  const database = useDatabase();
  // Undefined until the user opens or closes a form; till then, one that a kill interrupted or a link asked for shows.
  const [chosen, setChosen] = useState<Draft | null>();
  const stored = useStoreQuery(['drafts', surveyId], [drafts], (db) => loadDrafts(db, surveyId), {
    gcTime: 0,
    // Without the open form's own draft, or each keystroke would render the screen behind it.
    select: (all) => (chosen === undefined ? all : all.filter(({ parked }) => parked)),
  }).data;
  const last = useStoreQuery(['last-record', surveyId], [observations, projects], (db) =>
    loadLastRecord(db, surveyId),
  ).data;
  const open =
    chosen === undefined
      ? (stored?.find(({ id, parked }) => (askedId ? id === askedId : !parked)) ?? null)
      : chosen;

  function resume(draft: Draft): void {
    const opened = { ...draft, parked: false };
    hideToast();
    setChosen(opened);
    inBackground(saveDraft(database, opened));
  }

  function begin(values: Partial<RecordValues>): void {
    const { at, offsetMin } = now();
    resume({
      id: newId(),
      surveyId,
      editing: false,
      parked: false,
      observedAt: at,
      offsetMin,
      values: { ...BLANK_VALUES, ...values },
    });
  }

  return {
    surveyId,
    open,
    parked: stored?.filter(({ id, parked }) => parked && id !== open?.id) ?? [],
    addPoint: () => begin(atCurrentFix()),
    addPointAt: (position) => begin(atPosition(position, standpoint)),
    sameAgain: last
      ? () => begin({ ...repeatValues(last.observation, last.bands), ...atCurrentFix() })
      : null,
    resume,
    edit: (observation) =>
      resume(
        stored?.find(({ id, parked, editing }) => parked && editing && id === observation.id) ??
          draftToEdit(observation),
      ),
    close: () => setChosen(null),
  };
}
