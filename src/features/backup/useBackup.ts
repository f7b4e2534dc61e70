import { create } from 'zustand';

import { useDatabase } from '../../data/DataProvider';
import { percentsTo } from '../../data/percents';
import type { Moment } from '../../domain/time';
import { now } from '../../platform/device';
import { files } from '../../platform/files';
import { sharing } from '../../platform/sharing';
import type { Database } from '../../store/database';
import { countNotBackedUp, type Counts } from '../../store/projectFile/backedUp';
import type { Contents } from '../../store/projectFile/write';
import { writeProjectFile } from '../../transfer/projectFiles';
import { hideToast, showBanner, showToast } from '../../ui/overlays';

interface BackupState {
  running: { percent: number; cancel: () => void } | null;
  /** The last backup, until the user says that it is safe. A share sheet or a download can be dismissed unseen. */
  unconfirmed: {
    made: Moment;
    changeIds: string[];
    /** For each of its projects, what was in no backup before. */
    covers: Record<string, Counts>;
  } | null;
}

/** A backup belongs to no screen: one is made at a time, and it carries on wherever the user goes. */
export const useBackupState = create<BackupState>(() => ({ running: null, unconfirmed: null }));

async function backUp(db: Database, title: string, contents: Contents): Promise<void> {
  if (useBackupState.getState().running) return;
  const [stop, made] = [new AbortController(), now()];
  const cancel = (): void => stop.abort();
  const onProgress = percentsTo((percent) => useBackupState.setState({ running: { percent, cancel } }));

  showBanner(null);
  hideToast();
  onProgress(0);
  try {
    const covers: Record<string, Counts> = {};
    for (const id of contents.projectIds) covers[id] = await countNotBackedUp(db, id);
    const request = { ...contents, title, now: made, signal: stop.signal, onProgress };
    const { path, freshChangeIds: changeIds } = await writeProjectFile(db, files, request);
    await sharing.share(path);
    if (changeIds.length > 0) useBackupState.setState({ unconfirmed: { made, changeIds, covers } });
    else showToast(contents.setUpOnly ? 'Set-up file made' : 'Backup made');
  } catch (error) {
    if (!stop.signal.aborted) showBanner(`No file was made. ${(error as Error).message}`);
  } finally {
    useBackupState.setState({ running: null });
  }
}

export function useBackup(): (title: string, contents: Contents) => void {
  const db = useDatabase();
  return (title, contents) => void backUp(db, title, contents);
}
