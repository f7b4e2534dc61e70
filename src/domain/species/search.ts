import { mapInSlices } from '../progress';
import type { SpeciesLanguage } from '../settings';
import { CATALOGUE, commonNames, refOf, scientificNames, type CatalogueEntry } from './catalogue';
import type { ListedSpecies } from './listed';
import { normaliseName, speciesId, speciesName, type SpeciesRef } from './ref';

interface Entry {
  ref: SpeciesRef;
  id: string;
  names: string[];
  /** `| red kite | milvus milvus |`, the shown name first, so that each test is one string search. */
  text: string;
  /** ` rk redkit milmil ` */
  shorthands: string;
}

export interface SpeciesIndex {
  entries: Entry[];
  byId: Map<string, Entry>;
  byName: Map<string, SpeciesRef>;
}

export interface SpeciesFinder {
  search: (query: string, limit: number) => SpeciesRef[];
  /** The known species that a typed name equals, or else the name as free text. */
  resolve: (text: string) => SpeciesRef;
}

function shorthandsOf(name: string): string {
  const words = name.split(' ');
  if (words.length < 2) return '';
  let initials = '';
  for (const word of words) initials += word[0];
  return `${initials} ${words[0]?.slice(0, 3)}${words.at(-1)?.slice(0, 3)} `;
}

function toEntry(ref: SpeciesRef, otherNames: string[] = []): Entry {
  const shown = [speciesName(ref), ref.scientificName].filter(Boolean).map(normaliseName);
  const names = [...new Set([...shown, ...otherNames.filter(Boolean).map(normaliseName)])];
  return {
    ref,
    id: speciesId(ref),
    names,
    text: `| ${names.join(' | ')} |`,
    shorthands: ` ${shown.map(shorthandsOf).join('')}`,
  };
}

/** The user's own name is shown, unless it is only the English one and another language is chosen. */
function catalogueEntry(
  entry: CatalogueEntry,
  own: ListedSpecies | undefined,
  language: SpeciesLanguage,
): Entry {
  const ref = refOf(entry, language);
  if (own?.commonName && own.commonName !== entry.commonName) ref.commonName = own.commonName;
  return toEntry(ref, [...commonNames(entry), ...scientificNames(entry), own?.code ?? '']);
}

/** The catalogue and the user's list as one, with listed species first. */
export async function buildSpeciesIndex(
  list: readonly ListedSpecies[],
  language: SpeciesLanguage,
): Promise<SpeciesIndex> {
  const own = new Map(list.map((species) => [species.key, species]));
  // European species, the translated ones, come before those of other continents.
  const place = (entry: CatalogueEntry): number => (own.has(entry.key) ? 0 : 2) + (entry.names ? 0 : 1);
  const known = await mapInSlices(
    [...CATALOGUE].sort((a, b) => place(a) - place(b)),
    (entry) => catalogueEntry(entry, own.get(entry.key), language),
  );
  const others = await mapInSlices(
    list.filter(({ key }) => key === null),
    ({ scientificName, commonName, code }) => toEntry({ key: null, scientificName, commonName }, [code]),
  );
  const index: SpeciesIndex = { entries: [...known, ...others], byId: new Map(), byName: new Map() };
  await mapInSlices(index.entries, (entry) => {
    index.byId.set(entry.id, entry);
    for (const name of entry.names) if (!index.byName.has(name)) index.byName.set(name, entry.ref);
  });
  return index;
}

/** Best first: a whole name or own code, initials or 3+3, the start of the shown name, then any words. */
function rank(entries: readonly Entry[], query: string, limit: number): Entry[] {
  const words = query.split(' ').map((word) => ` ${word}`);
  const [first = '', whole, shorthand, start] = [words[0], `| ${query} |`, ` ${query} `, `| ${query}`];
  const ranks: Entry[][] = [[], [], [], [], []];
  for (const entry of entries) {
    const { text } = entry;
    const hasWords =
      text.includes(first) && (words.length === 1 || words.every((word) => text.includes(word)));
    let tier = -1;
    if (hasWords && text.includes(whole)) tier = 0;
    else if (entry.shorthands.includes(shorthand)) tier = 1;
    else if (hasWords) tier = text.startsWith(start) ? 2 : text.indexOf(first) < text.indexOf(' |') ? 3 : 4;
    const bucket = ranks[tier];
    if (bucket && bucket.length < limit) bucket.push(entry);
  }
  return ranks.flat();
}

/** `preferred` are the project's target and recorded species. They come first, and their spelling is known. */
export function speciesFinder(index: SpeciesIndex, preferred: readonly SpeciesRef[]): SpeciesFinder {
  const first = preferred.map((ref) => index.byId.get(speciesId(ref)) ?? toEntry(ref));
  return {
    search(query, limit) {
      const wanted = normaliseName(query);
      const found = wanted ? [...rank(first, wanted, limit), ...rank(index.entries, wanted, limit)] : [];
      return [...new Map(found.map(({ id, ref }) => [id, ref])).values()].slice(0, limit);
    },
    resolve(text) {
      const name = normaliseName(text);
      return (
        index.byName.get(name) ??
        first.find(({ names }) => names.includes(name))?.ref ?? {
          key: null,
          scientificName: '',
          commonName: text.trim().replace(/\s+/g, ' '),
        }
      );
    },
  };
}

/** Each species once, under the name that it goes by now. */
export function currentRefs(index: SpeciesIndex, refs: readonly SpeciesRef[]): SpeciesRef[] {
  return [
    ...new Map(refs.map((ref) => [speciesId(ref), index.byId.get(speciesId(ref))?.ref ?? ref])).values(),
  ];
}
