import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LocationAccess, LocationListener } from '../domain/platform';
import type { Fix } from '../domain/track';
import { toFix } from './toFix';

const TASK = 'track';

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // True by default on iOS, where it would end the track while the surveyor stands and watches.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  mayShowUserSettingsDialog: false,
  foregroundService: {
    notificationTitle: 'Recording a survey',
    notificationBody: 'The track stays on this phone.',
  },
};

let listener: LocationListener | undefined;
let askedToNotify = false;

/** Call once, as the code loads. */
export function listenToLocation(given: LocationListener): void {
  listener = given;
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    given.fixes((data?.locations ?? []).map(toFix)),
  );
}

export async function readAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'undecided' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** Safe to repeat. The app must be visible, or Android refuses to start the service. */
export async function startFixes(): Promise<void> {
  if ((await readAccess()) === 'undecided') await Location.requestForegroundPermissionsAsync();
  const access = await readAccess();
  listener?.access(access);
  if (access !== 'granted' && access !== 'approximate') return;
  await Location.startLocationUpdatesAsync(TASK, OPTIONS);
  if (Platform.OS === 'android' && Platform.Version >= 33 && !askedToNotify) {
    askedToNotify = true;
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export async function stopFixes(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** Null where the app cannot open them. */
export const openLocationSettings: ((access: LocationAccess) => Promise<void>) | null = (access) =>
  access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/** One fix, for marking where the user stands. */
export async function locateOnce(): Promise<Fix> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) throw new Error('Location is denied.');
  // By default Android would refuse a GPS fix until the user had agreed to network location.
  const { accuracy, mayShowUserSettingsDialog } = OPTIONS;
  return toFix(await Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog }));
}
