import { useMemo } from 'react';

import type { Ledger } from '../../analysis/ledger';
import { resultsOf, summarise, type Results, type Summary } from '../../analysis/results';
import { watchedSinceOf } from '../../analysis/targets';
import { useLedger } from '../../data/useLedger';
import type { Project } from '../../domain/project';

/** Kept between screens, and across changes to turbine and bird inputs. */
const summaries = new WeakMap<Ledger, { of: string; summary: Summary }>();

function summaryOf(ledger: Ledger, { seasons, birds }: Project): Summary {
  const since = watchedSinceOf(birds);
  const of = JSON.stringify([seasons, since]);
  const kept = summaries.get(ledger);
  if (kept?.of === of) return kept.summary;
  const summary = summarise(ledger, seasons, since);
  summaries.set(ledger, { of, summary });
  return summary;
}

/** `percent` is set while the field data is being read. */
export function useResults(project: Project): { results: Results | undefined; percent: number | null } {
  const { ledger, percent } = useLedger(project);
  return {
    percent,
    results: useMemo(() => ledger && resultsOf(summaryOf(ledger, project), project), [ledger, project]),
  };
}
