import { rotorSweep } from '../domain/bands';
import type { Project } from '../domain/project';
import type { Season } from '../domain/seasons';
import { activityOf, type Activity } from './activity';
import { surveyYears, type SurveyYear } from './calendar';
import { exposuresOf, type Exposure } from './density';
import { estimatesOf, type SpeciesEstimates } from './estimate';
import type { Sweep } from './heights';
import type { Ledger } from './ledger';
import type { WatchedSince } from './targets';

/** What the field data gives by itself. No turbine or bird measurement changes it. */
export interface Summary extends Ledger {
  years: SurveyYear[];
  activity: Activity[];
  exposures: Map<string, Exposure>;
}

/** All that the Results tab and the report show. */
export interface Results extends Summary {
  project: Project;
  collisions: SpeciesEstimates[];
}

export function summarise(ledger: Ledger, seasons: readonly Season[], since: WatchedSince): Summary {
  const years = surveyYears(ledger.stints, seasons);
  return {
    ...ledger,
    years,
    activity: activityOf(ledger.stints, ledger.species, since),
    exposures: exposuresOf(ledger, years, since),
  };
}

export function resultsOf(summary: Summary, project: Project): Results {
  return { ...summary, project, collisions: estimatesOf(summary, summary.exposures, project) };
}

/** The rotor that charts of activity mark: the project's, or failing that its first scenario's. */
export function markedRotor(project: Project): Sweep {
  return rotorSweep(
    project.hubHeightM && project.rotorDiameterM ? project : (project.scenarios[0] ?? project),
  );
}
