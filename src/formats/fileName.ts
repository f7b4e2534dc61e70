import { formatIso, type Moment } from '../domain/time';

const MAX_STEM = 50;

/** Valid on Windows and in an address, and different from every name that is taken. */
export function fileName(
  title: string,
  moment: Moment,
  extension: string,
  taken: readonly string[],
  part?: string,
): string {
  const words = title.replace(/[\x00-\x20<>:"/\\|?*.#%^`{}[\]]+/g, '-');
  const stem =
    [...words]
      .slice(0, MAX_STEM)
      .join('')
      .replace(/^-+|-+$/g, '') || 'survey';
  const stamp = formatIso(moment).slice(0, 19).replace('T', '_').replaceAll(':', '');
  for (let copy = 1; ; copy++) {
    const name = `${stem}_${stamp}${part ? `_${part}` : ''}${copy > 1 ? `_${copy}` : ''}.${extension}`;
    if (!taken.some((other) => other.toLowerCase() === name.toLowerCase())) return name;
  }
}

/** `Layout v3` of `site/Layout v3.kmz`. */
export const stemOf = (path: string): string => path.replace(/^.*\/|\.\w+$/g, '') || path;
