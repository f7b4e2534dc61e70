import type { Evidence } from '../analysis/evidence';
import { buildLedger, type Ledger } from '../analysis/ledger';
import { resultsOf, summarise, type Results } from '../analysis/results';
import { watchedSinceOf } from '../analysis/targets';
import type { Scenario } from '../domain/modelInputs';
import type { Progress } from '../domain/progress';
import type { Project } from '../domain/project';
import type { Site } from '../domain/site';
import type { Survey } from '../domain/survey';
import type { Database } from '../store/database';
import { loadLedger } from '../transfer/evidence';
import { aProject, aVantagePoint } from './fixtures';

type Given = Partial<Omit<Evidence, 'site' | 'surveys'> & Site> & { surveys?: Survey[] };

const resultsFrom = (ledger: Ledger, project: Project): Results =>
  resultsOf(summarise(ledger, project.seasons, watchedSinceOf(project.birds)), project);

/** The results of just these rows, with no store. */
export async function resultsFor(given: Given, changes: Partial<Project> = {}): Promise<Results> {
  const { turbines = [], layers = [], vantagePoints = [aVantagePoint()], surveys = [], ...records } = given;
  const project = aProject(changes);
  const evidence: Evidence = {
    site: { turbines, layers, vantagePoints },
    surveys: surveys.map((survey) => ({ pointCount: 0, flightCount: 0, trackM: null, ...survey })),
    points: [],
    flights: [],
    tallies: [],
    weather: [],
    fixes: new Map(),
    ...records,
  };
  const ledger = await buildLedger(evidence, project.analysisArea);
  return resultsFrom(ledger, project);
}

/** That of the worked example in the manual. */
export function aScenario(changes: Partial<Scenario> = {}): Scenario {
  const blades = { rotorRpm: 10, maxChordM: 4.1, pitchDeg: 15, bladeCount: 3 };
  return {
    id: 's',
    name: 'Nine',
    turbineCount: 9,
    hubHeightM: 100,
    rotorDiameterM: 136,
    ...blades,
    operatingPercent: 85,
    latitudeDeg: null,
    ...changes,
  };
}

export async function loadResults(db: Database, project: Project, progress?: Progress): Promise<Results> {
  const ledger = await loadLedger(db, project, undefined, progress);
  return resultsFrom(ledger, project);
}
