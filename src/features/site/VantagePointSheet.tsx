import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { chooseFile } from '../../data/chooseFile';
import { useAction } from '../../data/useAction';
import { bearingDeg, distanceM, formatLength, type Position } from '../../domain/geo';
import { fit } from '../../domain/mercator';
import { nextName } from '../../domain/names';
import type { PickedFile } from '../../domain/platform';
import { vantagePointSchema, viewshedValues } from '../../domain/siteForms';
import { describeViewshed, isAssumed, type VantagePoint } from '../../domain/vantagePoint';
import { deleteVantagePoint, saveVantagePoint } from '../../store/site';
import { combineVantagePoints } from '../../store/teams';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { choose, confirmDelete } from '../../ui/overlays';
import { Hint, Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { HistoryRow } from '../backup';
import { ImportViewshedSheet } from './ImportViewshedSheet';
import { LandmarkFields } from './LandmarkFields';
import type { LandmarkProps } from './TurbineSheet';

export function VantagePointSheet({ id, at, project, site, onClose }: LandmarkProps): ReactElement {
  const [point] = useState(site.vantagePoints.find((each) => each.id === id));
  const [file, setFile] = useState<PickedFile | null>(null);
  const save = useAction(saveVantagePoint).mutate;
  const remove = useAction(deleteVantagePoint).mutate;
  const combine = useAction((db, keptId: string) => combineVantagePoints(db, id, keptId)).mutate;
  const middle = fit(site.turbines, 1)?.centre;
  const facingTurbines = (from: Position | null): { bearingDeg: string } => ({
    bearingDeg: String(from && middle ? bearingDeg(from, middle) : 0),
  });
  const form = useSchemaForm(
    vantagePointSchema,
    {
      name: point?.name ?? nextName('VP', site.vantagePoints),
      position: point ?? at ?? null,
      ...viewshedValues(point?.viewshed),
      ...(at && facingTurbines(at)),
    },
    (details) => save({ id, projectId: project.id, ...details }, { onSuccess: onClose }),
  );
  const viewshed = vantagePointSchema.safeParse({ ...form.values, name: '-', position: {} }).data?.viewshed;

  /** A new one turns to the turbines as it is placed, until it is given a bearing of its own. */
  function change(changes: Partial<Pick<typeof form.values, 'name' | 'position'>>): void {
    const turns = !point && form.values.bearingDeg === facingTurbines(form.values.position).bearingDeg;
    form.change({ ...changes, ...(turns && changes.position && facingTurbines(changes.position)) });
  }

  async function askToCombine(gone: VantagePoint): Promise<void> {
    const others = site.vantagePoints
      .filter((other) => other.id !== id)
      .sort((a, b) => distanceM(gone, a) - distanceM(gone, b));
    const keptId = await choose({
      title: `Combine ${gone.name} into`,
      message: `${gone.name} goes. Its watches become the other’s, and use that one’s viewshed.`,
      choices: others.map((other) => ({
        label: `${other.name}, ${formatLength(distanceM(gone, other))} away`,
        value: other.id,
      })),
    });
    if (keptId) combine(keptId, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={point ? 'Vantage point' : 'New vantage point'}
      form={form}
      onDelete={
        point && (async () => (await confirmDelete(point.name)) && remove(id, { onSuccess: onClose }))
      }
      onClose={onClose}
    >
      <LandmarkFields form={{ ...form, change }} project={project} />
      <Text variant="heading">Viewshed</Text>
      {!form.values.polygon && (
        <>
          <View style={layout.row}>
            <NumberField label="Bearing (°)" {...form.field('bearingDeg')} />
            <NumberField label="Width (°)" {...form.field('widthDeg')} />
            <NumberField label="Reach (m)" {...form.field('reachM')} />
          </View>
          <NumberField
            label="Visible area (km²)"
            placeholder="if known"
            containerStyle={null}
            {...form.field('visibleKm2')}
          />
        </>
      )}
      {viewshed && <Text variant="label">{describeViewshed(viewshed)}</Text>}
      {viewshed && isAssumed(viewshed) && (
        <Hint>
          An arc assumes that no ground is hidden. The visible area or a polygon can be added later, and
          applies to past watches.
        </Hint>
      )}
      <Button kind="outline" label="Import a viewshed" onPress={() => chooseFile(setFile)} />
      {form.values.polygon && (
        <Button
          kind="plain"
          label="Use an arc instead"
          onPress={() => form.change({ polygon: null, ...facingTurbines(form.values.position) })}
        />
      )}
      {point && site.vantagePoints.length > 1 && (
        <Button kind="plain" label="Combine with another" onPress={() => askToCombine(point)} />
      )}
      <HistoryRow recordId={id} />
      {file && (
        <ImportViewshedSheet
          file={file}
          project={project}
          site={site}
          onPick={(polygon) => form.change({ ...viewshedValues(), polygon })}
          onClose={() => setFile(null)}
        />
      )}
    </FormSheet>
  );
}
