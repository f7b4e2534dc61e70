import { formatIso, type Moment } from '../domain/time';

const MAX_STEM = 50;

/** Users' text as part of a file name: valid on Windows and in an address, and never a path. */
export function slugOf(title: string, maxLength = MAX_STEM): string {
  const words = title.replace(/[\x00-\x20<>:"/\\|?*.#%^`{}[\]–—-]+/g, '-');
  return (
    [...words]
      .slice(0, maxLength)
      .join('')
      .replace(/^-+|-+$/g, '') || 'survey'
  );
}

/** Different from every name that is taken. */
export function fileName(
  title: string,
  moment: Moment,
  extension: string,
  taken: readonly string[],
  part?: string,
): string {
  const stem = slugOf(title);
  const stamp = formatIso(moment).slice(0, 19).replace('T', '_').replaceAll(':', '');
  for (let copy = 1; ; copy++) {
    const name = `${stem}_${stamp}${part ? `_${part}` : ''}${copy > 1 ? `_${copy}` : ''}.${extension}`;
    if (!taken.some((other) => other.toLowerCase() === name.toLowerCase())) return name;
  }
}

/** `Layout v3` of `site/Layout v3.kmz`. */
export const stemOf = (path: string): string => path.replace(/^.*\/|\.\w+$/g, '') || path;
