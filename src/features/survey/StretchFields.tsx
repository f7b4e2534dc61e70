import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { effortMs } from '../../domain/survey';
import { formatDuration } from '../../domain/time';
import { stretchAfter, stretchesSchema, type Stretch } from '../../domain/timesForm';
import { clockField } from '../../domain/typedTime';
import { offsetAt } from '../../platform/device';
import { Button, IconButton } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { SwitchRow } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { FieldError, NumberField, TextField } from '../../ui/TextField';
import type { SchemaForm } from '../../ui/useSchemaForm';

type Form = Pick<SchemaForm<{ stretches: Stretch[] }>, 'values' | 'errors' | 'change'>;

function endsEarlier({ from, to }: Stretch): boolean {
  return (clockField.safeParse(to).data ?? Infinity) < (clockField.safeParse(from).data ?? 0);
}

/** A survey's times: one line for each stretch between breaks. */
export function StretchFields({
  form: {
    values: { stretches },
    errors,
    change,
  },
}: {
  form: Form;
}): ReactElement {
  const periods = stretchesSchema(Infinity, offsetAt).safeParse(stretches).data;
  return (
    <>
      {stretches.map((stretch, index) => {
        const set = (changes: Partial<Stretch>): void =>
          change({ stretches: stretches.map((each) => (each === stretch ? { ...each, ...changes } : each)) });
        return (
          <Fragment key={index}>
            {index > 0 && (
              <View style={layout.centredRow}>
                <Hint style={layout.fill}>After a break:</Hint>
                <IconButton
                  icon="trash"
                  tone="muted"
                  label={`Remove the times after break ${index}`}
                  onPress={() => change({ stretches: stretches.filter((each) => each !== stretch) })}
                />
              </View>
            )}
            <View style={layout.row}>
              <TextField
                label="Date"
                value={stretch.date}
                onChangeText={(date) => set({ date })}
                containerStyle={{ flex: 1.35 }}
              />
              <NumberField
                label="From"
                placeholder="0630"
                value={stretch.from}
                onChangeText={(from) => set({ from })}
              />
              <NumberField
                label="To"
                placeholder="0930"
                value={stretch.to}
                onChangeText={(to) => set({ to })}
              />
            </View>
            {['date', 'from', 'to'].map((name) => (
              <FieldError key={name} message={errors[`stretches.${index}.${name}`]} />
            ))}
            {(stretch.nights > 0 || endsEarlier(stretch)) && (
              <SwitchRow
                label={stretch.nights > 1 ? `Ends ${stretch.nights} days later` : 'Ends the next day'}
                value={stretch.nights > 0}
                onChange={(on) => set({ nights: Number(on) })}
              />
            )}
          </Fragment>
        );
      })}
      <View style={[layout.centredRow, { justifyContent: 'space-between' }]}>
        <Button
          kind="plain"
          icon="plus"
          label="Add a break"
          onPress={() => change({ stretches: [...stretches, ...stretches.slice(-1).map(stretchAfter)] })}
        />
        {periods && <Hint>{`Effort ${formatDuration(effortMs(periods, 0))}`}</Hint>}
      </View>
    </>
  );
}
