import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's own reads only UTF-8, and the shapefile reader takes the global one.
Object.assign(globalThis, { TextDecoder });
