import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Ledger } from '../analysis/ledger';
import type { Project } from '../domain/project';
import {
  disputes,
  drafts,
  flightDrafts,
  flights,
  layers,
  observations,
  surveys,
  tallies,
  turbines,
  vantagePoints,
  weather,
} from '../store/schema';
import { loadLedger } from '../transfer/evidence';
import { useDatabase } from './DataProvider';
import { percentsTo } from './percents';
import { dependsOn } from './useStoreQuery';

/** The tables that a ledger is drawn from. */
const FIELD_DATA = [
  surveys,
  observations,
  flights,
  tallies,
  weather,
  turbines,
  layers,
  vantagePoints,
  drafts,
  flightDrafts,
  disputes,
];

/** The field data of a project, or of one survey. It is read only while a screen that shows it is in front. */
export function useLedger(
  project: Project,
  surveyId?: string,
): { ledger: Ledger | undefined; percent: number | null } {
  const db = useDatabase();
  const [percent, setPercent] = useState(0);
  // One survey's ledger serves only its checks, which need no analysis area.
  const analysisArea = surveyId ? null : project.analysisArea;
  const { data, isFetching } = useQuery({
    queryKey: ['ledger', project.id, surveyId, analysisArea],
    queryFn: ({ signal }) =>
      loadLedger(db, { ...project, analysisArea }, surveyId, {
        signal,
        onProgress: percentsTo(setPercent),
      }),
    meta: dependsOn(FIELD_DATA),
    subscribed: useIsFocused(),
    structuralSharing: false,
    gcTime: 60_000,
  });
  return { ledger: data, percent: isFetching ? percent : null };
}
