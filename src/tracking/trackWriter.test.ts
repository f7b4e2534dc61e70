import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';

import { fixWarning, toSegments } from '../domain/track';
import { EMPTY_TRACK, extendTrack } from '../domain/trackSummary';
import { openDatabase } from '../store/database';
import { continueSurvey, pauseSurvey } from '../store/surveys';
import { addFixes, isRecording, loadTrack, loadTrackSummary } from '../store/tracks';
import { aSurvey, seedSurvey, T0 } from '../testing/fixtures';
import { fillDisk, NODE_DEVICE, nodeConnection, testDatabase } from '../testing/nodeDatabase';
import { describeSamples, readSample } from '../testing/samples';
import { aFix } from '../testing/tracks';
import { trackWriter } from './trackWriter';

async function recording(survey = aSurvey()) {
  const db = await testDatabase();
  await seedSurvey(db, survey);
  return { db, store: trackWriter(async () => db) };
}

const secondsOf = (fixes) => fixes.map(({ at }) => (at - T0) / 1000);
const moment = (seconds) => ({ at: T0 + seconds * 1000, offsetMin: 120 });

test('R1: fixes are stored with no screen, every 10 s or 10 m', async () => {
  const { db, store } = await recording();
  await store([aFix(0), aFix(1, 2), aFix(2, 11), aFix(11, 12), aFix(12, 12)]);
  expect(secondsOf(await loadTrack(db, 1))).toEqual([0, 2, 12]);
});

test('R2: a gap is neither drawn nor counted', async () => {
  const { db, store } = await recording();
  await store([aFix(0), aFix(10, 20), aFix(1200, 920), aFix(1210, 940)]);
  expect(toSegments(await loadTrack(db, 1)).map(secondsOf)).toEqual([
    [0, 10],
    [1200, 1210],
  ]);
  expect((await loadTrackSummary(db, 1)).lengthM).toBeCloseTo(40);
});

test('R3: after a restart five fixes are kept, and recording resumes', async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'track-')), 'surveys.db');
  const connection = nodeConnection(path);
  const first = await openDatabase(connection, NODE_DEVICE);
  await seedSurvey(first);
  for (const seconds of [0, 10, 20, 30, 40]) await addFixes(first, [aFix(seconds)]);
  connection.close();

  const db = await testDatabase(path);
  expect(await isRecording(db)).toBe(true);
  await addFixes(db, [aFix(50)]);
  expect(secondsOf(await loadTrack(db, 1))).toEqual([0, 10, 20, 30, 40, 50]);
});

test('R4: however fixes repeat or are shuffled, each is stored once, in order', () => {
  const batches = fc.array(fc.array(fc.nat(8), { minLength: 1 }), { minLength: 1, maxLength: 5 });
  const holds = fc.asyncProperty(batches, async (steps) => {
    const { db, store } = await recording();
    let known = [];
    for (const batch of steps) {
      await store(batch.map((step) => aFix(step * 10, step * 20)));
      known = await loadTrack(db, 1, known);
    }
    const expected = [...new Set(steps.flat())].sort();
    expect(secondsOf(known)).toEqual(expected.map((step) => step * 10));
    expect((await loadTrackSummary(db, 1)).lengthM).toBeCloseTo((expected.at(-1) - expected[0]) * 20);
  });
  return fc.assert(holds, { seed: 4, numRuns: 25 });
});

test('R7: a fix is judged by its own time and accuracy', () => {
  expect(fixWarning(aFix(0), T0 + 31_000)).toBe('stale');
  expect(fixWarning(aFix(0, 0, 31), T0)).toBe('inaccurate');
  expect(fixWarning(aFix(0, 0, 30), T0 + 30_000)).toBeNull();
});

test('R12: standing still adds no length, and the fix stays fresh', async () => {
  const { db, store } = await recording();
  for (let seconds = 0; seconds <= 300; seconds++) await store([aFix(seconds, seconds % 2 ? 7 : -7)]);
  const { lengthM, last } = await loadTrackSummary(db, 1);
  expect(lengthM).toBe(0);
  expect(fixWarning(last, T0 + 300_000)).toBeNull();
});

test('nothing is recorded in a pause, and resuming starts a segment', async () => {
  const { db, store } = await recording();
  await store([aFix(0)]);
  await pauseSurvey(db, { id: 'survey', end: moment(15) });
  expect(await store([aFix(16, 20)])).toBe(false);
  await continueSurvey(db, { id: 'survey', now: moment(20) });
  await store([aFix(12, 15), aFix(21, 40)]);
  expect(toSegments(await loadTrack(db, 1)).map(secondsOf)).toEqual([[0], [21]]);
});

test('fixes that met a full disk are stored once there is room', async () => {
  const { db, store } = await recording();
  const freeSpace = await fillDisk(db);
  await expect(store(Array.from({ length: 500 }, (_, step) => aFix(step * 10)))).rejects.toThrow(
    'storage is full',
  );
  await freeSpace();
  await store([aFix(5000)]);
  expect(await loadTrack(db, 1)).toHaveLength(501);
});

test('the summary stays small however long the walk', () => {
  const fixes = Array.from({ length: 5000 }, (_, step) => ({ ...aFix(step * 10, step * 20), period: 1 }));
  expect(JSON.stringify(fixes.reduce(extendTrack, EMPTY_TRACK)).length).toBeLessThan(5000);
});

describeSamples('real tracks', () => {
  test.each([
    ['foot_1hz_hdop.gpx', 890, 1, 11_343],
    ['car_around-visnjan.gpx', 68, 1, 2696],
    ['foot_cerknicko-jezero.gpx', 274, 4, 4554],
  ])('%s', async (name, kept, segments, lengthM) => {
    const fixes = [
      ...readSample(`tracks/${name}`)
        .toString()
        .matchAll(/<trkpt[^]*?<\/trkpt>/g),
    ].map(([point]) => ({
      at: Date.parse(/<time>(.*?)</.exec(point)[1]),
      lat: Number(/lat="(.*?)"/.exec(point)[1]),
      lon: Number(/lon="(.*?)"/.exec(point)[1]),
      accuracyM: 5 * Number(/<hdop>(.*?)</.exec(point)?.[1] ?? 1),
    }));
    const { db, store } = await recording(aSurvey({ startedAt: fixes[0].at }));
    for (const fix of fixes) await store([fix]);
    const track = await loadTrack(db, 1);
    expect(toSegments(track)).toHaveLength(segments);
    expect(Math.abs(track.length / kept - 1)).toBeLessThan(0.03);
    expect(Math.abs((await loadTrackSummary(db, 1)).lengthM / lengthM - 1)).toBeLessThan(0.03);
  });
});
