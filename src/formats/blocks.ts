import { toBytes, type Bytes } from './chunks';

const BLOCK_BYTES = 262_144;
/** Up to this length, copying letter by letter is quicker than a call to the encoder. */
const SHORT_TEXT = 40;

/** Gathers many small pieces into blocks of UTF-8, which is much quicker than joining strings and encoding those. */
export class Blocks {
  private filled: Bytes[] = [];
  private block = new Uint8Array(0);
  private length = 0;

  private startBlock(sizeBytes: number): void {
    if (this.length > 0) this.filled.push(this.block.subarray(0, this.length));
    this.block = new Uint8Array(sizeBytes);
    this.length = 0;
  }

  bytes(bytes: Uint8Array): void {
    const count = bytes.length;
    if (count === 0) return;
    if (this.length + count > this.block.length) this.startBlock(Math.max(BLOCK_BYTES, count));
    this.block.set(bytes, this.length);
    this.length += count;
  }

  text(text: string): void {
    const { block, length } = this;
    const count = text.length;
    if (count > SHORT_TEXT || length + count > block.length) return this.bytes(toBytes(text));
    for (let index = 0; index < count; index++) {
      const code = text.charCodeAt(index);
      if (code > 0x7f) return this.bytes(toBytes(text));
      block[length + index] = code;
    }
    this.length += count;
  }

  takeFilled(): Bytes[] {
    return this.filled.splice(0);
  }

  takeAll(): Bytes[] {
    this.startBlock(0);
    return this.takeFilled();
  }
}
