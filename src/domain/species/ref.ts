/** A species as records and lists hold it. Free text has no key and no scientific name. */
export interface SpeciesRef {
  /** The catalogue's stable number. */
  key: number | null;
  scientificName: string;
  commonName: string;
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', œ: 'oe', æ: 'ae' };
/** Most names need no more than lower case. */
const NORMAL = /^[a-z\d]+(?: [a-z\d]+){0,8}$/;

/** Lower-case words with single spaces: no accents, hyphens, apostrophes or full stops. */
export function normaliseName(name: string): string {
  const lower = name.toLowerCase();
  if (NORMAL.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/[ßłøœæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s.,()/_\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** A species is its catalogue key, or else its normalised name. */
export function speciesId({ key, scientificName, commonName }: SpeciesRef): string {
  return key === null ? `name:${normaliseName(scientificName || commonName)}` : `key:${key}`;
}

/** A species as a record's own columns hold it. */
export interface SpeciesColumns extends Omit<SpeciesRef, 'key'> {
  /** `speciesId()` of the species: what makes two records the same bird in a report. */
  speciesId: string;
  speciesKey: number | null;
}

export function toColumns(ref: SpeciesRef): SpeciesColumns {
  return {
    speciesId: speciesId(ref),
    speciesKey: ref.key,
    scientificName: ref.scientificName,
    commonName: ref.commonName,
  };
}

export function fromColumns({ speciesKey, scientificName, commonName }: SpeciesColumns): SpeciesRef {
  return { key: speciesKey, scientificName, commonName };
}

export function speciesName({ commonName, scientificName }: Omit<SpeciesRef, 'key'>): string {
  return commonName || scientificName;
}
