import { effortOf, transectsIn } from '../../analysis/effort';
import { effortCells, leftOutTable, watchedSeasons } from '../../analysis/present/effort';
import { assumedViews, scenarioTable } from '../../analysis/present/estimate';
import { formatHours, NONE, type Table } from '../../analysis/present/table';
import { groupBy } from '../../domain/collections';
import { countOf, groupDigits, sumOf } from '../../domain/numbers';
import { speciesName } from '../../domain/species/ref';
import { TRAVEL_MODES } from '../../domain/survey';
import { dateText } from '../../domain/typedTime';
import { estimatesIn } from '../pack/edition';
import { listed, type Context } from './context';
import { markup, paragraphs, type Markup } from './markup';

const MOST_NAMED = 3;

/** `3 Apr 2027 to 28 Mar 2028`. Empty if no survey counts. */
export function datesOf({ results: { stints } }: Context): string {
  const ends = [...stints.slice(0, 1), ...stints.slice(-1)];
  return [...new Set(ends.map(({ date }) => dateText(date)))].join(' to ');
}

/** The figures on the cover. */
export function keyFigures({ results: { stints, activity }, watches, transects }: Context): Markup {
  const [transectHours, km] = effortCells(transects);
  const figures = [
    ['Surveys', groupDigits(effortOf(stints).surveyCount)],
    watches.length > 0 && ['Hours watched', formatHours(effortOf(watches).hours)],
    transects.length > 0 && (km === NONE ? ['Hours of transect', transectHours] : ['km of transect', km]),
    ['Species', groupDigits(activity.length)],
    ['Records', groupDigits(sumOf(activity, ({ records }) => records))],
  ];
  return markup`<dl class="key">${figures.map((figure) => figure && markup`<div><dt>${figure[0]}</dt><dd>${figure[1]}</dd></div>`)}</dl>`;
}

function effortSentence(context: Context): string {
  const { watches, transects } = context;
  const watched = effortOf(watches);
  const parts = TRAVEL_MODES.flatMap((travel) => {
    const some = transectsIn(transects, travel);
    const [hours, km] = effortCells(some);
    return some.length > 0
      ? `${countOf(effortOf(some).surveyCount, `${travel} transect`)} (${hours} h${km === NONE ? '' : `, ${km} km`})`
      : [];
  });
  if (watches.length > 0) {
    const points = countOf(new Set(watches.map(({ view }) => view)).size, 'vantage point');
    parts.unshift(
      `${countOf(watched.surveyCount, 'watch', 'watches')} from ${points} (${formatHours(watched.hours)} h)`,
    );
  }
  return parts.length > 0
    ? `This report covers the surveys of ${datesOf(context)}: ${listed(parts)}.`
    : 'No survey counts towards the results: one counts once it is finished, unless it is excluded.';
}

function targetSentence({ results }: Context): string {
  const {
    views,
    project: { targetHours },
  } = results;
  const missed = watchedSeasons(results).flatMap(({ name, hours }) => {
    const points = views.filter((_, index) => (hours[index] ?? 0) < targetHours);
    const where =
      points.length > MOST_NAMED
        ? `${points.length} of the ${views.length}`
        : listed(points.map(({ point }) => point.name));
    return points.length > 0 ? { name, where } : [];
  });
  const short = [...groupBy(missed, ({ where }) => where)].map(
    ([where, seasons]) => `at ${where} in ${listed(seasons.map(({ name }) => name))}`,
  );
  return `The target of ${targetHours} h a season at each vantage point was ${short.length > 0 ? `not reached ${short.join('; ')}` : 'met'}.`;
}

function estimateNote({ results }: Context, { note }: Table): string {
  const made = estimatesIn(results);
  return [
    'These are a model’s estimates, and depend heavily on the avoidance rate. Read them with the intervals and cautions under “Collision estimates”.',
    made.some(({ estimate }) => assumedViews(estimate).length > 0) &&
      'They are provisional, because the ground hidden from a vantage point has not been measured.',
    made.some(({ estimate }) => estimate.mean.transits?.count[1] === 0) &&
      'A zero does not show that there is no risk.',
    made.some(({ found }) => !found.bird.conduct) && 'An unconfirmed species has no avoidance rate yet.',
    note,
  ]
    .filter(Boolean)
    .join(' ');
}

export function* summary(context: Context): Generator<Markup> {
  const { results, checks, maps, table, figure } = context;
  const { activity, stints } = results;
  const most = activity
    .slice(0, MOST_NAMED)
    .map(({ species, records }) => `${speciesName(species)} (${groupDigits(records)})`);
  const records = countOf(
    sumOf(activity, (each) => each.records),
    'record',
  );
  const found =
    activity.length > 0
      ? `They gave ${records} of ${countOf(activity.length, 'species', 'species')}${activity.length > MOST_NAMED ? ', most often' : ':'} ${listed(most)}.`
      : 'No birds were recorded.';
  yield paragraphs([effortSentence(context), stints.length > 0 && ` ${found}`]);

  const scenarios = scenarioTable(results);
  yield table({ ...scenarios, note: estimateNote(context, scenarios) });

  const leftOut = leftOutTable(results).rows.length;
  yield paragraphs([
    context.watches.length > 0 && `${targetSentence(context)} `,
    leftOut > 0 &&
      `The analysis leaves out ${countOf(leftOut, 'survey or part of one', 'surveys or parts of surveys')}, as listed under “Survey effort”. `,
    checks.length > 0
      ? `The data has ${countOf(checks.length, 'open check')}.`
      : 'The data has no open check.',
  ]);
  if (maps.large) yield figure(maps.large.site());
}
