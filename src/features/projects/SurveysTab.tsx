import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useVantagePoints } from '../../data/useSite';
import { formatRange } from '../../domain/bands';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { BackupNotice, useDisputes } from '../backup';
import { useStartTransect } from '../survey';
import { StartWatchSheet } from '../watch';
import { History } from './History';
import { ProjectMap } from './ProjectMap';

export function SurveysTab({ project, frame }: { project: Project; frame: ScreenProps }): ReactElement {
  const start = useStartTransect(project.id);
  const vantagePoints = useVantagePoints(project.id) ?? [];
  const [planning, setPlanning] = useState(false);
  const wide = useWide();
  const focused = useIsFocused();
  return (
    <Screen
      {...frame}
      footer={
        <>
          <Button
            large
            kind="outline"
            label="Export"
            onPress={() => router.push(`/project/${project.id}/export`)}
            style={vantagePoints.length === 0 && layout.fill}
          />
          <Button large label="Start transect" onPress={start} style={layout.main} />
          {vantagePoints.length > 0 && (
            <Button large label="Start watch" onPress={() => setPlanning(true)} style={layout.main} />
          )}
        </>
      }
    >
      <View style={layout.split}>
        <View style={wide ? layout.side : layout.fill}>
          <History project={project} header={<SetUp project={project} />} />
        </View>
        {wide && focused && <ProjectMap project={project} />}
      </View>
      {planning && (
        <StartWatchSheet project={project} vantagePoints={vantagePoints} onClose={() => setPlanning(false)} />
      )}
    </Screen>
  );
}

function SetUp({ project }: { project: Project }): ReactElement {
  const targets = project.targetSpecies.map(speciesName);
  const bands = project.bands.filter(({ retired }) => !retired).map(formatRange);
  const wide = useWide();
  const disputes = useDisputes(project.id);
  const openTeam = (): void => router.push(`/project/${project.id}/team`);
  return (
    <View style={layout.stack}>
      {disputes.length > 0 && (
        <Notice
          message={`${countOf(disputes.length, 'conflict')} from merging`}
          action={{ label: 'Decide', onPress: openTeam }}
        />
      )}
      <BackupNotice project={project} />
      <Card style={{ paddingTop: 0, gap: 0 }}>
        {!wide && (
          <Row
            label="Map of all surveys"
            onPress={() => router.push(`/project/${project.id}/map`)}
            style={{ minHeight: 48 }}
          />
        )}
        <Row label="Backup and team" onPress={openTeam} style={{ minHeight: 48 }} />
        <Row
          label="Target species"
          detail={
            targets.length > 3
              ? `${targets.slice(0, 3).join(', ')} and ${targets.length - 3} more`
              : targets.join(', ') || 'Choose some to record them in one tap'
          }
          onPress={() => router.push(`/project/${project.id}/species`)}
        />
        <Hint>{`Bands: ${bands.join(' · ')}`}</Hint>
      </Card>
    </View>
  );
}
