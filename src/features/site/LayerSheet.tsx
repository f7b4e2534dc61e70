import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { LAYER_KINDS, type SiteLayer } from '../../domain/site';
import { layerSchema } from '../../domain/siteForms';
import { changeLayer, deleteLayer } from '../../store/site';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { confirmDelete } from '../../ui/overlays';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { KIND_NAMES } from './kinds';

interface Props {
  layer: SiteLayer;
  project: Project;
  onClose: () => void;
}

export function LayerSheet({
  layer: { id, name, kind },
  project: { analysisArea },
  onClose,
}: Props): ReactElement {
  const save = useAction(changeLayer).mutate;
  const remove = useAction(deleteLayer).mutate;
  const form = useSchemaForm(layerSchema, { name, kind }, (details) =>
    save({ id, ...details }, { onSuccess: onClose }),
  );

  async function askToDelete(): Promise<void> {
    const isAnalysed = analysisArea && 'layerId' in analysisArea && analysisArea.layerId === id;
    if (
      await confirmDelete(
        name,
        isAnalysed ? 'It is the analysis area, so flight densities will change.' : undefined,
      )
    )
      remove(id, { onSuccess: onClose });
  }

  return (
    <FormSheet title="Layer" form={form} onDelete={askToDelete} onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <Choices
        label="What is this layer?"
        options={LAYER_KINDS}
        nameOf={(each) => KIND_NAMES[each]}
        value={form.values.kind}
        onChange={(each) => form.change({ kind: each })}
      />
      <HistoryRow recordId={id} />
    </FormSheet>
  );
}
