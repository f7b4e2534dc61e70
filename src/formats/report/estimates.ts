import type { Estimate, SpeciesEstimates } from '../../analysis/estimate';
import { chartedYears, monthlyCaption, monthlyChart } from '../../analysis/present/charts';
import {
  avoidanceTable,
  cautionsOf,
  headlineOf,
  LACKS,
  periodTable,
  UNCONFIRMED,
} from '../../analysis/present/estimate';
import { workingOf } from '../../analysis/present/working';
import { groupBy } from '../../domain/collections';
import { describeScenario } from '../../domain/modelInputs';
import { speciesName } from '../../domain/species/ref';
import { estimatesIn } from '../pack/edition';
import { about, listed, type Context } from './context';
import { markup, paragraphs, sideBySide, type Markup } from './markup';
import { speciesHeading } from './species';
import { PRINT } from './svg';
import { tableMarkup } from './table';

function estimateMarkup({ table, figure }: Context, found: SpeciesEstimates, estimate: Estimate): Markup {
  const { species, conduct } = found.bird;
  const name = `${speciesName(species)} (${estimate.scenario.name})`;
  const headline = headlineOf(found, estimate);
  const cautions = [...(conduct ? [] : [UNCONFIRMED]), ...cautionsOf(found, estimate)];

  const verdict = [
    headline &&
      markup`<p class="headline"><strong>${headline.figure}</strong> ${headline.meaning}<small>${headline.detail}</small></p>`,
    cautions.length > 0 && markup`<ul>${cautions.map((caution) => markup`<li>${caution}</li>`)}</ul>`,
    table(avoidanceTable(found, estimate)),
  ];
  const charts =
    conduct &&
    chartedYears(estimate).map((year) =>
      figure(
        about(name, monthlyChart(estimate, year, conduct.avoidancePercent, PRINT)),
        monthlyCaption(year),
      ),
    );
  const periods = table(periodTable(found, estimate));
  return markup`<article class="estimate small whole">${speciesHeading(species, estimate.scenario.name)}${sideBySide([verdict, charts], periods)}</article>`;
}

export function* estimates(context: Context): Generator<Markup> {
  const { results, table } = context;
  const { scenarios } = results.project;
  yield table({
    title: 'Turbine scenarios',
    columns: ['Scenario', 'Wind farm'],
    wordColumns: 2,
    rows: scenarios.map((scenario) => ({ cells: [scenario.name, describeScenario(scenario)] })),
  });

  const lacking = results.collisions.flatMap(({ bird, estimates: own }) =>
    [...new Set(own.filter((each) => typeof each === 'string'))].map((lack) => ({
      lack,
      name: speciesName(bird.species),
    })),
  );
  yield table({
    title: 'Estimates that could not be made',
    columns: ['Species', 'Why'],
    wordColumns: 2,
    rows: [...groupBy(lacking, ({ lack }) => lack)].map(([lack, some]) => ({
      cells: [listed(some.map(({ name }) => name)), LACKS[lack]],
    })),
    note: 'No estimate does not mean no risk.',
  });
  for (const { found, estimate } of estimatesIn(results)) yield estimateMarkup(context, found, estimate);
}

/** The bird-seconds at each vantage point would show in whose view the species lives. */
function withoutViews(estimate: Estimate): Estimate {
  const years = estimate.years.map((year) => ({
    ...year,
    seasons: year.seasons.map(({ step, ...season }) => ({
      ...season,
      step: step && { ...step, sample: step.sample && { ...step.sample, views: [] } },
    })),
  }));
  return { ...estimate, years };
}

export function* working({ results, withholds }: Context): Generator<Markup> {
  yield paragraphs('Every input with its source, and each step, with enough digits to work it again.');
  for (const { found, species, estimate } of estimatesIn(results)) {
    const hidden = withholds(species) && !found.bird.density;
    const tables = workingOf(results, found, hidden ? withoutViews(estimate) : estimate);
    yield markup`<article class="working small">${speciesHeading(species, estimate.scenario.name)}
${hidden && markup`<p class="withheld">The bird-seconds at each vantage point are withheld from this copy.</p>`}${tables.map((table) => tableMarkup(table))}</article>`;
  }
}
