/** The first of `T1`, `T2`, … that is free. */
export function nextName(prefix: string, taken: readonly { name: string }[]): string {
  for (let number = taken.length + 1; ; number++) {
    if (!taken.some(({ name }) => name === `${prefix}${number}`)) return `${prefix}${number}`;
  }
}

const padded = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

/** T2 before T10. */
export function byName(a: { name: string }, b: { name: string }): number {
  return Number(padded(a.name) > padded(b.name)) - Number(padded(a.name) < padded(b.name));
}
