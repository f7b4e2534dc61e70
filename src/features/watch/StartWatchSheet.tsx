import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { useStoreQuery } from '../../data/useStoreQuery';
import { finerBands } from '../../domain/bands';
import type { Project } from '../../domain/project';
import { followsRotor, projectValues } from '../../domain/projectForm';
import { speciesName } from '../../domain/species/ref';
import { DEFAULT_WATCH_H, watchPlanSchema } from '../../domain/surveyForm';
import { formatDay } from '../../domain/time';
import { stretchesSchema, type Stretch } from '../../domain/timesForm';
import type { VantagePoint } from '../../domain/vantagePoint';
import { now, offsetAt } from '../../platform/device';
import { loadSettings } from '../../store/settings';
import { hasWatches } from '../../store/surveys';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { SwitchRow } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { FieldError, NumberField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { RecentValues, StretchFields, useStartWatch } from '../survey';

interface Props {
  project: Project;
  vantagePoints: VantagePoint[];
  onClose: () => void;
}

export function StartWatchSheet(props: Props): ReactElement | null {
  const { id } = props.project;
  const known = useStoreQuery(
    ['watch-start', id],
    [],
    async (db) => ({
      isFirst: !(await hasWatches(db, id)),
      observer: (await loadSettings(db)).author,
    }),
    { gcTime: 0 },
  ).data;
  return known ? <StartWatchForm {...props} {...known} /> : null;
}

function StartWatchForm({
  project,
  vantagePoints,
  isFirst,
  observer,
  onClose,
}: Props & { isFirst: boolean; observer: string }): ReactElement {
  const start = useStartWatch(project.id, onClose);
  const [fromPaper, setFromPaper] = useState(false);
  const [chosenRefining, setRefineBands] = useState<boolean>();
  // Seconds on paper were written against the bands as they are, and cannot be split afterwards.
  const refineBands = chosenRefining ?? !fromPaper;
  const proposesBands = isFirst && followsRotor(projectValues(project, String));
  const form = useSchemaForm(
    watchPlanSchema.extend({
      stretches: fromPaper
        ? stretchesSchema(now().at, offsetAt)
        : z.custom<Stretch[]>().transform(() => undefined),
    }),
    {
      // With several, a default could put a whole watch on the wrong hill.
      vantagePointId: vantagePoints.length === 1 ? (vantagePoints[0]?.id ?? '') : '',
      observer,
      plannedMin: String(DEFAULT_WATCH_H),
      stretches: [{ date: formatDay(now()), from: '', to: '', nights: 0, stored: null }],
    },
    ({ stretches, ...plan }) =>
      start({ plan, periods: stretches, refineBands: proposesBands && refineBands }),
  );

  return (
    <FormSheet
      title="New watch"
      form={{ ...form, changed: fromPaper && form.changed }}
      submitLabel={fromPaper ? 'Save' : 'Start watch'}
      onClose={onClose}
    >
      <Choices
        label="Vantage point"
        options={vantagePoints}
        nameOf={({ name }) => name}
        value={vantagePoints.find(({ id }) => id === form.values.vantagePointId)}
        onChange={({ id }) => form.change({ vantagePointId: id })}
      />
      <FieldError message={form.errors.vantagePointId} />
      <RecentValues name="observer" projectId={project.id} {...form.field('observer')} />
      <SwitchRow
        label="From paper"
        detail="Type in a watch that is over"
        value={fromPaper}
        onChange={setFromPaper}
      />
      {fromPaper && <StretchFields form={form} />}
      {(!fromPaper || form.errors.plannedMin) && (
        <NumberField label="Planned length (h)" containerStyle={null} {...form.field('plannedMin')} />
      )}
      <Hint
        numberOfLines={3}
      >{`Species to time: ${project.targetSpecies.map(speciesName).join(', ') || 'all'}.`}</Hint>
      {proposesBands && (
        <SwitchRow
          label="Use finer height bands"
          detail={`${finerBands(project)
            .map(({ minM }) => minM)
            .join(', ')}+ m. They still serve if the turbine changes.`}
          value={refineBands}
          onChange={setRefineBands}
        />
      )}
    </FormSheet>
  );
}
