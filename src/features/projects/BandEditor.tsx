import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import {
  describeBand,
  followsRotor,
  projectSchema,
  rotorBands,
  type BandValues,
} from '../../domain/projectForm';
import { newId } from '../../platform/device';
import { loadBandsInUse } from '../../store/projects';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipRow } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { FieldError, NumberField, TextField } from '../../ui/TextField';
import type { ProjectForm } from './useProjectForm';

export function BandEditor({ form, projectId }: { form: ProjectForm; projectId?: string }): ReactElement {
  const values = useStore(form.store, (state) => state.values);
  const attempted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const inUse =
    useStoreQuery(['bands-in-use', projectId], [], (db) => loadBandsInUse(db, projectId ?? ''), { gcTime: 0 })
      .data ?? [];
  const [openId, setOpenId] = useState<string>();
  const { bands } = values;

  const issues = (attempted && projectSchema.safeParse(values).error?.issues) || [];
  const faultAt = (index?: number): string | undefined =>
    issues.find(({ path }) => path[0] === 'bands' && path[1] === index)?.message;
  const setBands = (next: BandValues[]): void => form.setFieldValue('bands', next);

  function add(): void {
    const id = newId();
    setBands([...bands, { id, label: '', minM: bands.at(-1)?.maxM ?? '0', maxM: '', retired: false }]);
    setOpenId(id);
  }

  function reset(): void {
    const kept = bands.filter(({ id }) => inUse.includes(id)).map((band) => ({ ...band, retired: true }));
    setBands([...rotorBands(values, newId), ...kept]);
  }

  return (
    // Mounted, so that the form revalidates when the bands change.
    <form.Field name="bands">
      {() => (
        <Card title="Height bands">
          <Hint>
            They follow the rotor until you change one. Saved records keep the limits that they had.
          </Hint>
          {bands.map((band, index) => {
            const change = (changes: Partial<BandValues>): void =>
              setBands(bands.map((each) => (each === band ? { ...band, ...changes } : each)));
            const range = describeBand(band) + (band.retired ? ' · retired' : '');
            return (
              <View key={band.id}>
                <Row
                  label={band.label || range}
                  detail={band.label && range}
                  aria-expanded={band.id === openId}
                  onPress={() => setOpenId(band.id === openId ? undefined : band.id)}
                />
                <FieldError message={faultAt(index)} />
                {band.id === openId && (
                  <BandFields
                    band={band}
                    onChange={change}
                    onDelete={
                      inUse.includes(band.id) ? null : () => setBands(bands.filter((each) => each !== band))
                    }
                  />
                )}
              </View>
            );
          })}
          <FieldError message={faultAt()} />
          <ChipRow>
            <Button kind="plain" icon="plus" label="Add band" onPress={add} />
            {!followsRotor(values) && <Button kind="plain" label="Reset to rotor" onPress={reset} />}
          </ChipRow>
        </Card>
      )}
    </form.Field>
  );
}

function BandFields({
  band,
  onChange,
  onDelete,
}: {
  band: BandValues;
  onChange: (changes: Partial<BandValues>) => void;
  onDelete: (() => void) | null;
}): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <NumberField label="From (m)" value={band.minM} onChangeText={(minM) => onChange({ minM })} />
        <NumberField
          label="To (m)"
          placeholder="no limit"
          value={band.maxM}
          onChangeText={(maxM) => onChange({ maxM })}
        />
      </View>
      <TextField
        label="Label"
        autoCapitalize="none"
        placeholder={describeBand(band)}
        value={band.label}
        onChangeText={(label) => onChange({ label })}
      />
      {!onDelete && (
        <Hint>This band has records, so it cannot be deleted. Retiring takes it off the record form.</Hint>
      )}
      {onDelete ? (
        <Button kind="danger" label="Delete band" onPress={onDelete} />
      ) : (
        <Button
          kind="outline"
          label={band.retired ? 'Bring back' : 'Retire band'}
          onPress={() => onChange({ retired: !band.retired })}
        />
      )}
    </View>
  );
}
