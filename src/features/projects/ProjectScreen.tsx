import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProject } from '../../data/useProject';
import { useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import { formatRange } from '../../domain/bands';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { SurveyMap } from '../../map/SurveyMap';
import { loadMapPoints } from '../../store/history';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { useStartTransect } from '../transect';
import { History } from './History';

const NO_TRACK: never[] = [];

export function ProjectScreen({ projectId }: { projectId: string }): ReactElement {
  const project = useProject(projectId);
  const start = useStartTransect(projectId);
  const wide = useWide();
  const focused = useIsFocused();
  if (!project) return <Missing what="project" loading={project === undefined} />;

  const { name, site, hubHeightM, rotorDiameterM } = project;
  return (
    <Screen
      title={name}
      subtitle={[site, hubHeightM && `Hub ${hubHeightM} m`, rotorDiameterM && `rotor ${rotorDiameterM} m`]
        .filter(Boolean)
        .join(' · ')}
      back="/"
      layout="fill"
      actions={<Button kind="plain" label="Edit" onPress={() => router.push(`/project/${projectId}/edit`)} />}
      footer={
        <>
          <Button
            large
            kind="outline"
            label="Export"
            onPress={() => router.push(`/project/${projectId}/export`)}
            style={layout.fill}
          />
          <Button large label="Start transect" onPress={start} style={layout.main} />
        </>
      }
    >
      <View style={layout.split}>
        <View style={wide ? layout.side : layout.fill}>
          <History project={project} header={<SetUp project={project} />} />
        </View>
        {wide && focused && <ProjectMap project={project} />}
      </View>
    </Screen>
  );
}

function SetUp({ project }: { project: Project }): ReactElement {
  const targets = project.targetSpecies.map(speciesName);
  const bands = project.bands.filter(({ retired }) => !retired).map(formatRange);
  return (
    <Card style={{ paddingTop: 0, gap: 0 }}>
      <Row
        label="Target species"
        detail={
          targets.length > 3
            ? `${targets.slice(0, 3).join(', ')} and ${targets.length - 3} more`
            : targets.join(', ') || 'Choose some to record them in one tap'
        }
        onPress={() => router.push(`/project/${project.id}/species`)}
      />
      <Text variant="small" tone="muted">{`Bands: ${bands.join(' · ')}`}</Text>
    </Card>
  );
}

function ProjectMap({ project }: { project: Project }): ReactElement | null {
  const { onlineTiles } = useSettings();
  const points = useStoreQuery(['project-points', project.id], [], (db) => loadMapPoints(db, project), {
    gcTime: 0,
    structuralSharing: false,
  }).data;
  if (!points) return null;
  if (points.length === 0)
    return (
      <EmptyState
        title="No points to map"
        message="Every bird recorded in this project will be drawn here."
      />
    );
  return <SurveyMap track={NO_TRACK} points={points} onlineTiles={onlineTiles} />;
}
