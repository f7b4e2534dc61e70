import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../domain/platform';

export const fileAt = (path: string): File => new File(Paths.document, path);

export const files: FileStore = {
  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async remove(path) {
    const file = fileAt(path);
    const entry = Paths.info(file.uri).isDirectory ? new Directory(file.uri) : file;
    if (entry.exists) entry.delete();
  },
};
