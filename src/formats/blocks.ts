import { toBytes, type Bytes } from './chunks';

const FILLED_BYTES = 200_000;
/** Up to these lengths, copying one by one is quicker than a call to the engine. */
const FEW_BYTES = 5;
const SHORT_TEXT = 40;

/**
 * Gathers many small pieces into blocks of UTF-8, which is much quicker than joining strings and encoding those. Two
 * buffers take turns, so that one can be filled while the other is written.
 */
export class Blocks {
  private block = new Uint8Array(0);
  private spare = new Uint8Array(0);
  private length = 0;

  private grow(count: number): void {
    const larger = new Uint8Array(2 * (this.length + count));
    larger.set(this.block.subarray(0, this.length));
    this.block = larger;
  }

  bytes(bytes: Uint8Array): void {
    const count = bytes.length;
    if (this.length + count > this.block.length) this.grow(count);
    const { block, length } = this;
    if (count > FEW_BYTES) block.set(bytes, length);
    else for (let index = 0; index < count; index++) block[length + index] = bytes[index] ?? 0;
    this.length += count;
  }

  text(text: string): void {
    const count = text.length;
    if (count > SHORT_TEXT) return this.bytes(toBytes(text));
    if (this.length + 2 * count > this.block.length) this.grow(2 * count);
    const { block } = this;
    let end = this.length;
    for (let index = 0; index < count; index++) {
      const code = text.charCodeAt(index);
      if (code < 0x80) block[end++] = code;
      else if (code < 0x800) {
        block[end++] = 0xc0 | (code >> 6);
        block[end++] = 0x80 | (code & 0x3f);
      } else return this.bytes(toBytes(text));
    }
    this.length = end;
  }

  /** Nothing, until there is enough to be worth a write. */
  takeFilled(): Bytes[] {
    return this.length < FILLED_BYTES ? [] : [this.takeAll()];
  }

  takeAll(): Bytes {
    const { block, length } = this;
    [this.block, this.spare, this.length] = [this.spare, block, 0];
    return block.subarray(0, length);
  }
}
