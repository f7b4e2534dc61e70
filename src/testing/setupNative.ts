// Stands in for what only a phone has. The screens, the store and SQLite are the real ones.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./mapStandIn'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove() {} })),
}));
jest.mock('../platform/database');
