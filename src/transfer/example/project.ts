import { formatRange } from '../../domain/bands';
import { birdInputsOf, type Scenario } from '../../domain/modelInputs';
import type { Project } from '../../domain/project';
import { DEFAULT_SEASONS, DEFAULT_TARGET_HOURS } from '../../domain/seasons';
import { DEFAULT_BUFFER_M } from '../../domain/site';
import { speciesOf, TARGETS } from './birds';

const PROPOSED: Scenario = {
  id: 'proposed',
  name: 'As proposed',
  turbineCount: 9,
  hubHeightM: 100,
  rotorDiameterM: 140,
  rotorRpm: 10,
  maxChordM: 4.1,
  pitchDeg: 15,
  bladeCount: 3,
  operatingPercent: 85,
  latitudeDeg: null,
};

const TALLER: Scenario = {
  ...PROPOSED,
  id: 'taller',
  name: 'Fewer and taller',
  turbineCount: 7,
  hubHeightM: 125,
  rotorDiameterM: 150,
  rotorRpm: 9.5,
  maxChordM: 4.3,
};

/** They part at the blade tips of both scenarios. */
const BAND_FLOORS_M = [0, 30, 50, 170, 200];
const SOURCE = 'Invented for this example. Not for use in an assessment.';

export function exampleProject(seed: number): Project {
  return {
    id: `example-${seed}`,
    name: 'Example Moor (synthetic)',
    site: 'An invented site with generated records',
    hubHeightM: PROPOSED.hubHeightM,
    rotorDiameterM: PROPOSED.rotorDiameterM,
    bands: BAND_FLOORS_M.map((minM, index) => {
      const range = { minM, maxM: BAND_FLOORS_M[index + 1] ?? null };
      return { id: `from-${minM}`, label: formatRange(range), ...range, retired: false };
    }),
    targetSpecies: TARGETS.map(speciesOf),
    gridEpsg: 27700,
    analysisArea: { bufferM: DEFAULT_BUFFER_M },
    seasons: DEFAULT_SEASONS,
    targetHours: DEFAULT_TARGET_HOURS,
    scenarios: [PROPOSED, TALLER],
    birds: TARGETS.flatMap((target) =>
      target.conduct
        ? { ...birdInputsOf([], speciesOf(target)), conduct: { ...target.conduct, source: SOURCE } }
        : [],
    ),
    sensitiveSpecies: TARGETS.filter(({ sensitive }) => sensitive).map(speciesOf),
    exampleSeed: seed,
    createdAt: Date.UTC(2025, 2, 17, 12),
    updatedAt: Date.UTC(2026, 2, 31, 12),
  };
}
