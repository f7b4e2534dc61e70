import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { chooseFile } from '../../data/chooseFile';
import { useTask } from '../../data/useTask';
import type { PickedFile } from '../../domain/platform';
import { files } from '../../platform/files';
import type { Merged } from '../../store/projectFile/merge';
import { applyProjectFile, closeProjectFile, previewProjectFile } from '../../transfer/projectFiles';
import { hideToast, showToast } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint } from '../../ui/Text';
import { OpenSheet } from './OpenSheet';

/**
 * A merge holds the database, so a sheet covers the app while one is tried or made. Closing that cancels it, and
 * no Save can be left waiting. `shownProjectId` is the project on the screen, if there is one.
 */
export function useOpenFile(shownProjectId?: string): { choose: () => void; sheet: ReactElement | null } {
  const task = useTask();
  const [preview, setPreview] = useState<Merged | null>(null);

  function check(file: PickedFile): void {
    hideToast();
    task.run('Not opened.', async (db, progress) =>
      setPreview(await previewProjectFile(db, files, file, progress)),
    );
  }

  function close(): void {
    setPreview(null);
    // If this fails, the next file that is opened clears it.
    closeProjectFile(files).catch(() => undefined);
  }

  function apply(restore: string[]): void {
    task.run('Not opened, and nothing has changed.', async (db, progress) => {
      const { projects } = await applyProjectFile(db, files, restore, progress);
      close();
      showToast(projects.every(({ isNew }) => isNew) ? 'Restored' : 'Merged');
      if (projects.length === 1 && projects[0]?.id !== shownProjectId)
        router.push(`/project/${projects[0]?.id}`);
    });
  }

  const busy = task.percent !== null;
  const checking = (
    <Sheet title="Project file" onClose={task.cancel} footer={<TaskNotice doing="Checking" task={task} />}>
      <Hint>Nothing changes until you have seen what is in it.</Hint>
    </Sheet>
  );
  return {
    choose: () => chooseFile(check),
    sheet: preview ? (
      <OpenSheet preview={preview} task={task} onApply={apply} onClose={busy ? task.cancel : close} />
    ) : busy ? (
      checking
    ) : null,
  };
}
