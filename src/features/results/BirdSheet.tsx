import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Results } from '../../analysis/results';
import { useAction } from '../../data/useAction';
import { birdSchema, birdValues } from '../../domain/modelForms';
import { FLIGHT_TYPES, type BirdInputs } from '../../domain/modelInputs';
import { measurementsOf, publishedFor } from '../../domain/species/measurements';
import { speciesId, speciesName } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { changeBird } from '../../store/modelInputs';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FieldError, NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

export interface BirdProps {
  bird: BirdInputs;
  results: Results;
  onClose: () => void;
}

/** Closes the sheet once it is saved. */
export function useChangeBird({ bird, results, onClose }: BirdProps): (changes: Partial<BirdInputs>) => void {
  const { mutate } = useAction((db, changes: Partial<BirdInputs>) =>
    changeBird(db, results.project.id, bird.species, changes, now().at),
  );
  return (changes) => mutate(changes, { onSuccess: onClose });
}

export function BirdSheet(props: BirdProps): ReactElement {
  const { bird, results, onClose } = props;
  const form = useSchemaForm(birdSchema(bird), birdValues(bird), useChangeBird(props));
  const published = publishedFor(bird.species);
  const offList =
    bird.watchedSince !== null || !!results.exposures.get(speciesId(bird.species))?.offListCount;
  const habits = (
    <>
      <Text variant="heading">Avoidance and habits</Text>
      <Hint>
        These can move the result tenfold, so the app has no defaults. Take them from the guidance that
        applies to the site.
      </Hint>
      <View style={layout.row}>
        <NumberField label="Avoidance (%)" {...form.field('avoidancePercent')} />
        <NumberField
          label="Night activity (%)"
          placeholder="of that by day"
          {...form.field('nightPercent')}
        />
      </View>
      <Choices
        label="Way of flying"
        options={FLIGHT_TYPES}
        value={form.values.flightType}
        onChange={(chosen) => form.change({ flightType: chosen === form.values.flightType ? null : chosen })}
      />
      <FieldError message={form.errors.flightType} />
      <TextField label="Source" {...form.field('source')} />
    </>
  );
  const size = (
    <>
      <Text variant="heading">Size and speed</Text>
      <View style={layout.row}>
        <NumberField label="Length (m)" {...form.field('lengthM')} />
        <NumberField label="Wingspan (m)" {...form.field('wingspanM')} />
      </View>
      <View style={layout.row}>
        <NumberField label="Flight speed (m/s)" {...form.field('speedMs')} />
        <NumberField label="Flights upwind (%)" {...form.field('upwindPercent')} />
      </View>
      <TextField
        label="Source of your measurements"
        placeholder={published && 'if you change any'}
        {...form.field('sizeSource')}
      />
      {published && (
        <Hint>
          {`Published length ${published.lengthM.value} m: ${published.lengthM.source}. Wingspan ${published.wingspanM.value} m and speed ${published.speedMs.value} m/s: ${published.speedMs.source}.`}
        </Hint>
      )}
    </>
  );
  // What holds up the estimate comes first.
  const [measured] = useState(measurementsOf(bird) !== null);
  return (
    <FormSheet title={speciesName(bird.species)} form={form} onClose={onClose}>
      {offList && (
        <>
          <TextField
            label="Watched for since"
            placeholder="such as 12 May 2027"
            {...form.field('watchedSince')}
          />
          <Hint>
            It was timed off the target list. Every watch from this date on counts for it, as do those that
            listed it.
          </Hint>
        </>
      )}
      {measured ? habits : size}
      {measured ? size : habits}
    </FormSheet>
  );
}
