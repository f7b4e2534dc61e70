import type { ReactElement } from 'react';

import type { Activity } from '../../analysis/activity';
import type { Stint } from '../../analysis/ledger';
import { heightSamples, passageTable, roseCaption, routeTable } from '../../analysis/present/activity';
import { heightChart, roseChart } from '../../analysis/present/charts';
import { markedRotor } from '../../analysis/results';
import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { speciesId } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { listSpecies } from '../../store/projects';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { FigureView } from './FigureView';
import { TableCard } from './TableView';

export function SpeciesActivity({
  project,
  activity,
  stints,
}: {
  project: Project;
  activity: Activity;
  stints: Stint[];
}): ReactElement {
  const mark = useAction((db, listed: boolean) =>
    listSpecies(db, project.id, { list: 'sensitiveSpecies', species: activity.species, listed }, now().at),
  ).mutate;
  return (
    <>
      <TableCard table={passageTable(activity)} />
      {heightSamples(activity).map((sample) => (
        <Card key={sample.title} title={sample.title}>
          <FigureView draw={(palette) => heightChart(sample, markedRotor(project), palette)} />
          <Hint>{sample.caption}</Hint>
        </Card>
      ))}
      {activity.rose.some(Boolean) && (
        <Card title="Direction of flight">
          <FigureView draw={(palette) => roseChart(activity.rose, palette)} />
          <Hint>{roseCaption(activity)}</Hint>
        </Card>
      )}
      <TableCard table={routeTable(activity, stints)} />
      <Card>
        <SwitchRow
          label="Sensitive species"
          detail="The public report pack leaves out its positions, lines and notes"
          value={project.sensitiveSpecies.some((species) => speciesId(species) === activity.id)}
          onChange={mark}
        />
      </Card>
    </>
  );
}
