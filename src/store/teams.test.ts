import { historyOf } from '../domain/log/history';
import { loadLog, loadNames } from './log/conflicts';
import { changeProject, deleteProject, loadProject, loadProjects, saveProject } from './projects';
import { loadSite } from './site';
import { deleteSurvey, loadSurvey } from './surveys';
import { combineVantagePoints, moveSurveys } from './teams';
import { aProject, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { device, editKite, history, team } from '../testing/team';

test('a survey that was moved and then deleted leaves both projects fit to back up', async () => {
  const [a, b] = await team();
  await saveProject(a.db, 'lead', aProject({ id: 'lead' }), T0);
  await moveSurveys(a.db, { surveyId: 'watch' }, 'lead');
  await deleteSurvey(a.db, 'watch');
  await b.open(await a.backUp({ projectIds: ['lead'] }));
  expect(await loadSurvey(b.db, 'watch')).toBeNull();
  for (const id of ['project', 'lead'])
    expect(await a.open(await b.backUp({ projectIds: [id] }))).toMatchObject({ addedChanges: 0 });
});

test('a watch that is moved back finds its own vantage point, and its history names the places', async () => {
  const [a] = await team();
  await saveProject(a.db, 'lead', aProject({ id: 'lead', name: 'Lead' }), T0);
  for (const id of ['lead', 'project']) await moveSurveys(a.db, { surveyId: 'watch' }, id);
  expect((await loadSite(a.db, 'project')).vantagePoints).toMatchObject([{ id: 'vp' }]);
  expect(historyOf(await loadLog(a.db, 'watch'), await loadNames(a.db))[0].lines).toEqual([
    'Project or vantage point: Lead, VP1 → Carn Ridge, VP1',
  ]);
});

test('a team that set up separately is joined, and later edits follow the moved surveys', async () => {
  const [a, b] = await team();
  await seedSurvey(
    a.db,
    aWatch({ id: 'own', key: 9, projectId: 'lead', vantagePointId: 'hill' }),
    aProject({ id: 'lead' }),
  );
  await moveSurveys(a.db, { projectId: 'project' }, 'lead');
  await combineVantagePoints(a.db, 'vp~lead', 'hill');
  await editKite(b, { notes: 'ringed' });
  await a.open(await b.backUp());
  await deleteProject(a.db, 'project');

  const c = await device('C');
  await c.open(await a.backUp({ projectIds: ['lead'] }));
  expect(await loadProjects(c.db)).toMatchObject([{ id: 'lead', transectCount: 1, watchCount: 2 }]);
  expect((await loadSite(c.db, 'lead')).vantagePoints).toHaveLength(1);
  expect(await history(c)).toEqual(['B: Notes: blank → ringed', 'A: Recorded']);
});

test('moved records stay sensitive, and the example’s never join a real project', async () => {
  const [{ db }] = await team();
  const [kite, owl] = [1, 2].map((key) => ({ key, scientificName: '', commonName: `Bird ${key}` }));
  await changeProject(db, 'project', { sensitiveSpecies: [kite, owl], updatedAt: T0 });
  await saveProject(db, 'lead', aProject({ id: 'lead', sensitiveSpecies: [owl] }), T0);
  await saveProject(db, 'example', aProject({ id: 'example', exampleSeed: 1 }), T0);
  await expect(moveSurveys(db, { projectId: 'project' }, 'example')).rejects.toThrow(/example and a real/);
  await moveSurveys(db, { projectId: 'project' }, 'lead');
  expect((await loadProject(db, 'lead')).sensitiveSpecies).toEqual([owl, kite]);
});
