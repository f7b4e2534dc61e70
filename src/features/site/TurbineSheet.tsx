import { useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import type { Position } from '../../domain/geo';
import { nextName } from '../../domain/names';
import type { Project } from '../../domain/project';
import type { Site } from '../../domain/site';
import { turbineSchema } from '../../domain/siteForms';
import { numberText } from '../../domain/typedNumber';
import { deleteTurbine, saveTurbine } from '../../store/site';
import { FormSheet } from '../../ui/FormSheet';
import { confirmDelete } from '../../ui/overlays';
import { NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { LandmarkFields } from './LandmarkFields';

export interface LandmarkProps {
  /** Of one that is there, or for a new one. */
  id: string;
  /** Where a new one goes. */
  at?: Position;
  project: Project;
  site: Site;
  onClose: () => void;
}

export function TurbineSheet({ id, at, project, site, onClose }: LandmarkProps): ReactElement {
  const [turbine] = useState(site.turbines.find((each) => each.id === id));
  const save = useAction(saveTurbine).mutate;
  const remove = useAction(deleteTurbine).mutate;
  const form = useSchemaForm(
    turbineSchema,
    {
      name: turbine?.name ?? nextName('T', site.turbines),
      position: turbine ?? at ?? null,
      rotorDiameterM: numberText(turbine?.rotorDiameterM ?? null),
    },
    ({ position: { lat, lon }, ...details }) =>
      save({ id, projectId: project.id, ...details, lat, lon }, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={turbine ? 'Turbine' : 'New turbine'}
      form={form}
      onDelete={
        turbine && (async () => (await confirmDelete(turbine.name)) && remove(id, { onSuccess: onClose }))
      }
      onClose={onClose}
    >
      <LandmarkFields form={form} project={project} />
      <NumberField
        label="Rotor on the map (m)"
        placeholder="the project’s diameter"
        containerStyle={null}
        {...form.field('rotorDiameterM')}
      />
      <HistoryRow recordId={id} />
    </FormSheet>
  );
}
