export const SQLITE_HEADER_BYTES = 100;

export const startsWith = (bytes: Uint8Array, text: string): boolean =>
  [...text].every((character, index) => bytes[index] === character.charCodeAt(0));

export interface SqliteHeader {
  cutShort: boolean;
  userVersion: number;
  applicationId: number;
}

/** What can be known of a database before the engine opens it. Null if it is not one. */
export function readSqliteHeader(head: Uint8Array, sizeBytes: number): SqliteHeader | null {
  if (!startsWith(head, 'SQLite format 3\0')) return null;
  if (head.length < SQLITE_HEADER_BYTES) return { cutShort: true, userVersion: 0, applicationId: 0 };
  const view = new DataView(head.buffer, head.byteOffset);
  const pageBytes = view.getUint16(16) === 1 ? 65_536 : view.getUint16(16);
  // Very old writers leave the page count stale, and show it by these two counters differing.
  const pageCount = view.getUint32(24) === view.getUint32(92) ? view.getUint32(28) : 0;
  return {
    cutShort: sizeBytes < pageCount * pageBytes || sizeBytes % pageBytes !== 0,
    userVersion: view.getUint32(60),
    applicationId: view.getUint32(68),
  };
}
