import { screen } from 'expo-router/testing-library';

import { database } from '../../platform/database';
import { loadProjects } from '../../store/projects';
import { testDatabase } from '../../testing/nodeDatabase';
import { press, renderApp } from '../../testing/renderApp';
// Compiled here, and not in the time of the first test.
import '.';

test('the screen is drawn before the example has been made', async () => {
  const db = await testDatabase();
  database.mockResolvedValue(db);
  await renderApp('/');
  await press('button', 'Open example project');
  expect(screen.getByText('Making the example…')).toBeOnTheScreen();
  expect(await loadProjects(db)).toEqual([]);
});
