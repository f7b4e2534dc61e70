import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { numberText } from '../../domain/numbers';
import type { Survey } from '../../domain/survey';
import { clockText } from '../../domain/timesForm';
import { RAINS, weatherSchema, WINDS, type Weather } from '../../domain/weather';
import { deleteWeather, saveWeather } from '../../store/watchNotes';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

import { HistoryRow } from '../backup';

const upTo = (top: number): number[] => Array.from({ length: top + 1 }, (_, index) => index);

interface Props {
  note: Weather;
  isStored: boolean;
  survey: Survey;
  onStartFlight: (() => void) | null;
  onClose: () => void;
}

export function WeatherSheet({ note, isStored, survey, onStartFlight, onClose }: Props): ReactElement {
  const save = useAction(saveWeather).mutate;
  const remove = useAction(deleteWeather).mutate;
  const { windFrom, windBeaufort, cloudOktas, rain } = note;
  const schema = weatherSchema(note, survey.periods);
  const form = useSchemaForm(
    schema,
    {
      time: clockText(note),
      windFrom,
      windBeaufort,
      cloudOktas,
      rain,
      visibilityKm: numberText(note.visibilityKm),
      temperatureC: numberText(note.temperatureC),
    },
    (checked) => save(checked, { onSuccess: onClose }),
  );
  const { values, change } = form;

  /** The bird comes first. What has been entered so far is kept. */
  function startFlight(): void {
    onStartFlight?.();
    const entered = form.changed && schema.safeParse(values).data;
    if (entered) save(entered);
  }

  return (
    <FormSheet
      title="Weather"
      form={form}
      beside={
        onStartFlight &&
        !isStored && <Button large kind="outline" label="Start flight" onPress={startFlight} />
      }
      onDelete={
        isStored
          ? async () => (await confirmDelete('this weather note')) && remove(note.id, { onSuccess: onClose })
          : undefined
      }
      onClose={onClose}
    >
      <Choices
        label="Wind from"
        options={WINDS}
        value={values.windFrom}
        onChange={(value) => change({ windFrom: value })}
      />
      <Choices
        label="Wind force (Beaufort)"
        options={upTo(12)}
        value={values.windBeaufort}
        onChange={(value) => change({ windBeaufort: value })}
      />
      <Choices
        label="Cloud (eighths)"
        options={upTo(8)}
        value={values.cloudOktas}
        nameOf={(oktas) => `${oktas}/8`}
        onChange={(value) => change({ cloudOktas: value })}
      />
      <Choices
        label="Rain"
        options={RAINS}
        value={values.rain}
        onChange={(value) => change({ rain: value })}
      />
      <View style={layout.row}>
        <NumberField label="Visibility (km)" {...form.field('visibilityKm')} />
        {/* The decimal pads have no minus sign. */}
        <NumberField
          label="Temp. (°C)"
          inputMode={undefined}
          keyboardType="numbers-and-punctuation"
          {...form.field('temperatureC')}
        />
        <NumberField label="Time" {...form.field('time')} />
      </View>
      <HistoryRow recordId={note.id} />
    </FormSheet>
  );
}
