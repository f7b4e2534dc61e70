import type { ReactElement } from 'react';

import type { Project } from '../../domain/project';
import { Notice } from '../../ui/Notice';
import { TaskNotice } from '../../ui/TaskNotice';
import { describeCounts, useBackup, useNotBackedUp } from './useBackup';

/** Shown while there is field work that a lost device would take with it. */
export function BackupNotice({ project }: { project: Project }): ReactElement | null {
  const counts = useNotBackedUp(project.id);
  const { task, backUp } = useBackup();
  const waiting = counts && describeCounts({ ...counts, setUp: 0 });
  if (task.percent !== null) return <TaskNotice doing="Backing up" task={task} />;
  if (!waiting) return null;
  return (
    <Notice
      message={`Not in a backup yet: ${waiting}`}
      action={{ label: 'Back up', onPress: () => backUp(project.name, { projectIds: [project.id] }) }}
    />
  );
}
