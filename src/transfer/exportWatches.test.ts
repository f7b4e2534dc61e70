import { csvParse } from 'd3-dsv';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { STANDARD_CSV } from '../formats/csv';
import { saveFlight } from '../store/flights';
import { aFlight, aProject, aSurvey, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { nodeFiles, scratchFolders } from '../testing/nodeFiles';
import { describeSamples, samplePath } from '../testing/samples';
import { exportSurveys } from './exportSurveys';

const newFolder = scratchFolders();

async function exported(format, flights, surveyId) {
  const [db, folder] = [await testDatabase(), newFolder()];
  await seedSurvey(db, aSurvey({ status: 'finished', startedAt: T0 - 60_000, finishedAt: T0 }));
  await seedSurvey(db, aWatch());
  for (const flight of flights) await saveFlight(db, flight);
  const records = await exportSurveys(db, nodeFiles(folder), {
    project: aProject(),
    surveyId,
    formats: [format],
    dialect: STANDARD_CSV,
    now: { at: T0, offsetMin: 0 },
    newId: randomUUID,
  });
  return records.map(({ filePath }) => join(folder, filePath));
}

const rowsOf = (path) => [...csvParse(readFileSync(path, 'utf8'))];

test('a watch with no birds is a result, and effort lists the empty transect too', async () => {
  const paths = await exported('csv', []);
  expect(paths.map((path) => /_(\w+?)\.csv$/.exec(path.slice(-14))[1])).toEqual(
    ['flights', 'tallies', 'weather', 'effort'].map((name) => expect.stringContaining(name)),
  );
  expect(rowsOf(paths[3])).toMatchObject([
    { kind: 'transect', effort_s: '60', points: '0', vantage_point: '' },
    {
      kind: 'watch',
      effort_s: '10800',
      flights: '0',
      vantage_point: 'VP1',
      viewshed_km2: '6.2832',
      target_species: 'all',
    },
  ]);
  expect(await exported('csv', [], 'survey')).toEqual([]);
});

test('a flight’s notes stay text', async () => {
  const [flights] = await exported('csv', [aFlight({ notes: '=1+1' })]);
  expect(rowsOf(flights)).toMatchObject([
    { notes: "'=1+1", band_min_m: '40', band_max_m: '160', seconds: '60', direction_deg: '90' },
  ]);
});

const TWO = [
  aFlight({ notes: 'A & B ]]>' }),
  aFlight({ id: 'unfinished', startedAt: T0 + 900_000, speciesId: '', line: [] }),
];

test('GDAL reads flights from the KML as lines, with whole seconds for each band', async () => {
  const [path] = await exported('kml', TWO);
  const { features } = JSON.parse(
    execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', path, 'Flights'], { encoding: 'utf8' }),
  );
  expect(features[0]).toMatchObject({
    geometry: { type: 'LineString' },
    properties: { s_40_160: 60, count: 1, notes: 'A & B ]]>' },
  });
});

describeSamples('against the OGC schema', () => {
  test('KML with flights is valid', async () => {
    const [path] = await exported('kml', TWO);
    expect(() =>
      execFileSync('xmllint', ['--nonet', '--noout', '--schema', samplePath('schemas/ogckml22.xsd'), path], {
        stdio: 'pipe',
      }),
    ).not.toThrow();
  });
});
