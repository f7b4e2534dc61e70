import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../data/useAction';
import { formatRange } from '../../domain/bands';
import { formatDirection } from '../../domain/direction';
import { directionOf, durationS, zoneOfFlight } from '../../domain/flight';
import { flightSchema, flightValues, type FlightValues } from '../../domain/flightForm';
import { BEHAVIOURS } from '../../domain/observation';
import type { Project } from '../../domain/project';
import type { Survey } from '../../domain/survey';
import { deleteFlight, keepFlightDraft, saveFlight, type DraftedFlight } from '../../store/flights';
import { undoDelete } from '../../store/log/undo';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { confirmDelete, confirmDiscard, showToast } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FieldError, NumberField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { RemarkFields, SpeciesFields } from '../record';
import type { SurveySpecies } from '../species';
import { DrawSheet } from './DrawSheet';
import type { WatchMap } from './useWatchMap';

const FLYING = BEHAVIOURS.filter((behaviour) => behaviour !== 'perched');

interface Props {
  flight: DraftedFlight;
  title: string;
  survey: Survey;
  project: Project;
  species: SurveySpecies;
  map: WatchMap;
  /** For the next bird, which will not wait for this form. */
  onStartFlight: (() => void) | null;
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
  const form = useSchemaForm(
    flightSchema(flight, survey.periods, species.finder.resolve),
    flight.draft ?? flightValues(flight, project.bands),
    (corrected) => save(corrected, { onSuccess: onClose }),
    isStored ? keep : undefined,
  );
  const { values, errors, change } = form;
  const directionDeg = directionOf(values);
  const typedTimes = values.times.map(({ band, seconds }) => ({ band, seconds: Number(seconds) || 0 }));
  const unplaced = flight.bandTimes.find(({ band }) => !band);

  async function leave(): Promise<void> {
    if (isStored || !form.changed || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={
        <View style={[layout.fill, layout.stack]}>
          <FieldError message={errors.start ?? errors.times} />
          <View style={layout.row}>
            {onStartFlight && isStored && (
              <Button large kind="outline" label="Start flight" onPress={onStartFlight} />
            )}
            <Button large label="Save" onPress={form.submit} style={layout.fill} />
          </View>
        </View>
      }
    >
      <SpeciesFields values={values} errors={errors} change={change} {...species} />
      <Row
        label={directionDeg === null ? 'Draw the line' : 'Change the line'}
        detail={directionDeg === null ? undefined : `Flying to ${formatDirection(directionDeg)}`}
        onPress={() => setDrawing(true)}
      />
      <Choices
        hideLabel
        label="Behaviour"
        options={FLYING}
        value={values.behaviour}
        onChange={(behaviour) => change({ behaviour })}
      />
      <Text variant="heading">{`Seconds by height: ${durationS({ bandTimes: typedTimes })} in all`}</Text>
      {unplaced && (
        <FieldError
          message={`It flew for ${unplaced.seconds} s with no height given. Share those out below.`}
        />
      )}
      <View style={styles.times}>
        {values.times.map(({ band, seconds }, index) => (
          <NumberField
            key={index}
            label={`${formatRange(band)} (s)`}
            inputMode="numeric"
            selectTextOnFocus
            value={seconds}
            onChangeText={(text) =>
              change({
                times: values.times.map((time, at) => (at === index ? { band, seconds: text } : time)),
              })
            }
            error={errors[`times.${index}.seconds`]}
            containerStyle={styles.time}
          />
        ))}
      </View>
      <NumberField
        label="Started at"
        placeholder="0742"
        containerStyle={null}
        {...form.field('start')}
        error={undefined}
      />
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
          zone={zoneOfFlight({ bandTimes: typedTimes }, project)}
          onChange={(line) => change({ line })}
          onClose={() => setDrawing(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  time: { width: '31%', flexGrow: 1 },
});
