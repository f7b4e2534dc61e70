import { activityOf, METHODS, type Passage } from '../../analysis/activity';
import { effortOf, routeMonths } from '../../analysis/effort';
import { collisionsOf, type Estimate } from '../../analysis/estimate';
import type { Range } from '../../analysis/interval';
import { watchedSeasons } from '../../analysis/present/effort';
import { assumedViews } from '../../analysis/present/estimate';
import { workingOf } from '../../analysis/present/working';
import type { Results } from '../../analysis/results';
import type { Step, Transits } from '../../analysis/transits';
import { compassPoint, snapDirection } from '../../domain/direction';
import { formatMonths } from '../../domain/seasons';
import type { SpeciesRef } from '../../domain/species/ref';
import { dataTable, type Column, type DataTable } from '../dataTable';
import { estimatesIn, type Edition } from './edition';

/** Ten digits are enough to check any figure, and hide the noise of binary fractions. */
function measure<Row>(
  name: string,
  meaning: string,
  valueOf: (row: Row) => number | null | undefined,
): Column<Row> {
  return [
    name,
    'double',
    meaning,
    (row) => {
      const value = valueOf(row);
      return value && Number(value.toPrecision(10));
    },
  ];
}

function ends<Row>(
  name: string,
  meaning: string,
  rangeOf: (row: Row) => Range | null | undefined,
): Column<Row>[] {
  return [
    measure(`${name}_low`, meaning, (row) => rangeOf(row)?.[0]),
    measure(`${name}_high`, 'The upper end of the same', (row) => rangeOf(row)?.[1]),
  ];
}

const SPECIES: Column<{ species: SpeciesRef }>[] = [
  [
    'species_scientific',
    'string',
    'Blank for a name that was typed freely',
    ({ species }) => species.scientificName,
  ],
  ['species_common', 'string', 'As first recorded', ({ species }) => species.commonName],
];

const MONTH: Column<{ month: number }>[] = [
  ['year', 'int', 'By the surveyor’s clock', ({ month }) => Math.floor(month / 12)],
  ['month', 'int', 'From 1 for January', ({ month }) => (month % 12) + 1],
];

const ROUTE: Column<{ route: string; travel: string; month: number }>[] = [
  ['route', 'string', 'Blank for transects with none', ({ route }) => route],
  ['travel', 'string', 'walked or driven', ({ travel }) => travel],
  ...MONTH,
];

const PASSAGE: Column<Partial<Passage>>[] = [
  ['records', 'int', 'Those that count', ({ records }) => records],
  ['birds', 'int', 'In those records', ({ birds }) => birds],
  measure('birds_per_hour', 'Blank where the method gives no rate', ({ perHour }) => perHour),
  measure('birds_per_km', 'From transects that have a length', ({ perKm }) => perKm),
];

function activityTables({ activity }: Results): DataTable[] {
  const passages = activity.flatMap(({ species, passages: byMethod }) =>
    METHODS.flatMap((method) => (byMethod[method] ? [{ species, method, ...byMethod[method] }] : [])),
  );
  const heights = activity.flatMap(({ species, flightHeights, pointHeights }) => [
    ...flightHeights.bands.map((band) => ({ species, unit: 'bird-seconds', ...band })),
    ...pointHeights.bands.map((band) => ({ species, unit: 'birds', ...band })),
  ]);
  const directions = activity.flatMap(({ species, rose }) =>
    rose.map((records, point) => ({ species, records, deg: snapDirection(0, point) })),
  );
  return [
    dataTable('activity', 'One species, by one way of recording', () => [passages], [
      ...SPECIES,
      [
        'method',
        'string',
        'walked or driven (transects), timed (flights), watchPoints or tallied',
        ({ method }) => method,
      ],
      ...PASSAGE,
    ]),
    dataTable('heights', 'One species in one height band. Flying birds only', () => [heights], [
      ...SPECIES,
      ['band_min_m', 'double', 'The band’s bottom', ({ minM }) => minM],
      ['band_max_m', 'double', 'The band’s top. Blank if it had none', ({ maxM }) => maxM],
      ['unit', 'string', 'bird-seconds for timed flights, birds for point records', ({ unit }) => unit],
      measure('amount', 'In that unit, wherever the birds flew', ({ amount }) => amount),
    ]),
    dataTable('directions', 'One species heading for one compass point', () => [directions], [
      ...SPECIES,
      ['direction', 'string', 'One of 16 points', ({ deg }) => compassPoint(deg)],
      ['direction_deg', 'int', 'From true north', ({ deg }) => deg],
      ['records', 'int', 'Without perched, circling and hovering birds', ({ records }) => records],
    ]),
  ];
}

function transectTables({ stints, species }: Results): DataTable[] {
  const visits = routeMonths(stints).map((each) => ({ ...each, ...effortOf(each.stints) }));
  if (visits.length === 0) return [];
  function* passages() {
    for (const visit of visits)
      yield activityOf(visit.stints, species, {}).map((each) => ({
        ...visit,
        species: each.species,
        ...each.passages[visit.travel],
      }));
  }
  return [
    dataTable('transect_effort', 'One route in one month', () => [visits], [
      ...ROUTE,
      ['visits', 'int', 'Transects', ({ surveyCount }) => surveyCount],
      measure('hours', 'That count', ({ hours }) => hours),
      measure('km', 'That count. Blank if no visit has a length', ({ km }) => km),
    ]),
    dataTable(
      'transect_passage',
      'One species on one route in one month. A species with no row for a row of transect_effort was not found there',
      passages,
      [...SPECIES, ...ROUTE, ...PASSAGE],
    ),
  ];
}

function watchTables(results: Results): DataTable[] {
  const rows = watchedSeasons(results).flatMap(({ name, byMonth }) =>
    byMonth.flatMap(({ month, hours }) =>
      results.views.map((view, index) => ({ name, month, view, hours: hours[index] })),
    ),
  );
  if (rows.length === 0) return [];
  return [
    dataTable('watch_effort', 'One vantage point in one month', () => [rows], [
      ['vantage_point_id', 'string', 'Joins the tables', ({ view }) => view.point.id],
      ['vantage_point', 'string', 'Its name', ({ view }) => view.point.name],
      ['season', 'string', 'With its year', ({ name }) => name],
      ...MONTH,
      measure('hours', 'That count. 0 is not surveyed', ({ hours }) => hours),
      measure('km2', 'The ground in view, within the analysis area', ({ view }) => view.km2),
    ]),
  ];
}

interface Period {
  level: string;
  name: string;
  months: number[];
  transits: Transits | null;
  step?: Step | null;
}

function periodsOf({ years, mean }: Estimate): Period[] {
  return [
    ...years.flatMap((year) => [
      ...year.seasons.flatMap((season) => [
        ...season.byMonth.map((month) => ({ ...month, level: 'month', transits: month.step })),
        { ...season, level: 'season', transits: season.step },
      ]),
      { ...year, level: 'year' },
    ]),
    { ...mean, level: 'mean', name: 'Mean year' },
  ];
}

function estimateTables(results: Results): DataTable[] {
  const made = estimatesIn(results);
  if (made.length === 0) return [];
  type Made = (typeof made)[number];
  const which: Column<Made>[] = [
    ...SPECIES,
    ['scenario_id', 'string', 'Joins the tables', ({ estimate }) => estimate.scenario.id],
    ['scenario', 'string', 'Its name', ({ estimate }) => estimate.scenario.name],
  ];
  const avoided = ({ found: { bird }, estimate }: Made, transits?: Range | null): Range | null | undefined =>
    transits && bird.conduct && collisionsOf(estimate, transits, bird.conduct.avoidancePercent);
  function* periods() {
    for (const each of made) {
      const provisional = assumedViews(each.estimate).length > 0;
      yield periodsOf(each.estimate).map((period) => ({ ...each, ...period, provisional }));
    }
  }
  function* inputs() {
    for (const each of made)
      yield (workingOf(results, each.found, { ...each.estimate, years: [] })[0]?.rows ?? []).map(
        ({ cells }) => ({ ...each, cells }),
      );
  }
  type Row = Made & Period & { provisional: boolean };
  return [
    dataTable<Row>(
      'estimates',
      'One species, scenario and period. Levels overlap, so never sum across them. Low and high differ where the rotor reaches into an open-ended band',
      periods,
      [
        ...which,
        ['level', 'string', 'month, season, year, or mean (of the survey years)', ({ level }) => level],
        ['period', 'string', 'Its name', ({ name }) => name],
        ['months', 'string', 'Those that it covers', ({ months }) => formatMonths(months)],
        [
          'surveyed',
          'int',
          '0 if it was not surveyed. Its figures are then blank, not zero',
          ({ transits }) => Number(!!transits),
        ],
        measure('birds_per_km2', 'In flight. For a month or season', ({ step }) => step?.perKm2),
        ...ends<Row>('rotor_share', 'Of bird-seconds, at rotor height', ({ step }) => step?.rotorShare),
        ...ends<Row>('transits', 'Flights through the rotors', ({ transits }) => transits?.count),
        ...ends<Row>(
          'unavoided',
          'Collisions before avoidance. Until the species is confirmed, for flapping flight by day',
          ({ estimate, transits }) => transits && collisionsOf(estimate, transits.count, 0),
        ),
        measure(
          'avoidance_percent',
          'Blank until it is confirmed',
          ({ found }) => found.bird.conduct?.avoidancePercent,
        ),
        ...ends<Row>('collisions', 'The estimate, at that avoidance', (row) =>
          avoided(row, row.transits?.count),
        ),
        ...ends<Row>('interval', 'Its 95% interval, for sampling only. Blank with too few watches', (row) =>
          avoided(row, row.transits?.interval),
        ),
        [
          'provisional',
          'int',
          '1 if it takes all the ground of an arc to be visible',
          ({ provisional }) => Number(provisional),
        ],
      ],
    ),
    dataTable('model_inputs', 'One input of one estimate', inputs, [
      ...which,
      ['input', 'string', 'As named in the working', ({ cells }) => cells[0]],
      ['value', 'string', 'With its unit', ({ cells }) => cells[1]],
      ['source', 'string', 'Where it came from', ({ cells }) => cells[2]],
    ]),
  ];
}

/** The figures of the report, as numbers. */
export function resultTables({ results, checks }: Edition): DataTable[] {
  return [
    ...watchTables(results),
    ...transectTables(results),
    ...activityTables(results),
    ...estimateTables(results),
    dataTable('checks', 'One check that is still open', () => [checks], [
      ['check', 'string', 'Its kind', ({ title }) => title],
      [
        'detail',
        'string',
        'The survey and record. Blank where a public copy withholds them',
        ({ message }) => message,
      ],
    ]),
  ];
}
