import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { compassPoint } from '../../domain/direction';
import { directionOf, zoneOfFlight } from '../../domain/flight';
import { flightSchema, flightValues, typedBandTimes, type FlightValues } from '../../domain/flightForm';
import { BEHAVIOURS } from '../../domain/observation';
import type { Project } from '../../domain/project';
import { closed, type Survey } from '../../domain/survey';
import { now } from '../../platform/device';
import { deleteFlight, keepFlightDraft, saveFlight, type DraftedFlight } from '../../store/flights';
import { undoDelete } from '../../store/log/undo';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { confirmDelete, showToast } from '../../ui/overlays';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { RemarkFields, SpeciesFields } from '../record';
import type { SurveySpecies } from '../species';
import { DrawSheet } from './DrawSheet';
import { StartFlightButton, type Interruptible } from './footers';
import { TimingFields } from './TimingFields';
import type { WatchMap } from './useWatchMap';

const FLYING = BEHAVIOURS.filter((behaviour) => behaviour !== 'perched');

interface Props extends Interruptible {
  flight: DraftedFlight;
  title: string;
  survey: Survey;
  project: Project;
  species: SurveySpecies;
  map: WatchMap;
  onClose: () => void;
}

/** What is added to a flight afterwards, or all of one from paper. A timed flight's form is kept as it is typed. */
export function FlightSheet({
  flight,
  title,
  survey,
  project,
  species,
  map,
  onStartFlight,
  onClose,
}: Props): ReactElement {
  const isStored = flight.endedAt !== null;
  const [drawing, setDrawing] = useState(false);
  const save = useAction(saveFlight).mutate;
  const restore = useAction(undoDelete).mutate;
  const remove = useAction(async (db) => {
    const deleted = await deleteFlight(db, flight.id);
    onClose();
    showToast(`${title} deleted`, { label: 'Undo', onPress: () => restore(deleted) });
  }).mutate;
  const keep = useAction((db, values: FlightValues | null) => keepFlightDraft(db, flight.id, values)).mutate;
  const schema = flightSchema(flight, closed(survey.periods, now()), species.finder.resolve);
  const form = useSchemaForm(
    schema,
    flight.draft ?? flightValues(flight, project.bands),
    (corrected) => save(corrected, { onSuccess: onClose }),
    isStored ? keep : undefined,
  );
  const { values, errors, change } = form;
  const directionDeg = directionOf(values);
  const timing = <TimingFields flight={flight} form={form} />;

  /** What is complete is saved on the way. Anything else waits as a draft. */
  function saveAndStart(): void {
    onStartFlight?.();
    const complete = form.changed && schema.safeParse(values).data;
    if (complete) save(complete);
  }
  const startFlight = isStored ? onStartFlight && saveAndStart : null;

  return (
    <FormSheet
      title={title}
      form={{
        submit: form.submit,
        changed: form.changed && !isStored,
        errors: errors.times ? { '': errors.times } : errors,
      }}
      beside={<StartFlightButton onStartFlight={startFlight} />}
      onClose={onClose}
    >
      <SpeciesFields values={values} errors={errors} change={change} {...species} />
      {!isStored && timing}
      <Button
        kind="outline"
        icon="edit"
        label={directionDeg === null ? 'Draw the line' : `Change the line, to ${compassPoint(directionDeg)}`}
        onPress={() => setDrawing(true)}
      />
      <Choices
        hideLabel
        label="Behaviour"
        options={FLYING}
        value={values.behaviour}
        onChange={(behaviour) => change({ behaviour })}
      />
      {isStored && timing}
      <RemarkFields values={values} change={change} />
      {isStored && (
        <View style={layout.row}>
          <Button
            kind="danger"
            label="Delete"
            onPress={async () =>
              (await confirmDelete(title, 'You have five seconds to undo it.')) && remove()
            }
          />
          {flight.draft && (
            <Button kind="plain" label="Discard changes" onPress={() => keep(null, { onSuccess: onClose })} />
          )}
        </View>
      )}
      <HistoryRow recordId={flight.id} />
      {drawing && (
        <DrawSheet
          map={map}
          line={values.line}
          zone={zoneOfFlight({ bandTimes: typedBandTimes(values) }, project)}
          onStartFlight={startFlight}
          onChange={(line) => change({ line })}
          onClose={() => setDrawing(false)}
        />
      )}
    </FormSheet>
  );
}
