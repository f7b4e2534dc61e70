import type { AnalysisArea } from './site';
import type { HeightBand, Turbine } from './bands';
import type { BirdInputs, Scenario } from './modelInputs';
import type { Season } from './seasons';
import type { SpeciesRef } from './species/ref';

export interface Project extends Turbine {
  id: string;
  name: string;
  site: string;
  /** Lowest first. */
  bands: HeightBand[];
  targetSpecies: SpeciesRef[];
  /** The grid in which positions are also shown and typed. */
  gridEpsg: number | null;
  analysisArea: AnalysisArea | null;
  seasons: Season[];
  /** For each vantage point in each season. */
  targetHours: number;
  scenarios: Scenario[];
  birds: BirdInputs[];
  /** A public report leaves out where these were seen. */
  sensitiveSpecies: SpeciesRef[];
  /** Set only in a synthetic project, to the seed that it was generated from. */
  exampleSeed: number | null;
  createdAt: number;
  updatedAt: number;
}
