import { useMemo, type ReactElement } from 'react';

import { findChecks } from '../../analysis/checks';
import type { Ledger } from '../../analysis/ledger';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { Notice } from '../../ui/Notice';

export function ChecksNotice({ ledger, project }: { ledger: Ledger; project: Project }): ReactElement | null {
  const { length } = useMemo(() => findChecks(ledger, project), [ledger, project]);
  return length > 0 ? <Notice message={countOf(length, 'open check')} /> : null;
}
