import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { formatClock } from '../../domain/time';
import { markBackedUp } from '../../store/projectFile/backedUp';
import { Notice } from '../../ui/Notice';
import { TaskNotice } from '../../ui/TaskNotice';
import { useBackupState } from './useBackup';

/** How far a backup has got, and then whether it is safe: of this project, or of any. */
export function BackupStatus({ projectId }: { projectId?: string }): ReactElement | null {
  const { running, unconfirmed } = useBackupState();
  const confirm = useAction(async (db, changeIds: string[]) => {
    await markBackedUp(db, changeIds);
    useBackupState.setState({ unconfirmed: null });
  });
  if (running) return <TaskNotice doing="Making the file" task={running} />;
  if (!unconfirmed || confirm.isPending || (projectId && !unconfirmed.covers[projectId])) return null;
  return (
    <Notice
      kind="info"
      message={`Is the ${formatClock(unconfirmed.made)} backup saved or sent somewhere safe?`}
      refusal={{ label: 'No', onPress: () => useBackupState.setState({ unconfirmed: null }) }}
      action={{ label: 'Yes', onPress: () => confirm.mutate(unconfirmed.changeIds) }}
    />
  );
}
