import { formatRange, rotorSweep } from '../../domain/bands';
import { groupBy } from '../../domain/collections';
import type { BirdInputs } from '../../domain/modelInputs';
import { byName } from '../../domain/names';
import { countOf, sumOf } from '../../domain/numbers';
import { formatMonths } from '../../domain/seasons';
import { measureOf, type Measure } from '../../domain/species/measurements';
import {
  collisionsOf,
  seasonsOf,
  type Estimate,
  type SeasonEstimate,
  type SpeciesEstimates,
} from '../estimate';
import type { Sample } from '../density';
import { rotorOverlap } from '../heights';
import type { Range } from '../interval';
import type { Results } from '../results';
import type { Step, Transits } from '../transits';
import { formatEnds, NONE, significant, type Table } from './table';

type Line = [what: string, value: string, how: string];

/** Enough digits for a reader to redo each step. */
const exact = (value: number): string =>
  significant(value, 7)
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');
const exactEnds = (range: Range): string => formatEnds(range, exact);

function tableOf(title: string, columns: Line, lines: Line[]): Table {
  return { title, columns, wordColumns: 3, rows: lines.map((cells) => ({ cells })) };
}

const STEPS: Line = ['Step', 'Result', 'Working'];

export function describeArea({ area, project: { analysisArea }, evidence }: Results): string {
  if (!area || !analysisArea) return 'each whole viewshed';
  if ('bufferM' in analysisArea) return `within ${analysisArea.bufferM} m of a turbine`;
  return `within ${evidence.site.layers.find(({ id }) => id === analysisArea.layerId)?.name}`;
}

function inputLines(
  results: Results,
  { bird }: SpeciesEstimates,
  { scenario, latitudeDeg }: Estimate,
): Line[] {
  function measured(what: string, measure: Measure, unit: string): Line {
    const { value, source = '' } = measureOf(bird, measure) ?? {};
    return [what, `${value} ${unit}`, source];
  }
  const { conduct, upwindPercent } = bird;
  const [confirmed, given] = [conduct?.source ?? 'Not confirmed', `Scenario “${scenario.name}”`];
  return [
    measured('Length L', 'lengthM', 'm'),
    measured('Wingspan W', 'wingspanM', 'm'),
    measured('Flight speed v', 'speedMs', 'm/s'),
    ['Way of flying', conduct?.flightType ?? 'flapping', confirmed],
    ['Night activity n', `${conduct?.nightPercent ?? 0}%`, confirmed],
    ['Avoidance A', conduct ? `${conduct.avoidancePercent}%` : NONE, confirmed],
    [
      'Flights upwind u',
      `${upwindPercent}%`,
      upwindPercent === 50 ? 'As many upwind as downwind' : 'Typed in',
    ],
    ['Turbines T', String(scenario.turbineCount), given],
    ['Rotor radius R', `${scenario.rotorDiameterM / 2} m`, given],
    ['Rotor height', formatRange(rotorSweep(scenario)), given],
    ['Blades', `${scenario.bladeCount}, chord ${scenario.maxChordM} m, pitch ${scenario.pitchDeg}°`, given],
    ['Rotor speed', `${scenario.rotorRpm} rpm`, given],
    ['Operating time', `${scenario.operatingPercent}%`, given],
    [
      'Latitude',
      `${Math.abs(latitudeDeg).toFixed(3)}° ${latitudeDeg < 0 ? 'S' : 'N'}`,
      scenario.latitudeDeg === null ? 'The site' : given,
    ],
    ...(bird.density
      ? []
      : [['Ground counted', describeArea(results), 'The site’s analysis area'] satisfies Line]),
  ];
}

function strikeLines({ unit }: Estimate): Line[] {
  const how = 'Band (2012), summed over 20 steps along the blade';
  return [
    ['Struck, upwind', exact(unit.pUpwind), how],
    ['Struck, downwind', exact(unit.pDownwind), how],
    ['Struck, P', exact(unit.pSingleTransit), 'u × upwind + (1 − u) × downwind'],
  ];
}

function sampleLines(sample: Sample, { rotorShare }: Step, { scenario }: Estimate): Line[] {
  const sweep = rotorSweep(scenario);
  const overlaps = [...sample.bands]
    .sort((a, b) => a.minM - b.minM)
    .map((band) => {
      const overlap = rotorOverlap(band, sweep);
      return `${exact(band.amount)} at ${formatRange(band)} × ${overlap === null ? '0 to 1' : exact(overlap)}`;
    });
  const views = [...sample.views].sort((a, b) => byName(a.view.point, b.view.point));
  return [
    ...views.map(({ view, seconds, watchCount, sightings }): Line => [
      view.point.name,
      `${exact(sumOf(sightings, ({ total }) => total))} bird-seconds`,
      `${countOf(watchCount, 'watch', 'watches')}, ${exact(seconds / 3600)} h, ${exact(view.km2)} km² in view`,
    ]),
    [
      'Density D',
      `${exact(sample.perKm2)} per km²`,
      `${exact(sample.total)} bird-seconds ÷ ${exact(sample.km2Seconds)}, the sum of seconds × km²`,
    ],
    [
      'Share at rotor height Q',
      rotorShare ? exactEnds(rotorShare) : NONE,
      overlaps.length > 0
        ? `(${overlaps.join(' + ')}) ÷ ${exact(sumOf(sample.bands, ({ amount }) => amount))}`
        : 'No height was recorded',
    ],
  ];
}

function collisionLines({ conduct }: BirdInputs, estimate: Estimate, transits: Transits): Line[] {
  const lines: Line[] = [
    [
      'Collisions before avoidance',
      exactEnds(collisionsOf(estimate, transits.count, 0)),
      `Transits × P × ${estimate.scenario.operatingPercent}% operating`,
    ],
  ];
  if (!conduct) return lines;
  const avoided = (range: Range): string =>
    exactEnds(collisionsOf(estimate, range, conduct.avoidancePercent));
  lines.push(['Estimated collisions', avoided(transits.count), 'The line above × (1 − A)']);
  if (transits.interval)
    lines.push([
      '95% interval',
      avoided(transits.interval),
      `÷ and × exp(t √variance ÷ estimate), from the spread between watches; ${transits.hitCount} had it at rotor height`,
    ]);
  return lines;
}

function seasonLines(
  { bird }: SpeciesEstimates,
  estimate: Estimate,
  { months }: SeasonEstimate,
  step: Step,
): Line[] {
  const { unit } = estimate;
  const [day = 0, night = 0] = [unit.dayHours, unit.nightHours].map((hours) =>
    sumOf(months, (month) => hours[month % 12] ?? 0),
  );
  const { conduct, density } = bird;
  const typed: Line[] = [
    ['Density D', `${exact(step.perKm2)} per km²`, `Typed in: ${density?.source}`],
    ['Share at rotor height Q', exactEnds(step.rotorShare ?? [0, 0]), `Typed in: ${density?.source}`],
  ];
  return [
    ...(step.sample ? sampleLines(step.sample, step, estimate) : typed),
    [
      'Hours active H',
      exact(day + (night * (conduct?.nightPercent ?? 0)) / 100),
      `${exact(day)} of day + n × ${exact(night)} of night (Forsythe and others 1995)`,
    ],
    ['Transits', exactEnds(step.count), 'v × D ÷ 10⁶ ÷ 2R × T π R² × 3,600 H × Q'],
    ...collisionLines(bird, estimate, step),
  ];
}

/** From the seasons to the headline. One season alone is the headline already. */
function totalTables({ bird }: SpeciesEstimates, estimate: Estimate): Table[] {
  const { transits } = estimate.mean;
  const surveyed = seasonsOf(estimate).flatMap(({ seasonId, step }) => (step ? { seasonId, step } : []));
  if (!transits || surveyed.length < 2) return [];
  const sumAt = (end: 0 | 1): string =>
    [...groupBy(surveyed, ({ seasonId }) => seasonId).values()]
      .map((years) => {
        const sum = years.map(({ step }) => exact(step.count[end])).join(' + ');
        return years.length > 1 ? `(${sum}) ÷ ${years.length}` : sum;
      })
      .join(' + ');
  return [
    tableOf('The seasons together', STEPS, [
      ['Transits', exactEnds(transits.count), [...new Set([sumAt(0), sumAt(1)])].join(' to ')],
      ...collisionLines(bird, estimate, transits),
    ]),
  ];
}

/** Every input with its source, then each step. Each table has three columns: what, its value, and from where. */
export function workingOf(results: Results, species: SpeciesEstimates, estimate: Estimate): Table[] {
  return [
    tableOf('Inputs', ['Input', 'Value', 'Source'], inputLines(results, species, estimate)),
    tableOf('One flight through the rotor', STEPS, strikeLines(estimate)),
    ...seasonsOf(estimate).flatMap((season) =>
      season.step
        ? tableOf(
            `${season.name}, ${formatMonths(season.months)}`,
            STEPS,
            seasonLines(species, estimate, season, season.step),
          )
        : [],
    ),
    ...totalTables(species, estimate),
  ];
}
