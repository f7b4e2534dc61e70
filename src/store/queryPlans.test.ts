import { sql } from 'drizzle-orm';

import { ended, newFlight, tapped } from '../domain/flight';
import { draftToEdit } from '../domain/recordForm';
import { toColumns } from '../domain/species/ref';
import { nextWeather } from '../domain/weather';
import { aFlight, anObservation, aProject, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { watchedDatabase } from '../testing/statements';
import { aFix } from '../testing/tracks';
import { discardDraft, loadDrafts, loadInterruptedSurvey, saveDraft } from './drafts';
import { deleteFlight, loadFlights, markAlive, saveFlight, timeFlight } from './flights';
import { loadHistory, loadLastPlace } from './history';
import { undoDelete } from './log/undo';
import { loadLooseEnds } from './looseEnds';
import { loadMapPoints } from './mapRows';
import {
  addObservation,
  correctObservation,
  deleteObservation,
  loadLastRecord,
  loadObservations,
} from './observations';
import { countNotBackedUp } from './projectFile/backedUp';
import { loadMark, loadProjectMarks } from './projectMap';
import { loadProjects } from './projects';
import { loadEarlierSpecies, loadMappedSpecies, loadSurveySpecies } from './recordedSpecies';
import { continueSurvey, finishSurvey, pauseSurvey, startTransect, startWatch } from './surveys';
import { addFixes, isRecording, loadTrack } from './tracks';
import { addToTally, loadTallies, loadWeather, saveWeather } from './watchNotes';

const project = aProject();
const kite = anObservation();
const now = { at: T0 + 600_000, offsetMin: 120 };
const ending = { id: 'survey', end: now };
const start = { id: 'next', projectId: 'project', now, after: ending };
const draft = { ...draftToEdit(kite), id: 'new', editing: false };
const raven = toColumns({ key: null, scientificName: '', commonName: 'Raven' });
const PAGE = { offset: 25, limit: 25 };
let db, workOf;

beforeEach(async () => {
  ({ db, workOf } = await watchedDatabase());
  await seedSurvey(db);
  await seedSurvey(db, aWatch());
  await addObservation(db, kite);
  await saveFlight(db, aFlight());
  await saveDraft(db, draft);
  await addFixes(db, [aFix(0), aFix(60, 60)]);
});

const WITHIN_A_SURVEY = {
  'storing a fix': () => addFixes(db, [aFix(90, 90)]),
  'storing a late fix': () => addFixes(db, [aFix(30, 30)]),
  'typing in the form': () => saveDraft(db, draft),
  'discarding a sighting': () => discardDraft(db, draft.id),
  'saving a point': () => addObservation(db, { ...kite, id: draft.id }),
  'correcting a point': () => correctObservation(db, { ...kite, count: 2 }),
  'deleting a point': () => deleteObservation(db, kite, now.at),
  'undoing that': async () => undoDelete(db, await deleteObservation(db, kite, now.at)),
  'a height tap': () =>
    timeFlight(db, newFlight('live', 'watch', now), (flight) => tapped(flight, project.bands[1], now.at)),
  'ending a flight': () =>
    timeFlight(db, newFlight('live', 'watch', now), (flight) => ended(flight, now.at + 5000)),
  'following a flight': () => markAlive(db, ['flight'], now.at),
  'saving a flight': () => saveFlight(db, aFlight({ count: 2 })),
  'deleting a flight': () => deleteFlight(db, 'flight'),
  'a tally': () => addToTally(db, { id: 'tally', surveyId: 'watch', ...now, ...raven, count: 1 }),
  'noting the weather': () => saveWeather(db, nextWeather('weather', 'watch', now)),
  'pausing and resuming': () => pauseSurvey(db, ending).then(() => continueSurvey(db, { id: 'survey', now })),
  finishing: () => loadLooseEnds(db, now).then(() => finishSurvey(db, ending)),
  'reading a transect': () =>
    Promise.all([
      loadTrack(db, 1),
      loadMapPoints(db, project, 'survey'),
      ...[loadDrafts, loadLastRecord, loadSurveySpecies].map((load) => load(db, 'survey')),
    ]),
  'reading a watch': () =>
    Promise.all([loadFlights, loadTallies, loadWeather].map((load) => load(db, 'watch'))),
  'a tap on the project’s map': () => loadMark(db, 'flight'),
};

const WITHIN_A_PROJECT = {
  'a launch': () => Promise.all([loadProjects(db), isRecording(db), loadInterruptedSurvey(db)]),
  'starting a watch': () =>
    startWatch(db, { ...start, plan: { vantagePointId: 'vp', plannedMin: 180, observer: '' } }),
  'recalling earlier surveys': () =>
    Promise.all([loadLastPlace(db, 'project'), loadEarlierSpecies(db, 'project', 'survey')]),
  'the backup reminder': () => countNotBackedUp(db, 'project'),
  'the project’s map': () =>
    Promise.all([loadProjectMarks(db, project, { allYears: false }), loadMappedSpecies(db, 'project')]),
};

test.each(Object.entries(WITHIN_A_SURVEY))('%s goes through no other survey', async (_name, action) => {
  const { statements, scans, plan } = await workOf(action);
  expect(statements).toBeGreaterThan(0);
  expect(scans).toEqual([]);
  expect(plan).not.toContain('(project_id=?');
});

test.each(Object.entries(WITHIN_A_PROJECT))('%s scans no big table', async (_name, action) => {
  const { statements, scans } = await workOf(action);
  expect(statements).toBeGreaterThan(0);
  expect(scans).toEqual([]);
});

test('starting a transect looks back only as far as the user’s last one', async () => {
  const { scans } = await workOf(() => startTransect(db, start));
  expect(scans).toEqual([expect.stringMatching(/^surveys: .* order by "surveys"."key" desc limit \?$/)]);
});

test.each([
  ['history', () => loadHistory(db, project, PAGE)],
  ['a record list', () => loadObservations(db, 'survey', PAGE)],
])('a page of %s is one query, which takes its order from an index', async (_name, action) => {
  const work = await workOf(action);
  expect(work).toMatchObject({ statements: 1, scans: [] });
  expect(work.plan).not.toContain('TEMP B-TREE');
});

test('a scan is noticed, forwards, backwards and inside a trigger', async () => {
  const run = (statement) => workOf(() => db.read((q) => q.run(statement)));
  await db.read((q) =>
    q.run(sql`create temp trigger slow after delete on drafts begin select sum(lat) from fixes; end`),
  );
  expect((await run(sql`select sum(lat) from fixes`)).scans).toHaveLength(1);
  expect((await run(sql`select * from surveys where name = '' order by key desc`)).scans).toHaveLength(1);
  expect((await run(sql`delete from drafts`)).scans).toEqual(['fixes: delete from drafts']);
});
