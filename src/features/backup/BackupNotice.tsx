import type { ReactElement } from 'react';

import type { Project } from '../../domain/project';
import { Notice } from '../../ui/Notice';
import { BackupStatus } from './BackupStatus';
import { describeCounts, useNotBackedUp } from './notBackedUp';
import { useBackup, useBackupState } from './useBackup';

/** Shown while there is field work that a lost device would take with it. */
export function BackupNotice({ project }: { project: Project }): ReactElement {
  const counts = useNotBackedUp(project.id);
  const backUp = useBackup();
  const idle = useBackupState(({ running }) => !running);
  const waiting = counts && describeCounts({ ...counts, setUp: 0 });
  return (
    <>
      {idle && waiting ? (
        <Notice
          message={`Not in a backup yet: ${waiting}`}
          action={{ label: 'Back up', onPress: () => backUp(project.name, { projectIds: [project.id] }) }}
        />
      ) : null}
      <BackupStatus projectId={project.id} />
    </>
  );
}
