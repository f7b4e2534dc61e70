import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  filterSchema,
  filterStints,
  filterValues,
  NO_FILTER,
  placesOf,
  type Filter,
} from '../../analysis/filter';
import type { Stint } from '../../analysis/ledger';
import { countOf } from '../../domain/numbers';
import { formatSpan } from '../../domain/survey';
import { dateText } from '../../domain/typedTime';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { RadioRow } from '../../ui/RadioRow';
import { Hint, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

interface Props {
  stints: Stint[];
  filter: Filter;
  onChange: (filter: Filter) => void;
  onClose: () => void;
}

const LISTED_SURVEYS = 20;

export function FilterSheet({ stints, filter, onChange, onClose }: Props): ReactElement {
  const form = useSchemaForm(filterSchema, filterValues(filter), onChange);
  const places = placesOf(stints);
  const { place, surveyId } = form.values;
  const narrowed = filterStints(stints, {
    ...(filterSchema.safeParse(form.values).data ?? NO_FILTER),
    surveyId: null,
  });
  const surveys = [...new Set(narrowed.map(({ survey }) => survey))].reverse();
  return (
    <FormSheet
      title="Filter"
      form={{ ...form, changed: false }}
      submitLabel="Apply"
      beside={
        <Button large kind="outline" label="Clear" onPress={() => onChange(NO_FILTER)} style={layout.fill} />
      }
      onClose={onClose}
    >
      <View style={layout.row}>
        <TextField
          label="From"
          placeholder={dateText(stints[0]?.date ?? null)}
          containerStyle={layout.fill}
          {...form.field('from')}
        />
        <TextField
          label="To"
          placeholder={dateText(stints.at(-1)?.date ?? null)}
          containerStyle={layout.fill}
          {...form.field('to')}
        />
      </View>
      <Choices
        label={stints.some(({ view }) => view) ? 'Route or vantage point' : 'Route'}
        options={['', ...places.keys()]}
        nameOf={(option) => places.get(option) ?? 'All'}
        value={place}
        onChange={(chosen) => form.change({ place: chosen, surveyId: '' })}
      />
      <Text variant="label" tone="muted" aria-hidden>
        Survey
      </Text>
      <View role="radiogroup" aria-label="Survey">
        <RadioRow label="All surveys" selected={!surveyId} onPress={() => form.change({ surveyId: '' })} />
        {surveys.slice(0, LISTED_SURVEYS).map((survey) => (
          <RadioRow
            key={survey.id}
            label={survey.name}
            detail={formatSpan(survey)}
            selected={survey.id === surveyId}
            onPress={() => form.change({ surveyId: survey.id })}
          />
        ))}
      </View>
      {surveys.length > LISTED_SURVEYS && (
        <Hint>{`Narrow the dates to reach ${countOf(surveys.length - LISTED_SURVEYS, 'earlier survey')}.`}</Hint>
      )}
    </FormSheet>
  );
}
