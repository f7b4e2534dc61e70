/** One SVG element. Attributes have React's names, such as `textAnchor`, and never hold users' text. */
export interface Mark {
  tag: 'rect' | 'path' | 'circle' | 'text';
  attributes: Record<string, string | number>;
  text?: string;
}

/** A drawing that a screen and a file can both show. */
export interface Figure {
  title: string;
  /** Its figures in words, for those who cannot see it. */
  description: string;
  width: number;
  height: number;
  marks: Mark[];
}

export interface Palette {
  ink: string;
  muted: string;
  line: string;
  action: string;
}

export const FIGURE_WIDTH = 312;

const tenth = (value: number): number => Math.round(value * 10) / 10;

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  more?: Mark['attributes'],
): Mark {
  return {
    tag: 'rect',
    attributes: { x: tenth(x), y: tenth(y), width: tenth(width), height: tenth(height), fill, ...more },
  };
}

export function words(
  text: string,
  x: number,
  y: number,
  fill: string,
  textAnchor: 'start' | 'middle' | 'end' = 'middle',
): Mark {
  return { tag: 'text', text, attributes: { x: tenth(x), y: tenth(y), fill, textAnchor, fontSize: 12 } };
}

export function outline(corners: readonly (readonly number[])[], attributes: Mark['attributes']): Mark {
  return {
    tag: 'path',
    attributes: { d: `M${corners.map((corner) => corner.map(tenth).join(' ')).join('L')}`, ...attributes },
  };
}
