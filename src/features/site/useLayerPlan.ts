import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useDatabase } from '../../data/DataProvider';
import { percentsTo } from '../../data/percents';
import type { PickedFile } from '../../domain/platform';
import { extentOf, type Site } from '../../domain/site';
import { loadLastPlace } from '../../store/history';
import { layerReader, UNREAD, type Outcome, type Reading } from '../../transfer/layerReader';

export interface LayerReading extends Outcome {
  busy: boolean;
  percent: number;
  reading: Reading;
  change: (changes: Reading) => void;
}

/** Reads a file again whenever the user changes how it is to be read. Closing the sheet stops it. */
export function useLayerPlan(file: PickedFile, projectId: string, site: Site): LayerReading {
  const db = useDatabase();
  const [read] = useState(() => layerReader(file));
  const [reading, setReading] = useState<Reading>({});
  const [percent, setPercent] = useState(0);
  const { data = UNREAD, isFetching } = useQuery({
    queryKey: ['layer-plan', useId(), reading],
    queryFn: async ({ signal }) =>
      read(
        { ...reading, signal, onProgress: percentsTo(setPercent) },
        extentOf(site)[0] ?? (await loadLastPlace(db, projectId)),
      ),
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  return {
    ...data,
    busy: isFetching,
    percent,
    reading,
    // What was said of one file in a zip is not assumed of the next.
    change: (changes) => setReading(changes.entry ? changes : { ...reading, ...changes }),
  };
}
