import { z } from 'zod';

import { defaultBands, formatRange, type HeightBand, type Turbine } from './bands';
import { MAX_HEIGHT_M } from './observation';
import type { Project } from './project';
import { numberField, numberText, optionalNumberField } from './typedNumber';

const LIMIT = { min: 0, max: MAX_HEIGHT_M, message: 'Give a height from 0 to 2,000 m.' };

export const HUB_RULE = { min: 1, max: 500, message: 'Hub height must be 1 to 500 m.' };
export const ROTOR_RULE = { min: 1, max: 500, message: 'Rotor diameter must be 1 to 500 m.' };
export const BLADES_REACH_GROUND = {
  path: ['rotorDiameterM'],
  message: 'The blades would reach the ground: the hub must be higher than half the diameter.',
};

const turbineFields = {
  hubHeightM: optionalNumberField(HUB_RULE),
  rotorDiameterM: optionalNumberField(ROTOR_RULE),
};

export const clearsGround = ({ hubHeightM, rotorDiameterM }: Turbine): boolean =>
  hubHeightM === null || rotorDiameterM === null || hubHeightM > rotorDiameterM / 2;

const bandSchema = z
  .object({
    id: z.string(),
    label: z.string().trim(),
    minM: numberField(LIMIT),
    maxM: optionalNumberField(LIMIT),
    retired: z.boolean(),
  })
  .refine(({ minM, maxM }) => maxM === null || maxM > minM, {
    path: ['maxM'],
    message: 'The top must be above the bottom.',
  })
  .transform((band) => ({ ...band, label: band.label || formatRange(band) }));

function checkBands(bands: HeightBand[], context: z.RefinementCtx): void {
  const fault = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });
  if (bands.every(({ retired }) => retired)) fault([], 'Keep at least one band.');
  bands.forEach((band, index) => {
    if (band.retired) return;
    const earlier = bands.slice(0, index).filter(({ retired }) => !retired);
    const overlapped = earlier.find(
      ({ minM, maxM }) => band.minM < (maxM ?? Infinity) && minM < (band.maxM ?? Infinity),
    );
    if (overlapped) fault([index, 'minM'], `This overlaps “${overlapped.label}”.`);
    if (earlier.some(({ label }) => label.toLowerCase() === band.label.toLowerCase()))
      fault([index, 'label'], 'Another band has this label.');
  });
}

export const projectSchema = z
  .object({
    name: z.string().trim().min(1, 'Give the project a name.'),
    site: z.string().trim(),
    ...turbineFields,
    bands: z
      .array(bandSchema)
      .superRefine(checkBands)
      .transform((bands) => bands.sort((a, b) => a.minM - b.minM)),
  })
  .refine(clearsGround, BLADES_REACH_GROUND);

export type ProjectValues = z.input<typeof projectSchema>;
export type ProjectDetails = z.output<typeof projectSchema>;
export type BandValues = ProjectValues['bands'][number];

/** A label that the app made is shown blank, so that it follows the limits. */
function bandValues({ id, label, minM, maxM, retired }: HeightBand): BandValues {
  return {
    id,
    label: label === formatRange({ minM, maxM }) ? '' : label,
    minM: String(minM),
    maxM: numberText(maxM),
    retired,
  };
}

/** The three default bands for the turbine as typed so far. */
export function rotorBands(
  typed: Pick<ProjectValues, 'hubHeightM' | 'rotorDiameterM'>,
  idAt: (index: number) => string,
): BandValues[] {
  const turbine = z.object(turbineFields).refine(clearsGround).safeParse(typed).data ?? {
    hubHeightM: null,
    rotorDiameterM: null,
  };
  return defaultBands(turbine).map((band, index) => bandValues({ ...band, id: idAt(index), retired: false }));
}

/** Whether the bands are still the defaults, and so should follow the rotor. */
export function followsRotor(values: ProjectValues): boolean {
  return (
    JSON.stringify(values.bands) ===
    JSON.stringify(rotorBands(values, (index) => values.bands[index]?.id ?? ''))
  );
}

export function projectValues(project: Project | null, newId: () => string): ProjectValues {
  const turbine = {
    hubHeightM: numberText(project?.hubHeightM ?? null),
    rotorDiameterM: numberText(project?.rotorDiameterM ?? null),
  };
  return {
    name: project?.name ?? '',
    site: project?.site ?? '',
    ...turbine,
    bands: project?.bands.map(bandValues) ?? rotorBands(turbine, newId),
  };
}

/** Bands that were the defaults follow the new rotor, as they do on the form. */
export function withTurbine(project: Project, { hubHeightM, rotorDiameterM }: Turbine): ProjectDetails {
  const before = projectValues(project, String);
  const typed = { hubHeightM: numberText(hubHeightM), rotorDiameterM: numberText(rotorDiameterM) };
  const bands = followsRotor(before)
    ? rotorBands(typed, (index) => before.bands[index]?.id ?? '')
    : before.bands;
  return projectSchema.parse({ ...before, ...typed, bands });
}

export function describeBand(values: BandValues): string {
  const band = bandSchema.safeParse(values).data;
  return band ? formatRange(band) : 'New band';
}
