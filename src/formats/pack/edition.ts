import type { Check } from '../../analysis/checks';
import type { Estimate, SpeciesEstimates } from '../../analysis/estimate';
import type { Results } from '../../analysis/results';
import type { Position } from '../../domain/geo';
import type { SpeciesRef } from '../../domain/species/ref';
import type { Moment } from '../../domain/time';
import type { Counted, FieldData } from '../fieldData';

/** All that goes into one report pack. The public copy is a second one, made from the first. */
export interface Edition {
  /** `open` where no species is marked as sensitive. */
  copy: 'open' | 'public' | 'confidential';
  made: Moment;
  results: Results;
  /** A withheld one has no message. */
  checks: Pick<Check, 'title' | 'message'>[];
  data: FieldData & { counted: Counted };
  /** The outlines of the tracks that count. */
  sketches: Position[][];
  /** Whether this species counts in the results, though its records are in neither `data` nor the stints. */
  withholds: (species: SpeciesRef) => boolean;
  /** Those records, without anything that tells where or when. */
  withheld: Record<'points' | 'flights' | 'tallies', BareRecord[]>;
  tracksWithheld: boolean;
}

/** Cells by the name of their column. */
export type BareRecord = Record<string, string | number | null | undefined>;

/** What every page and figure must be marked with. */
export function stampsOf({ copy, results }: Edition): string[] {
  return [
    ...(copy === 'confidential' ? ['CONFIDENTIAL'] : []),
    ...(results.project.exampleSeed === null ? [] : ['SYNTHETIC']),
  ];
}

export const stamped = (edition: Edition, title: string): string => [...stampsOf(edition), title].join(' · ');

/** Each species and scenario that has all its inputs. */
export function estimatesIn({
  collisions,
}: Results): { found: SpeciesEstimates; species: SpeciesRef; estimate: Estimate }[] {
  return collisions.flatMap((found) =>
    found.estimates.flatMap((estimate) =>
      typeof estimate === 'string' ? [] : [{ found, species: found.bird.species, estimate }],
    ),
  );
}
