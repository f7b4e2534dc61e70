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

const elements = (marks: readonly Mark[]): Markup => ({ markup: marks.map(element).join('') });

export function svgOf({ title, description, width, height, marks }: Figure, inset?: Markup): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="${SANS}"><title>${title}</title><desc>${description}</desc>${elements(marks)}${inset}</svg>`;
}

/** A figure with the note of its caption. */
export type Plate = Figure & { note?: string };

const [MARGIN_PX, LINE_PX, LETTER_PX] = [10, 16, 6.5];

/** A figure that stands alone: on white, with its caption and the report's stamps beneath it. */
export function svgFile(plate: Plate, stamps: readonly string[]): string {
  const stamp = stamps.join(' · ');
  const wrap = new RegExp(`\\S.{0,${Math.floor(plate.width / LETTER_PX)}}(?=\\s|$)|\\S+`, 'g');
  const lines = [
    [plate.title, PRINT.ink],
    [plate.note ?? '', PRINT.muted],
    [plate.marks.some(({ text }) => text === stamp) ? '' : stamp, STAMP_COLOUR],
  ].flatMap(([text = '', fill = '']) => (text.match(wrap) ?? []).map((line) => ({ line, fill })));
  const foot = MARGIN_PX + plate.height + 4;
  const [width, height] = [plate.width + 2 * MARGIN_PX, foot + lines.length * LINE_PX + MARGIN_PX];
  const caption = lines.map(({ line, fill }, index) =>
    words(line, MARGIN_PX, foot + (index + 1) * LINE_PX, fill, 'start'),
  );
  // An element of its own cuts off whatever runs past a map's edge.
  const drawing = markup`<svg x="${MARGIN_PX}" y="${MARGIN_PX}" width="${plate.width}" height="${plate.height}">${elements(plate.marks)}</svg>`;
  const marks = [box(0, 0, width, height, '#fff'), ...caption];
  return `<?xml version="1.0" encoding="UTF-8"?>\n${svgOf({ ...plate, width, height, marks }, drawing).markup}\n`;
}
