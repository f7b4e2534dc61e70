import { useState, type ReactElement } from 'react';

import { transectsIn, watchesIn } from '../../analysis/effort';
import { timeOfDayChart } from '../../analysis/present/charts';
import { leftOutTable, transectEffortTable, watchHoursTable } from '../../analysis/present/effort';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { FigureView } from './FigureView';
import { resultsScreen, type ResultsProps } from './resultsScreen';
import { SeasonsSheet } from './SeasonsSheet';
import { TableCard } from './TableView';

function Effort({ results, frame }: ResultsProps): ReactElement {
  const [editing, setEditing] = useState(false);
  const spreads = [
    { title: 'Hours watched, by time of day', stints: watchesIn(results.stints) },
    { title: 'Transect hours, by time of day', stints: transectsIn(results.stints) },
  ].filter(({ stints }) => stints.length > 0);
  return (
    <Screen
      {...frame}
      actions={
        results.views.length > 0 && <Button kind="plain" label="Seasons" onPress={() => setEditing(true)} />
      }
    >
      <Columns
        first={
          <>
            <TableCard table={watchHoursTable(results)} />
            <TableCard table={transectEffortTable(results)} />
          </>
        }
        second={
          <>
            {spreads.map(({ title, stints }) => (
              <Card key={title} title={title}>
                <FigureView draw={(palette) => timeOfDayChart(title, stints, palette)} />
              </Card>
            ))}
            <TableCard table={leftOutTable(results)} />
          </>
        }
      />
      {editing && <SeasonsSheet project={results.project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export const EffortScreen = resultsScreen('Effort', Effort);
