/** `850 kB`, `12.5 MB`, `4 GB` */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes < 1e6) return `${Math.ceil(sizeBytes / 1e3)} kB`;
  return sizeBytes < 1e9 ? `${roundTo(sizeBytes / 1e6, 1)} MB` : `${roundTo(sizeBytes / 1e9, 1)} GB`;
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** `1,200`, `1,200.5` */
export function groupDigits(value: number | string): string {
  return String(value).replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `1 point`, `1,200 points` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${groupDigits(count)} ${count === 1 ? one : many}`;
}

/** The largest of 1, 2, 5, 10, 20, … that is no more than this. */
export function roundStep(value: number): number {
  const unit = 10 ** Math.floor(Math.log10(value));
  return unit * ([5, 2].find((step) => step * unit <= value) ?? 1);
}
