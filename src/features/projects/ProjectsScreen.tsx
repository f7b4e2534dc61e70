import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useDatabase } from '../../data/DataProvider';
import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { formatMoment } from '../../domain/time';
import { now } from '../../platform/device';
import { files } from '../../platform/files';
import { loadProjects, type ProjectSummary } from '../../store/projects';
import { projects, surveys } from '../../store/schema';
import { deleteProjectAndFiles } from '../../transfer/deleteProject';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { Screen } from '../../ui/Screen';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Hint, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BackupStatus, describeLoss, useBackup, useOpenFile } from '../backup';
import { ExampleButton } from './ExampleButton';

export function ProjectsScreen(): ReactElement {
  const summaries = useStoreQuery(['projects'], [projects, surveys], loadProjects).data;
  const opener = useOpenFile();
  const backUp = useBackup();
  return (
    <Screen
      title="Projects"
      layout="column"
      actions={<IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />}
      footer={
        <>
          <Button large kind="outline" label="Open project file" onPress={opener.choose} />
          <Button
            large
            icon="plus"
            label="Create"
            onPress={() => router.push('/project/new')}
            style={layout.fill}
          />
        </>
      }
    >
      {opener.sheet}
      <FlatList
        data={summaries}
        contentContainerStyle={layout.list}
        renderItem={({ item }) => <ProjectCard project={item} />}
        ListFooterComponent={
          summaries?.length ? (
            <View style={layout.stack}>
              <Button
                kind="plain"
                label="Back up all projects"
                onPress={() => backUp('All projects', { projectIds: summaries.map(({ id }) => id) })}
              />
              <BackupStatus />
            </View>
          ) : null
        }
        ListEmptyComponent={
          summaries && (
            <EmptyState
              title="No projects yet"
              message="Make one for each wind-farm site. Everything you record stays on this device, and needs no signal."
            >
              <ExampleButton />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

function ProjectCard({ project }: { project: ProjectSummary }): ReactElement {
  const db = useDatabase();
  const remove = useAction(() => deleteProjectAndFiles(db, files, project.id)).mutate;
  // In a browser, letting go of a swipe is also a click.
  const [swiping, setSwiping] = useState(false);
  const present = now();
  const last = { ...present, at: project.lastActivityAt };
  const transects = [
    countOf(project.transectCount, 'transect'),
    ...(project.watchCount > 0 ? [countOf(project.watchCount, 'watch', 'watches')] : []),
  ].join(', ');

  async function askToDelete(): Promise<void> {
    const loss = await describeLoss(db, project);
    if (
      await confirmDelete(
        `“${project.name}”`,
        `This removes its ${transects}, with their records and tracks, its basemaps and its exported files.\n\n${loss}`,
      )
    )
      remove();
  }

  return (
    <SwipeToDelete onDelete={askToDelete} onSwiping={setSwiping}>
      <Card style={layout.centredRow}>
        <Touchable
          label={project.name}
          accessibilityHint={transects}
          onPress={() => swiping || router.push(`/project/${project.id}`)}
          style={layout.fill}
        >
          <View style={layout.centredRow}>
            <Text variant="heading" numberOfLines={2} style={layout.shrink}>
              {project.name}
            </Text>
            {project.active && <Badge strong label="active" />}
          </View>
          {project.site ? <Hint numberOfLines={2}>{project.site}</Hint> : null}
          <Hint>{`${transects} · ${formatMoment(last, present)}`}</Hint>
        </Touchable>
        <IconButton
          icon="trash"
          tone="muted"
          label="Delete"
          accessibilityHint={project.name}
          onPress={askToDelete}
        />
      </Card>
    </SwipeToDelete>
  );
}
