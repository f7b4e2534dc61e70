import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import { numberText } from '../../domain/numbers';
import { TRAVEL_MODES, type Survey } from '../../domain/survey';
import { surveyDetailsSchema, type SurveyDetails } from '../../domain/surveyForm';
import { now } from '../../platform/device';
import { surveys } from '../../store/schema';
import { loadRecentValues, saveSurveyDetails } from '../../store/surveys';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { layout } from '../../ui/layout';
import { confirmDiscard } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';

const REMEMBERED = [
  ['observer', 'Observer'],
  ['route', 'Route'],
] as const;

export function DetailsSheet({ survey, onClose }: { survey: Survey; onClose: () => void }): ReactElement {
  const save = useAction((db, details: SurveyDetails) =>
    saveSurveyDetails(db, survey.id, details, now().at),
  ).mutate;
  const { name, observer, route, travel, weather } = survey;
  const [defaultValues] = useState({
    name,
    observer,
    route,
    travel,
    weather,
    windDirDeg: numberText(survey.windDirDeg),
    windSpeedMs: numberText(survey.windSpeedMs),
  });
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: surveyDetailsSchema },
    onSubmit: ({ value }) => save(surveyDetailsSchema.parse(value), { onSuccess: onClose }),
  });

  async function leave(): Promise<void> {
    if (form.state.isDefaultValue || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Transect details"
      onClose={leave}
      footer={<Button large label="Save" onPress={() => form.handleSubmit()} style={layout.fill} />}
    >
      <form.Field name="name">{(field) => <FormField field={field} label="Name" />}</form.Field>
      {REMEMBERED.map(([fieldName, label]) => (
        <form.Field key={fieldName} name={fieldName}>
          {(field) => (
            <>
              <FormField field={field} label={label} />
              <RecentValues field={fieldName} survey={survey} onPick={field.handleChange} />
            </>
          )}
        </form.Field>
      ))}
      <form.Field name="travel">
        {(field) => (
          <ChipRow label="Way of travel">
            {TRAVEL_MODES.map((mode) => (
              <Chip
                key={mode}
                label={mode}
                selected={field.state.value === mode}
                onPress={() => field.handleChange(mode)}
              />
            ))}
          </ChipRow>
        )}
      </form.Field>
      <form.Field name="weather">{(field) => <FormField field={field} label="Weather" />}</form.Field>
      <View style={layout.row}>
        <form.Field name="windDirDeg">
          {(field) => (
            <FormField field={field} label="Wind from (°)" inputMode="numeric" containerStyle={layout.fill} />
          )}
        </form.Field>
        <form.Field name="windSpeedMs">
          {(field) => (
            <FormField
              field={field}
              label="Wind speed (m/s)"
              inputMode="decimal"
              containerStyle={layout.fill}
            />
          )}
        </form.Field>
      </View>
    </Sheet>
  );
}

function RecentValues({
  field,
  survey,
  onPick,
}: {
  field: 'observer' | 'route';
  survey: Survey;
  onPick: (value: string) => void;
}): ReactElement | null {
  const recent = useStoreQuery(['recent', field, survey.projectId], [surveys], (db) =>
    loadRecentValues(db, field, survey.projectId),
  ).data;
  const others = recent?.filter((value) => value !== survey[field]) ?? [];
  return others.length > 0 ? (
    <ChipRow>
      {others.map((value) => (
        <Chip key={value} label={value} onPress={() => onPick(value)} />
      ))}
    </ChipRow>
  ) : null;
}
