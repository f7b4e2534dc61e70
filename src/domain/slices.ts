const SLICE = 500;

/** A long loop that lets the screen draw between slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    results.push(...items.slice(start, start + SLICE).map(convert));
  }
  return results;
}
