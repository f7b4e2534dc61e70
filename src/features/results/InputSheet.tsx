import type { ReactElement } from 'react';

import type { Estimate, Lack, SpeciesEstimates } from '../../analysis/estimate';
import type { Results } from '../../analysis/results';
import { birdInputsOf, type Scenario } from '../../domain/modelInputs';
import type { SpeciesRef } from '../../domain/species/ref';
import { BirdSheet } from './BirdSheet';
import { DensitySheet } from './DensitySheet';
import { ScenarioSheet } from './ScenarioSheet';

/** Which of the model's inputs is being edited. */
export type Input = { of: 'scenario'; scenario?: Scenario } | { of: 'bird' | 'density'; species: SpeciesRef };

/** Where to give what an estimate lacks, or else to change the bird's inputs. */
export function inputFor(
  { bird }: SpeciesEstimates,
  estimate: Estimate | Lack,
  scenario: Scenario | undefined,
): Input {
  if (estimate === 'scenario' || estimate === 'latitude') return { of: 'scenario', scenario };
  return { of: estimate === 'rotorShare' ? 'density' : 'bird', species: bird.species };
}

export function InputSheet({
  input,
  results,
  onClose,
}: {
  input: Input | null;
  results: Results;
  onClose: () => void;
}): ReactElement | null {
  if (!input) return null;
  if (input.of === 'scenario')
    return <ScenarioSheet scenario={input.scenario} results={results} onClose={onClose} />;
  const SpeciesSheet = input.of === 'bird' ? BirdSheet : DensitySheet;
  return (
    <SpeciesSheet
      bird={birdInputsOf(results.project.birds, input.species)}
      results={results}
      onClose={onClose}
    />
  );
}
