import { mapInSlices } from '../domain/progress';
import { toListed, type ListedSpecies } from '../domain/species/listed';
import { readSpeciesList, type ReadOptions, type SpeciesList } from '../formats/speciesList';
import type { Database } from '../store/database';
import { loadSpeciesList } from '../store/species';

export interface ImportPlan extends SpeciesList {
  added: ListedSpecies[];
  /** On the user's list already, or in this file under another name. */
  knownCount: number;
}

/** What importing the file would do. Nothing is stored. */
export async function planSpeciesImport(
  db: Database,
  bytes: Uint8Array,
  options?: ReadOptions,
): Promise<ImportPlan> {
  const list = await readSpeciesList(bytes, options);
  const listed = new Set((await loadSpeciesList(db)).map(({ id }) => id));
  const added = (await mapInSlices(list.species, toListed)).filter(
    ({ id }) => !listed.has(id) && listed.add(id),
  );
  return { ...list, added, knownCount: list.species.length - added.length };
}
