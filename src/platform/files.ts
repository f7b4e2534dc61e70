import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '../domain/platform';
import { toConnection } from './sqlConnection';

export const fileAt = (path: string): File => new File(Paths.document, path);

/** For SQLite, which takes a path and not an address. */
const absolutePath = (path: string): string => decodeURIComponent(fileAt(path).uri.replace('file://', ''));

/** Expo's `File.slice()` would read the whole file. */
export function readPart(uri: string, offset: number, length: number, tries = 3): Uint8Array<ArrayBuffer> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } catch (error) {
    // On Android, Expo keeps no hold on a picked file's descriptor, so the garbage collector can close it mid-read.
    if (tries === 1) throw error;
    return readPart(uri, offset, length, tries - 1);
  } finally {
    handle.close();
  }
}

export const files: FileStore = {
  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async read(path, offset, length) {
    const { uri, size } = fileAt(path);
    return offset < size ? readPart(uri, offset, Math.min(length, size - offset)) : new Uint8Array();
  },
  limits: { anyBytes: 4e9, sqlBytes: 4e9 },
  async openSql(path) {
    fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true });
    // As an address: given a bare path, iOS keeps its accents and spaces percent-encoded, and so opens another file.
    const { uri } = fileAt(path);
    const cut = uri.lastIndexOf('/');
    const handle = await openDatabaseAsync(uri.slice(cut + 1), { useNewConnection: true }, uri.slice(0, cut));
    return { ...toConnection(handle), close: () => handle.closeAsync() };
  },
  async attachSql(connection, path) {
    await connection.query('attach ? as file', [absolutePath(path)]);
    return () => connection.exec('detach file');
  },
  async remove(path) {
    const file = fileAt(path);
    const entry = Paths.info(file.uri).isDirectory ? new Directory(file.uri) : file;
    if (entry.exists) entry.delete();
  },
};
