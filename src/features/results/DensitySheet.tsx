import type { ReactElement } from 'react';

import { densitySchema } from '../../domain/modelForms';
import { speciesName } from '../../domain/species/ref';
import { numberText } from '../../domain/typedNumber';
import { FormSheet } from '../../ui/FormSheet';
import { confirmDelete } from '../../ui/overlays';
import { Hint } from '../../ui/Text';
import { NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { useChangeBird, type BirdProps } from './BirdSheet';

export function DensitySheet(props: BirdProps): ReactElement {
  const { bird, results, onClose } = props;
  const change = useChangeBird(props);
  const subjects = { perKm2: results.project.seasons, rotorPercent: results.project.scenarios };
  const typed = (group: keyof typeof subjects): Record<string, string> =>
    Object.fromEntries(subjects[group].map(({ id }) => [id, numberText(bird.density?.[group][id] ?? null)]));
  const form = useSchemaForm(
    densitySchema,
    { perKm2: typed('perKm2'), rotorPercent: typed('rotorPercent'), source: bird.density?.source ?? '' },
    (density) => change({ density }),
  );
  const fields = (group: keyof typeof subjects, what: string, placeholder?: string): ReactElement[] =>
    subjects[group].map(({ id, name }) => (
      <NumberField
        key={id}
        label={`${name}: ${what}`}
        placeholder={placeholder}
        containerStyle={null}
        value={form.values[group][id]}
        onChangeText={(text) => form.change({ [group]: { ...form.values[group], [id]: text } })}
        error={form.errors[`${group}.${id}`]}
      />
    ));

  return (
    <FormSheet
      title={`Density of ${speciesName(bird.species)}`}
      form={form}
      onDelete={
        bird.density
          ? async () => (await confirmDelete('the typed density')) && change({ density: null })
          : undefined
      }
      onClose={onClose}
    >
      <Hint>Birds in flight by day, at all heights. It takes the place of what the watches found.</Hint>
      {fields('perKm2', 'birds per km²', 'not surveyed')}
      {fields('rotorPercent', 'at rotor height (%)')}
      <TextField label="Source" {...form.field('source')} />
    </FormSheet>
  );
}
