import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useDatabase } from '../../data/DataProvider';
import { useScene } from '../../data/useSite';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Project } from '../../domain/project';
import { speciesId } from '../../domain/species/ref';
import { startOf } from '../../domain/survey';
import { formatDay } from '../../domain/time';
import { collection, flightFeatures, line, NOTHING, pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';
import type { Database } from '../../store/database';
import { loadMark, loadProjectMarks } from '../../store/projectMap';
import { flights, observations, projects, surveys } from '../../store/schema';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { showBanner, showToast } from '../../ui/overlays';
import { useTheme } from '../../ui/theme';
import { MapChoices, type MapChoice } from './MapChoices';

async function identify(db: Database, id: string): Promise<void> {
  const mark = await loadMark(db, id);
  if (!mark) return;
  const { title, survey } = mark;
  showToast(`${title} · ${formatDay(startOf(survey))} · ${survey.name}`, {
    label: 'Open',
    onPress: () => router.push(`/${survey.kind}/${survey.id}?open=${id}`),
  });
}

/** The birds and tracks of all of a project's surveys. A tap names a bird, and offers its record. */
export function ProjectMap({ project }: { project: Project }): ReactElement {
  const db = useDatabase();
  const theme = useTheme();
  const scene = useScene(project);
  const [choice, setChoice] = useState<MapChoice>({ species: null, allYears: false, tracks: true });
  const scope = {
    speciesId: choice.species ? speciesId(choice.species) : undefined,
    allYears: choice.allYears,
  };
  const { data: marks, isPlaceholderData } = useStoreQuery(
    ['project-marks', project.id, scope],
    [projects, surveys, observations, flights],
    (_db, signal) => loadProjectMarks(db, project, scope, signal),
    { gcTime: 0, structuralSharing: false, placeholderData: keepPreviousData },
  );
  const drawn = useMemo(
    () =>
      marks && {
        points: pointFeatures(marks.points),
        flights: flightFeatures(marks.flights),
        sketches: collection(marks.sketch.filter(({ length }) => length > 1).map((part) => line(part))),
      },
    [marks],
  );
  const focus = useMemo(
    () =>
      marks &&
      scene?.extent.concat(
        marks.points,
        marks.sketch.flat(),
        marks.flights.flatMap((flight) => flight.line.slice(-1)),
      ),
    [marks, scene],
  );

  if (!scene || !marks || !drawn || !focus)
    return <ActivityIndicator aria-label="Drawing the map" color={theme.action} style={layout.fill} />;
  if (focus.length === 0 && !choice.species && !marks.hasEarlierYears)
    return (
      <EmptyState
        title="No points to map"
        message="Every bird recorded in this project will be drawn here."
      />
    );
  return (
    <View style={layout.fill}>
      <MapChoices
        projectId={project.id}
        marks={marks}
        reading={isPlaceholderData}
        choice={choice}
        onChange={setChoice}
      />
      <FittedMap
        scene={scene}
        focus={focus}
        data={{ ...drawn, sketches: choice.tracks ? drawn.sketches : NOTHING }}
        onPressFeature={(id) => identify(db, id).catch((error: Error) => showBanner(error.message))}
      />
    </View>
  );
}
