// First, because the system unregisters a background task that is not defined when its fixes arrive.
import './src/features/location/receiveFixes';
import './src/platform/textDecoder';
import 'expo-router/entry';
