import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

export class EncodingError extends Error {}

export function notText(encoding: string, cause?: unknown): EncodingError {
  return new EncodingError(
    `The file is not ${encoding.toUpperCase()} text. Choose its encoding: Excel often saves Windows-1252.`,
    { cause },
  );
}

export function decode(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    throw notText(encoding, cause);
  }
}
