import { z } from 'zod';

import { findInCatalogue } from './catalogue';
import { speciesId, type SpeciesRef } from './ref';

export const speciesNamesSchema = z
  .object({ commonName: z.string().trim(), scientificName: z.string().trim(), code: z.string().trim() })
  .refine((names) => names.commonName || names.scientificName, {
    path: ['commonName'],
    message: 'Give at least one name.',
  });

export type SpeciesNames = z.output<typeof speciesNamesSchema>;

/** An entry of the user's own list. */
export interface ListedSpecies extends SpeciesRef, SpeciesNames {
  id: string;
}

/** Ties the names to the catalogue where it knows them, so that one species is never two. */
export function toListed(names: SpeciesNames): ListedSpecies {
  const entry = findInCatalogue(names);
  const ref = {
    key: entry?.key ?? null,
    scientificName: names.scientificName || (entry?.scientificName ?? ''),
    commonName: names.commonName,
  };
  return { ...ref, code: names.code, id: speciesId(ref) };
}
