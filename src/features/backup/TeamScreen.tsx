import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useProject } from '../../data/useProject';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { loadDisputes, type Dispute } from '../../store/log/conflicts';
import { changes } from '../../store/schema';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TaskNotice } from '../../ui/TaskNotice';
import { Hint, Text } from '../../ui/Text';
import { DisputeCard } from './DisputeCard';
import { MoveSheet } from './MoveSheet';
import { describeCounts, useBackup, useNotBackedUp } from './useBackup';

const AT_A_TIME = 30;

export function useDisputes(projectId: string): Dispute[] {
  return (
    useStoreQuery(['disputes', projectId], [changes], (db) => loadDisputes(db, projectId), {
      enabled: useIsFocused(),
    }).data ?? []
  );
}

export function TeamScreen({ projectId }: { projectId: string }): ReactElement {
  const project = useProject(projectId);
  const counts = useNotBackedUp(projectId);
  const disputes = useDisputes(projectId);
  const { task, backUp } = useBackup();
  const [moving, setMoving] = useState(false);
  if (!project) return <Missing what="project" loading={project === undefined} />;
  const waiting = counts && describeCounts(counts);
  const write = (setUpOnly: boolean): void => backUp(project.name, { projectIds: [projectId], setUpOnly });

  return (
    <Screen
      title="Backup and team"
      subtitle={project.name}
      back={`/project/${projectId}`}
      footer={
        task.percent === null ? (
          <Button large label="Back up" onPress={() => write(false)} style={layout.fill} />
        ) : (
          <TaskNotice doing="Writing" task={task} />
        )
      }
    >
      {disputes.length > 0 && (
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
        >{`${countOf(disputes.length, 'conflict')} to decide`}</Text>
      )}
      {disputes.slice(0, AT_A_TIME).map((dispute) => (
        <DisputeCard
          key={`${dispute.recordId} ${'field' in dispute.conflict && dispute.conflict.field}`}
          dispute={dispute}
        />
      ))}
      {counts && (
        <Card title={waiting ? `Not in a backup yet: ${waiting}` : 'Everything is in a backup'}>
          <Hint>
            A project file holds all but the basemaps. Keep it off this device, or send it to a colleague:
            Open project file merges it with their work.
          </Hint>
        </Card>
      )}
      <Card>
        <Row
          label="Make a set-up file"
          detail="Site, bands and targets for the team, with no findings"
          onPress={() => write(true)}
        />
        <Row
          label="Move all surveys"
          detail="To another project, if the team set up separately"
          onPress={() => setMoving(true)}
        />
      </Card>
      {moving && <MoveSheet projectId={projectId} onClose={() => setMoving(false)} />}
    </Screen>
  );
}
