import type { Bytes } from './chunks';

const FILLED_BYTES = 150_000;
/** Text is encoded while it is short, since a long chain of joined strings is slow to collect. */
const HELD_CHARACTERS = 8000;

const encoder = new TextEncoder();

/** Gathers many small pieces into blocks of UTF-8. Two buffers take turns: one is filled while the other is written. */
export class Blocks {
  private held = '';
  private block = new Uint8Array(0);
  private spare = new Uint8Array(0);
  private length = 0;

  private encode(): void {
    const most = this.length + 3 * this.held.length;
    if (most > this.block.length) {
      const larger = new Uint8Array(2 * most);
      larger.set(this.block.subarray(0, this.length));
      this.block = larger;
    }
    this.length += encoder.encodeInto(this.held, this.block.subarray(this.length)).written;
    this.held = '';
  }

  add(text: string): void {
    this.held += text;
    if (this.held.length > HELD_CHARACTERS) this.encode();
  }

  /** Nothing, until there is enough to be worth a write. */
  takeFilled(): Bytes[] {
    return this.length < FILLED_BYTES ? [] : [this.takeAll()];
  }

  takeAll(): Bytes {
    this.encode();
    const { block, length } = this;
    [this.block, this.spare, this.length] = [this.spare, block, 0];
    return block.subarray(0, length);
  }
}
