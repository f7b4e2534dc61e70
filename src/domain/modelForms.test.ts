import { aProject } from '../testing/fixtures';
import { birdSchema, birdValues, densitySchema, scenarioSchema, scenarioValues } from './modelForms';
import { birdInputsOf } from './modelInputs';
import { CATALOGUE, byScientificName, refOf } from './species/catalogue';
import { measureOf, publishedFor } from './species/measurements';

const harrier = birdInputsOf([], refOf(byScientificName('Circus cyaneus')));
const typed = (changes) => birdSchema(harrier).safeParse({ ...birdValues(harrier), ...changes });
const faults = ({ error }) => error.issues.map(({ path }) => path.join('.'));

test('has published measurements for 52 species', () => {
  expect(CATALOGUE.filter((entry) => publishedFor(refOf(entry)))).toHaveLength(52);
});

test('keeps the citation of a measurement that was left alone', () => {
  const bird = { ...harrier, ...typed({ speedMs: '11,5', sizeSource: 'Own radar' }).data };
  expect(measureOf(bird, 'lengthM')).toEqual({ value: 0.48, source: expect.stringContaining('Storchová') });
  expect(measureOf(bird, 'speedMs')).toEqual({ value: 11.5, source: 'Own radar' });
  expect(bird.conduct).toBeNull();
});

test('takes conduct only whole, with a source', () => {
  expect(faults(typed({ avoidancePercent: '99' }))).toEqual(['nightPercent', 'flightType', 'source']);
});

test('refuses a fraction for a percentage, and centimetres for metres', () => {
  expect(
    faults(
      typed({
        avoidancePercent: '0.99',
        nightPercent: '0.25',
        flightType: 'gliding',
        source: 'A table',
        lengthM: '48',
      }),
    ),
  ).toEqual(['lengthM', 'avoidancePercent', 'nightPercent']);
});

test('invents no figure for a new scenario', () => {
  expect(faults(scenarioSchema.safeParse(scenarioValues(undefined, aProject(), 0)))).toEqual([
    'turbineCount',
    'rotorRpm',
    'maxChordM',
    'pitchDeg',
    'operatingPercent',
  ]);
});

test('keeps a blank season of a typed density apart from a zero', () => {
  expect(
    densitySchema.parse({ perKm2: { a: '0', b: ' ' }, rotorPercent: {}, source: 'Atlas' }).perKm2,
  ).toEqual({ a: 0 });
});
