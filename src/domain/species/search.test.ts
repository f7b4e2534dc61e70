import { catalogueLookup, findInCatalogue } from './catalogue';
import { toListed } from './listed';
import { buildSpeciesIndex, speciesFinder } from './search';

const own = [
  toListed({ commonName: 'Buzzard', scientificName: '', code: 'BZ' }),
  toListed({ commonName: 'Pipistrelle', scientificName: '', code: 'PIP' }),
];
let index;

beforeAll(async () => {
  index = await buildSpeciesIndex(own, 'en');
});

const names = (query, preferred = []) =>
  speciesFinder(index, preferred)
    .search(query, 8)
    .map(({ commonName }) => commonName);

test.each([
  ['RED KITE', 'Red Kite'],
  ['kite red', 'Red Kite'],
  ['milmil', 'Red Kite'],
  ['rk', 'Red Kite'],
  ['mausebuss', 'Buzzard'],
  ['bz', 'Buzzard'],
  ['pip', 'Pipistrelle'],
  ['red throated loon', 'Red-throated Diver'],
])('“%s” finds %s', (query, name) => {
  expect(names(query).slice(0, 3)).toContain(name);
});

test('target and recent species come first', () => {
  expect(names('kite', [speciesFinder(index, []).resolve('black kite')])[0]).toBe('Black Kite');
});

test('a typed name that equals a known one is that species', () => {
  const { resolve } = speciesFinder(index, [{ key: null, scientificName: '', commonName: 'Brown job' }]);
  expect(resolve(' red  kite')).toEqual(resolve('Milvus milvus'));
  expect(resolve('Accipiter gentilis').scientificName).toBe('Astur gentilis');
  expect(resolve('BROWN JOB').commonName).toBe('Brown job');
  expect(resolve('Red kit')).toEqual({ key: null, scientificName: '', commonName: 'Red kit' });
});

test('names are shown in the chosen language', async () => {
  expect(speciesFinder(await buildSpeciesIndex([], 'pl'), []).resolve('red kite').commonName).toBe(
    'Kania ruda',
  );
});

test('a scientific name outweighs a common one, except for a form of the same species', () => {
  expect(findInCatalogue({ commonName: 'Red Grouse', scientificName: 'Lagopus lagopus' }).commonName).toBe(
    'Red Grouse',
  );
  expect(
    findInCatalogue({ commonName: 'Fan-tailed Warbler', scientificName: 'Basileuterus lachrymosus' }),
  ).toBeUndefined();
});

test('an unfamiliar genus does not make a second species', () => {
  expect(findInCatalogue({ commonName: 'Red Kite', scientificName: 'Falco milvus' }).scientificName).toBe(
    'Milvus milvus',
  );
});

test('lookup gives the key and both names, or null', async () => {
  expect(await catalogueLookup('en').lookup('red kite')).toEqual({
    key: expect.any(Number),
    scientificName: 'Milvus milvus',
    commonName: 'Red Kite',
  });
  expect(await catalogueLookup('en').lookup('dragon')).toBeNull();
});
