import { transectsIn, watchesIn } from '../../analysis/effort';
import { formatDay } from '../../domain/time';
import { estimatesIn, stamped, stampsOf, type Edition } from '../pack/edition';
import { openChecks } from './checks';
import { listed, type Context, type Section } from './context';
import { effort } from './effort';
import { estimates, working } from './estimates';
import { atlasesOf } from './maps';
import { markup, type Markup } from './markup';
import { methods } from './methods';
import { noticesOf } from './notices';
import { accountedIn, routedIn, routeTables, speciesAccounts, speciesRecorded } from './species';
import { styleSheet } from './style';
import { datesOf, keyFigures, summary } from './summary';
import { surveyLog } from './surveyLog';
import { svgOf, type Plate } from './svg';
import { tableMarkup } from './table';
import { weather } from './weather';

function contextOf(edition: Edition, figures: Plate[]): Context {
  let tableCount = 0;
  return {
    ...edition,
    watches: watchesIn(edition.results.stints),
    transects: transectsIn(edition.results.stints),
    maps: atlasesOf(edition),
    table: (table) => (table.rows.length > 0 ? tableMarkup(table, `Table ${++tableCount}`) : markup``),
    figure: (figure, note) =>
      markup`<figure>${svgOf(figure)}<figcaption><b>Figure ${figures.push({ ...figure, note })}</b> ${figure.title}${note && markup`. <span>${note}</span>`}</figcaption></figure>\n`,
  };
}

/** Those that apply to the project: chapters by number, and appendices by letter. */
function sectionsOf(context: Context): (Section & { label: string })[] {
  const { results } = context;
  const surveyed = results.stints.length > 0;
  const chapters = [
    { title: 'Summary', write: summary },
    { title: 'Methods', write: methods },
    results.evidence.surveys.length > 0 && { title: 'Survey effort', write: effort },
    surveyed && { title: 'Weather', write: weather },
    surveyed && { title: 'Species recorded', write: speciesRecorded },
    accountedIn(results).length > 0 && { title: 'Species accounts', write: speciesAccounts },
    results.collisions.length > 0 && { title: 'Collision estimates', write: estimates, newPage: true },
    { title: 'Open checks', write: openChecks },
  ].filter((section) => !!section);
  const appendices = [
    estimatesIn(results).length > 0 && {
      title: 'The working of each estimate',
      write: working,
      newPage: true,
    },
    routedIn(context).length > 0 && { title: 'Passage by route and month', write: routeTables },
    results.evidence.surveys.length > 0 && { title: 'Survey log', write: surveyLog },
  ].filter((section) => !!section);
  return [
    ...chapters.map((section, index) => ({ ...section, label: String(index + 1) })),
    ...appendices.map((section, index) => ({ ...section, label: 'ABC'.charAt(index) })),
  ];
}

const SHORT_TITLE = 30;

function cover(context: Context, sections: ReturnType<typeof sectionsOf>): Markup {
  const { project, stints } = context.results;
  const observers = [...new Set(stints.map(({ survey }) => survey.observer))].filter(Boolean).sort();
  const facts = [
    ['Surveyed', datesOf(context)],
    ['Observers', listed(observers)],
    ['Report made', formatDay(context.made)],
  ];
  return markup`<header><p class="kind">Bird survey report</p><h1${project.name.length > SHORT_TITLE && markup` class="lengthy"`}>${project.name}</h1>
${project.site && markup`<p class="site">${project.site}</p>`}
<dl class="facts">${facts.map(([name, value]) => value && markup`<dt>${name}</dt><dd>${value}</dd>`)}</dl>
${stints.length > 0 && keyFigures(context)}
${noticesOf(context).map(({ title, text, urgent }) => markup`<p class="notice${urgent && ' urgent'}"><b>${title}.</b> ${text}</p>`)}
<nav aria-label="Contents">${sections.map(({ label, title }) => markup`<a href="#section-${label}"><span>${label}</span> ${title}</a>`)}</nav></header>`;
}

/** One page that needs nothing else, and prints on A4. Each figure is added to `figures` as it is numbered. */
export function* writeReport(edition: Edition, figures: Plate[]): Generator<string> {
  const context = contextOf(edition, figures);
  const [sections, { name }] = [sectionsOf(context), edition.results.project];
  yield markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${stamped(edition, name)}: bird survey report</title>
<style>${styleSheet(stampsOf(edition).join(' · '), name)}</style></head>
<body>${cover(context, sections)}<main>\n`.markup;
  for (const { label, title, newPage, write } of sections) {
    yield markup`<section id="section-${label}"${newPage && markup` class="page"`}><h2><span>${label}</span> ${title}</h2>\n`
      .markup;
    for (const piece of write(context)) yield piece.markup;
    yield '</section>\n';
  }
  yield '</main></body></html>\n';
}
