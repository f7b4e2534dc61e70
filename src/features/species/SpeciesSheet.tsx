import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { useSettings } from '../../data/useSettings';
import { catalogueLookup } from '../../domain/species/catalogue';
import {
  speciesNamesSchema,
  toListed,
  type ListedSpecies,
  type SpeciesNames,
} from '../../domain/species/listed';
import { speciesName } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { deleteSpecies, saveSpecies } from '../../store/species';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { confirm, confirmDiscard } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';

const FIELDS = [
  ['commonName', 'Common name'],
  ['scientificName', 'Scientific name'],
  ['code', 'Your code'],
] as const;

export function SpeciesSheet({
  entry,
  onClose,
}: {
  entry: ListedSpecies | null;
  onClose: () => void;
}): ReactElement {
  const { speciesLanguage } = useSettings();
  const [notFound, setNotFound] = useState(false);
  const save = useAction((db, names: SpeciesNames) => saveSpecies(db, toListed(names), now().at, entry?.id));
  const remove = useAction(deleteSpecies).mutate;
  const form = useForm({
    defaultValues: {
      commonName: entry?.commonName ?? '',
      scientificName: entry?.scientificName ?? '',
      code: entry?.code ?? '',
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: speciesNamesSchema },
    onSubmit: ({ value }) => save.mutate(speciesNamesSchema.parse(value), { onSuccess: onClose }),
  });

  async function lookUp(): Promise<void> {
    const { scientificName, commonName } = form.state.values;
    const found = await catalogueLookup(speciesLanguage).lookup(scientificName || commonName);
    setNotFound(!found);
    if (!found) return;
    form.setFieldValue('commonName', found.commonName);
    form.setFieldValue('scientificName', found.scientificName);
  }

  async function askToDelete(doomed: ListedSpecies): Promise<void> {
    const question = {
      title: `Delete ${speciesName(doomed)} from your list?`,
      message: 'Its records keep their names.',
    };
    if (await confirm({ ...question, label: 'Delete', danger: true }))
      remove(doomed.id, { onSuccess: onClose });
  }

  async function leave(): Promise<void> {
    if (form.state.isDefaultValue || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={entry ? 'Edit species' : 'New species'}
      onClose={leave}
      footer={
        <>
          {entry && (
            <Button
              large
              kind="danger"
              label="Delete"
              onPress={() => askToDelete(entry)}
              style={layout.fill}
            />
          )}
          <Button
            large
            label="Save"
            disabled={save.isPending}
            onPress={() => form.handleSubmit()}
            style={layout.main}
          />
        </>
      }
    >
      {FIELDS.map(([name, label]) => (
        <form.Field key={name} name={name}>
          {(field) => <FormField field={field} label={label} autoCorrect={false} />}
        </form.Field>
      ))}
      <Button kind="outline" label="Look up" onPress={lookUp} />
      {notFound && <Notice message="Not found — save as typed" />}
    </Sheet>
  );
}
