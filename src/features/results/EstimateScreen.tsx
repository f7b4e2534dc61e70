import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Estimate, SpeciesEstimates } from '../../analysis/estimate';
import { chartedYears, monthlyCaption, monthlyChart } from '../../analysis/present/charts';
import { cautionsOf, LACKS, periodTable, sideBySideTable } from '../../analysis/present/estimate';
import { workingOf } from '../../analysis/present/working';
import type { Results } from '../../analysis/results';
import { speciesName } from '../../domain/species/ref';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { Columns } from '../../ui/Columns';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Hint } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { EstimateSummary } from './EstimateSummary';
import { FigureView } from './FigureView';
import { inputFor, InputSheet, type Input } from './InputSheet';
import { resultsScreen, type ResultsProps } from './resultsScreen';
import { TableCard, TableView } from './TableView';
import { WorkingCard } from './WorkingCard';

type Subject = { species: SpeciesEstimates; estimate: Estimate };

const TABS = ['Working', 'By period'] as const;

function Steps({ results, species, estimate }: Subject & { results: Results }): ReactElement {
  return (
    <>
      <Card>
        <EstimateSummary withRates species={species} estimate={estimate} />
        {cautionsOf(species, estimate).map((caution) => (
          <Notice key={caution} message={caution} />
        ))}
      </Card>
      {workingOf(results, species, estimate).map((table) => (
        <WorkingCard key={table.title} table={table} />
      ))}
    </>
  );
}

function Periods({ species, estimate }: Subject): ReactElement {
  const periods = periodTable(species, estimate);
  const avoidancePercent = species.bird.conduct?.avoidancePercent ?? 0;
  return (
    <>
      <Card title={periods.title}>
        {chartedYears(estimate).map((year) => (
          <View key={year.name}>
            <Hint>{`${year.name}. ${monthlyCaption(year)}`}</Hint>
            <FigureView draw={(palette) => monthlyChart(estimate, year, avoidancePercent, palette)} />
          </View>
        ))}
        <TableView table={periods} />
      </Card>
      {species.estimates.length > 1 && <TableCard table={sideBySideTable(species)} />}
    </>
  );
}

function Working({ results, updating, frame, asked }: ResultsProps): ReactElement {
  const { scenarios } = results.project;
  const wide = useWide();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Working');
  const [chosenId, setChosenId] = useState<string>();
  const species = results.collisions.find(({ id }) => id === asked.species);
  // The first results may be from before the species was timed, so the sheet that was asked for waits for it.
  const askedFor: Input | null =
    species && asked.open === 'bird' ? { of: 'bird', species: species.bird.species } : null;
  const [input = askedFor, setInput] = useState<Input | null>();
  if (!species) return <Missing what="estimate" loading={updating} />;

  const index = Math.max(
    0,
    scenarios.findIndex(({ id }) => id === chosenId),
  );
  const estimate = species.estimates[index] ?? 'scenario';
  const edit = (of: 'bird' | 'density') => () => setInput({ of, species: species.bird.species });
  return (
    <Screen
      {...frame}
      title={speciesName(species.bird.species)}
      subtitle={`Collision estimate · ${results.project.name}`}
      tabs={!wide && <Tabs tabs={TABS} value={tab} onChange={setTab} />}
      footer={
        <>
          <Button
            large
            kind="outline"
            label={species.bird.density ? 'Edit density' : 'Type a density'}
            onPress={edit('density')}
            style={layout.fill}
          />
          <Button large label="Bird inputs" onPress={edit('bird')} style={layout.fill} />
        </>
      }
    >
      <Columns
        key={tab}
        above={
          scenarios.length > 1 && (
            <Choices
              hideLabel
              label="Scenario"
              options={scenarios}
              nameOf={({ name }) => name}
              value={scenarios[index]}
              onChange={({ id }) => setChosenId(id)}
            />
          )
        }
        first={
          typeof estimate === 'string' ? (
            <Notice
              message={LACKS[estimate]}
              action={{
                label: estimate === 'scenario' ? 'Add scenario' : 'Fill in',
                onPress: () => setInput(inputFor(species, estimate, scenarios[index])),
              }}
            />
          ) : (
            (wide || tab === 'Working') && <Steps results={results} species={species} estimate={estimate} />
          )
        }
        second={
          typeof estimate !== 'string' &&
          (wide || tab === 'By period') && <Periods species={species} estimate={estimate} />
        }
      />
      <InputSheet input={input} results={results} onClose={() => setInput(null)} />
    </Screen>
  );
}

export const EstimateScreen = resultsScreen('Collision estimate', Working);
