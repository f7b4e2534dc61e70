import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { toColumns } from '../../domain/species/ref';
import { database } from '../../platform/database';
import { loadDisputes, settleDispute } from '../../store/log/conflicts';
import { changeProject, saveProject } from '../../store/projects';
import { deleteSurvey } from '../../store/surveys';
import { moveSurveys } from '../../store/teams';
import { aProject, T0 } from '../../testing/fixtures';
import { PATIENT, renderApp } from '../../testing/renderApp';
import { editKite, exchange, team } from '../../testing/team';
// Compiled here, and not in the time of the first test.
import '../projects';

const LEAVINGS = {
  deleted: (db) => deleteSurvey(db, 'survey'),
  moved: (db) => moveSurveys(db, { projectId: 'project', surveyId: 'survey' }, 'other'),
};

/** The change is made while another screen covers this one. */
async function expectToGo({ db }, path, text, change) {
  database.mockResolvedValue(db);
  await renderApp(`/project/project/${path}`);
  await screen.findByText(text, {}, PATIENT);
  await act(async () => router.push('/settings'));
  await act(() => change(db));
  await act(async () => router.back());
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), PATIENT);
}

test.each([
  ['species', /^ringtail$/, 'deleted'],
  ['species', /^ringtail$/, 'moved'],
  ['export', /^1 parked sighting/, 'deleted'],
  ['export', /^1 parked sighting/, 'moved'],
])('the %s screen drops %s once its survey is %s', async (path, text, leaving) => {
  const [a] = await team();
  await saveProject(a.db, 'other', aProject({ id: 'other' }), T0);
  await editKite(a, toColumns({ key: null, scientificName: '', commonName: 'ringtail' }));
  await expectToGo(a, path, text, LEAVINGS[leaving]);
});

test('a conflict in the project’s settings is no check once it is decided', async () => {
  const [a, b] = await team();
  await changeProject(a.db, 'project', { site: 'East', updatedAt: T0 });
  await changeProject(b.db, 'project', { site: 'South', updatedAt: T0 });
  await exchange(a, b);
  const [dispute] = await loadDisputes(a.db, 'project');
  await expectToGo(a, 'checks', '1 merge conflict is undecided', (db) =>
    settleDispute(db, dispute, dispute.conflict.rivals[0]),
  );
});
