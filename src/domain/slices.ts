import { reach, type Progress } from './progress';

const SLICE_MS = 30;

/** A long loop that lets the screen draw between slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  { signal, onProgress = () => undefined }: Progress = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = Date.now() + SLICE_MS;
  for (const item of items) {
    if (Date.now() > sliceEnd) {
      await reach({ signal, onProgress }, results.length / items.length);
      sliceEnd = Date.now() + SLICE_MS;
    }
    results.push(convert(item));
  }
  return results;
}
