import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';

import { draftToEdit } from '../../domain/recordForm';
import { database } from '../../platform/database';
import { saveDraft } from '../../store/drafts';
import { addObservation, loadObservations } from '../../store/observations';
import { loadTrack } from '../../store/tracks';
import { anObservation, aSurvey, seedSurvey, T0 } from '../../testing/fixtures';
import { fillDisk, testDatabase } from '../../testing/nodeDatabase';
import { PATIENT, press, renderApp } from '../../testing/renderApp';
import '../location/receiveFixes';
import * as header from './TransectHeader';

const [[, backgroundTask]] = defineTask.mock.calls;
const deliverFix = () =>
  backgroundTask({
    data: {
      locations: [{ timestamp: Date.now(), coords: { latitude: 56.25, longitude: -3.5, accuracy: 4 } }],
    },
  });
let db;

beforeEach(async () => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  db = await testDatabase();
  database.mockResolvedValue(db);
  await seedSurvey(db, aSurvey({ startedAt: Date.now() }));
});

async function describeKite() {
  await renderApp('/transect/survey');
  await screen.findByText('Add point', {}, PATIENT);
  await act(deliverFix);
  await press('button', 'Add point');
  fireEvent.changeText(await screen.findByLabelText('Species', {}, PATIENT), 'red kite');
  await press('radio', 'perched');
}

test('R1: the background task stores fixes with no screen mounted', async () => {
  await deliverFix();
  expect(await loadTrack(db, 1)).toMatchObject([{ lat: 56.25, accuracyM: 4 }]);
});

test('R3: a launch resumes tracking under a notice, and Finish stops it', async () => {
  await renderApp('/transect/survey');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Recording a survey' },
  });
  await press('button', 'Finish');
  await screen.findByText('End this transect?');
  await press('button', 'Finish');
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
});

test('a saved bird reaches the database and the map’s layer', async () => {
  await describeKite();
  await press('button', 'Save');
  await waitFor(() => expect(screen.getByTestId('source-points').props.data.features).toHaveLength(1));
  expect(await loadObservations(db, 'survey')).toMatchObject([
    { commonName: 'Red Kite', lat: 56.25, directionDeg: null },
  ]);
});

test('a full disk shows the banner and keeps the form, which then saves', async () => {
  await describeKite();
  const freeSpace = await fillDisk(db);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'x'.repeat(50_000));
  await press('button', 'Save');
  await screen.findByText(/Not saved.*storage is full/);
  expect(screen.getByLabelText('Species')).toHaveDisplayValue('red kite');
  await act(freeSpace);
  await press('button', 'Save');
  await screen.findByText('Red Kite ×1 saved');
});

test('Edit goes on with a correction that was parked', async () => {
  await addObservation(db, anObservation());
  await saveDraft(db, { ...draftToEdit(anObservation({ notes: 'Half typed' })), parked: true });
  await renderApp('/transect/survey?open=kite');
  await screen.findByText(/^Parked/, { includeHiddenElements: true }, PATIENT);
  await press('button', 'Edit');
  expect(await screen.findByLabelText('Notes', {}, PATIENT)).toHaveDisplayValue('Half typed');
});

test('a typed length is the one shown, on the transect and in the history', async () => {
  const typed = aSurvey({
    id: 'typed',
    key: 2,
    status: 'finished',
    finishedAt: T0 + 60_000,
    typedLengthM: 3200,
  });
  await seedSurvey(db, typed);
  await renderApp('/transect/typed');
  expect(await screen.findByText(/effort · 3\.2 km$/, {}, PATIENT)).toBeOnTheScreen();
  await press('button', 'Back');
  expect(await screen.findByText('0 points · 3.2 km', {}, PATIENT)).toBeOnTheScreen();
});

test.each([
  ['excluded', null],
  ['partly excluded', [T0, T0 + 1000]],
])('the history marks a survey that is %s', async (mark, span) => {
  const exclusions = [{ span, reason: 'Fog' }];
  await seedSurvey(
    db,
    aSurvey({ id: 'foggy', key: 2, status: 'finished', finishedAt: T0 + 60_000, exclusions }),
  );
  await renderApp('/project/project');
  expect(await screen.findByText(`0 points · ${mark}`, {}, PATIENT)).toBeOnTheScreen();
});

test('R14: pointing the phone gives a bearing from true north', async () => {
  await describeKite();
  await press('button', 'Place bird');
  act(() => Location.watchHeadingAsync.mock.calls[0][0]({ magHeading: 3, trueHeading: -7 }));
  await press('button', 'Point phone');
  expect(screen.getByLabelText('Bearing (°)')).toHaveDisplayValue('353');
});

test.each([
  ['Location is denied', true, { granted: false, status: 'denied' }],
  ['Location is only approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['Location is only approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['Location is switched off', false, { granted: true }],
])('explains: %s', async (title, enabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  await renderApp('/permissions');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a crash in the screen does not stop the track', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest.spyOn(header, 'TransectHeader').mockImplementation(() => {
    throw new Error('Broken header');
  });
  await renderApp('/transect/survey');
  await screen.findByText('This screen stopped working', {}, PATIENT);
  await act(deliverFix);
  expect(await loadTrack(db, 1)).toHaveLength(1);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  for (const spy of [crash, silenced]) spy.mockRestore();
});
