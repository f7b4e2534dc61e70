export type Bytes = Uint8Array<ArrayBuffer>;

/** What a writer yields. It may reuse a chunk's bytes once it is asked for the next chunk but one. */
export type Chunks = AsyncIterable<string | Bytes> | Iterable<string | Bytes>;

const encoder = new TextEncoder();
export const toBytes = (chunk: string | Bytes): Bytes =>
  typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
