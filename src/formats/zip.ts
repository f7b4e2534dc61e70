import { buf as crc32 } from 'crc-32';
import { Deflate, Zip, type FlateStreamHandler, type ZipInputFile } from 'fflate';

import { toBytes, type Bytes, type Chunks } from './chunks';

export interface ZipEntry {
  path: string;
  chunks: Chunks;
}

/** As much as a phone deflates between two frames or so, and no more than an uncompressed block holds. */
const SLICE_BYTES = 65_532;
const DEFLATED = 8;
/** Without this mark, `unzip` reads a name with accents in a code page of MS-DOS. */
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };

/**
 * Deflate's uncompressed blocks: a mark for the last, the length, its complement, and the bytes. fflate's level 0 copies
 * them one by one, and some readers refuse a zip's own stored entry when its size comes after it.
 */
const uncompressed = (emit: FlateStreamHandler): Pick<Deflate, 'push'> => ({
  push(bytes, final = false) {
    const { length } = bytes;
    const block = new Uint8Array(5 + length);
    block.set([Number(final), length, length >> 8, ~length, ~length >> 8]);
    block.set(bytes, 5);
    emit(block, final);
  },
});

/** Streams the entries into one archive. `pause` is awaited after each slice. */
export async function* writeZip(
  entries: Iterable<ZipEntry>,
  { compress, pause }: { compress: boolean; pause: () => Promise<void> },
): AsyncGenerator<Bytes> {
  const ready: Bytes[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes as Bytes);
  });
  for (const { path, chunks } of entries) {
    const file: ZipInputFile = { filename: path, size: 0, crc: 0, compression: DEFLATED, ...UNIX_FILE };
    zip.add(file);
    const emit: FlateStreamHandler = (bytes, final) => file.ondata?.(null, bytes, final);
    const deflate = compress ? new Deflate({ level: 1 }, emit) : uncompressed(emit);
    for await (const chunk of chunks) {
      const bytes = toBytes(chunk);
      for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        const slice = bytes.subarray(start, start + SLICE_BYTES);
        file.size += slice.length;
        file.crc = crc32(slice, file.crc);
        deflate.push(slice);
        yield* ready.splice(0);
        await pause();
      }
    }
    deflate.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
