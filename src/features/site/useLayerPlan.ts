import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useDatabase } from '../../data/DataProvider';
import type { PickedFile } from '../../domain/platform';
import type { Site } from '../../domain/site';
import { extentOf } from '../../domain/site';
import { layersIn, OffGridError, refuseIfTooLarge, type Placing } from '../../formats/siteLayer';
import { EncodingError } from '../../formats/text';
import { loadLastPlace } from '../../store/history';
import { planLayer, type LayerPlan } from '../../transfer/layerPlan';

interface Reading extends Placing {
  /** Which of a zip's layers. */
  entry?: string;
  encoding?: string;
}

interface Outcome {
  entries: string[];
  /** Which choices could change the result, and so are worth showing. */
  asks: { grid?: boolean; encoding?: boolean; swap?: boolean };
  plan?: LayerPlan;
  fault?: string;
}

export interface LayerReading extends Outcome {
  busy: boolean;
  reading: Reading;
  change: (changes: Reading) => void;
}

/** Reads a file again whenever the user changes how it is to be read. */
export function useLayerPlan(file: PickedFile, projectId: string, site: Site): LayerReading {
  const db = useDatabase();
  const [reading, setReading] = useState<Reading>({});

  async function read(): Promise<Outcome> {
    const outcome: Outcome = { entries: [], asks: { encoding: !!reading.encoding } };
    try {
      refuseIfTooLarge(file.sizeBytes);
      const layers = layersIn(file.name, await file.read());
      outcome.entries = [...layers.keys()];
      const raw = layers.get(reading.entry ?? outcome.entries[0] ?? '')?.(reading.encoding);
      if (!raw) return outcome;
      outcome.asks.grid = typeof raw.frame === 'string';
      const plan = await planLayer(raw, reading, extentOf(site)[0] ?? (await loadLastPlace(db, projectId)));
      return { ...outcome, plan, asks: { ...outcome.asks, swap: true } };
    } catch (error) {
      const encoding = outcome.asks.encoding || error instanceof EncodingError;
      return {
        ...outcome,
        fault: (error as Error).message,
        asks: { ...outcome.asks, encoding, swap: error instanceof OffGridError },
      };
    }
  }

  const { data, isFetching } = useQuery({
    queryKey: ['layer-plan', useId(), reading],
    queryFn: read,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: (last) => last,
  });
  return {
    entries: [],
    asks: {},
    ...data,
    busy: isFetching,
    reading,
    change: (changes) => setReading({ ...reading, ...changes }),
  };
}
