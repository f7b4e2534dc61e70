import { sql } from 'drizzle-orm';

import { effortOf, routeMonths } from '../../analysis/effort';
import { gapsIn } from '../../domain/flight';
import { periodHolding } from '../../domain/survey';
import { changeProject, deleteProject, loadProject, loadProjects } from '../../store/projects';
import { deleteSurvey } from '../../store/surveys';
import { addFixes } from '../../store/tracks';
import { aDevice, everything, sharedData } from '../../testing/devices';
import { seedSurvey, T0 } from '../../testing/fixtures';
import { scratchFolders } from '../../testing/nodeFiles';
import { loadResults } from '../../testing/results';
import { aFix } from '../../testing/tracks';
import { makeExampleProject } from '.';

const newFolder = scratchFolders();
const NONE = { surveys: 0, records: 0, setUp: 0 };

async function withExample(name, options) {
  const device = await aDevice(newFolder(), name, options);
  const id = await makeExampleProject(device.db);
  return {
    ...device,
    id,
    backUp: () => device.backUp({ projectIds: [id] }),
    results: async () => loadResults(device.db, await loadProject(device.db, id)),
  };
}

describe('the example project', () => {
  let results;
  beforeAll(async () => {
    results = await (await withExample('A')).results();
  });

  test('says that it is synthetic, and that its rates are invented', () => {
    const { name, exampleSeed, birds, targetSpecies } = results.project;
    expect(name).toContain('synthetic');
    expect(exampleSeed).toEqual(expect.any(Number));
    expect(birds).toHaveLength(targetSpecies.length - 1);
    for (const { conduct } of birds) expect(conduct.source).toMatch(/^Invented.*Not for use/);
  });

  test('has one vantage point short of its hours, in one season', () => {
    const hoursAt = (view, { months }) =>
      effortOf(results.stints.filter((stint) => stint.view === view && months.includes(stint.month))).hours;
    const seasons = results.years.flatMap((year) => year.seasons);
    expect(seasons.map((season) => results.views.map((view) => hoursAt(view, season)))).toEqual([
      [38.5, 39, 33],
      [39, 36, 39],
    ]);
  });

  test('has walks of about 3 km on two routes, each with records', () => {
    const walks = routeMonths(results.stints);
    expect(new Set(walks.map(({ route }) => route))).toEqual(new Set(['Burn route', 'Ridge route']));
    for (const { stints } of walks) {
      expect(effortOf(stints).km).toBeCloseTo(3, 0);
      expect(stints[0].points.length).toBeGreaterThan(4);
    }
  });

  test('estimates six species in both scenarios, the commoner ones with an interval', () => {
    const hasInterval = ({ bird, estimates }) => [
      bird.species.scientificName,
      estimates.map(({ mean }) => mean.transits.interval !== null),
    ];
    expect(Object.fromEntries(results.collisions.map(hasInterval))).toEqual({
      'Milvus milvus': [true, true],
      'Anser anser': [true, true],
      'Numenius arquata': [true, false],
      'Circus cyaneus': [false, false],
      'Aquila chrysaetos': [false, true],
      'Falco peregrinus': [false, false],
    });
  });

  test('has only the faults and exclusions that are meant', () => {
    const { flights, surveys, weather } = results.evidence;
    const periodsOf = (surveyId) => surveys.find(({ id }) => id === surveyId).periods;
    const noted = new Set(weather.map(({ surveyId }) => surveyId));
    expect(flights.flatMap(gapsIn)).toEqual(['line', 'line']);
    expect(
      flights.filter(
        (flight) => !periodHolding(periodsOf(flight.surveyId), flight.startedAt, flight.endedAt),
      ),
    ).toEqual([]);
    expect(surveys.filter(({ id, kind }) => kind === 'watch' && !noted.has(id))).toHaveLength(1);
    expect(surveys.flatMap(({ exclusions }) => exclusions)).toEqual([
      { span: expect.any(Array), reason: expect.stringContaining('helicopter') },
      { span: null, reason: expect.stringContaining('fog') },
    ]);
  });
});

describe('making the example', () => {
  test('leaves settings and an active survey as they were', async () => {
    const { db } = await aDevice(newFolder(), 'A');
    await seedSurvey(db);
    await addFixes(db, [aFix(0)]);
    const before = await everything(db);
    const id = await makeExampleProject(db);
    expect(await addFixes(db, [])).toBe(true);
    await deleteProject(db, id);
    expect(await everything(db)).toEqual({ ...before, sqlite_sequence: expect.anything() });
  });

  test('leaves nothing if its last rows cannot be written', async () => {
    const { db } = await aDevice(newFolder(), 'A');
    const before = await everything(db);
    await db.write((tx) =>
      tx.run(sql`create temp trigger fail before insert on tracks begin select raise(abort, 'no room'); end`),
    );
    await expect(makeExampleProject(db)).rejects.toThrow('no room');
    expect(await everything(db)).toEqual(before);
  });

  test('again keeps the user’s edits, and after a delete makes it afresh', async () => {
    const { db, id } = await withExample('A');
    const fresh = await sharedData(db);
    await changeProject(db, id, { name: 'Mine', updatedAt: T0 });
    expect(await makeExampleProject(db)).toBe(id);
    expect(await loadProjects(db)).toMatchObject([{ name: 'Mine', watchCount: 76, transectCount: 12 }]);
    await deleteProject(db, id);
    await makeExampleProject(db);
    expect(await sharedData(db)).toEqual(fresh);
  });
});

describe('a backup of the example', () => {
  test('passes the checks, and restores all of it', async () => {
    const [a, b] = [await withExample('A'), await aDevice(newFolder(), 'B')];
    await b.open(await a.backUp());
    expect(await sharedData(b.db)).toEqual(await sharedData(a.db));
  });

  test('made later on another device adds nothing, and undoes no edit or delete', async () => {
    const [a, b] = [await withExample('A'), await withExample('B', { clockErrorMs: 1e9 })];
    await changeProject(a.db, a.id, { name: 'Mine', updatedAt: T0 });
    await deleteSurvey(a.db, (await a.results()).evidence.surveys[0].id);
    const edited = await sharedData(a.db);

    const unchanged = { added: NONE, changed: NONE, deleted: NONE, addedFixes: 0, disputes: [] };
    expect(await a.open(await b.backUp())).toMatchObject(unchanged);
    expect(await b.open(await a.backUp())).toMatchObject({
      added: NONE,
      deleted: { surveys: 1 },
      disputes: [],
    });
    expect(await sharedData(a.db)).toEqual(edited);
    expect(await sharedData(b.db)).toEqual(edited);
  });
});
