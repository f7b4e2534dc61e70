// The files in `saved/` were written by the version in their names. They are never made again: every later version must open them.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { historyOf } from '../domain/log/history';
import { loadDrafts } from '../store/drafts';
import { loadLog } from '../store/log/conflicts';
import { loadObservations } from '../store/observations';
import { loadProject } from '../store/projects';
import { loadTrack } from '../store/tracks';
import { aDevice } from '../testing/devices';
import { T0 } from '../testing/fixtures';
import { nodeConnection } from '../testing/nodeDatabase';
import { aFile, scratchFolders } from '../testing/nodeFiles';
import { loadEvidence } from '../transfer/evidence';

const newFolder = scratchFolders();
const saved = (name) => join('src/proofs/saved', name);

async function expectWhole({ db, backUp }) {
  const project = await loadProject(db, 'project');
  const findings = await loadEvidence(db, project);
  expect({ project, ...findings }).toMatchObject({
    project: { name: 'Carn Ridge', hubHeightM: 100, bands: [{ maxM: 40 }, { maxM: 160 }, { maxM: null }] },
    site: {
      turbines: [{ name: 'T1' }],
      layers: [{ name: 'Mast' }],
      vantagePoints: [{ viewshed: { reachM: 2000 } }],
    },
    flights: [
      { commonName: 'Red Kite', bandTimes: [{ seconds: 60 }], line: [{ lon: -3.51 }, { lon: -3.49 }] },
    ],
    tallies: [{ count: 3 }],
    weather: [{ windBeaufort: 3 }],
  });
  const transect = findings.surveys.find(({ kind }) => kind === 'transect');
  expect(transect).toMatchObject({ finishedAt: T0 + 3_600_000, trackM: expect.closeTo(40) });
  expect(await loadTrack(db, transect.key)).toHaveLength(3);
  expect(await loadObservations(db, 'survey')).toMatchObject([{ count: 2, lat: 56.123456789012344 }]);
  expect(await loadDrafts(db, 'survey')).toHaveLength(1);
  expect(historyOf(await loadLog(db, 'kite')).map(({ lines }) => lines)).toEqual([
    ['Count: 1 → 2'],
    ['Recorded'],
  ]);
  expect((await backUp()).sizeBytes).toBeGreaterThan(0);
}

test('a database of version 1 opens whole', async () => {
  const path = join(newFolder(), 'surveys.db');
  copyFileSync(saved('v1.db'), path);
  await expectWhole(await aDevice(newFolder(), 'Later', { connection: nodeConnection(path) }));
});

test('a project file of version 1 opens whole', async () => {
  const device = await aDevice(newFolder(), 'Later');
  await device.open(aFile('v1', readFileSync(saved('v1.birdsurvey'))));
  await expectWhole(device);
});
