import { newFlight } from '../domain/flight';
import { tallyBlocks } from '../domain/tally';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { nextWeather } from '../domain/weather';
import { aFlight, anObservation, aProject, aSurvey, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFix } from '../testing/tracks';
import { loadFlights, saveFlight, timeFlight } from './flights';
import { loadLooseEnds } from './looseEnds';
import { listSpecies, loadProject, saveProject } from './projects';
import { deleteVantagePoint } from './site';
import { finishSurvey, loadSurvey, replaceExclusion, startWatch } from './surveys';
import { correctTimes } from './surveyTimes';
import { addFixes, isRecording, loadTrack, loadTrackSummary } from './tracks';
import { addToTally, loadTallies, saveWeather } from './watchNotes';

const at = (hours) => ({ at: T0 + hours * HOUR_MS, offsetMin: 120 });
const period = (from, to) => ({
  startedAt: at(from).at,
  startOffsetMin: 120,
  endedAt: at(to).at,
  endOffsetMin: 120,
});
const KITE = { key: 1, scientificName: 'Milvus milvus', commonName: 'Red Kite' };

async function withWatch() {
  const db = await testDatabase();
  await seedSurvey(db, aWatch());
  await saveFlight(db, aFlight());
  return db;
}

const start = (db, changes) =>
  startWatch(db, {
    id: 'new',
    projectId: 'project',
    now: at(24),
    plan: { vantagePointId: 'vp', observer: '', plannedMin: 180 },
    ...changes,
  });

test('a watch records no track, and keeps the targets that were in force', async () => {
  const db = await withWatch();
  await listSpecies(db, 'project', { list: 'targetSpecies', species: KITE, listed: true }, T0);
  await start(db);
  await listSpecies(db, 'project', { list: 'targetSpecies', species: KITE, listed: false }, T0);
  expect(await isRecording(db)).toBe(false);
  expect(await loadSurvey(db, 'new')).toMatchObject({
    name: 'VP1 watch',
    status: 'active',
    targetSpecies: [KITE],
  });
});

test('finer bands retire a band that a flight uses, which cannot be deleted either', async () => {
  const db = await withWatch();
  await expect(
    saveProject(db, 'project', { ...aProject(), bands: aProject().bands.slice(0, 1) }, T0),
  ).rejects.toThrow(/Retire it/);
  await start(db, { refineBands: true });
  const { bands } = await loadProject(db, 'project');
  expect(bands.filter(({ retired }) => retired).map(({ label }) => label)).toEqual(['rotor zone']);
  expect(bands).toHaveLength(7);
  await expect(deleteVantagePoint(db, 'vp')).rejects.toThrow(/Watches were made/);
});

test('an empty sky is not idleness, but a watch left running is offered its planned end', async () => {
  const db = await withWatch();
  await start(db);
  expect((await loadLooseEnds(db, at(27.5))).idleSince).toBeNull();
  expect((await loadLooseEnds(db, at(38))).idleSince).toEqual(at(27));
});

test('a fifth flight at once is refused', async () => {
  const db = await withWatch();
  const begin = (id) => timeFlight(db, newFlight(id, 'watch', at(1)), (same) => same);
  for (const id of 'abcd') await begin(id);
  await expect(begin('e')).rejects.toThrow(/Four flights/);
  expect(await loadFlights(db, 'watch')).toHaveLength(5);
});

test('Finish ends the flights being followed, and leaves an interrupted one for the user’s word', async () => {
  const db = await withWatch();
  await start(db);
  for (const [index, id] of ['interrupted', 'followed'].entries())
    await timeFlight(db, newFlight(id, 'new', at(25 + index)), (same) => same);
  await finishSurvey(db, { id: 'new', end: at(26.5), flightIds: ['followed'] });
  expect(await loadFlights(db, 'new')).toMatchObject([
    { endedAt: null, bandTimes: [] },
    { endedAt: at(26.5).at, bandTimes: [{ seconds: 1800 }] },
  ]);
});

test('taps on a tally add up within their five minutes', async () => {
  const db = await withWatch();
  const blocks = tallyBlocks([period(0, 0.2), period(1, 1.1)], 0);
  expect(blocks.map((block) => (block.at - T0) / 60_000)).toEqual([0, 5, 10, 60, 65]);
  const { speciesId, commonName } = anObservation();
  for (const [index, [block, count]] of [
    [0, 1],
    [0, 1],
    [3, 5],
    [4, 1],
    [4, -1],
  ].entries())
    await addToTally(db, {
      id: `tap-${index}`,
      surveyId: 'watch',
      speciesId,
      commonName,
      ...blocks[block],
      count,
    });
  expect((await loadTallies(db, 'watch')).map(({ count }) => count)).toEqual([2, 5]);
});

test('corrected times may not strand a flight, but a new date takes it along', async () => {
  const db = await withWatch();
  await expect(correctTimes(db, 'watch', [period(0.5, 3)], T0)).rejects.toThrow(
    'The flight at 08:10 would fall outside these times.',
  );
  await correctTimes(db, 'watch', [period(-9, 3)], T0);
  expect((await loadFlights(db, 'watch'))[0].startedAt).toBe(aFlight().startedAt);
  await correctTimes(db, 'watch', [period(0, 3)], T0);
  await correctTimes(db, 'watch', [period(-48, -47), period(-46.5, -45)], T0);
  expect((await loadFlights(db, 'watch'))[0]).toMatchObject({
    startedAt: aFlight().startedAt - 2 * DAY_MS,
    endedAt: aFlight().endedAt - 2 * DAY_MS,
    aliveAt: aFlight().aliveAt - 2 * DAY_MS,
  });
});

test('corrected times may leave a weather note just outside, but not hours outside', async () => {
  const db = await withWatch();
  await saveWeather(db, { ...nextWeather('note', 'watch', at(3)), rain: 'none' });
  await correctTimes(db, 'watch', [period(0, 2.75)], T0);
  await expect(correctTimes(db, 'watch', [period(0, 1)], T0)).rejects.toThrow('The weather note at 11:00');
});

test('an exclusion is stored once, moves with its watch’s date, and can be taken back', async () => {
  const db = await withWatch();
  const fog = (hours) => ({ span: [at(hours).at, at(hours + 1).at], reason: 'Fog' });
  const stored = async () => (await loadSurvey(db, 'watch')).exclusions;
  await Promise.all([1, 2].map(() => replaceExclusion(db, 'watch', { after: fog(1) }, T0)));
  await correctTimes(db, 'watch', [period(-1, 3)], T0);
  expect(await stored()).toEqual([fog(1)]);
  await correctTimes(db, 'watch', [period(-24, -21)], T0);
  expect(await stored()).toEqual([fog(-23)]);
  await replaceExclusion(db, 'watch', { before: fog(-23) }, T0);
  expect(await stored()).toEqual([]);
});

test('the drive home leaves a transect’s track with its corrected end, and can be brought back', async () => {
  const db = await testDatabase();
  await seedSurvey(db, aSurvey());
  await addFixes(
    db,
    Array.from({ length: 121 }, (_, minute) => aFix(minute * 60, minute * 50)),
  );
  await finishSurvey(db, { id: 'survey', end: at(2) });
  await correctTimes(db, 'survey', [period(0, 1)], T0);
  expect((await loadTrackSummary(db, 1)).lengthM).toBeCloseTo(3000);
  expect(await loadTrack(db, 1)).toHaveLength(61);
  await correctTimes(db, 'survey', [period(0, 2)], T0);
  expect((await loadTrackSummary(db, 1)).lengthM).toBeCloseTo(6000);
});
