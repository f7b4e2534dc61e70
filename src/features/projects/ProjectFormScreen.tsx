import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProject } from '../../data/useProject';
import type { Project } from '../../domain/project';
import { followsRotor, rotorBands } from '../../domain/projectForm';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { BandEditor } from './BandEditor';
import { useProjectForm } from './useProjectForm';

const TURBINE = [
  ['hubHeightM', 'Hub height (m)'],
  ['rotorDiameterM', 'Rotor diameter (m)'],
] as const;

export function ProjectFormScreen({ projectId }: { projectId?: string }): ReactElement {
  const project = useProject(projectId);
  if (projectId && !project) return <Missing what="project" loading={project === undefined} />;
  return <ProjectForm project={project ?? null} />;
}

function ProjectForm({ project }: { project: Project | null }): ReactElement {
  const form = useProjectForm(project);

  function changeTurbine(name: (typeof TURBINE)[number][0], text: string): void {
    const before = form.state.values;
    form.setFieldValue(name, text);
    if (followsRotor(before))
      form.setFieldValue(
        'bands',
        rotorBands({ ...before, [name]: text }, (index) => before.bands[index]?.id ?? ''),
      );
  }

  return (
    <Screen
      title={project ? 'Edit project' : 'New project'}
      back={project ? `/project/${project.id}` : '/'}
      footer={
        <View style={layout.fill}>
          <form.Subscribe selector={(state) => state.isValid}>
            {(valid) => !valid && <FieldError message="Correct what is marked in red." />}
          </form.Subscribe>
          <Button large label="Save" onPress={() => form.handleSubmit()} />
        </View>
      }
    >
      <Card>
        <form.Field name="name">{(field) => <FormField field={field} label="Name" />}</form.Field>
        <form.Field name="site">{(field) => <FormField field={field} label="Site" />}</form.Field>
        <View style={layout.row}>
          {TURBINE.map(([name, label]) => (
            <form.Field key={name} name={name}>
              {(field) => (
                <FormField
                  field={field}
                  label={label}
                  inputMode="decimal"
                  onChangeText={(text) => changeTurbine(name, text)}
                  containerStyle={layout.fill}
                />
              )}
            </form.Field>
          ))}
        </View>
      </Card>
      <BandEditor form={form} projectId={project?.id} />
    </Screen>
  );
}
