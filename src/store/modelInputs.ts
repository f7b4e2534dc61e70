import { birdInputsOf, type BirdInputs, type Scenario } from '../domain/modelInputs';
import { speciesId, type SpeciesRef } from '../domain/species/ref';
import type { Database } from './database';
import { reviseProject } from './projects';

export function saveScenario(db: Database, projectId: string, scenario: Scenario, at: number): Promise<void> {
  return reviseProject(db, projectId, at, ({ scenarios }) => ({
    scenarios: [...new Map([...scenarios, scenario].map((each) => [each.id, each])).values()],
  }));
}

export function deleteScenario(db: Database, projectId: string, id: string, at: number): Promise<void> {
  return reviseProject(db, projectId, at, ({ scenarios }) => ({
    scenarios: scenarios.filter((each) => each.id !== id),
  }));
}

export function changeBird(
  db: Database,
  projectId: string,
  species: SpeciesRef,
  changes: Partial<BirdInputs>,
  at: number,
): Promise<void> {
  return reviseProject(db, projectId, at, ({ birds }) => ({
    birds: [
      ...birds.filter((bird) => speciesId(bird.species) !== speciesId(species)),
      { ...birdInputsOf(birds, species), ...changes },
    ],
  }));
}
