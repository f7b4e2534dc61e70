import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { projectSchema, projectValues, type ProjectDetails } from '../../domain/projectForm';
import { newId, now } from '../../platform/device';
import { saveProject } from '../../store/projects';
import { confirmDiscard } from '../../ui/overlays';
import { goBack } from '../../ui/Screen';

export type ProjectForm = ReturnType<typeof useFields>;

function useFields(project: Project | null, save: (details: ProjectDetails) => void) {
  const [defaultValues] = useState(() => projectValues(project, newId));
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: projectSchema },
    onSubmit: ({ value }) => save(projectSchema.parse(value)),
  });
}

/** The id is fixed when the form opens, so a double tap on Save makes one project. */
export function useProjectForm(project: Project | null): ProjectForm {
  const navigation = useNavigation();
  const [id] = useState(() => project?.id ?? newId());
  const [isNew] = useState(project === null);
  const [saved, setSaved] = useState(false);
  const { mutate } = useAction((db, details: ProjectDetails) => saveProject(db, id, details, now().at));
  const form = useFields(project, (details) => mutate(details, { onSuccess: () => setSaved(true) }));
  const changed = useStore(form.store, (state) => !state.isDefaultValue);

  usePreventRemove(changed && !saved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!saved) return;
    if (isNew) router.replace(`/project/${id}`);
    else goBack(`/project/${id}`);
  }, [saved, isNew, id]);

  return form;
}
