import type { HeightBand, Turbine } from './bands';
import type { SpeciesRef } from './species/ref';

export interface Project extends Turbine {
  id: string;
  name: string;
  site: string;
  /** Lowest first. */
  bands: HeightBand[];
  targetSpecies: SpeciesRef[];
  createdAt: number;
  updatedAt: number;
}
