import type { Mark } from '../../analysis/present/figure';
import { colourOf, type Zone } from '../../domain/bands';
import type { Position } from '../../domain/geo';
import { smallWords, type Frame, type Pixel } from './mapFrame';
import { PRINT } from './svg';

/** How one kind of thing is drawn, on the map and in its legend. */
export interface MapSymbol {
  label: string;
  /** A line, an area, or else a path from the symbol's middle. */
  shape: string;
  style: Mark['attributes'];
}

const DISC = 'm-2.8 0a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0';
const pen = (stroke: string, strokeWidth: number, more?: Mark['attributes']): Mark['attributes'] => ({
  fill: 'none',
  stroke,
  strokeWidth,
  strokeLinejoin: 'round',
  ...more,
});

export const SITE_SYMBOLS = {
  viewshed: {
    label: 'Viewshed',
    shape: 'area',
    style: pen('#7fa590', 0.7, { fill: PRINT.action, fillOpacity: 0.06, fillRule: 'evenodd' }),
  },
  area: { label: 'Analysis area', shape: 'area', style: pen(PRINT.action, 1.1, { strokeDasharray: '5 3' }) },
  boundary: { label: 'Site boundary', shape: 'area', style: pen(PRINT.ink, 1.3) },
  route: { label: 'Planned route', shape: 'line', style: pen('#d8cfae', 4) },
  track: { label: 'Transect track', shape: 'line', style: pen('#8b846c', 0.7) },
  other: { label: 'Other layer', shape: 'line', style: pen('#9aa39d', 0.8) },
  place: { label: 'Marked place', shape: 'm-3-3l6 6m0-6l-6 6', style: pen(PRINT.muted, 1.2) },
  turbine: {
    label: 'Turbine',
    shape: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0m4 0v-4m0 4l3.5 2m-3.5-2l-3.5 2',
    style: pen(PRINT.ink, 0.9, { fill: '#fff' }),
  },
  vantagePoint: {
    label: 'Vantage point',
    shape: 'm0-6l6 6l-6 6l-6-6z',
    style: pen('#fff', 1, { fill: PRINT.ink }),
  },
} satisfies Record<string, MapSymbol>;

/** Shapes and dashes tell the zones apart on a grey print too. The rotor's is last, so it is drawn on top. */
const ZONES: [zone: Zone | null, words: string, shape: string, dashes: string][] = [
  [null, 'with no height', 'm-2.3-2.3h4.6v4.6h-4.6z', '1 2'],
  ['below', 'below rotor', 'm0 3.8l3.5-6h-7z', '4 2'],
  ['above', 'above rotor', 'm0-3.8l3.5 6h-7z', '8 2 1.5 2'],
  ['rotor', 'at rotor height', DISC, 'none'],
];

export const ZONE_SYMBOLS = ZONES.map(([zone, where, shape, strokeDasharray]) => ({
  zone,
  point: { label: `Record ${where}`, shape, style: pen('#fff', 0.5, { fill: colourOf(zone) }) },
  flight: { label: `Flight ${where}`, shape: 'line', style: pen(colourOf(zone), 0.9, { strokeDasharray }) },
}));

const at = (pixel: Pixel): string => `${Math.round(pixel[0] * 10) / 10} ${Math.round(pixel[1] * 10) / 10}`;
const path = (d: string, style: Mark['attributes']): Mark => ({ tag: 'path', attributes: { d, ...style } });

/** Some things of one kind, drawn. */
export interface Drawn {
  symbol: MapSymbol;
  marks: Mark[];
}

export function drawPlaces({ pixelOf }: Frame, symbol: MapSymbol, places: readonly Position[]): Drawn {
  const moves = new Set(places.map((place) => `M${at(pixelOf(place))}${symbol.shape}`));
  return { symbol, marks: moves.size > 0 ? [path([...moves].join(''), symbol.style)] : [] };
}

/** Corners closer than this would not show in print. */
const STEP_PX = 0.7;

function thinned({ pixelOf }: Frame, line: readonly Position[]): Pixel[] {
  let last: Pixel = [Infinity, Infinity];
  return line.map(pixelOf).filter((pixel, index) => {
    const kept =
      Math.abs(pixel[0] - last[0]) + Math.abs(pixel[1] - last[1]) >= STEP_PX || index === line.length - 1;
    if (kept) last = pixel;
    return kept;
  });
}

function arrowhead(line: Pixel[]): string {
  const tip = line.at(-1);
  const back = tip && [...line].reverse().find(([x, y]) => Math.hypot(x - tip[0], y - tip[1]) > 2);
  if (!tip || !back) return '';
  const angle = Math.atan2(back[1] - tip[1], back[0] - tip[0]);
  const barb = (turn: number): string =>
    at([tip[0] + 6 * Math.cos(angle + turn), tip[1] + 6 * Math.sin(angle + turn)]);
  return `M${at(tip)}L${barb(0.4)}L${barb(-0.4)}z`;
}

export function drawLines(
  frame: Frame,
  symbol: MapSymbol,
  lines: readonly (readonly Position[])[],
  { arrows = false } = {},
): Drawn {
  const drawn = lines.filter(({ length }) => length > 1).map((line) => thinned(frame, line));
  if (drawn.length === 0) return { symbol, marks: [] };
  const marks = [path(drawn.map((line) => `M${line.map(at).join(' ')}`).join(''), symbol.style)];
  if (arrows) marks.push(path(drawn.map(arrowhead).join(''), { fill: symbol.style.stroke ?? PRINT.ink }));
  return { symbol, marks };
}

const LEGEND = { rowPx: 15, swatchPx: 18, letterPx: 4.9, gapPx: 10 };

/** In rows beneath the map. */
export function legend(
  { width, height }: Frame,
  symbols: readonly MapSymbol[],
): { marks: Mark[]; bottom: number } {
  const { rowPx, swatchPx, letterPx, gapPx } = LEGEND;
  let [x, y] = [1, height + 15];
  const marks = symbols.flatMap(({ label, shape, style }) => {
    const room = swatchPx + 5 + label.length * letterPx;
    if (x + room > width) [x, y] = [1, y + rowPx];
    const swatches: Record<string, string> = {
      line: `M${at([x, y])}h${swatchPx}`,
      area: `M${at([x, y - 5])}h${swatchPx}v10h-${swatchPx}z`,
    };
    const entry = [
      path(swatches[shape] ?? `M${at([x + swatchPx / 2, y])}${shape}`, style),
      smallWords(label, x + swatchPx + 5, y + 3.5, PRINT.ink, 'start'),
    ];
    x += room + gapPx;
    return entry;
  });
  return { marks, bottom: y + 9 };
}
