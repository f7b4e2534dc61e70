import { router } from 'expo-router';
import { useState } from 'react';

import { chooseFile } from '../../data/chooseFile';
import { useTask, type Task } from '../../data/useTask';
import { files } from '../../platform/files';
import type { Merged } from '../../store/projectFile/merge';
import { applyProjectFile, closeProjectFile, previewProjectFile } from '../../transfer/projectFiles';

export interface Opener {
  choose: () => void;
  task: Task;
  preview: Merged | null;
  apply: (restore: string[]) => void;
  close: () => void;
}

export function useOpenFile(): Opener {
  const task = useTask();
  const [preview, setPreview] = useState<Merged | null>(null);

  function close(): void {
    task.cancel();
    setPreview(null);
    // If this fails, the next file that is opened clears it.
    closeProjectFile(files).catch(() => undefined);
  }

  return {
    task,
    preview,
    close,
    choose: () =>
      chooseFile((file) =>
        task.run('Not opened.', async (db, progress) =>
          setPreview(await previewProjectFile(db, files, file, progress)),
        ),
      ),
    apply: (restore) =>
      task.run('Not opened, and nothing has changed.', async (db, progress) => {
        const { projects } = await applyProjectFile(db, files, restore, progress);
        close();
        if (projects.length === 1) router.push(`/project/${projects[0]?.id}`);
      }),
  };
}
