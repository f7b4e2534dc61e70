export interface Random {
  /** From 0 up to 1. */
  (): number;
  below(limit: number): number;
  /** A whole number, both limits included. */
  between(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

const { imul } = Math;

/** The same numbers for the same seed. */
export function seeded(seed: number): Random {
  let state = seed;
  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    const mixed = imul(state ^ (state >>> 16), 0x21f0aaad);
    const again = imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((again ^ (again >>> 15)) >>> 0) / 2 ** 32;
  }
  const below = (limit: number): number => Math.floor(next() * limit);
  return Object.assign(next, {
    below,
    between: (least: number, most: number) => least + below(most - least + 1),
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  });
}
