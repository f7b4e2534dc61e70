import type { Bytes } from './chunks';

const FILLED_BYTES = 150_000;

const encoder = new TextEncoder();

/** Gathers rows into blocks of UTF-8. Two buffers take turns: one is filled while the other is written. */
export class Blocks {
  private block = new Uint8Array(0);
  private spare = new Uint8Array(0);
  private length = 0;

  add(text: string): void {
    const most = this.length + 3 * text.length;
    if (most > this.block.length) {
      const larger = new Uint8Array(2 * most);
      larger.set(this.block.subarray(0, this.length));
      this.block = larger;
    }
    this.length += encoder.encodeInto(text, this.block.subarray(this.length)).written;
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
