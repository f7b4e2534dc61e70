import { findChecks } from '../analysis/checks';
import { flightValues } from '../domain/flightForm';
import { aDevice, seedEverything } from '../testing/devices';
import { aFlight, aProject, T0 } from '../testing/fixtures';
import { scratchFolders } from '../testing/nodeFiles';
import { loadLedger } from '../transfer/evidence';
import { makeExampleProject } from '../transfer/example';
import { acceptChecks } from './checks';
import { keepFlightDraft, saveFlight } from './flights';
import { loadProject } from './projects';

const newFolder = scratchFolders();
const checksOf = async (db, surveyId, project = aProject()) =>
  findChecks(await loadLedger(db, project, surveyId), project);
const kindsOf = async (...scope) => (await checksOf(...scope)).map(({ kind }) => kind);

test('checks see drafts, conflicts and tracks as stored, and an acceptance travels in a project file', async () => {
  const [a, b] = [await aDevice(newFolder(), 'A'), await aDevice(newFolder(), 'B')];
  await seedEverything(a.db);
  await b.open(await a.backUp());
  await saveFlight(a.db, aFlight({ count: 2 }));
  await saveFlight(b.db, aFlight({ count: 3 }));
  const weather = (await checksOf(b.db)).filter(({ kind }) => kind === 'weather');
  await acceptChecks(b.db, weather, true, T0);
  await a.open(await b.backUp());
  await keepFlightDraft(a.db, 'flight', flightValues(aFlight(), []));

  expect((await checksOf(a.db)).map(({ message, surveyId }) => [message, surveyId])).toEqual([
    [expect.stringMatching(/^VP1 watch, 12 May 2027: Flight, Red Kite/), null],
    ['Transect 1, 12 May 2027: Sighting at 08:00', null],
    ['VP1 watch, 12 May 2027: Changes to the flight at 08:10', null],
    ['Transect 1, 12 May 2027: Its track stops 0:59 h before its end', 'survey'],
  ]);
  await acceptChecks(a.db, weather, false, T0);
  expect(await kindsOf(a.db, 'survey')).toEqual(['draft', 'track', 'weather']);
});

test('the example project has its three planted faults, and no false alarm', async () => {
  const { db } = await aDevice(newFolder(), 'A');
  const project = await loadProject(db, await makeExampleProject(db));
  expect(await kindsOf(db, undefined, project)).toEqual(['no-line', 'no-line', 'weather']);
});
