import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../domain/platform';
import { fileAt } from './files';
import { onSystemScreen } from './systemScreen';

const TYPES: Record<string, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', UTI: 'com.google.earth.kml' },
  geojson: { mimeType: 'application/geo+json', UTI: 'public.json' },
  gpkg: { mimeType: 'application/geopackage+sqlite3', UTI: 'public.database' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};
const ANY = { mimeType: 'application/octet-stream', UTI: 'public.data' };

export const sharing: Sharing = {
  verb: 'Share',
  share: (path) =>
    onSystemScreen(() => shareAsync(fileAt(path).uri, TYPES[path.slice(path.lastIndexOf('.') + 1)] ?? ANY)),
  async email(paths, subject) {
    if (!(await isAvailableAsync()))
      throw new Error('No mail account is set up on this phone. Use Share instead.');
    await onSystemScreen(() => composeAsync({ subject, attachments: paths.map((path) => fileAt(path).uri) }));
  },
};
