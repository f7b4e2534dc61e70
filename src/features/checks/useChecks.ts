import { useDeferredValue, useMemo } from 'react';

import { allChecks, type Check } from '../../analysis/checks';
import { useLedger } from '../../data/useLedger';
import type { Project } from '../../domain/project';

/** Open and accepted, of a project or of one survey by itself. `percent` is set while they are being found. */
export function useChecks(
  project: Project,
  surveyId?: string,
): { checks: Check[] | undefined; percent: number | null } {
  const { ledger, percent } = useLedger(project, surveyId);
  // A changed estimate is drawn first.
  const birds = useDeferredValue(project.birds);
  const checks = useMemo(
    () => ledger && allChecks(ledger, { birds }).filter(({ kind }) => !surveyId || kind !== 'twin'),
    [ledger, birds, surveyId],
  );
  return { checks, percent };
}
