import { useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';

import { useDatabase } from '../../data/DataProvider';
import { inBackground } from '../../data/useAction';
import type { Draft, RecordValues } from '../../domain/draft';
import { titleOf } from '../../domain/observation';
import { recordErrors, toObservation, type RecordErrors } from '../../domain/recordForm';
import type { SpeciesRef } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { confirmByTouch } from '../../platform/haptics';
import type { Database } from '../../store/database';
import { discardDraft, draftSaver, saveDraft } from '../../store/drafts';
import { addObservation, correctObservation } from '../../store/observations';
import { choose, showToast } from '../../ui/overlays';
import type { Recorder } from './useRecorder';

type Write = (db: Database) => Promise<void>;

/** What each part of the form is given. */
export interface FormPart {
  values: RecordValues;
  /** Empty until Save is first tapped. */
  errors: RecordErrors;
  change: (changes: Partial<RecordValues>) => void;
}

interface RecordForm extends FormPart {
  /** Returns what stopped it, if anything did. */
  save: () => RecordErrors;
  park: () => void;
  discard: () => void;
  askToLeave: () => Promise<void>;
}

/** Every change is stored as it is made. The form closes only once the last write has worked. */
export function useRecordForm(
  draft: Draft,
  recorder: Recorder,
  resolve: (text: string) => SpeciesRef,
): RecordForm {
  const database = useDatabase();
  const [keep] = useState(() => draftSaver(database));
  const closing = useRef(false);

  function closeAfter(write: Write, then?: () => void): void {
    if (closing.current) return;
    closing.current = true;
    const written = write(database);
    inBackground(written);
    written.then(
      () => {
        recorder.close();
        then?.();
      },
      () => (closing.current = false),
    );
  }

  const form = useForm({
    defaultValues: draft.values,
    onSubmit: ({ value: values }) => {
      if (Object.keys(recordErrors(values)).length > 0) return;
      const record = toObservation(
        { ...draft, values },
        values.species ?? resolve(values.speciesText),
        now().at,
      );
      closeAfter(
        (db) => (draft.editing ? correctObservation : addObservation)(db, record),
        () => {
          confirmByTouch();
          showToast(`${titleOf(record)} saved`);
        },
      );
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const attempted = useStore(form.store, (state) => state.submissionAttempts > 0);

  const park = (): void =>
    closeAfter((db) => saveDraft(db, { ...draft, parked: true, values: form.state.values }));
  const discard = (): void => closeAfter((db) => discardDraft(db, draft.id));

  return {
    values,
    errors: attempted ? recordErrors(values) : {},
    change(changes) {
      if (closing.current) return;
      for (const [name, value] of Object.entries(changes))
        form.setFieldValue(name as keyof RecordValues, value);
      inBackground(keep({ ...draft, values: form.state.values }));
    },
    save() {
      void form.handleSubmit();
      return recordErrors(form.state.values);
    },
    park,
    discard,
    async askToLeave() {
      const later = { label: 'Keep for later', value: 'park' } as const;
      const drop = { label: 'Discard', value: 'discard', danger: true } as const;
      const answer = await choose({
        title: draft.editing ? 'Discard your changes?' : 'Discard this sighting?',
        choices: draft.editing ? [drop] : [later, drop],
        cancelLabel: 'Keep editing',
      });
      if (answer === 'park') park();
      if (answer === 'discard') discard();
    },
  };
}
