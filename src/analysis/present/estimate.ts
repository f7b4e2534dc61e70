import { formatRange, rotorSweep } from '../../domain/bands';
import { countOf } from '../../domain/numbers';
import { formatMonths } from '../../domain/seasons';
import { speciesName } from '../../domain/species/ref';
import { isAssumed } from '../../domain/vantagePoint';
import { collisionsOf, seasonsOf, type Estimate, type Lack, type SpeciesEstimates } from '../estimate';
import { addToBand, rotorOverlap, type BandAmount } from '../heights';
import { MIN_HITS } from '../interval';
import type { Results } from '../results';
import type { Transits } from '../transits';
import { formatEnds, NONE, NOT_SURVEYED, type Table } from './table';

const AVOIDANCE_PERCENTS = [95, 98, 99, 99.5, 99.8];

export const LACKS: Record<Lack, string> = {
  scenario: 'Needs a turbine scenario.',
  watchedSince: 'It was timed off the target list. Say since when it has been watched for.',
  measurements: 'Needs its length, wingspan and flight speed.',
  rotorShare: 'Needs its share at rotor height for this scenario.',
  latitude: 'Needs the site’s latitude: place a turbine, or give it in the scenario.',
};

export const UNCONFIRMED =
  'No headline figure until its avoidance rate, night activity and way of flying are confirmed. These assume flapping flight, by day only.';

/** `Apr – Aug`, `a year, mean of 2 survey years` */
export function coverageOf({ mean, years }: Estimate): string {
  const count = years.filter(({ transits }) => transits).length;
  return `${mean.months.length === 12 ? 'a year' : `in ${formatMonths(mean.months)}`}${count > 1 ? `, mean of ${count} survey years` : ''}`;
}

export interface Headline {
  figure: string;
  /** `estimated collisions in Apr – Aug` */
  meaning: string;
  /** `95% interval 0.12 – 0.33 · avoidance 99%` */
  detail: string;
}

/** Null until the user has confirmed the species' conduct, and where it was not surveyed. */
export function headlineOf({ bird }: SpeciesEstimates, estimate: Estimate): Headline | null {
  const { transits } = estimate.mean;
  if (!bird.conduct || !transits) return null;
  const { avoidancePercent } = bird.conduct;
  const noInterval = bird.density
    ? 'Typed density, so no interval'
    : `Too few watches for an interval (${transits.hitCount} of ${MIN_HITS})`;
  const interval =
    transits.interval &&
    `95% interval ${formatEnds(collisionsOf(estimate, transits.interval, avoidancePercent))}`;
  return {
    figure: formatEnds(collisionsOf(estimate, transits.count, avoidancePercent)),
    meaning: `estimated collisions ${coverageOf(estimate)}`,
    detail: `${interval ?? noInterval} · avoidance ${avoidancePercent}%`,
  };
}

/** The usual rates, with the user's own among them. */
export function avoidanceRow(
  { bird }: SpeciesEstimates,
  estimate: Estimate,
): { rate: string; figure: string; own: boolean }[] {
  const own = bird.conduct?.avoidancePercent;
  const { transits } = estimate.mean;
  return [...new Set([...AVOIDANCE_PERCENTS, ...(own === undefined ? [] : [own])])]
    .sort((a, b) => a - b)
    .map((percent) => ({
      rate: `${percent}%`,
      figure: transits ? formatEnds(collisionsOf(estimate, transits.count, percent)) : NOT_SURVEYED,
      own: percent === own,
    }));
}

export function avoidanceTable(species: SpeciesEstimates, estimate: Estimate): Table {
  const row = avoidanceRow(species, estimate);
  return {
    title: `Estimated collisions ${coverageOf(estimate)}, by avoidance rate`,
    columns: row.map(({ rate, own }) => (own ? `${rate} ✓` : rate)),
    wordColumns: 0,
    rows: [{ cells: row.map(({ figure }) => figure) }],
  };
}

export function periodTable({ bird }: SpeciesEstimates, estimate: Estimate): Table {
  const avoidance = bird.conduct?.avoidancePercent ?? 0;
  const row = (name: string, transits: Transits | null, strong?: boolean): Table['rows'][number] => ({
    strong,
    cells: transits
      ? [
          name,
          formatEnds(transits.count),
          formatEnds(collisionsOf(estimate, transits.count, avoidance)),
          transits.interval
            ? formatEnds(collisionsOf(estimate, transits.interval, avoidance))
            : bird.density
              ? NONE
              : 'too few',
        ]
      : [name, '', NOT_SURVEYED, ''],
  });
  const partly = (months: number[]): string =>
    months.length % 12 === 0 ? '' : ` (${formatMonths(months)} only)`;
  const { years, mean } = estimate;
  return {
    title: `By month, season and year, ${bird.conduct ? `at ${avoidance}% avoidance` : 'before any avoidance'}`,
    columns: ['Period', 'Transits', 'Collisions', '95% interval'],
    rows: [
      ...years.flatMap((year) => [
        ...year.seasons.flatMap(({ name, step, byMonth }) => [
          ...(step ? byMonth : []).map((month) => row(month.name, month.step)),
          row(name, step, true),
        ]),
        row(year.name + partly(year.months), year.transits, true),
      ]),
      ...(years.length > 1 ? [row(`Mean year${partly(mean.months)}`, mean.transits, true)] : []),
    ],
    note: bird.density
      ? undefined
      : `A season pools its watches over all its months, so it is not the sum of the rows above it.${years.length > 1 ? ' The mean year adds up the seasons, each as the mean of the years that surveyed it.' : ''} An interval needs ${MIN_HITS} watches that had the species at rotor height, and covers sampling only.`,
  };
}

/** Two figures in a cell would otherwise be taken for the 95% interval. */
function rangeNote(estimates: readonly (Estimate | Lack)[]): string | undefined {
  const counts = estimates.map((each) => (typeof each === 'string' ? null : each.mean.transits?.count));
  return counts.some((count) => count && count[0] < count[1])
    ? 'A range is not an interval: it runs from none to all of the flight time that may have been at rotor height.'
    : undefined;
}

/** Scenarios side by side. */
export function scenarioTable({ project, collisions }: Pick<Results, 'project' | 'collisions'>): Table {
  const cellOf = (species: SpeciesEstimates, estimate: Estimate | Lack): string =>
    typeof estimate === 'string'
      ? 'needs input'
      : (headlineOf(species, estimate)?.figure ?? (estimate.mean.transits ? 'unconfirmed' : NOT_SURVEYED));
  function basisOf({ bird, estimates }: SpeciesEstimates): string {
    const { months = [] } = estimates.find((estimate) => typeof estimate !== 'string')?.mean ?? {};
    const parts = [
      bird.conduct && `${bird.conduct.avoidancePercent}%`,
      months.length % 12 > 0 && `${formatMonths(months)} only`,
    ].filter(Boolean);
    return parts.length > 0 ? ` (${parts.join(', ')})` : '';
  }
  return {
    title: 'Estimated collisions a year',
    columns: ['Species (avoidance)', ...project.scenarios.map(({ name }) => name)],
    rows: (project.scenarios.length > 0 ? collisions : []).map((species) => ({
      cells: [
        speciesName(species.bird.species) + basisOf(species),
        ...species.estimates.map((estimate) => cellOf(species, estimate)),
      ],
    })),
    note: rangeNote(collisions.flatMap(({ estimates }) => estimates)),
  };
}

/** The bird-seconds that an estimate rests on. */
export function countedBands(estimate: Estimate): BandAmount[] {
  const bands: BandAmount[] = [];
  for (const { minM, maxM, amount } of seasonsOf(estimate).flatMap(({ step }) => step?.sample?.bands ?? []))
    addToBand(bands, minM, maxM, amount);
  return bands.sort((a, b) => a.minM - b.minM);
}

/** The vantage points whose arc is taken to hide no ground. While there is one, the estimate is provisional. */
export function assumedViews(estimate: Estimate): string[] {
  const points = seasonsOf(estimate).flatMap(
    ({ step }) => step?.sample?.views.map(({ view }) => view.point) ?? [],
  );
  return [...new Set(points)].filter(({ viewshed }) => isAssumed(viewshed)).map(({ name }) => name);
}

/** What a reader should know before relying on it. */
export function cautionsOf({ bird, exposure }: SpeciesEstimates, estimate: Estimate): string[] {
  if (bird.density || !exposure) return [];
  const sweep = rotorSweep(estimate.scenario);
  const bandsWhere = (test: (overlap: number | null) => boolean): string =>
    countedBands(estimate)
      .filter((band) => test(rotorOverlap(band, sweep)))
      .map(formatRange)
      .join(', ');
  const [arcs, cut, open] = [
    assumedViews(estimate).join(', '),
    bandsWhere((overlap) => !!overlap && overlap < 1),
    bandsWhere((overlap) => overlap === null),
  ];
  const samples = seasonsOf(estimate).flatMap(({ step }) => step?.sample ?? []);
  const gaps = seasonsOf(estimate).flatMap(({ name, step, byMonth }) => {
    const missed = byMonth.flatMap((month) => (month.step ? [] : month.months));
    return step && missed.length > 0 ? `${formatMonths(missed)} (${name})` : [];
  });
  return [
    arcs &&
      `Provisional: all the ground in the arc of ${arcs} is taken to be visible, which understates density. Give the visible area or a viewshed.`,
    exposure.blindCount > 0 &&
      `${countOf(exposure.blindCount, 'vantage point sees', 'vantage points see')} none of the analysis area, so the hours and flights there are left out.`,
    gaps.length > 0 &&
      `Not surveyed, and given the density of the season’s other months: ${gaps.join('; ')}.`,
    estimate.mean.transits?.hitCount === 0 &&
      'None was seen at rotor height. That gives zero, but does not show that there is no risk.',
    open &&
      `The rotor reaches into the open-ended band ${open}, so the figure runs from none to all of that band.`,
    cut && `The rotor cuts ${cut}. Birds are taken to be spread evenly within a band, which they seldom are.`,
    samples.some(({ total, bands }) => bands.reduce((rest, { amount }) => rest - amount, total) > 0.01) &&
      'Seconds with no height are taken to be spread as the others are.',
    exposure.linelessCount > 0 && `${countOf(exposure.linelessCount, 'flight')} with no line counted whole.`,
    exposure.offListCount > 0 &&
      `${countOf(exposure.offListCount, 'flight')} from before it was watched for left out.`,
  ].filter((caution): caution is string => !!caution);
}

/** One species under each scenario. */
export function sideBySideTable(species: SpeciesEstimates): Table {
  const estimates = species.estimates.filter((estimate) => typeof estimate !== 'string');
  const rows = estimates.map((estimate) => avoidanceRow(species, estimate));
  return {
    title: 'Scenarios side by side',
    columns: ['Avoidance', ...estimates.map(({ scenario }) => scenario.name)],
    rows: (rows[0] ?? []).map(({ rate, own }, index) => ({
      strong: own,
      cells: [rate, ...rows.map((row) => row[index]?.figure ?? '')],
    })),
    note: rangeNote(estimates),
  };
}
