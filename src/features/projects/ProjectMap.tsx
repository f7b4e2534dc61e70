import { useMemo, type ReactElement } from 'react';

import { useScene } from '../../data/useSite';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Project } from '../../domain/project';
import { pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';
import { loadMapPoints } from '../../store/history';
import { observations } from '../../store/schema';
import { EmptyState } from '../../ui/EmptyState';

export function ProjectMap({ project }: { project: Project }): ReactElement | null {
  const scene = useScene(project);
  const points = useStoreQuery(
    ['project-points', project.id],
    [observations],
    (db) => loadMapPoints(db, project),
    { gcTime: 0, structuralSharing: false },
  ).data;
  const view = useMemo(
    () =>
      points &&
      scene && { scene, data: { points: pointFeatures(points) }, focus: [...scene.extent, ...points] },
    [points, scene],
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
