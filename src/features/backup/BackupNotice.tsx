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
  const covered = useBackupState(({ unconfirmed }) => unconfirmed?.covers[project.id]);
  // The question about the last backup stands in for the reminder, until there is more than that holds.
  const [waiting, asked] = [counts, covered].map((each) => each && describeCounts({ ...each, setUp: 0 }));
  return (
    <>
      {idle && waiting && waiting !== asked ? (
        <Notice
          message={`Not in a backup yet: ${waiting}`}
          action={{ label: 'Back up', onPress: () => backUp(project.name, { projectIds: [project.id] }) }}
        />
      ) : null}
      <BackupStatus projectId={project.id} />
    </>
  );
}
