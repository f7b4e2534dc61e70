import { useMemo } from 'react';

import { allChecks, type Check } from '../../analysis/checks';
import { useLedger } from '../../data/useLedger';
import type { Project } from '../../domain/project';

/** Open and accepted, of a project or of one survey by itself. `percent` is set while they are being found. */
export function useChecks(
  project: Project,
  surveyId?: string,
): { checks: Check[] | undefined; percent: number | null } {
  const { ledger, percent } = useLedger(project, surveyId);
  const checks = useMemo(
    () => ledger && allChecks(ledger, project).filter(({ kind }) => !surveyId || kind !== 'twin'),
    [ledger, project, surveyId],
  );
  return { checks, percent };
}
