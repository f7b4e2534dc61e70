import { normaliseName, type SpeciesRef } from './ref';

export interface Sensitivity {
  /** By its key, or by either of its names. */
  isMarked: (species: SpeciesRef) => boolean;
  /** Whether it is marked, or could be: a typed name may be any bird, and so may “Unidentified raptor”. */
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

/** Whether a name that was typed for a bird says where it was, too. */
export const namesAPlace = (text: string): boolean =>
  /\d/.test(text) || wordsOf(text).some((word) => SITE_WORD.test(word));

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
  const answers = new Map<string, boolean>();

  function isMarked({ key, scientificName, commonName }: SpeciesRef): boolean {
    const names = `${key} ${commonName} ${scientificName}`;
    let answer = answers.get(names);
    if (answer === undefined) {
      const text = `${wordsOf(names).join(' ')} `;
      answer =
        (key !== null && marked.some((species) => species.key === key)) ||
        phrases.some((phrase) => text.includes(phrase));
      answers.set(names, answer);
    }
    return answer;
  }

  return {
    isMarked,
    covers: (species) =>
      marked.length > 0 && (species.key === null || GROUP.test(species.scientificName) || isMarked(species)),
    isHintedBy: (text) =>
      text !== '' &&
      wordsOf(text).some(
        (word) =>
          SITE_WORD.test(word) || initials.includes(word) || stems.some((stem) => word.startsWith(stem)),
      ),
  };
}
