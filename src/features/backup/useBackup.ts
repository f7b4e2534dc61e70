import { useIsFocused } from 'expo-router';

import { useStoreQuery } from '../../data/useStoreQuery';
import { useTask, type Task } from '../../data/useTask';
import { countOf } from '../../domain/numbers';
import { now } from '../../platform/device';
import { files } from '../../platform/files';
import { sharing } from '../../platform/sharing';
import { countNotBackedUp, markBackedUp, type Contents, type Counts } from '../../store/projectFile/write';
import { changes } from '../../store/schema';
import { writeProjectFile } from '../../transfer/projectFiles';
import { confirm } from '../../ui/overlays';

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
  return useStoreQuery(['not-backed-up', projectId], [changes], (db) => countNotBackedUp(db, projectId), {
    enabled: useIsFocused(),
  }).data;
}

/** A share sheet does not say whether it was used or dismissed, and a file left on the phone is no backup. */
async function hasLeft(): Promise<boolean> {
  if (sharing.verb === 'Download') return true;
  return confirm({
    title: 'Did you save or send it?',
    message: 'It is a backup only once it is off this phone.',
    label: 'Yes',
    cancelLabel: 'Not yet',
  });
}

export function useBackup(): { task: Task; backUp: (title: string, contents: Contents) => void } {
  const task = useTask();
  return {
    task,
    backUp: (title, contents) =>
      task.run('No file was made.', async (db, progress) => {
        const { path, freshChangeIds } = await writeProjectFile(db, files, {
          ...contents,
          ...progress,
          title,
          now: now(),
        });
        await sharing.share(path);
        if (freshChangeIds.length > 0 && (await hasLeft())) await markBackedUp(db, freshChangeIds);
      }),
  };
}
