import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { csvParse } from 'd3-dsv';

import catalogue from '../../../assets/species.json';

/** Forms that surveyors record and AviList 2025 gives no species row. */
const FORMS = [
  'Acanthis cabaret',
  'Acanthis hornemanni',
  'Anas crecca carolinensis',
  'Anser albifrons albifrons',
  'Anser albifrons flavirostris',
  'Branta bernicla bernicla',
  'Branta bernicla hrota',
  'Buteo buteo vulpinus',
  'Columba livia domestica',
  'Corvus cornix',
  'Cygnus columbianus columbianus',
  'Falco peregrinus pelegrinoides',
  'Milvus aegyptius',
  'Motacilla alba yarrellii',
  'Muscicapa tyrrhenica',
  'Phalacrocorax carbo lucidus',
  'Puffinus mauretanicus',
  'Saxicola stejnegeri',
];

type Entry = (typeof catalogue)[number];

/** Also drops spaces and other punctuation, so it finds more clashes than the app's matching can meet. */
const fold = (name: string) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replaceAll('ß', 'ss')
    .replaceAll('ł', 'l')
    .replace(/[^a-z]/g, '');

const namesOf = (entry: Entry) => [
  entry.scientificName,
  entry.commonName,
  ...(entry.aliases ?? []),
  ...(entry.synonyms ?? []),
  ...Object.values(entry.names ?? {}),
];

const owners = new Map<string, Set<Entry>>();
for (const entry of catalogue) {
  for (const name of namesOf(entry).map(fold)) owners.set(name, (owners.get(name) ?? new Set()).add(entry));
}

const entriesNamed = (name: string) => [...(owners.get(fold(name)) ?? [])];

describe('the bundled catalogue', () => {
  it('holds at least 900 species, at least 700 of them translated', () => {
    const species = catalogue.filter((entry) => !entry.group);
    expect(species.length).toBeGreaterThanOrEqual(900);
    expect(species.filter((entry) => entry.names).length).toBeGreaterThanOrEqual(700);
  });

  it('gives each entry its own positive integer key', () => {
    const keys = catalogue.map((entry) => entry.key);
    expect(keys.filter((key) => !Number.isInteger(key) || key < 1)).toEqual([]);
    expect(new Set(keys).size).toBe(keys.length);
  });

  it('gives no name to two entries', () => {
    expect([...owners].filter(([, entries]) => entries.size > 1).map(([name]) => name)).toEqual([]);
  });

  it('has no blank or padded name', () => {
    expect(catalogue.flatMap(namesOf).filter((name) => !name || name !== name.trim())).toEqual([]);
  });

  it('translates into all four languages or none, and translates every group', () => {
    const incomplete = catalogue
      .filter((entry) => entry.names || entry.group)
      .filter((entry) => String(Object.keys(entry.names ?? {}).sort()) !== 'de,es,fr,pl');
    expect(incomplete).toEqual([]);
  });

  it('capitalises translations and keeps brackets out of them', () => {
    const translations = catalogue.flatMap((entry) => Object.values(entry.names ?? {}));
    expect(translations.filter((name) => !/^\p{Lu}[^()]*$/u.test(name))).toEqual([]);
  });

  it.each([
    ['Feral Pigeon', 124, 'Columba livia domestica'],
    ['Red-throated Diver', 270, 'Gavia stellata'],
    ['Red-throated Loon', 270, 'Gavia stellata'],
    ['Accipiter gentilis', 373, 'Astur gentilis'],
    ['Red Kite', 379, 'Milvus milvus'],
    ['Rotmilan', 379, 'Milvus milvus'],
    ['Buzzard', 384, 'Buteo buteo'],
    ['gull sp.', 1046, 'Larus sp.'],
    ['Unidentified raptor', 1058, 'Accipitriformes sp.'],
  ])('keeps %s at key %i, %s', (name, key, scientificName) => {
    expect(entriesNamed(name)).toMatchObject([{ key, scientificName }]);
  });

  it.each(['Black Vulture', 'Purple Gallinule', 'Black Duck', 'Spotted Eagle', 'Tundra Swan'])(
    'gives the ambiguous name %s to no entry',
    (name) => {
      expect(entriesNamed(name)).toEqual([]);
    },
  );
});

const samplesDir = process.env.SAMPLES_DIR ?? '';

(samplesDir ? describe : describe.skip)('against AviList 2025', () => {
  const aviListNames = () => {
    const rows = csvParse(readFileSync(join(samplesDir, 'reference', 'bird-names.csv'), 'utf8'));
    return new Set(rows.map((row) => row.scientific));
  };

  it('uses its scientific names, apart from the listed forms', () => {
    const known = aviListNames();
    const unknown = catalogue.filter((entry) => !entry.group && !known.has(entry.scientificName));
    expect(unknown.map((entry) => entry.scientificName).sort()).toEqual(FORMS);
  });

  it('has no synonym that is the name of a current species', () => {
    const known = aviListNames();
    expect(catalogue.flatMap((entry) => entry.synonyms ?? []).filter((name) => known.has(name))).toEqual([]);
  });
});
