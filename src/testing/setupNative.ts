// Stands in for what only a phone has. The screens, the store and SQLite are the real ones.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./mapStandIn'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../platform/database');
