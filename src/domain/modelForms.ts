import { z } from 'zod';

import { FLIGHT_TYPES, type BirdInputs, type Scenario } from './modelInputs';
import { nextName } from './names';
import type { Project } from './project';
import { BLADES_REACH_GROUND, clearsGround, HUB_RULE, ROTOR_RULE } from './projectForm';
import { MAX_TURBINES } from './site';
import { measureOf, MEASURES, publishedFor, type Measure } from './species/measurements';
import { numberField, numberText, optionalNumberField } from './typedNumber';
import { dateText, optionalDateField } from './typedTime';

export const scenarioSchema = z
  .object({
    name: z.string().trim().min(1, 'Give the scenario a name.'),
    turbineCount: numberField({
      min: 1,
      max: MAX_TURBINES,
      whole: true,
      message: 'Give 1 to 2,000 turbines.',
    }),
    hubHeightM: numberField(HUB_RULE),
    rotorDiameterM: numberField(ROTOR_RULE),
    rotorRpm: numberField({ min: 1, max: 400, message: 'Give the mean speed, 1 to 400 rpm.' }),
    maxChordM: numberField({ min: 0.05, max: 15, message: 'Give the blade’s widest chord, up to 15 m.' }),
    pitchDeg: numberField({ min: 0, max: 90, message: 'Give the mean pitch, 0 to 90°.' }),
    bladeCount: numberField({ min: 1, max: 6, whole: true, message: 'Give 1 to 6 blades.' }),
    // Above 1, so that 0.85 is not taken for 85%.
    operatingPercent: numberField({ min: 2, max: 100, message: 'Give a percentage, such as 85.' }),
    latitudeDeg: optionalNumberField({ min: -90, max: 90, message: 'Latitude must be from −90 to 90°.' }),
  })
  .refine(clearsGround, BLADES_REACH_GROUND);

/** A new scenario starts as a copy of the last, or else from what the project knows. */
export function scenarioValues(
  scenario: Scenario | undefined,
  project: Project,
  turbineCount: number,
): z.input<typeof scenarioSchema> {
  const from = scenario ?? project.scenarios.at(-1);
  const text = (value: number | null | undefined): string => numberText(value ?? null);
  return {
    name: scenario?.name ?? nextName('Scenario ', project.scenarios),
    turbineCount: text(from?.turbineCount ?? (turbineCount || null)),
    hubHeightM: text((from ?? project).hubHeightM),
    rotorDiameterM: text((from ?? project).rotorDiameterM),
    rotorRpm: text(from?.rotorRpm),
    maxChordM: text(from?.maxChordM),
    pitchDeg: text(from?.pitchDeg),
    bladeCount: text(from?.bladeCount ?? 3),
    operatingPercent: text(from?.operatingPercent),
    latitudeDeg: text(from?.latitudeDeg),
  };
}

const PERCENT = { min: 0, max: 100, message: 'Give a percentage from 0 to 100.' };
/** Published tables give these as fractions, and 0.99 taken as a percentage would be a hundredfold out. */
const isNoFraction = (percent: number | null): boolean => !percent || percent > 1;
const FRACTION = 'Give a percentage, not a fraction: 50 for a half.';

const birdFields = z.object({
  lengthM: optionalNumberField({ min: 0.05, max: 2.5, message: 'Length is in metres, 0.05 to 2.5.' }),
  wingspanM: optionalNumberField({ min: 0.05, max: 4, message: 'Wingspan is in metres, 0.05 to 4.' }),
  speedMs: optionalNumberField({ min: 1, max: 40, message: 'Speed is in m/s, 1 to 40.' }),
  sizeSource: z.string().trim(),
  upwindPercent: numberField(PERCENT).refine(isNoFraction, FRACTION),
  avoidancePercent: optionalNumberField(PERCENT).refine(isNoFraction, FRACTION),
  nightPercent: optionalNumberField(PERCENT).refine(isNoFraction, FRACTION),
  flightType: z.enum(FLIGHT_TYPES).nullable(),
  source: z.string().trim(),
  watchedSince: optionalDateField,
});

type BirdValues = z.input<typeof birdFields>;

export function birdValues(bird: BirdInputs): BirdValues {
  const { conduct, sizeSource, watchedSince } = bird;
  const measured = (measure: Measure): string => numberText(measureOf(bird, measure)?.value ?? null);
  return {
    lengthM: measured('lengthM'),
    wingspanM: measured('wingspanM'),
    speedMs: measured('speedMs'),
    sizeSource,
    upwindPercent: String(bird.upwindPercent),
    avoidancePercent: numberText(conduct?.avoidancePercent ?? null),
    nightPercent: numberText(conduct?.nightPercent ?? null),
    flightType: conduct?.flightType ?? null,
    source: conduct?.source ?? '',
    watchedSince: dateText(watchedSince),
  };
}

/** Conduct is confirmed whole or not at all. A measurement left as published keeps its citation. */
export function birdSchema({
  species,
}: BirdInputs): z.ZodType<Omit<BirdInputs, 'species' | 'density'>, BirdValues> {
  return birdFields.transform(({ avoidancePercent, nightPercent, flightType, source, ...rest }, context) => {
    for (const measure of MEASURES)
      if (rest[measure] === publishedFor(species)?.[measure].value) rest[measure] = null;
    if (avoidancePercent !== null && nightPercent !== null && flightType && source)
      return { ...rest, conduct: { avoidancePercent, nightPercent, flightType, source } };

    const all = Object.entries({ avoidancePercent, nightPercent, flightType, source: source || null });
    const blank = all.filter(([, value]) => value === null);
    for (const [name] of blank.length < all.length ? blank : [])
      context.addIssue({ code: 'custom', path: [name], message: 'Give this too, to confirm the others.' });
    return { ...rest, conduct: null };
  });
}

/** By id, without those left blank. */
const given = (field: z.ZodType<number | null, string>) =>
  z
    .record(z.string(), field)
    .transform((all) =>
      Object.fromEntries(Object.entries(all).filter((entry): entry is [string, number] => entry[1] !== null)),
    );

export const densitySchema = z
  .object({
    perKm2: given(optionalNumberField({ min: 0, max: 999, message: 'Give birds per km², from 0 to 999.' })),
    rotorPercent: given(numberField(PERCENT)),
    source: z.string().trim().min(1, 'Say where these figures come from.'),
  })
  .refine(({ perKm2 }) => Object.keys(perKm2).length > 0, 'Give a density for at least one season.');
