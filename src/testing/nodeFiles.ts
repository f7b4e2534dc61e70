import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../domain/platform';

export function nodeFiles(root: string): FileStore {
  return {
    async create(path) {
      await mkdir(dirname(join(root, path)), { recursive: true });
      const handle = await open(join(root, path), 'w');
      return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
  };
}
