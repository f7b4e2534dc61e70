import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** How far long work has got, and the way to stop it. */
export function TaskNotice({
  doing,
  task,
}: {
  doing: string;
  task: { percent: number | null; cancel: () => void };
}): ReactElement | null {
  if (task.percent === null) return null;
  return (
    <Notice
      kind="info"
      message={`${doing}… ${task.percent}%`}
      action={{ label: 'Cancel', onPress: task.cancel }}
      style={{ flexGrow: 1 }}
    />
  );
}
