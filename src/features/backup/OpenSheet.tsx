import { useState, type ReactElement } from 'react';

import { labelOf } from '../../domain/log/history';
import { countOf } from '../../domain/numbers';
import type { Merged } from '../../store/projectFile/merge';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { layout } from '../../ui/layout';
import { SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint, Text } from '../../ui/Text';
import { describeCounts } from './useBackup';
import type { Opener } from './useOpenFile';

const LISTED = 20;

/** What opening a file would do. */
export function OpenSheet({
  preview,
  opener: { task, apply, close },
}: {
  preview: Merged;
  opener: Opener;
}): ReactElement {
  const { projects, added, changed, deleted, disputes, lost, addedFixes, addedDrafts } = preview;
  const [restore, setRestore] = useState<string[]>([]);
  const [listed, setListed] = useState(LISTED);
  const news = [
    describeCounts(added),
    addedFixes && countOf(addedFixes, 'fix', 'fixes'),
    addedDrafts && countOf(addedDrafts, 'parked sighting'),
  ]
    .filter(Boolean)
    .join(', ');
  const restores = projects.every(({ isNew }) => isNew);
  const idle = !news && !describeCounts(changed) && !describeCounts(deleted) && restore.length === 0;

  return (
    <Sheet
      title={projects.map(({ name }) => name).join(', ')}
      onClose={close}
      footer={
        task.percent === null ? (
          <Button
            large
            label={idle ? 'Done' : restores ? 'Restore' : 'Merge'}
            onPress={() => (idle ? close() : apply(restore))}
            style={layout.fill}
          />
        ) : (
          <TaskNotice doing="Merging" task={task} />
        )
      }
    >
      <Hint>
        {idle
          ? 'This device has everything in the file already.'
          : restores
            ? 'Not on this device yet.'
            : 'The file will be merged with what is here.'}
      </Hint>
      <Facts
        facts={[
          ['New', news || 'none'],
          ['Changed', describeCounts(changed) || 'none'],
          ['Deleted', describeCounts(deleted) || 'none'],
          ['In conflict', disputes.length > 0 ? String(disputes.length) : 'none'],
        ]}
      />
      {disputes.slice(0, LISTED).map(({ title, conflict }, index) => (
        <Hint
          key={index}
        >{`${title}: ${'field' in conflict ? labelOf(conflict.field) : 'deleted on one side, and kept'}`}</Hint>
      ))}
      {disputes.length > 0 && (
        <Text variant="small">Nothing is lost. You can decide these after merging.</Text>
      )}
      {lost.length > 0 && <Text variant="heading">Deleted since this file was made</Text>}
      {lost.slice(0, listed).map(({ id, title }) => (
        <SwitchRow
          key={id}
          label={title}
          detail="Bring it back"
          value={restore.includes(id)}
          onChange={(on) => setRestore(on ? [...restore, id] : restore.filter((other) => other !== id))}
        />
      ))}
      {lost.length > listed && (
        <Button kind="plain" label={`Show more of ${lost.length}`} onPress={() => setListed(listed * 3)} />
      )}
    </Sheet>
  );
}
