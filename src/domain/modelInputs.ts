import { countOf } from './numbers';
import { speciesId, speciesName, type SpeciesRef } from './species/ref';
import { dateText } from './typedTime';

/** A wind farm that might be built. It changes estimates, and never the field data. */
export interface Scenario {
  id: string;
  name: string;
  turbineCount: number;
  hubHeightM: number;
  rotorDiameterM: number;
  rotorRpm: number;
  maxChordM: number;
  pitchDeg: number;
  bladeCount: number;
  operatingPercent: number;
  /** Null takes the site's. */
  latitudeDeg: number | null;
}

export const FLIGHT_TYPES = ['flapping', 'gliding'] as const;

/** These can move a result tenfold, so the app ships none: the user confirms them, with a source. */
export interface Conduct {
  avoidancePercent: number;
  /** Of the activity by day. */
  nightPercent: number;
  flightType: (typeof FLIGHT_TYPES)[number];
  source: string;
}

/** Stands in place of what the watches found. */
interface TypedDensity {
  /** Flying birds, by season id. A season that is left out is not surveyed. */
  perKm2: Record<string, number>;
  /** The share at rotor height, by scenario id. */
  rotorPercent: Record<string, number>;
  source: string;
}

/** What the user has said of a species. */
export interface BirdInputs {
  species: SpeciesRef;
  /** Null takes the published figure, if the app has one. */
  lengthM: number | null;
  wingspanM: number | null;
  speedMs: number | null;
  sizeSource: string;
  upwindPercent: number;
  conduct: Conduct | null;
  /** Watches from this date on count for it, whatever their target list. The UTC milliseconds of its midnight. */
  watchedSince: number | null;
  density: TypedDensity | null;
}

export function describeScenario(scenario: Scenario): string {
  return [
    countOf(scenario.turbineCount, 'turbine'),
    `hub ${scenario.hubHeightM} m`,
    `rotor ${scenario.rotorDiameterM} m`,
    countOf(scenario.bladeCount, 'blade'),
    `${scenario.rotorRpm} rpm`,
    `chord ${scenario.maxChordM} m`,
    `pitch ${scenario.pitchDeg}°`,
    `${scenario.operatingPercent}% operating`,
    ...(scenario.latitudeDeg === null ? [] : [`latitude ${scenario.latitudeDeg}°`]),
  ]
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' · ');
}

export function describeBird(bird: BirdInputs): string {
  const { lengthM, wingspanM, speedMs, conduct, watchedSince, density } = bird;
  const given = [
    lengthM && `length ${lengthM} m`,
    wingspanM && `wingspan ${wingspanM} m`,
    speedMs && `${speedMs} m/s`,
    bird.sizeSource,
    `${bird.upwindPercent}% upwind`,
    conduct &&
      `avoidance ${conduct.avoidancePercent}%, night ${conduct.nightPercent}%, ${conduct.flightType}, ${conduct.source}`,
    watchedSince && `watched for since ${dateText(watchedSince)}`,
    density &&
      `${Object.values(density.perKm2).join(' / ')} per km², ${Object.values(density.rotorPercent).join(' / ')}% at rotor height, ${density.source}`,
  ];
  return `${speciesName(bird.species)} (${given.filter(Boolean).join(' · ')})`;
}

const UNSAID = {
  lengthM: null,
  wingspanM: null,
  speedMs: null,
  sizeSource: '',
  upwindPercent: 50,
  conduct: null,
  watchedSince: null,
  density: null,
};

export function birdInputsOf(birds: readonly BirdInputs[], species: SpeciesRef): BirdInputs {
  const id = speciesId(species);
  return { ...(birds.find((bird) => speciesId(bird.species) === id) ?? UNSAID), species };
}
