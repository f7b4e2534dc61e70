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
import { FormSheet } from '../../ui/FormSheet';
import { Notice } from '../../ui/Notice';
import { confirmDelete } from '../../ui/overlays';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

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
  const { commonName = '', scientificName = '', code = '' } = entry ?? {};
  const form = useSchemaForm(
    speciesNamesSchema,
    { commonName, scientificName, code },
    (names) => save.isPending || save.mutate(names, { onSuccess: onClose }),
  );

  async function lookUp(): Promise<void> {
    const found = await catalogueLookup(speciesLanguage).lookup(
      form.values.scientificName || form.values.commonName,
    );
    setNotFound(!found);
    if (found) form.change({ commonName: found.commonName, scientificName: found.scientificName });
  }

  async function askToDelete(doomed: ListedSpecies): Promise<void> {
    if (await confirmDelete(`${speciesName(doomed)} from your list`, 'Its records keep their names.'))
      remove(doomed.id, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={entry ? 'Edit species' : 'New species'}
      form={form}
      onDelete={entry ? () => askToDelete(entry) : undefined}
      onClose={onClose}
    >
      {FIELDS.map(([name, label]) => (
        <TextField key={name} label={label} autoCorrect={false} {...form.field(name)} />
      ))}
      <Button kind="outline" label="Look up" onPress={lookUp} />
      {notFound && <Notice message="Not found — save as typed" />}
    </FormSheet>
  );
}
