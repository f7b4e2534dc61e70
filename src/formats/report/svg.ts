import { box, words, type Figure, type Mark, type Palette } from '../../analysis/present/figure';
import { escape } from '../xml';
import { markup, type Markup } from './markup';

/** For paper, whatever the screen's theme. */
export const PRINT: Palette = { ink: '#14201a', muted: '#505c55', line: '#d3d9d2', action: '#175c3c' };
export const STAMP_COLOUR = '#a3231b';
export const SANS = 'Helvetica Neue, Helvetica, Arial, Roboto, sans-serif';

function element({ tag, attributes, text }: Mark): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}="${value}"`,
  );
  return `<${tag}${pairs.join('')}${text ? `>${escape(text)}</${tag}>` : '/>'}`;
}

export function svgOf({ title, description, width, height, marks }: Figure): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="${SANS}"><title>${title}</title><desc>${description}</desc>${{ markup: marks.map(element).join('') }}</svg>`;
}

/** A figure that stands alone: on white, with the report's stamps beneath it. */
export function svgFile(figure: Figure, stamps: readonly string[]): string {
  const text = stamps.join(' · ');
  const lacksStamp = text !== '' && !figure.marks.some((mark) => mark.text === text);
  const height = figure.height + (lacksStamp ? 20 : 0);
  const stamp = lacksStamp ? [words(text, figure.width / 2, height - 5, STAMP_COLOUR)] : [];
  const marks = [box(0, 0, figure.width, height, '#fff'), ...figure.marks, ...stamp];
  return `<?xml version="1.0" encoding="UTF-8"?>\n${svgOf({ ...figure, height, marks }).markup}\n`;
}
