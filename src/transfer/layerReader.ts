import type { Position } from '../domain/geo';
import { gridsNear, type Grid } from '../domain/grids';
import type { PickedFile } from '../domain/platform';
import { partOf, reach, type Progress } from '../domain/progress';
import { FAR_M } from '../domain/site';
import {
  firstPair,
  layersIn,
  OffGridError,
  partsOf,
  refuseIfTooLarge,
  type LayerSource,
  type Placing,
  type RawLayer,
} from '../formats/siteLayer';
import { EncodingError } from '../formats/text';
import { planLayer, type LayerPlan } from './layerPlan';

/** The user's answers so far. */
export interface Reading extends Placing {
  /** Which of a zip's files. */
  entry?: string;
  /** Which of that file's folders, or kinds of shape. */
  part?: string;
  encoding?: string;
}

export interface Outcome {
  entries: string[];
  entry: string;
  parts: string[];
  part: string;
  /** Which choices could change the result, and so are worth showing. */
  asks: { grid?: boolean; encoding?: boolean; swap?: boolean };
  /** Those that would put it on the project. */
  likelyGrids?: Grid[];
  plan?: LayerPlan;
  fault?: string;
}

export const UNREAD: Outcome = { entries: [], entry: '', parts: [], part: '', asks: {} };

/** Plans one file again and again as the user answers, without unpacking or parsing it each time. */
export function layerReader(
  file: PickedFile,
): (reading: Reading & Progress, reference: Position | null) => Promise<Outcome> {
  let sources: Map<string, LayerSource> | undefined;
  let parsed: { entry: string; encoding?: string; parts: Map<string, RawLayer> } | undefined;

  return async (reading, reference) => {
    const { encoding } = reading;
    const outcome: Outcome = { ...UNREAD, asks: { encoding: !!encoding, swap: reading.swap } };
    try {
      refuseIfTooLarge(file.sizeBytes);
      await reach(reading, 0);
      sources ??= layersIn(file.name, await file.read());
      const [entry, source] = chosenFrom(sources, reading.entry);
      Object.assign(outcome, { entries: [...sources.keys()], entry });

      if (parsed?.entry !== entry || parsed.encoding !== encoding)
        parsed = { entry, encoding, parts: partsOf(await source({ encoding, ...partOf(reading, 0, 0.6) })) };
      const [part, raw] = chosenFrom(parsed.parts, reading.part);
      Object.assign(outcome, { parts: [...parsed.parts.keys()], part });

      outcome.asks.grid = typeof raw.frame === 'string';
      if (outcome.asks.grid && reference)
        outcome.likelyGrids = gridsNear(firstPair(raw.features), reference, FAR_M);
      outcome.plan = await planLayer(raw, { ...reading, ...partOf(reading, 0.6, 1) }, reference);
      outcome.asks.swap = true;
    } catch (error) {
      outcome.fault = (error as Error).message;
      outcome.asks.encoding ||= error instanceof EncodingError;
      outcome.asks.swap ||= error instanceof OffGridError;
    }
    return outcome;
  };
}

/** The first, until the user has chosen. There is always one. */
function chosenFrom<Value>(options: Map<string, Value>, name: string | undefined): [string, Value] {
  const all = [...options];
  return (all.find(([each]) => each === name) ?? all[0]) as [string, Value];
}
