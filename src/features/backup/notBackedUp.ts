import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import type { Database } from '../../store/database';
import { countNotBackedUp, type Counts } from '../../store/projectFile/backedUp';
import type { ProjectSummary } from '../../store/projects';
import { changes } from '../../store/schema';

/** `2 surveys, 20 records`; empty if there are none. */
export function describeCounts({ surveys, records, setUp }: Counts): string {
  return [
    surveys && countOf(surveys, 'survey'),
    records && countOf(records, 'record'),
    setUp && countOf(setUp, 'set-up item'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function useNotBackedUp(projectId: string): Counts | undefined {
  // Drafts count too, but are written at each keystroke. Their share is read when the screen comes back.
  return useStoreQuery(['not-backed-up', projectId], [changes], (db) => countNotBackedUp(db, projectId), {
    staleTime: 0,
  }).data;
}

/** What deleting the project would cost. */
export async function describeLoss(db: Database, { id, exampleSeed }: ProjectSummary): Promise<string> {
  const waiting = describeCounts(await countNotBackedUp(db, id));
  if (waiting) return `In no backup, and so lost for good: ${waiting}.`;
  return exampleSeed === null
    ? 'All of its data is in a backup. Make sure that you still have that file: it is the only way back.'
    : 'It is the synthetic example, and holds no work that needs a backup.';
}
