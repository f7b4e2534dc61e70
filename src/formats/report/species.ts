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
import { markedRotor } from '../../analysis/results';
import { groupBy } from '../../domain/findings';
import { countOf } from '../../domain/numbers';
import { speciesName, type SpeciesRef } from '../../domain/species/ref';
import { about, listed, type Context } from './context';
import type { Records } from './maps';
import { markup, paragraphs, type Markup } from './markup';
import { PRINT } from './svg';

/** Beside those that were timed. The rest are in the tables. */
const MAX_OTHER_ACCOUNTS = 40;
/** A longer table of routes and months, once for each species, would bury the rest. */
const MAX_ROUTE_ROWS = 16;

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
    missing.length > 0 && `Watched for, and never recorded: ${listed(missing)}.`,
  );
  for (const each of speciesTables(activity)) yield table(each);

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
  byRoute: boolean,
): Markup {
  const { species, passages, rose } = activity;
  const name = speciesName(species);
  const large = records.flights.length > 0;
  const [atlas, note] = [large ? maps.large : maps.small, mapNote(records)];

  const rates = table(about(name, passageTable(activity)));
  const map =
    note &&
    atlas &&
    figure(atlas.records(`${name}: ${large ? 'flight lines' : 'point records'}`, records), note);
  const charts = [
    ...heightSamples(activity).map((sample) =>
      figure(about(name, heightChart(sample, markedRotor(results.project), PRINT)), sample.caption),
    ),
    rose.some(Boolean) && figure(about(name, roseChart(rose, PRINT)), roseCaption(activity)),
  ];
  const routes =
    byRoute &&
    !withholds(species) &&
    (passages.walked || passages.driven) &&
    table(about(name, routeTable(activity, results.stints)));
  return markup`<article><div class="whole">${speciesHeading(species)}${rates}
${withholds(species) && markup`<p class="withheld">Where it was seen is withheld from this copy.</p>`}
${large || !map ? markup`${map}<div class="pair">${charts}</div>` : markup`<div class="pair">${map}<div>${charts}</div></div>`}</div>${routes}</article>`;
}

/** Tallies alone give nothing to draw. */
export const hasAccount = ({ passages, records }: Activity): boolean => passages.tallied?.records !== records;

export function* speciesAccounts(context: Context): Generator<Markup> {
  const { activity, stints } = context.results;
  const timed = activity.filter(({ passages }) => passages.timed);
  const others = activity.filter((each) => !each.passages.timed && hasAccount(each));
  const byRoute = routeMonths(stints).length <= MAX_ROUTE_ROWS;
  yield paragraphs([
    'Heights and directions are those of flying birds, wherever they flew.',
    timed.length > 0 &&
      ' A flight is drawn as at rotor height if it spent any time in a band that the rotor reaches, and its arrow shows which way it went.',
    others.length > MAX_OTHER_ACCOUNTS &&
      ` Of the ${others.length} species recorded only at points, the ${MAX_OTHER_ACCOUNTS} most recorded have an account; the pack’s tables cover them all.`,
    !byRoute && ' Rates for each route and month are in the pack’s table transect_passage.',
  ]);

  const { points, flights } = mappable(context);
  const [pointsOf, flightsOf] = [
    groupBy(points, ({ speciesId }) => speciesId),
    groupBy(flights, ({ speciesId }) => speciesId),
  ];
  for (const each of [...timed, ...others.slice(0, MAX_OTHER_ACCOUNTS)])
    yield account(
      context,
      each,
      { points: pointsOf.get(each.id) ?? [], flights: flightsOf.get(each.id) ?? [] },
      byRoute,
    );
}
