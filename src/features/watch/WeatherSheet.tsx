import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { closed, type Survey } from '../../domain/survey';
import { clockText } from '../../domain/timesForm';
import { numberText } from '../../domain/typedNumber';
import { describeWeather, RAINS, spanOfWeather, WINDS, type Weather } from '../../domain/weather';
import { salvageWeather, weatherSchema } from '../../domain/weatherForm';
import { now } from '../../platform/device';
import { deleteWeather, saveWeather } from '../../store/watchNotes';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { FieldError, NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { ExclusionRows } from '../survey';
import { StartFlightButton, type Interruptible } from './footers';

const upTo = (top: number): number[] => Array.from({ length: top + 1 }, (_, index) => index);

interface Props extends Interruptible {
  note: Weather;
  /** Those that are stored. */
  notes: readonly Weather[];
  survey: Survey;
  onClose: () => void;
}

export function WeatherSheet({ note, notes, survey, onStartFlight, onClose }: Props): ReactElement {
  const isStored = notes.includes(note);
  const save = useAction(saveWeather).mutate;
  const remove = useAction(deleteWeather).mutate;
  const { windFrom, windBeaufort, cloudOktas, rain } = note;
  const schema = weatherSchema(note, closed(survey.periods, now()));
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
    const entered = form.changed && (schema.safeParse(values).data ?? salvageWeather(note, values));
    if (entered) save(entered);
  }

  return (
    <FormSheet
      title="Weather"
      form={form}
      beside={<StartFlightButton onStartFlight={onStartFlight && startFlight} />}
      onDelete={
        isStored
          ? async () => (await confirmDelete('this weather note')) && remove(note.id, { onSuccess: onClose })
          : undefined
      }
      onClose={onClose}
    >
      <View style={layout.row}>
        <NumberField label="Time" {...form.field('time')} error={undefined} />
        <NumberField label="Visibility (km)" {...form.field('visibilityKm')} error={undefined} />
        {/* The decimal pads have no minus sign. */}
        <NumberField
          label="Temp. (°C)"
          inputMode={undefined}
          keyboardType="numbers-and-punctuation"
          {...form.field('temperatureC')}
          error={undefined}
        />
      </View>
      {['time', 'visibilityKm', 'temperatureC'].map((name) => (
        <FieldError key={name} message={form.errors[name]} />
      ))}
      {isStored && survey.status === 'finished' && (
        <ExclusionRows
          survey={survey}
          proposed={{ span: spanOfWeather(note, notes, survey), reason: `Weather: ${describeWeather(note)}` }}
        />
      )}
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
      <HistoryRow recordId={note.id} />
    </FormSheet>
  );
}
