import { useState, type ReactElement } from 'react';

import { headlineOf, LACKS, scenarioTable } from '../../analysis/present/estimate';
import type { SpeciesEstimates } from '../../analysis/estimate';
import { describeScenario } from '../../domain/modelInputs';
import { speciesName } from '../../domain/species/ref';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { SpeciesPicker } from '../species';
import { openWorking } from './EstimateCard';
import { InputSheet, type Input } from './InputSheet';
import { resultsScreen, type ResultsProps } from './resultsScreen';
import { SeasonsSheet } from './SeasonsSheet';
import { TableCard } from './TableView';

function stateOf(species: SpeciesEstimates): string {
  const [estimate = 'scenario'] = species.estimates;
  if (typeof estimate === 'string') return LACKS[estimate];
  const headline = headlineOf(species, estimate);
  if (headline) return `${headline.figure} ${headline.meaning}`;
  return estimate.mean.transits ? 'Inputs to confirm' : 'Not surveyed';
}

function Collisions({ results, frame }: ResultsProps): ReactElement {
  const { project, collisions } = results;
  const [open, setOpen] = useState<Input | 'species' | 'seasons' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Screen
      {...frame}
      actions={<Button kind="plain" label="Seasons" onPress={() => setOpen('seasons')} />}
      footer={
        <>
          <Button
            large
            kind="outline"
            label="Type a density"
            onPress={() => setOpen('species')}
            style={layout.fill}
          />
          <Button
            large
            label="Add scenario"
            onPress={() => setOpen({ of: 'scenario' })}
            style={layout.fill}
          />
        </>
      }
    >
      <Columns
        first={
          <>
            <Card title="Turbine scenarios">
              {project.scenarios.length === 0 && (
                <Hint>Add one for each turbine or layout that may be built, to compare them here.</Hint>
              )}
              {project.scenarios.map((scenario) => (
                <Row
                  key={scenario.id}
                  label={scenario.name}
                  detail={describeScenario(scenario)}
                  onPress={() => setOpen({ of: 'scenario', scenario })}
                />
              ))}
            </Card>
            {project.scenarios.length > 1 && <TableCard table={scenarioTable(results)} />}
          </>
        }
        second={
          <Card title="Species">
            {collisions.length === 0 && (
              <Hint>
                Each species that is timed in a watch appears here, as does one whose density you type in.
              </Hint>
            )}
            {collisions.map((species) => (
              <Row
                key={species.id}
                label={speciesName(species.bird.species)}
                detail={stateOf(species)}
                onPress={() => openWorking(project, species.id)}
              />
            ))}
          </Card>
        }
      />
      {open === 'seasons' && <SeasonsSheet project={project} onClose={close} />}
      {open === 'species' && (
        <Sheet title="Density of which species?" onClose={close}>
          <SpeciesPicker onPick={(species) => setOpen({ of: 'density', species })} />
        </Sheet>
      )}
      {typeof open !== 'string' && <InputSheet input={open} results={results} onClose={close} />}
    </Screen>
  );
}

export const CollisionsScreen = resultsScreen('Collision estimates', Collisions);
