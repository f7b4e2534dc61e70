import type { FileStore } from '../domain/platform';
import { locate } from './originFiles';

export const files: FileStore = {
  async create(path) {
    const [folder, name] = await locate(path);
    return (await folder.getFileHandle(name, { create: true })).createWritable();
  },
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
