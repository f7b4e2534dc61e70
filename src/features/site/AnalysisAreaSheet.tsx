import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { isArea } from '../../domain/shapes';
import { DEFAULT_BUFFER_M, type AnalysisArea, type Site } from '../../domain/site';
import { bufferSchema } from '../../domain/siteForms';
import { now } from '../../platform/device';
import { changeProject } from '../../store/projects';
import { FormSheet } from '../../ui/FormSheet';
import { RadioRow } from '../../ui/RadioRow';
import { Hint } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

export function AnalysisAreaSheet({
  project,
  site,
  onClose,
}: {
  project: Project;
  site: Site;
  onClose: () => void;
}): ReactElement {
  const stored = project.analysisArea;
  const [choice, setChoice] = useState(
    site.layers.find(({ id }) => stored && 'layerId' in stored && id === stored.layerId)?.id ?? 'buffer',
  );
  const save = useAction((db, analysisArea: AnalysisArea | null) =>
    changeProject(db, project.id, { analysisArea, updatedAt: now().at }),
  ).mutate;
  const form = useSchemaForm(
    bufferSchema,
    { bufferM: String(stored && 'bufferM' in stored ? stored.bufferM : DEFAULT_BUFFER_M) },
    (buffer) =>
      save(choice === 'none' ? null : choice === 'buffer' ? buffer : { layerId: choice }, {
        onSuccess: onClose,
      }),
  );
  const options = [
    { id: 'buffer', name: 'A buffer around the turbines' },
    ...site.layers.filter(({ features }) => features.some(({ shape }) => isArea(shape))),
    { id: 'none', name: 'None: whole viewsheds' },
  ];

  return (
    <FormSheet title="Analysis area" form={form} onClose={onClose}>
      <Hint>Flight densities count only the birds and the ground inside it. It changes no record.</Hint>
      <View role="radiogroup" aria-label="Analysis area">
        {options.map(({ id, name }) => (
          <RadioRow key={id} label={name} selected={id === choice} onPress={() => setChoice(id)} />
        ))}
      </View>
      {(choice === 'buffer' || form.errors.bufferM) && (
        <NumberField label="Buffer (m)" containerStyle={null} {...form.field('bufferM')} />
      )}
    </FormSheet>
  );
}
