// Every figure here is invented, to look plausible on a Scottish moor.
import type { Conduct } from '../../domain/modelInputs';
import type { Behaviour } from '../../domain/observation';
import type { Random } from '../../domain/random';
import { byScientificName, refOf } from '../../domain/species/catalogue';
import { toColumns, type SpeciesColumns, type SpeciesRef } from '../../domain/species/ref';

type Limits = [least: number, most: number];

export interface Habits {
  scientificName: string;
  flock: Limits;
  heightM: Limits;
  behaviours: Behaviour[];
}

export interface Target extends Habits {
  /** From January. */
  flightsPerWatch: number[];
  groundSpeedMs: number;
  conduct: Omit<Conduct, 'source'> | null;
  sensitive?: true;
  notes: string[];
}

export const TARGETS: Target[] = [
  {
    scientificName: 'Milvus milvus',
    flightsPerWatch: [0.7, 0.8, 1.1, 1.4, 1.6, 1.8, 1.8, 1.6, 1.2, 1, 0.8, 0.7],
    flock: [1, 2],
    heightM: [2, 280],
    groundSpeedMs: 9,
    behaviours: ['foraging', 'foraging', 'soaring', 'circling', 'direct flight'],
    conduct: { avoidancePercent: 98.5, nightPercent: 0, flightType: 'gliding' },
    notes: ['Mobbed by ravens.', 'Searching along the fence line.'],
  },
  {
    scientificName: 'Anser anser',
    flightsPerWatch: [0.7, 0.8, 1.2, 0.5, 0, 0, 0, 0, 0.4, 1.5, 1.3, 0.8],
    flock: [6, 60],
    heightM: [70, 340],
    groundSpeedMs: 17,
    behaviours: ['direct flight'],
    conduct: { avoidancePercent: 99.6, nightPercent: 20, flightType: 'flapping' },
    notes: ['One skein, heard before it was seen.'],
  },
  {
    scientificName: 'Numenius arquata',
    flightsPerWatch: [0, 0, 0.6, 1.7, 1.9, 1.4, 0.6, 0.1, 0, 0, 0, 0],
    flock: [1, 4],
    heightM: [2, 90],
    groundSpeedMs: 12,
    behaviours: ['display', 'direct flight'],
    conduct: { avoidancePercent: 97.5, nightPercent: 10, flightType: 'flapping' },
    notes: ['Calling over the wet flush.'],
  },
  {
    scientificName: 'Circus cyaneus',
    flightsPerWatch: [0.1, 0.1, 0.4, 0.9, 0.9, 0.8, 0.8, 0.5, 0.3, 0.2, 0.1, 0.1],
    flock: [1, 1],
    heightM: [2, 45],
    groundSpeedMs: 7,
    behaviours: ['hunting/hovering', 'foraging'],
    conduct: { avoidancePercent: 98.5, nightPercent: 0, flightType: 'flapping' },
    sensitive: true,
    notes: ['Carrying prey towards the head of the burn.', 'Dropped into deep heather.'],
  },
  {
    scientificName: 'Aquila chrysaetos',
    flightsPerWatch: [0.3, 0.4, 0.4, 0.2, 0.1, 0.1, 0.1, 0.2, 0.3, 0.3, 0.2, 0.2],
    flock: [1, 1],
    heightM: [90, 450],
    groundSpeedMs: 11,
    behaviours: ['soaring', 'circling'],
    conduct: { avoidancePercent: 98.5, nightPercent: 0, flightType: 'gliding' },
    notes: ['Rose over the ridge, then lost in cloud.'],
  },
  {
    scientificName: 'Falco peregrinus',
    flightsPerWatch: [0.1, 0.1, 0.2, 0.2, 0.2, 0.2, 0.2, 0.2, 0.1, 0.1, 0.1, 0.1],
    flock: [1, 1],
    heightM: [30, 240],
    groundSpeedMs: 15,
    behaviours: ['direct flight', 'hunting/hovering'],
    conduct: null,
    notes: ['Stooped at a pigeon, and missed.'],
  },
];

/** Tallied during a watch, and never timed. */
export const SECONDARY: Habits[] = [
  { scientificName: 'Corvus corax', flock: [1, 5], heightM: [10, 120], behaviours: ['direct flight'] },
  { scientificName: 'Buteo buteo', flock: [1, 2], heightM: [20, 230], behaviours: ['soaring', 'circling'] },
  { scientificName: 'Falco tinnunculus', flock: [1, 1], heightM: [8, 45], behaviours: ['hunting/hovering'] },
];

/** Met only on foot. */
export const SMALL_BIRDS: Habits[] = [
  {
    scientificName: 'Anthus pratensis',
    flock: [1, 6],
    heightM: [1, 25],
    behaviours: ['direct flight', 'display', 'perched'],
  },
  { scientificName: 'Alauda arvensis', flock: [1, 2], heightM: [5, 80], behaviours: ['display', 'perched'] },
];

export function speciesOf({ scientificName }: Habits): SpeciesRef {
  const entry = byScientificName(scientificName);
  if (!entry) throw new Error(`${scientificName} is not in the catalogue.`);
  return refOf(entry);
}

/** Small flocks are commoner than large ones, and low flights than high ones. */
const mostlyLow = (random: Random, [least, most]: Limits): number =>
  least + random.below(random() * (most - least + 1));

export function aFlock(random: Random, habits: Habits): SpeciesColumns & { count: number } {
  return { ...toColumns(speciesOf(habits)), count: mostlyLow(random, habits.flock) };
}

export const aHeightM = (random: Random, { heightM }: Habits): number => mostlyLow(random, heightM);
