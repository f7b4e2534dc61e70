import { useMemo, type ReactElement } from 'react';

import { useScene } from '../../data/useSite';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Project } from '../../domain/project';
import { flightFeatures, pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';
import { loadMapFlights, loadMapPoints } from '../../store/history';
import { flights, observations } from '../../store/schema';
import { EmptyState } from '../../ui/EmptyState';

export function ProjectMap({ project }: { project: Project }): ReactElement | null {
  const scene = useScene(project);
  const birds = useStoreQuery(
    ['project-birds', project.id],
    [observations, flights],
    async (db) => ({ points: await loadMapPoints(db, project), lines: await loadMapFlights(db, project) }),
    { gcTime: 0, structuralSharing: false },
  ).data;
  const view = useMemo(
    () =>
      birds &&
      scene && {
        scene,
        data: { points: pointFeatures(birds.points), flights: flightFeatures(birds.lines) },
        focus: [...scene.extent, ...birds.points, ...birds.lines.flatMap(({ line }) => line.slice(-1))],
      },
    [birds, scene],
  );
  if (!view) return null;
  if (view.focus.length === 0)
    return (
      <EmptyState
        title="No points to map"
        message="Every bird recorded in this project will be drawn here."
      />
    );
  return <FittedMap {...view} />;
}
