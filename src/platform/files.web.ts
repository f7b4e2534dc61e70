import { backupDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '../domain/platform';
import { createFile, loadDatabase, locate, originFile, saveFile } from './originFiles';
import { toConnection } from './sqlConnection';

export const files: FileStore = {
  create: createFile,
  read: async (path, offset, length) =>
    new Uint8Array(await (await originFile(path)).slice(offset, offset + length).arrayBuffer()),
  limits: { anyBytes: 2e9, sqlBytes: 300e6 },
  async openSql(path) {
    const handle = await loadDatabase(path);
    return {
      ...toConnection(handle),
      async close(options) {
        try {
          if (options?.save) await saveFile(path, await handle.serializeAsync());
        } finally {
          await handle.closeAsync();
        }
      },
    };
  },
  async attachSql(connection, path) {
    const { handle } = connection as ReturnType<typeof toConnection>;
    const source = await loadDatabase(path);
    await handle.execAsync("attach ':memory:' as file");
    async function detach(options?: { save: boolean }): Promise<void> {
      try {
        if (options?.save) await saveFile(path, await handle.serializeAsync('file'));
      } finally {
        await handle.execAsync('detach file');
      }
    }
    try {
      await backupDatabaseAsync({ sourceDatabase: source, destDatabase: handle, destDatabaseName: 'file' });
      return detach;
    } catch (error) {
      await detach();
      throw error;
    } finally {
      await source.closeAsync();
    }
  },
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
