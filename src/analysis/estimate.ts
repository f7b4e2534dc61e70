import { rotorSweep } from '../domain/bands';
import { birdInputsOf, type BirdInputs, type Scenario } from '../domain/modelInputs';
import { sumOf } from '../domain/numbers';
import type { Project } from '../domain/project';
import { monthsOf, type Season } from '../domain/seasons';
import { measurementsOf, type Measurements } from '../domain/species/measurements';
import { speciesId, speciesName } from '../domain/species/ref';
import { MONTHS } from '../domain/time';
import { nameOfMonth } from './calendar';
import { estimateCollisions, type Collisions } from './collision';
import type { Exposure } from './density';
import type { Range } from './interval';
import type { Ledger } from './ledger';
import { stepOf, typedStep, yearOf, type Step, type Transits } from './transits';

/** Months are twelve times the year, plus the month from 0; those of a typed density have no year. */
interface PeriodEstimate {
  name: string;
  months: number[];
  /** Null is not surveyed. */
  step: Step | null;
}

export interface SeasonEstimate extends PeriodEstimate {
  seasonId: string;
  byMonth: PeriodEstimate[];
}

interface Total {
  /** The months that it covers, from 0 for January. */
  months: number[];
  transits: Transits | null;
}

/** One species and one scenario. */
export interface Estimate {
  scenario: Scenario;
  latitudeDeg: number;
  /** The model's results for one bird per km², all at rotor height, with no avoidance. */
  unit: Collisions;
  years: (Total & { name: string; seasons: SeasonEstimate[] })[];
  mean: Total;
}

/** What must be given before there can be an estimate. */
export type Lack = 'scenario' | 'watchedSince' | 'measurements' | 'rotorShare' | 'latitude';

export interface SpeciesEstimates {
  id: string;
  bird: BirdInputs;
  /** Undefined for a species that has only a typed density. */
  exposure: Exposure | undefined;
  /** One for each scenario. */
  estimates: (Estimate | Lack)[];
}

export function collisionsOf(
  { unit, scenario }: Estimate,
  [low, high]: Range,
  avoidancePercent: number,
): Range {
  const perTransit = unit.pSingleTransit * (scenario.operatingPercent / 100) * (1 - avoidancePercent / 100);
  return [low * perTransit, high * perTransit];
}

const everyMonth = (value: number): number[] => MONTHS.map(() => value);

/** Until the user confirms otherwise: flapping, by day only. No headline figure rests on that. */
function runModel(bird: BirdInputs, size: Measurements, scenario: Scenario, latitudeDeg: number): Collisions {
  return estimateCollisions({
    bodyLengthM: size.lengthM,
    wingspanM: size.wingspanM,
    flightSpeedMs: size.speedMs,
    flightType: bird.conduct?.flightType ?? 'flapping',
    nocturnalActivity: (bird.conduct?.nightPercent ?? 0) / 100,
    propUpwind: bird.upwindPercent / 100,
    avoidanceRate: 0,
    propAtRotorHeight: 1,
    densityPerKm2: everyMonth(1),
    rotorRadiusM: scenario.rotorDiameterM / 2,
    rotorRpm: scenario.rotorRpm,
    maxChordM: scenario.maxChordM,
    pitchDeg: scenario.pitchDeg,
    nBlades: scenario.bladeCount,
    nTurbines: scenario.turbineCount,
    propOperational: everyMonth(scenario.operatingPercent / 100),
    latitudeDeg,
  });
}

function totalOf(seasons: SeasonEstimate[]): Total {
  const covered = seasons.flatMap(({ months, step }) => (step ? months.map((month) => month % 12) : []));
  return { months: [...new Set(covered)], transits: yearOf(seasons) };
}

interface Setting {
  seasons: readonly Season[];
  siteLatitudeDeg: number | null;
}

function estimateOf(
  bird: BirdInputs,
  exposure: Exposure | undefined,
  scenario: Scenario,
  setting: Setting,
): Estimate | Lack {
  const { density } = bird;
  const [size, latitudeDeg] = [measurementsOf(bird), scenario.latitudeDeg ?? setting.siteLatitudeDeg];
  const typedPercent = density?.rotorPercent[scenario.id];
  if (!density && exposure?.offListCount && bird.watchedSince === null) return 'watchedSince';
  if (!size) return 'measurements';
  if (density && typedPercent === undefined) return 'rotorShare';
  if (latitudeDeg === null) return 'latitude';

  const unit = runModel(bird, size, scenario, latitudeDeg);
  const sweep = rotorSweep(scenario);
  const perDensity = (months: number[]): number =>
    sumOf(months, (month) => unit.rotorTransits[month % 12] ?? 0);

  function typedSeason(season: Season): SeasonEstimate {
    const perKm2 = density?.perKm2[season.id];
    const period = (name: string, months: number[]): PeriodEstimate => ({
      name,
      months,
      step: perKm2 === undefined ? null : typedStep(perKm2, (typedPercent ?? 0) / 100, perDensity(months)),
    });
    const months = monthsOf(season, setting.seasons);
    return {
      ...period(season.name, months),
      seasonId: season.id,
      byMonth: months.map((month) => period(MONTHS[month] ?? '', [month])),
    };
  }

  const sampled = density
    ? [{ name: 'Year', seasons: setting.seasons.map(typedSeason) }]
    : (exposure?.years ?? []).map((year) => ({
        name: `Year ${year.name}`,
        seasons: year.seasons.map(({ season, name, months, sample, byMonth }) => ({
          name,
          months,
          seasonId: season.id,
          step: sample && stepOf(sample, sweep, perDensity(months)),
          byMonth: months.map((month, index) => {
            const own = byMonth[index];
            return {
              name: nameOfMonth(month),
              months: [month],
              step: own ? stepOf(own, sweep, perDensity([month])) : null,
            };
          }),
        })),
      }));
  return {
    scenario,
    latitudeDeg,
    unit,
    years: sampled.map((year) => ({ ...year, ...totalOf(year.seasons) })),
    mean: totalOf(sampled.flatMap(({ seasons }) => seasons)),
  };
}

/** Of the turbines, or failing those of the vantage points or the records. */
export function siteLatitudeDeg({ evidence: { site, points } }: Ledger): number | null {
  const places = [site.turbines, site.vantagePoints, points].find(({ length }) => length > 0);
  return places ? sumOf<{ lat: number }>(places, ({ lat }) => lat) / places.length : null;
}

/** Each species that was timed or has a typed density, those with most flights first. */
export function estimatesOf(
  ledger: Ledger,
  exposures: ReadonlyMap<string, Exposure>,
  { birds, scenarios, seasons }: Pick<Project, 'birds' | 'scenarios' | 'seasons'>,
): SpeciesEstimates[] {
  const setting = { seasons, siteLatitudeDeg: siteLatitudeDeg(ledger) };
  const timed = [...ledger.species].flatMap(([id, species]) =>
    exposures.has(id) ? [birdInputsOf(birds, species)] : [],
  );
  const typed = birds.filter(({ species, density }) => density && !exposures.has(speciesId(species)));
  return [...timed, ...typed]
    .map((bird): SpeciesEstimates => {
      const id = speciesId(bird.species);
      const exposure = exposures.get(id);
      const estimates = scenarios.map((scenario) => estimateOf(bird, exposure, scenario, setting));
      return { id, bird, exposure, estimates: estimates.length > 0 ? estimates : ['scenario'] };
    })
    .sort(
      (a, b) =>
        (b.exposure?.flightCount ?? 0) - (a.exposure?.flightCount ?? 0) ||
        (speciesName(a.bird.species) < speciesName(b.bird.species) ? -1 : 1),
    );
}

export const seasonsOf = ({ years }: Estimate): SeasonEstimate[] => years.flatMap(({ seasons }) => seasons);
