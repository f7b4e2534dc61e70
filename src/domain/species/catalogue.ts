import entries from '../../../assets/species.json';
import type { SpeciesLanguage } from '../settings';
import { normaliseName, type SpeciesRef } from './ref';

export interface CatalogueEntry {
  key: number;
  scientificName: string;
  commonName: string;
  aliases?: string[];
  synonyms?: string[];
  names?: Partial<Record<SpeciesLanguage, string>>;
}

export const CATALOGUE: readonly CatalogueEntry[] = entries;

export const scientificNames = ({ scientificName, synonyms = [] }: CatalogueEntry): string[] => [
  scientificName,
  ...synonyms,
];
export const commonNames = ({ commonName, aliases = [], names = {} }: CatalogueEntry): string[] => [
  commonName,
  ...aliases,
  ...Object.values(names),
];

export function refOf(
  { key, scientificName, commonName, names }: CatalogueEntry,
  language: SpeciesLanguage = 'en',
): SpeciesRef {
  return { key, scientificName, commonName: names?.[language] ?? commonName };
}

/** The table is built on first use, to keep it out of the app's launch. */
function finder(namesOf: (entry: CatalogueEntry) => string[]): (name: string) => CatalogueEntry | undefined {
  let table: Map<string, CatalogueEntry> | undefined;
  return (name) => {
    table ??= new Map(
      CATALOGUE.flatMap((entry) => namesOf(entry).map((each) => [normaliseName(each), entry])),
    );
    return table.get(normaliseName(name));
  };
}

export const byScientificName = finder(scientificNames);
export const byCommonName = finder(commonNames);

const epithetStem = (scientificName: string): string =>
  normaliseName(scientificName).replace(/^.* |(us|um|a|is|e|ii?)$/g, '');

/** The scientific name decides, unless the common name is that of one of its forms, as Red Grouse is. */
export function findInCatalogue({
  scientificName,
  commonName,
}: Omit<SpeciesRef, 'key'>): CatalogueEntry | undefined {
  const named = byCommonName(commonName);
  if (!scientificName) return named ?? byScientificName(commonName);
  const parent = `${normaliseName(scientificName)} `;
  const isForm = named && scientificNames(named).some((name) => normaliseName(name).startsWith(parent));
  if (isForm) return named;
  // A genus that the catalogue does not know of: the same common name and epithet are the same bird.
  const movedGenus = named && epithetStem(named.scientificName) === epithetStem(scientificName);
  return byScientificName(scientificName) ?? (movedGenus ? named : undefined);
}

export interface SpeciesLookup {
  lookup(name: string): Promise<SpeciesRef | null>;
}

export function catalogueLookup(language: SpeciesLanguage): SpeciesLookup {
  return {
    lookup(name) {
      const entry = findInCatalogue({ scientificName: '', commonName: name });
      return Promise.resolve(entry ? refOf(entry, language) : null);
    },
  };
}
