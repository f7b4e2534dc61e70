import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProject } from '../../data/useProject';
import { countOf } from '../../domain/numbers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { AuthorRow } from './AuthorRow';
import { BackupStatus } from './BackupStatus';
import { DisputeCard } from './DisputeCard';
import { HistoryRow } from './HistoryRow';
import { MoveSheet } from './MoveSheet';
import { describeCounts, useNotBackedUp } from './notBackedUp';
import { useBackup } from './useBackup';
import { useDisputes } from './useDisputes';
import { useOpenFile } from './useOpenFile';

const AT_A_TIME = 30;

export function TeamScreen({ projectId }: { projectId: string }): ReactElement {
  const project = useProject(projectId);
  const counts = useNotBackedUp(projectId);
  const disputes = useDisputes(projectId);
  const backUp = useBackup();
  const opener = useOpenFile(projectId);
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
        <View style={[layout.stack, layout.fill]}>
          <BackupStatus projectId={projectId} />
          <Button large label="Back up" onPress={() => write(false)} />
        </View>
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
      {disputes.length > AT_A_TIME && (
        <Hint>{`${disputes.length - AT_A_TIME} more follow as you decide these.`}</Hint>
      )}
      {counts && (
        <Card title={waiting ? `Not in a backup yet: ${waiting}` : 'Everything is in a backup'}>
          <Hint>
            A backup is one file that holds all but the basemaps. Keep it off this device, or send it to a
            colleague to merge with their work.
          </Hint>
        </Card>
      )}
      <Card>
        <Row
          label="Open project file"
          detail="Merge a colleague’s work, or bring back what was deleted"
          onPress={opener.choose}
        />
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
      <Card>
        <AuthorRow />
        <HistoryRow recordId={projectId} label="History of the project’s settings" />
      </Card>
      {moving && <MoveSheet projectId={projectId} onClose={() => setMoving(false)} />}
      {opener.sheet}
    </Screen>
  );
}
