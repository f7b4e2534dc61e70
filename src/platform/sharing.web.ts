import type { Sharing } from '../domain/platform';
import { originFile } from './originFiles';

const DOWNLOAD_START_MS = 60_000;

export const sharing: Sharing = {
  verb: 'Download',
  async share(path) {
    const file = await originFile(path);
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
