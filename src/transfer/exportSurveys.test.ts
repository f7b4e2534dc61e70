import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { csvParse } from 'd3-dsv';

import { STANDARD_CSV } from '../formats/csv';
import { loadExports } from '../store/exports';
import { addObservation } from '../store/observations';
import { addFixes } from '../store/tracks';
import { anObservation, aProject, seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { nodeFiles } from '../testing/nodeFiles';
import { describeSamples, samplePath } from '../testing/samples';
import { aFix } from '../testing/tracks';
import { deleteProjectAndFiles } from './deleteProject';
import { exportSurveys } from './exportSurveys';

let db, root;

beforeEach(async () => {
  db = await testDatabase();
  root = mkdtempSync(join(tmpdir(), 'export-'));
  await seedSurvey(db);
});

afterEach(() => rmSync(root, { recursive: true }));

async function exported(format, records, request = {}) {
  for (const changes of records) await addObservation(db, anObservation({ id: randomUUID(), ...changes }));
  const [{ filePath }] = await exportSurveys(db, nodeFiles(root), {
    project: aProject(),
    formats: [format],
    dialect: STANDARD_CSV,
    now: { at: T0, offsetMin: -420 },
    newId: randomUUID,
    ...request,
  });
  return join(root, filePath);
}

const text = async (...args) => readFileSync(await exported(...args), 'utf8');
const column = async (name, records) => csvParse(await text('csv', records)).map((row) => row[name]);
const gdal = (path) =>
  JSON.parse(execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', path], { encoding: 'utf8' })).features;
const GERMAN_EXCEL = { dialect: { byteOrderMark: true, decimalComma: true } };

test('E1: a time keeps the offset that it was saved with', async () => {
  expect(await column('observed_at', [{}, { offsetMin: -210 }])).toEqual([
    '2027-05-12T08:00:00+02:00',
    '2027-05-12T02:30:00-03:30',
  ]);
});

test('E2: records stay in order as the clocks go back', async () => {
  const times = ['2027-10-31T01:30:00+01:00', '2027-10-31T01:10:00+00:00'];
  expect(
    await column('observed_at', [
      { observedAt: Date.parse(times[1]), offsetMin: 0 },
      { observedAt: Date.parse(times[0]), offsetMin: 60 },
    ]),
  ).toEqual(times);
});

test('E3: only the Excel style starts with a byte-order mark', async () => {
  expect(await text('csv', [{ commonName: 'Mäusebussard' }], GERMAN_EXCEL)).toMatch(
    /^\uFEFFproject[^]*Mäusebussard/,
  );
  expect(await text('csv', [])).toMatch(/^project/);
});

test('E4: only the Excel style follows a German device', async () => {
  expect(await text('csv', [{}])).toContain(',56.25,-3.5,');
  expect(await text('kml', [], GERMAN_EXCEL)).toContain('<coordinates>-3.5,56.25</coordinates>');
  expect(await text('csv', [], GERMAN_EXCEL)).toContain(';56,25;-3,5;');
});

test('E5: notes stay text, and a longitude a number', async () => {
  expect(await column('notes', [{ notes: '=1+1' }, { notes: '-2 juv' }, { notes: '@home' }])).toEqual([
    "'=1+1",
    "'-2 juv",
    "'@home",
  ]);
  expect(await column('lon', [])).toEqual(['-3.5', '-3.5', '-3.5']);
});

test('E7: markup and control characters in a name stay text, in the balloon too', async () => {
  const [{ properties }] = gdal(await exported('kml', [{ commonName: 'A & B <i> ]]>\vC' }]));
  expect(properties.species_common).toBe('A & B <i> ]]> C');
  expect(properties.description).toContain('species_common: A &amp; B &lt;i&gt; ]]&gt; C');
});

test('E8: manual points and a lone fix give no line', async () => {
  const manual = { source: 'manual', accuracyM: null };
  const kinds = async (records) => gdal(await exported('kml', records)).map(({ geometry }) => geometry.type);
  expect(await kinds([manual, manual, manual])).toEqual(['Point', 'Point', 'Point']);
  await addFixes(db, [aFix(0)]);
  expect(await kinds([])).toEqual(['Point', 'Point', 'Point']);
});

test('E9: count is an integer column in GIS', async () => {
  const info = execFileSync('ogrinfo', ['-al', await exported('kml', [{ count: 3 }])], { encoding: 'utf8' });
  expect(info).toContain('count (Integer) = 3');
});

test('E10: each export has its own valid name, and the name inside is intact', async () => {
  const request = { project: aProject({ name: 'N/S: 1' }) };
  const paths = [await exported('csv', [{}], request), await exported('csv', [], request)];
  expect(paths.map((path) => basename(path))).toEqual([
    'N-S-1_2027-05-11_230000.csv',
    'N-S-1_2027-05-11_230000_2.csv',
  ]);
  expect(csvParse(readFileSync(paths[1], 'utf8'))[0].project).toBe('N/S: 1');
});

test('E11: a note with a line break, quotes and an emoji reads back the same', async () => {
  const notes = 'two,\n"close" 🦅';
  expect(await column('notes', [{ notes }])).toEqual([notes]);
});

test('no record is lost or repeated between batches, though all share one time', async () => {
  const counts = Array.from({ length: 2100 }, (_, index) => index + 1);
  expect(
    await column(
      'count',
      counts.map((count) => ({ count })),
    ),
  ).toEqual(counts.map(String));
});

test('a cancelled export leaves no file and no entry', async () => {
  await expect(exported('csv', [{}], { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  expect(readdirSync(join(root, 'exports/project'))).toEqual([]);
  expect(await loadExports(db, 'project')).toEqual([]);
});

test('deleting a project deletes its exports', async () => {
  await exported('csv', [{}]);
  await deleteProjectAndFiles(db, nodeFiles(root), 'project');
  expect(readdirSync(join(root, 'exports'))).toEqual([]);
});

describeSamples('the OGC schema', () => {
  test('accepts the KML', async () => {
    await addFixes(db, [aFix(0), aFix(10, 20)]);
    const path = await exported('kml', [{}]);
    expect(() =>
      execFileSync('xmllint', ['--nonet', '--noout', '--schema', samplePath('schemas/ogckml22.xsd'), path], {
        stdio: 'pipe',
      }),
    ).not.toThrow();
  });
});
