import { useState, type ReactElement } from 'react';
import type { z } from 'zod';

import { formatPosition } from '../../domain/geo';
import { formatInGrid, gridOf } from '../../domain/grids';
import type { Project } from '../../domain/project';
import type { landmarkSchema } from '../../domain/siteForms';
import { fixWarning } from '../../domain/track';
import { now } from '../../platform/device';
import { locateOnce } from '../../platform/location';
import { Button } from '../../ui/Button';
import { showBanner } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { FieldError, TextField } from '../../ui/TextField';
import type { SchemaForm } from '../../ui/useSchemaForm';
import { PlaceSheet } from '../place';

type Form = Omit<SchemaForm<z.input<typeof landmarkSchema>>, 'field'>;

/** The name and position of a turbine or vantage point. */
export function LandmarkFields({ form, project }: { form: Form; project: Project }): ReactElement {
  const [placing, setPlacing] = useState(false);
  const [locating, setLocating] = useState(false);
  const { name, position } = form.values;
  const grid = gridOf(project.gridEpsg);

  async function takeFix(): Promise<void> {
    setLocating(true);
    try {
      const fix = await locateOnce();
      if (fixWarning(fix, now().at))
        throw new Error(`The fix is old or rough (±${Math.round(fix.accuracyM)} m). Try again in the open.`);
      form.change({ position: { lat: fix.lat, lon: fix.lon } });
    } catch (error) {
      showBanner(`No position. ${(error as Error).message}`);
    }
    setLocating(false);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={(text) => form.change({ name: text })}
        error={form.errors.name}
      />
      <Row
        label="Position"
        detail={
          position
            ? grid
              ? formatInGrid(position, grid)
              : formatPosition(position)
            : 'Choose on the map, or type it'
        }
        onPress={() => setPlacing(true)}
      />
      <FieldError message={form.errors.position} />
      <Button
        kind="outline"
        icon="locate"
        label={locating ? 'Finding you…' : 'Use my position'}
        disabled={locating}
        onPress={takeFix}
      />
      {placing && (
        <PlaceSheet
          title={`Where is ${name || 'it'}?`}
          project={project}
          position={position}
          onPlace={(placed) => form.change({ position: placed })}
          onClose={() => setPlacing(false)}
        />
      )}
    </>
  );
}
