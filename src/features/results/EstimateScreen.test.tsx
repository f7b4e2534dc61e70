import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { database } from '../../platform/database';
import { saveFlight } from '../../store/flights';
import { aFlight, aWatch, seedSurvey } from '../../testing/fixtures';
import { testDatabase } from '../../testing/nodeDatabase';
import { PATIENT, press, renderApp } from '../../testing/renderApp';

const RAVEN = { key: null, scientificName: 'Corvus corax', commonName: 'Raven' };

test('a check opens the inputs of a species that the last results did not have', async () => {
  const db = await testDatabase();
  database.mockResolvedValue(db);
  await seedSurvey(db, aWatch({ targetSpecies: [RAVEN] }));
  await renderApp('/project/project/effort');
  await screen.findByText('Hours watched', {}, PATIENT);
  act(() => router.push('/project/project/checks?survey=watch'));
  await act(() => saveFlight(db, aFlight()));
  await press('button', 'Red Kite, 1 flight');
  expect(await screen.findByLabelText('Watched for since', {}, PATIENT)).toBeOnTheScreen();
});
