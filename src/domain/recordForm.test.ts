import { anObservation, aProject, T0 } from '../testing/fixtures';
import { bandForHeight } from './bands';
import { snapDirection, trueHeadingDeg } from './direction';
import { placeByHand } from './place';
import { draftToEdit, recordErrors, repeatValues, toObservation } from './recordForm';

const kite = anObservation();
const draft = draftToEdit(kite);
const errorsWith = (changes) => recordErrors({ ...draft.values, ...changes });

test('an untouched edit gives the same record', () => {
  expect(toObservation(draft, draft.values.species, T0)).toEqual(kite);
});

test('R10: a height takes a decimal comma', () => {
  expect(
    toObservation({ ...draft, values: { ...draft.values, heightM: '12,5' } }, draft.values.species, T0)
      .heightM,
  ).toBe(12.5);
});

test.each(['1e3', '2.5', '0', '10001', '', '0x10', '1.000'])('R10: the count “%s” is refused', (count) => {
  expect(Object.keys(errorsWith({ count }))).toEqual(['count']);
});

test('a height that reads two ways is asked about', () => {
  expect(errorsWith({ heightM: '1,200' }).heightM).toContain('Type 1200');
});

test('only a perched bird needs no direction', () => {
  expect(Object.keys(errorsWith({ directionDeg: null }))).toEqual(['directionDeg']);
  expect(errorsWith({ directionDeg: null, behaviour: 'perched' })).toEqual({});
});

test('a height on a boundary belongs to the upper band', () => {
  expect([39.9, 40, 160].map((heightM) => bandForHeight(aProject().bands, heightM).label)).toEqual([
    'below rotor',
    'rotor zone',
    'above rotor',
  ]);
});

test('R9: directions snap to 16 points, and north is 0', () => {
  expect([355, 20, 70, -90].map((deg) => snapDirection(deg))).toEqual([0, 23, 68, 270]);
});

test('R14: magnetic 3° with a declination of −10° is 353°', () => {
  expect([3 - 10, 359.8, -1].map(trueHeadingDeg)).toEqual([353, 0, null]);
});

test('Same again copies nothing that is out of sight, nor a retired band', () => {
  const retired = aProject().bands.map((band) => ({ ...band, retired: true }));
  const copied = repeatValues(anObservation({ notes: 'tag', heightM: 90 }), retired);
  expect(Object.keys(copied).sort()).toEqual([
    'band',
    'behaviour',
    'count',
    'directionDeg',
    'species',
    'speciesText',
  ]);
  expect(copied.band).toBeNull();
});

test('a bird placed by hand keeps the observer', () => {
  expect(placeByHand({ lat: 56.251, lon: -3.5 }, kite)).toMatchObject({
    place: { source: 'manual', accuracyM: null, observerLat: 56.25 },
    distanceM: 111,
  });
});
