import { normaliseName, type SpeciesRef } from './ref';

export interface Sensitivity {
  /** By its key, or by either of its names. */
  isMarked: (species: SpeciesRef) => boolean;
  /** Whether it is marked, or could be: a typed name, “Unidentified raptor”, or a like name from the user's own list. */
  covers: (species: SpeciesRef) => boolean;
  /** Whether these words could point to one. */
  isHintedBy: (text: string) => boolean;
}

const SITE_WORD = /^(nest|roost|eyrie|aerie|lek(s|king)?$|scrape|chick|brood|fledg|territor|horst)/;
/** `Circus sp.`, `Falco tinnunculus/naumanni` */
const GROUP = / sp\.|\//;
const STEM_LETTERS = 4;

const wordsOf = (text: string): string[] =>
  normaliseName(text.replace(/[!-&(-/:-@[-_{-~“”„«»]/g, ' '))
    .split(' ')
    .filter(Boolean);

/** Or a roost, a lek, or the like. */
export const mentionsANest = (text: string): boolean => wordsOf(text).some((word) => SITE_WORD.test(word));

/** Whether a name that was typed for a bird says where it was, too. */
export const namesAPlace = (text: string): boolean => /\d/.test(text) || mentionsANest(text);

/** Each of thousands of records asks about one of a few species. */
function remembered(ask: (species: SpeciesRef, names: string) => boolean): (species: SpeciesRef) => boolean {
  const answers = new Map<string, boolean>();
  return (species) => {
    const names = `${species.key ?? 0} ${species.commonName} ${species.scientificName}`;
    let answer = answers.get(names);
    if (answer === undefined) answers.set(names, (answer = ask(species, names)));
    return answer;
  };
}

/** It errs towards withholding: a nest that has been published cannot be hidden again. */
export function sensitivityOf(marked: readonly SpeciesRef[]): Sensitivity {
  const common = marked.map(({ commonName }) => wordsOf(commonName));
  const scientific = marked.map(({ scientificName }) =>
    wordsOf(scientificName).filter((word) => word !== 'sp'),
  );
  const phrases = [...common, ...scientific].flatMap((words) =>
    words.length > 0 ? ` ${words.join(' ')} ` : [],
  );
  // The start of `harrier` also finds it in the plural, and misspelt.
  const stems = [...common.flatMap((words) => words.slice(-1)), ...scientific.flat()].map((word) =>
    word.slice(0, STEM_LETTERS),
  );
  const initials = common.flatMap((words) => (words.length > 1 ? words.map((word) => word[0]).join('') : []));

  const isMarked = remembered(({ key }, names) => {
    const text = `${wordsOf(names).join(' ')} `;
    return (
      (key !== null && marked.some((species) => species.key === key)) ||
      phrases.some((phrase) => text.includes(phrase))
    );
  });
  const isHintedBy = (text: string): boolean =>
    text !== '' &&
    wordsOf(text).some(
      (word) =>
        SITE_WORD.test(word) || initials.includes(word) || stems.some((stem) => word.startsWith(stem)),
    );
  const covers = remembered((species, names) => {
    const { key, scientificName } = species;
    const isVague = GROUP.test(scientificName) || (key === null && (!scientificName || isHintedBy(names)));
    return marked.length > 0 && (isVague || isMarked(species));
  });
  return { isMarked, covers, isHintedBy };
}
