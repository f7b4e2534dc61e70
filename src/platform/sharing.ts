import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../domain/platform';
import { fileAt } from './files';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const KML = { mimeType: 'application/vnd.google-earth.kml+xml', UTI: 'com.google.earth.kml' };

export const sharing: Sharing = {
  verb: 'Share',
  share: (path) => shareAsync(fileAt(path).uri, path.endsWith('.csv') ? CSV : KML),
  async email(paths, subject) {
    if (!(await isAvailableAsync()))
      throw new Error('No mail account is set up on this phone. Use Share instead.');
    await composeAsync({ subject, attachments: paths.map((path) => fileAt(path).uri) });
  },
};
