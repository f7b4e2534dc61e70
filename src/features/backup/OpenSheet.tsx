import { useState, type ReactElement } from 'react';

import { useSettings } from '../../data/useSettings';
import type { Task } from '../../data/useTask';
import { labelOf } from '../../domain/log/describe';
import { countOf } from '../../domain/numbers';
import type { Merged } from '../../store/projectFile/merge';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint, Text } from '../../ui/Text';
import { AuthorRow } from './AuthorRow';
import { LostList } from './LostList';
import { describeCounts } from './notBackedUp';
import { Section } from './Section';

const DISPUTES_LISTED = 5;

function DisputeList({ disputes }: Pick<Merged, 'disputes'>): ReactElement {
  return (
    <Section title="To decide after merging" hint="Both sides are kept until you do.">
      {disputes.slice(0, DISPUTES_LISTED).map(({ title, conflict }, index) => (
        <Text
          variant="small"
          key={index}
        >{`${title}: ${'field' in conflict ? labelOf(conflict.field) : 'deleted on one side'}`}</Text>
      ))}
      {disputes.length > DISPUTES_LISTED && <Hint>{`and ${disputes.length - DISPUTES_LISTED} more`}</Hint>}
    </Section>
  );
}

interface Props {
  preview: Merged;
  task: Task;
  onApply: (restore: string[]) => void;
  onClose: () => void;
}

/** What opening a file would do. */
export function OpenSheet({ preview, task, onApply, onClose }: Props): ReactElement {
  const { projects, added, changed, deleted, disputes, lost, addedChanges, addedFixes, addedDrafts } =
    preview;
  const [restore, setRestore] = useState<string[]>([]);
  // Whoever joins a team is asked for a name. The row stays once they have given it.
  const [unsigned] = useState(!useSettings().author);
  const twin = projects.find(({ isNew, hasNamesake }) => isNew && hasNamesake);
  const news = [
    describeCounts(added),
    addedFixes && countOf(addedFixes, 'GPS fix', 'GPS fixes'),
    addedDrafts && countOf(addedDrafts, 'parked sighting'),
  ]
    .filter(Boolean)
    .join(', ');
  const restores = projects.every(({ isNew }) => isNew);
  const idle =
    !news && !describeCounts(changed) && !describeCounts(deleted) && addedChanges + restore.length === 0;

  return (
    <Sheet
      title={projects.length > 1 ? countOf(projects.length, 'project') : (projects[0]?.name ?? '')}
      onClose={onClose}
      footer={
        task.percent === null ? (
          <Button
            large
            label={idle ? 'Done' : restores ? 'Restore' : 'Merge'}
            onPress={() => (idle ? onClose() : onApply(restore))}
            style={layout.fill}
          />
        ) : (
          <TaskNotice doing={restores ? 'Restoring' : 'Merging'} task={task} />
        )
      }
    >
      {projects.length > 1 && <Text>{projects.map(({ name }) => name).join(', ')}</Text>}
      <Hint>
        {idle
          ? 'The file has nothing new for this device.'
          : restores
            ? 'Not on this device yet.'
            : 'The file will be merged with what is here.'}
      </Hint>
      {twin && (
        <Notice
          message={`This “${twin.name}” was set up separately from the one here, so there will be two. To join them, use Move all surveys, under Backup and team.`}
        />
      )}
      <Facts
        facts={[
          ['New', news || 'none'],
          ['Changed', describeCounts(changed) || 'none'],
          ['Deleted', describeCounts(deleted) || 'none'],
          ['In conflict', disputes.length > 0 ? String(disputes.length) : 'none'],
        ]}
      />
      {disputes.length > 0 && <DisputeList disputes={disputes} />}
      <LostList
        title="Deleted in this file"
        hint="Switch on any that you want to keep."
        lost={lost.filter(({ isHere }) => isHere)}
        chosenIds={restore}
        onChange={setRestore}
      />
      <LostList
        title="Deleted here, but still in this file"
        hint="Switch on any that you want back."
        lost={lost.filter(({ isHere }) => !isHere)}
        chosenIds={restore}
        onChange={setRestore}
      />
      {unsigned && !idle && task.percent === null && <AuthorRow />}
    </Sheet>
  );
}
