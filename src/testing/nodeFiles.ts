import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore, PickedFile } from '../domain/platform';
import { nodeConnection } from './nodeDatabase';

export function aFile(name: string, contents: Uint8Array | string): PickedFile {
  const bytes = Buffer.from(contents);
  const read = async (offset = 0, length = bytes.length) =>
    new Uint8Array(bytes.subarray(offset, offset + length));
  return { name, sizeBytes: bytes.length, read };
}

export function nodeFiles(root: string): FileStore {
  return {
    async create(path) {
      await mkdir(dirname(join(root, path)), { recursive: true });
      const handle = await open(join(root, path), 'w');
      return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    async read(path, offset, length) {
      const handle = await open(join(root, path));
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
    limits: { anyBytes: 4e9, sqlBytes: 4e9 },
    async openSql(path) {
      await mkdir(dirname(join(root, path)), { recursive: true });
      return nodeConnection(join(root, path));
    },
    async attachSql(connection, path) {
      await connection.query('attach ? as file', [join(root, path)]);
      return () => connection.exec('detach file');
    },
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
  };
}

/** A folder of its own, removed when the tests of the file are done. */
export function scratchFolders(): () => string {
  const root = mkdtempSync(join(tmpdir(), 'files-'));
  afterAll(() => rm(root, { recursive: true }));
  return () => mkdtempSync(join(root, 'device-'));
}
