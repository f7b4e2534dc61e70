import { Zip, ZipDeflate } from 'fflate';

import { toBytes, type Bytes, type Chunks } from './chunks';

export interface ZipEntry {
  path: string;
  chunks: Chunks;
  /** Kept at its full size, which is several times quicker. */
  stored?: boolean;
}

/** As much as a phone deflates between two frames or so. */
const SLICE_BYTES = 65_536;

/** Streams the entries into one archive. `pause` is awaited after each slice. */
export async function* writeZip(
  entries: AsyncIterable<ZipEntry>,
  pause: () => Promise<void>,
): AsyncGenerator<Bytes> {
  const ready: Bytes[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes as Bytes);
  });
  for await (const { path, chunks, stored } of entries) {
    const entry = new ZipDeflate(path, { level: stored ? 0 : 1 });
    zip.add(entry);
    for await (const chunk of chunks) {
      const bytes = toBytes(chunk);
      for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        entry.push(bytes.subarray(start, start + SLICE_BYTES));
        yield* ready.splice(0);
        await pause();
      }
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
