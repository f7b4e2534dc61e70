import { countOf, groupDigits, sumOf } from '../../domain/numbers';
import { speciesId, speciesName } from '../../domain/species/ref';
import { activityOf, METHODS, type Activity, type Heights, type Method, type Passage } from '../activity';
import { effortOf, transectsIn, watchesIn } from '../effort';
import type { Stint } from '../ledger';
import { effortCells, routeRows } from './effort';
import { NONE, significant, type Table } from './table';

const METHOD_NAMES: Record<Method, string> = {
  walked: 'Walked transects',
  driven: 'Driven transects',
  timed: 'Timed flights',
  watchPoints: 'Points at watches',
  tallied: 'Tallies',
};

const NOTES: Partial<Record<Method, string>> = {
  timed: 'Per hour counts only the watches that were timing the species.',
  tallied: 'A bird may be tallied again in each five minutes, so tallies give no rate.',
};

const PASSAGE_COLUMNS = ['Records', 'Birds', 'Per hour', 'Per km'];

const rate = (value: number | null): string => (value === null ? NONE : significant(value));

function passageCells({ records, birds, perHour, perKm }: Passage): string[] {
  return [groupDigits(records), groupDigits(birds), rate(perHour), rate(perKm)];
}

/** Without the last columns, where they hold nothing. */
function trimmed(table: Table): Table {
  const width = table.rows.reduce(
    (most, { cells }) =>
      Math.max(most, cells.length - [...cells].reverse().findIndex((cell) => cell !== NONE)),
    0,
  );
  return {
    ...table,
    columns: table.columns.slice(0, width),
    rows: table.rows.map((row) => ({ ...row, cells: row.cells.slice(0, width) })),
  };
}

/** All species: a table for each way of recording that was used. */
export function speciesTables(activities: readonly Activity[]): Table[] {
  return METHODS.flatMap((method) => {
    const found = activities.flatMap(({ species, passages: { [method]: passage } }) =>
      passage ? [{ species, ...passage }] : [],
    );
    if (found.length === 0) return [];
    const totals = {
      records: sumOf(found, ({ records }) => records),
      birds: sumOf(found, ({ birds }) => birds),
      perHour: null,
      perKm: null,
    };
    return trimmed({
      title: METHOD_NAMES[method],
      columns: ['Species', ...PASSAGE_COLUMNS],
      rows: [
        ...found
          .sort((a, b) => b.records - a.records)
          .map((each) => ({ cells: [speciesName(each.species), ...passageCells(each)] })),
        { strong: true, cells: ['All species', ...passageCells(totals)] },
      ],
      note: NOTES[method],
    });
  });
}

export function passageTable({ passages }: Activity): Table {
  const used = METHODS.flatMap((method) => (passages[method] ? [{ method, ...passages[method] }] : []));
  return trimmed({
    title: 'Records and rates',
    columns: ['Method', ...PASSAGE_COLUMNS],
    rows: used.map((each) => ({ cells: [METHOD_NAMES[each.method], ...passageCells(each)] })),
    note: used.flatMap(({ method }) => NOTES[method] ?? []).join(' '),
  });
}

/** A route and month that was surveyed without finding the species is a true zero. */
export function routeTable({ id, species }: Activity, stints: readonly Stint[]): Table {
  const names = new Map([[id, species]]);
  const own = transectsIn(stints).map((stint) => ({
    ...stint,
    points: stint.points.filter((point) => point.speciesId === id),
  }));
  function cellsOf(some: Stint[]): string[] {
    const [passage = { records: 0, birds: 0, perHour: 0, perKm: effortOf(some).km && 0 }] = Object.values(
      activityOf(some, names, {})[0]?.passages ?? {},
    );
    return [...effortCells(some), ...passageCells(passage).slice(1)];
  }
  return {
    title: 'By route and month',
    columns: ['Route and month', 'Hours', 'km', ...PASSAGE_COLUMNS.slice(1)],
    rows: routeRows(own, cellsOf),
  };
}

export interface HeightSample extends Heights {
  title: string;
  /** States the sample's size. */
  caption: string;
}

/** Those that have any record. */
export function heightSamples({ flightHeights, pointHeights }: Activity): HeightSample[] {
  const sizeOf = ({ bands }: Heights): number => Math.round(sumOf(bands, ({ amount }) => amount));
  return [
    {
      ...flightHeights,
      title: 'Flight time by height',
      caption: `${countOf(sizeOf(flightHeights), 'bird-second')} in ${countOf(flightHeights.recordCount, 'timed flight')}`,
    },
    {
      ...pointHeights,
      title: 'Flying birds by height',
      caption: `${countOf(sizeOf(pointHeights), 'bird')} in ${countOf(pointHeights.recordCount, 'point record')}`,
    },
  ].filter(({ bands }) => bands.length > 0);
}

export const roseCaption = ({ rose }: Activity): string =>
  `Where they were heading: ${countOf(sumOf(rose, Number), 'record')}, without circling and hovering birds`;

/** Target species of these watches that were never recorded. That is a result too. */
export function neverSeen(stints: readonly Stint[], activities: readonly Activity[]): string[] {
  const targets = new Map(
    watchesIn(stints).flatMap(({ survey }) =>
      survey.targetSpecies.map((species) => [speciesId(species), speciesName(species)]),
    ),
  );
  for (const { id } of activities) targets.delete(id);
  return [...targets.values()];
}
