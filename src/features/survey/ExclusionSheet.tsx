import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { exclusionSchema, exclusionValues } from '../../domain/exclusionForm';
import { formatSpan, type Exclusion, type Survey } from '../../domain/survey';
import { DAY_MS } from '../../domain/time';
import { now } from '../../platform/device';
import { replaceExclusion } from '../../store/surveys';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { showToast } from '../../ui/overlays';
import { Hint } from '../../ui/Text';
import { FieldError, NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

interface Props {
  survey: Survey;
  /** The one to change. Without it, a new one is made. */
  stored?: Exclusion;
  proposed?: Exclusion;
  onClose: () => void;
}

export function ExclusionSheet({ survey, stored, proposed, onClose }: Props): ReactElement {
  const { mutate } = useAction((db, change: { before?: Exclusion; after?: Exclusion }) =>
    replaceExclusion(db, survey.id, change, now().at),
  );
  const form = useSchemaForm(
    exclusionSchema(survey),
    exclusionValues(survey, stored ?? proposed ?? { span: null, reason: '' }),
    put,
  );
  const isLong = (survey.finishedAt ?? 0) - survey.startedAt >= DAY_MS;

  function put(after?: Exclusion): void {
    function onSuccess(): void {
      onClose();
      showToast(after ? 'Excluded from analysis' : 'Included again', {
        label: 'Undo',
        onPress: () => mutate({ before: after, after: stored }),
      });
    }
    mutate({ before: stored, after }, { onSuccess });
  }

  return (
    <FormSheet
      title="Exclude from analysis"
      form={form}
      submitLabel={stored ? 'Save' : 'Exclude'}
      beside={stored && <Button large kind="outline" label="Include again" onPress={() => put()} />}
      onClose={onClose}
    >
      <Hint>{`${survey.name}, ${formatSpan(survey)}. What is excluded counts in no figure, neither its effort nor its birds. Its records are kept.`}</Hint>
      <Choices
        hideLabel
        label="What to exclude"
        options={[true, false]}
        nameOf={(whole) => (whole ? `The whole ${survey.kind}` : 'A stretch')}
        value={form.values.whole}
        onChange={(whole) => form.change({ whole })}
      />
      {!form.values.whole && (
        <View style={layout.row}>
          {isLong && (
            <TextField
              label="Date"
              containerStyle={{ flex: 1.35 }}
              {...form.field('date')}
              error={undefined}
            />
          )}
          <NumberField label="From" placeholder="hhmm" {...form.field('from')} error={undefined} />
          <NumberField label="To" placeholder="hhmm" {...form.field('to')} error={undefined} />
        </View>
      )}
      <FieldError message={form.errors.date ?? form.errors.from ?? form.errors.to} />
      <TextField label="Reason" placeholder="for the report" {...form.field('reason')} />
    </FormSheet>
  );
}
