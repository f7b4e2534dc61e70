// Stands in for what only a phone has. The screens, the store and SQLite are the real ones.
import 'react-native-gesture-handler/jestSetup';

// Under Node, the decoding library would take Expo's UTF-8 decoder for a full one, so it is loaded beside Node's.
Object.assign(globalThis, { TextDecoder: jest.requireActual('node:util').TextDecoder });
jest.requireActual('../platform/textDecoder');

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./mapStandIn'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Metro takes its source. Jest would take a build whose gestures are not all worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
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
