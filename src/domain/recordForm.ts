import { z } from 'zod';

import type { HeightBand } from './bands';
import type { ChosenBand, Draft, RecordValues } from './draft';
import { MAX_COUNT, MAX_HEIGHT_M, type Observation } from './observation';
import { DISTANCE_RULE } from './placeForms';
import { fromColumns, speciesName, toColumns, type SpeciesRef } from './species/ref';
import { numberField, numberText, optionalNumberField } from './typedNumber';

export const BLANK_VALUES: RecordValues = {
  speciesText: '',
  species: null,
  count: '1',
  directionDeg: null,
  band: null,
  heightM: '',
  behaviour: null,
  distanceM: '',
  ageSex: '',
  notes: '',
  place: null,
  fixWarning: null,
};

export const countField = numberField({
  min: 1,
  max: MAX_COUNT,
  whole: true,
  message: 'Count must be a whole number from 1 to 10,000.',
});
export const NO_SPECIES = 'Choose a species, or type its name.';

const numbers = z.object({
  count: countField,
  heightM: optionalNumberField({ min: 0, max: MAX_HEIGHT_M, message: 'Height must be from 0 to 2,000 m.' }),
  distanceM: optionalNumberField(DISTANCE_RULE),
});

export type RecordErrors = Partial<Record<keyof RecordValues, string>>;

/** All that stands between these values and Save, by field. */
export function recordErrors(values: RecordValues): RecordErrors {
  const issues = numbers.safeParse(values).error?.issues ?? [];
  const errors: RecordErrors = Object.fromEntries(
    issues.map(({ path, message }) => [String(path[0]), message]),
  );
  if (!values.speciesText.trim()) errors.speciesText = NO_SPECIES;
  if (values.directionDeg === null && values.behaviour !== 'perched')
    errors.directionDeg = 'Set the direction on the dial, or choose perched.';
  if (!values.place) errors.place = 'Place the bird before saving.';
  else if (values.fixWarning) errors.place = 'Use this position anyway, or place the bird, before saving.';
  return errors;
}

/** `species` is the one picked, or the one that the typed name stands for. The values must have no errors. */
export function toObservation(
  { id, surveyId, observedAt, offsetMin, values }: Draft,
  species: SpeciesRef,
  updatedAt: number,
): Observation {
  const { place, band, directionDeg, behaviour } = values;
  if (!place) throw new Error('The bird has no position.');
  return {
    id,
    surveyId,
    observedAt,
    offsetMin,
    updatedAt,
    ...place,
    ...numbers.parse(values),
    directionDeg,
    behaviour,
    ...toColumns(species),
    bandId: band?.id ?? null,
    bandLabel: band?.label ?? null,
    bandMinM: band?.minM ?? null,
    bandMaxM: band?.maxM ?? null,
    ageSex: values.ageSex.trim(),
    notes: values.notes.trim(),
  };
}

export function bandOf({ bandId, bandLabel, bandMinM, bandMaxM }: Observation): ChosenBand | null {
  if (bandId === null || bandLabel === null || bandMinM === null) return null;
  return { id: bandId, label: bandLabel, minM: bandMinM, maxM: bandMaxM };
}

export function draftToEdit(observation: Observation): Draft {
  const { id, surveyId, observedAt, offsetMin } = observation;
  const { lat, lon, source, accuracyM, observerLat, observerLon, directionDeg, behaviour, ageSex, notes } =
    observation;
  const values: RecordValues = {
    speciesText: speciesName(observation),
    species: fromColumns(observation),
    count: String(observation.count),
    heightM: numberText(observation.heightM),
    distanceM: numberText(observation.distanceM),
    band: bandOf(observation),
    directionDeg,
    behaviour,
    ageSex,
    notes,
    place: { lat, lon, source, accuracyM, observerLat, observerLon },
    fixWarning: null,
  };
  return { id, surveyId, observedAt, offsetMin, editing: true, parked: false, values };
}

export function sameBand(a: ChosenBand, b: ChosenBand | null): boolean {
  return a.id === b?.id && a.minM === b.minM && a.maxM === b.maxM;
}

/** Copies only what the form shows without scrolling, so nothing is carried over unseen. */
export function repeatValues(last: Observation, bands: readonly HeightBand[]): Partial<RecordValues> {
  const { speciesText, species, count, directionDeg, behaviour, band } = draftToEdit(last).values;
  return {
    speciesText,
    species,
    count,
    directionDeg,
    behaviour,
    band: bands.find((each) => !each.retired && sameBand(each, band)) ?? null,
  };
}

/** Highest first, as in the sky. A record keeps a band that has since been changed or retired. */
export function bandChoices(bands: readonly HeightBand[], ...kept: (ChosenBand | null)[]): ChosenBand[] {
  const offered: ChosenBand[] = bands
    .filter(({ retired }) => !retired)
    .map(({ retired: _retired, ...band }) => band);
  for (const band of kept) if (band && !offered.some((each) => sameBand(each, band))) offered.push(band);
  return offered.sort((a, b) => b.minM - a.minM);
}

/** Whether the user has said nothing of the bird yet. */
export function isBlank(values: RecordValues): boolean {
  const entered = [
    'speciesText',
    'count',
    'directionDeg',
    'band',
    'heightM',
    'behaviour',
    'ageSex',
    'notes',
  ] as const;
  return entered.every((name) => values[name] === BLANK_VALUES[name]);
}
