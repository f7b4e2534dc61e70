const POLYNOMIAL = 0xedb88320;

/** What each byte adds to the checksum when this many bytes follow it. */
function tableFor(following: number): Int32Array {
  return new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (following + 1); bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
    return crc;
  });
}

const TABLES = [tableFor(0), tableFor(1), tableFor(2), tableFor(3)] as const;

/** Carries a zip's checksum on over more bytes. It takes four at a step: without a JIT, fflate's own is the slowest part of a pack. */
export function crc32(bytes: Uint8Array, before: number): number {
  const [t0, t1, t2, t3] = TABLES;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  // Every phone and browser is little-endian.
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
  let crc = ~before;
  for (let index = 0, { length } = words; index < length; index++) {
    crc ^= words[index]!;
    crc = t3[crc & 255]! ^ t2[(crc >> 8) & 255]! ^ t1[(crc >> 16) & 255]! ^ t0[crc >>> 24]!;
  }
  for (const byte of bytes.subarray(words.byteLength)) crc = t0[(crc ^ byte) & 255]! ^ (crc >>> 8);
  return ~crc;
}
