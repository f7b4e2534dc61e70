import { projectSchema, rotorBands } from './projectForm';

function parse(hubHeightM, rotorDiameterM, bands = rotorBands({ hubHeightM, rotorDiameterM }, String)) {
  return projectSchema.safeParse({ name: 'Carn Ridge', site: '', hubHeightM, rotorDiameterM, bands });
}

const limits = ({ data }) => data.bands.map(({ minM, maxM }) => [minM, maxM]);

test('bands follow the rotor, or the defaults without one', () => {
  expect(limits(parse('100,5', '120.2'))).toEqual([
    [0, 40.4],
    [40.4, 160.6],
    [160.6, null],
  ]);
  expect(limits(parse('100', ''))).toEqual([
    [0, 20],
    [20, 200],
    [200, null],
  ]);
});

test('R11: blades that would reach the ground are refused', () => {
  expect(parse('50', '120').error.issues[0].message).toContain('reach the ground');
});

test('E6: a band made by the app has a label that is no date', () => {
  expect(
    parse('', '', [{ id: 'a', label: ' ', minM: '10', maxM: '20', retired: false }]).data.bands[0].label,
  ).toBe('10–20 m');
});
