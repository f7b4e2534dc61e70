import type { Check } from '../../analysis/checks';
import type { Evidence } from '../../analysis/evidence';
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
  checks: Pick<Check, 'title' | 'message'>[];
  data: FieldData & { counted: Counted };
  /** The outlines of the tracks that count. */
  sketches: Position[][];
  /** Whether this species counts in the results, though its records are in neither `data` nor the stints. */
  withholds: (species: SpeciesRef) => boolean;
  /** Those records, without anything that tells where or when. */
  withheld: Record<keyof Pick<Evidence, 'points' | 'flights' | 'tallies'>, BareRecord[]>;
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
