import { formatRange, NO_ZONE_COLOUR, ZONE_COLOURS } from '../../domain/bands';
import { compassPoint } from '../../domain/direction';
import { groupDigits, sumOf } from '../../domain/numbers';
import { MONTHS } from '../../domain/time';
import { hoursByTimeOfDay } from '../effort';
import { collisionsOf, type Estimate } from '../estimate';
import { rotorOverlap, sharesByZone, type Sweep } from '../heights';
import type { Stint } from '../ledger';
import type { HeightSample } from './activity';
import { box, FIGURE_WIDTH as WIDTH, outline, words, type Figure, type Mark, type Palette } from './figure';
import { formatHours, formatShare, NONE, NOT_SURVEYED, significant } from './table';

export const SHARE_COLOURS = { ...ZONE_COLOURS, unclear: NO_ZONE_COLOUR };

interface Column {
  name: string;
  /** Under the axis. */
  tick: string;
  /** Null is not surveyed, and is drawn as a dash. */
  value: number | null;
}

function columnChart(
  title: string,
  columns: Column[],
  format: (value: number) => string,
  palette: Palette,
  scaledTo = columns,
): Figure {
  const most = Math.max(...scaledTo.map(({ value }) => value ?? 0)) || 1;
  const unit = 10 ** Math.floor(Math.log10(most));
  const top = unit * ([1, 2, 4, 6, 8].find((step) => step * unit >= most) ?? 10);
  const levels = [0, top / 2, top].map((value) => ({ value, label: significant(value, 1) }));
  const [left, base, tall] = [8 + 7 * Math.max(...levels.map(({ label }) => label.length)), 108, 98];
  const pitch = (WIDTH - left) / columns.length;
  const yOf = (value: number): number => base - (tall * value) / top;
  return {
    title,
    description: columns
      .flatMap(({ name, value }) =>
        value === 0 ? [] : `${name}: ${value === null ? NOT_SURVEYED : format(value)}`,
      )
      .join(', '),
    width: WIDTH,
    height: base + 20,
    marks: [
      ...levels.flatMap(({ value, label }) => [
        box(left, yOf(value), WIDTH - left, 1, palette.line),
        words(label, left - 5, yOf(value) + 4, palette.muted, 'end'),
      ]),
      ...columns.flatMap(({ tick, value }, index) => {
        const middle = left + pitch * (index + 0.5);
        return [
          value === null
            ? words(NONE, middle, base - 5, palette.muted)
            : box(middle - pitch * 0.38, yOf(value), pitch * 0.76, base - yOf(value), palette.action),
          ...(tick ? [words(tick, middle, base + 16, palette.muted)] : []),
        ];
      }),
    ],
  };
}

export function timeOfDayChart(title: string, stints: readonly Stint[], palette: Palette): Figure {
  const columns = hoursByTimeOfDay(stints).map((value, hour) => ({
    name: `${hour}:00`,
    tick: hour % 3 ? '' : String(hour).padStart(2, '0'),
    value,
  }));
  return columnChart(title, columns, formatHours, palette);
}

type Year = Estimate['years'][number];

/** All the years of an estimate share one scale, so that they can be compared by eye. */
export function monthlyChart(
  estimate: Estimate,
  year: Year,
  avoidancePercent: number,
  palette: Palette,
): Figure {
  const columnsOf = ({ seasons }: Year): Column[] =>
    seasons
      .flatMap(({ byMonth }) => byMonth)
      .map(({ name, months: [month = 0], step }) => ({
        name,
        tick: MONTHS[month % 12]?.[0] ?? '',
        value: step && collisionsOf(estimate, step.count, avoidancePercent)[1],
      }));
  const title = `Estimated collisions by month, ${year.name.toLowerCase()}`;
  return columnChart(title, columnsOf(year), significant, palette, estimate.years.flatMap(columnsOf));
}

export function monthlyCaption({ seasons, transits }: Year): string {
  return [
    seasons.some(({ byMonth }) => byMonth.some(({ step }) => !step)) && 'A dash is not surveyed.',
    transits && transits.count[0] < transits.count[1] && 'A range is drawn at its upper end.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Those that have a column to draw. */
export const chartedYears = ({ years }: Estimate): Year[] =>
  years.filter(({ transits }) => transits?.count[1]);

/** A bar for each band, highest first, on a tinted ground where the rotor reaches it. */
export function heightChart({ title, bands }: HeightSample, sweep: Sweep, palette: Palette): Figure {
  const rows = [...bands].sort((a, b) => b.minM - a.minM || (b.maxM ?? Infinity) - (a.maxM ?? Infinity));
  const [total, most] = [sumOf(rows, ({ amount }) => amount), Math.max(...rows.map(({ amount }) => amount))];
  const amountText = (amount: number): string =>
    `${formatShare(amount / total)} · ${groupDigits(Math.round(amount))}`;
  const [pitch, left] = [24, 12 + 7 * Math.max(...rows.map((band) => formatRange(band).length))];
  const room = WIDTH - left - 8 - 6.8 * amountText(most).length;

  const bars = rows.flatMap((band, index) => {
    const y = index * pitch;
    const marks: Mark[] =
      rotorOverlap(band, sweep) === 0
        ? []
        : [box(0, y, WIDTH, pitch, ZONE_COLOURS.rotor, { fillOpacity: 0.14 })];
    let x = left;
    for (const [zone, share] of Object.entries(sharesByZone([band], sweep))) {
      const width = (room * share * band.amount) / most;
      if (width > 0)
        marks.push(box(x, y + 4, width, pitch - 8, SHARE_COLOURS[zone as keyof typeof SHARE_COLOURS]));
      x += width;
    }
    return [
      ...marks,
      words(formatRange(band), left - 6, y + 16, palette.ink, 'end'),
      words(amountText(band.amount), x + 5, y + 16, palette.ink, 'start'),
    ];
  });
  const foot = rows.length * pitch + 7;
  return {
    title,
    description: rows.map((band) => `${formatRange(band)}: ${amountText(band.amount)}`).join(', '),
    width: WIDTH,
    height: foot + 15,
    marks: [
      ...bars,
      box(left, foot, 12, 12, ZONE_COLOURS.rotor, { fillOpacity: 0.14, stroke: ZONE_COLOURS.rotor }),
      words(`Rotor, ${formatRange(sweep)}`, left + 18, foot + 10, palette.muted, 'start'),
    ],
  };
}

/** A petal's area, not its length, is its share, so that the eye is not misled. */
export function roseChart(rose: readonly number[], palette: Palette): Figure {
  const [radius, middleX, middleY, most] = [68, WIDTH / 2, 88, Math.max(...rose)];
  const at = (deg: number, reach: number): [number, number] => [
    middleX + reach * Math.sin((deg * Math.PI) / 180),
    middleY - reach * Math.cos((deg * Math.PI) / 180),
  ];
  const petals = rose.flatMap((count, point) => (count > 0 ? [{ count, deg: point * 22.5 }] : []));
  return {
    title: 'Direction of flight',
    description: petals.map(({ count, deg }) => `${compassPoint(deg)}: ${count}`).join(', '),
    width: WIDTH,
    height: middleY * 2,
    marks: [
      ...[radius / 2, radius].map((r): Mark => ({
        tag: 'circle',
        attributes: { cx: middleX, cy: middleY, r, fill: 'none', stroke: palette.line },
      })),
      ...[0, 90].map((deg) => outline([at(deg, radius), at(deg, -radius)], { stroke: palette.line })),
      ...petals.map(({ count, deg }) =>
        outline(
          [at(0, 0), ...[-10, -5, 0, 5, 10].map((turn) => at(deg + turn, radius * Math.sqrt(count / most)))],
          { fill: palette.action },
        ),
      ),
      ...[0, 90, 180, 270].map((deg) => {
        const [x, y] = at(deg, radius + 11);
        return words(compassPoint(deg), x, y + 4, palette.ink);
      }),
      words(`${groupDigits(most)} at the rim`, ...at(130, radius + 14), palette.muted, 'start'),
    ],
  };
}
