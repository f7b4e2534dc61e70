import type { AnalysisArea } from './site';
import type { HeightBand, Turbine } from './bands';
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
  createdAt: number;
  updatedAt: number;
}
