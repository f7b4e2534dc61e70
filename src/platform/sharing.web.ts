import type { Sharing } from '../domain/platform';
import { locate } from './originFiles';

const DOWNLOAD_START_MS = 60_000;

export const sharing: Sharing = {
  verb: 'Download',
  async share(path) {
    const [folder, name] = await locate(path);
    const href = URL.createObjectURL(await (await folder.getFileHandle(name)).getFile());
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
