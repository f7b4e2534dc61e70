import type { FileStore } from '../domain/platform';
import { createFile, loadDatabase, locate, saveFile } from './originFiles';
import { toConnection } from './sqlConnection';

export const files: FileStore = {
  create: createFile,
  limits: { anyBytes: 2e9, sqlBytes: 300e6 },
  async openSql(path) {
    const handle = await loadDatabase(path);
    return {
      ...toConnection(handle),
      async close(options) {
        if (options?.save) await saveFile(path, await handle.serializeAsync());
        await handle.closeAsync();
      },
    };
  },
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
