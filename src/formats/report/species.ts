import type { Activity } from '../../analysis/activity';
import { routeMonths } from '../../analysis/effort';
import {
  heightSamples,
  neverSeen,
  passageTable,
  roseCaption,
  routeTable,
  speciesTables,
} from '../../analysis/present/activity';
import { heightChart, roseChart } from '../../analysis/present/charts';
import { NONE, type Table } from '../../analysis/present/table';
import { markedRotor, type Results } from '../../analysis/results';
import { groupBy } from '../../domain/collections';
import { countOf, groupDigits, sumOf } from '../../domain/numbers';
import { speciesName, type SpeciesRef } from '../../domain/species/ref';
import { about, listed, type Context } from './context';
import type { Records } from './maps';
import { markup, paragraphs, sideBySide, type Markup } from './markup';
import { PRINT } from './svg';

/** Beside those that were timed. The rest are in the tables. */
const MAX_OTHER_ACCOUNTS = 40;
const MAX_ROUTE_MONTHS = 40;

export function speciesHeading(species: SpeciesRef, aside?: string): Markup {
  return markup`<h3 class="species">${speciesName(species)}${species.commonName && markup` <i>${species.scientificName}</i>`}${aside && markup` <span>${aside}</span>`}</h3>`;
}

function mappable({ results: { stints } }: Context): Records {
  return {
    points: stints.flatMap(({ points }) => points),
    flights: stints.flatMap(({ flights }) =>
      flights.flatMap(({ flight }) => (flight.line.length > 1 ? flight : [])),
    ),
  };
}

function mapNote({ points, flights }: Records): string {
  const counts = [
    flights.length > 0 && countOf(flights.length, 'flight line'),
    points.length > 0 && countOf(points.length, 'point record'),
  ];
  return counts.filter(Boolean).join(' and ');
}

function speciesList(activities: readonly Activity[]): Table {
  const totals = (some: readonly Activity[]): string[] =>
    (['records', 'birds'] as const).map((what) => groupDigits(sumOf(some, (each) => each[what])));
  return {
    title: 'Species list, by all methods',
    columns: ['Species', 'Scientific name', 'Records', 'Birds'],
    wordColumns: 2,
    rows: [
      ...activities.map((each) => ({
        cells: [speciesName(each.species), each.species.scientificName || NONE, ...totals([each])],
      })),
      { strong: true, cells: ['All species', '', ...totals(activities)] },
    ],
  };
}

export function* speciesRecorded(context: Context): Generator<Markup> {
  const {
    results: { activity, stints },
    copy,
    maps,
    table,
    figure,
  } = context;
  const missing = neverSeen(stints, activity);
  yield paragraphs(
    activity.length > 0
      ? 'A record is one bird or flock. The same bird may be recorded more than once, so these are not counts of a population.'
      : 'No birds were recorded.',
    activity.length > MAX_OTHER_ACCOUNTS &&
      `The next section has an account of each species that was timed, and of up to ${MAX_OTHER_ACCOUNTS} others, the most recorded first.`,
    missing.length > 0 && `Watched for, and never recorded: ${listed(missing)}.`,
  );
  if (activity.length > 0) yield markup`<div class="checklist">${table(speciesList(activity))}</div>`;
  yield markup`<div class="pair small">${speciesTables(activity).map(table)}</div>`;

  const { points, flights } = mappable(context);
  const overviews: [string, Records][] = [
    ['All flight lines', { points: [], flights }],
    ['All point records', { points, flights: [] }],
  ];
  for (const [title, records] of overviews) {
    const note = mapNote(records);
    if (note && maps.large)
      yield figure(
        maps.large.records(title, records),
        copy === 'public' ? `${note}, without those withheld` : note,
      );
  }
}

function account(
  { results, withholds, maps, table, figure }: Context,
  activity: Activity,
  records: Records,
): Markup {
  const { species, rose } = activity;
  const name = speciesName(species);
  const large = records.flights.length > 0;
  const [atlas, note] = [large ? maps.large : maps.small, mapNote(records)];

  const rates = table(about(name, passageTable(activity)));
  const map = note && atlas && figure(atlas.records(`${name}: where it was recorded`, records), note);
  const heights = heightSamples(activity).map((sample) =>
    figure(about(name, heightChart(sample, markedRotor(results.project), PRINT)), sample.caption),
  );
  const directions = rose.some(Boolean) && figure(about(name, roseChart(rose, PRINT)), roseCaption(activity));
  const withheld =
    withholds(species) && markup`<p class="withheld">Where it was seen is withheld from this copy.</p>`;
  const pictures =
    map && !large ? sideBySide(map, [heights, directions]) : [map, sideBySide(heights, directions)];
  return markup`<article class="small whole">${speciesHeading(species)}${rates}${withheld}${pictures}</article>`;
}

/** Tallies alone give nothing to draw. */
export function accountedIn({ activity }: Results): Activity[] {
  const others = activity.filter(
    ({ passages, records }) => !passages.timed && passages.tallied?.records !== records,
  );
  return [...activity.filter(({ passages }) => passages.timed), ...others.slice(0, MAX_OTHER_ACCOUNTS)];
}

export function* speciesAccounts(context: Context): Generator<Markup> {
  const { points, flights } = mappable(context);
  const [pointsOf, flightsOf] = [
    groupBy(points, ({ speciesId }) => speciesId),
    groupBy(flights, ({ speciesId }) => speciesId),
  ];
  for (const each of accountedIn(context.results))
    yield account(context, each, {
      points: pointsOf.get(each.id) ?? [],
      flights: flightsOf.get(each.id) ?? [],
    });
}

/** Those with a table by route and month. None, if such a table would run over a page. */
export function routedIn({ results, withholds }: Context): Activity[] {
  if (routeMonths(results.stints).length > MAX_ROUTE_MONTHS) return [];
  return accountedIn(results).filter(
    ({ species, passages }) => (passages.walked || passages.driven) && !withholds(species),
  );
}

export function* routeTables(context: Context): Generator<Markup> {
  yield markup`<div class="pair small">`;
  for (const each of routedIn(context))
    yield markup`<div class="whole">${context.table(about(speciesName(each.species), routeTable(each, context.results.stints)))}</div>`;
  yield markup`</div>`;
}
