import { useMemo, type ComponentProps } from 'react';

import { useScene, useSite } from '../../data/useSite';
import type { Project } from '../../domain/project';
import { positionsOf } from '../../domain/shapes';
import type { Survey } from '../../domain/survey';
import { viewshedOf, type VantagePoint } from '../../domain/vantagePoint';
import type { FittedMap } from '../../map/FittedMap';
import { outlineFeatures } from '../../map/siteFeatures';

export type WatchMap = Pick<ComponentProps<typeof FittedMap>, 'scene' | 'focus' | 'data'>;

/** The watch's vantage point, and a map of what it sees. */
export function useWatchMap(survey: Survey, project: Project): { point?: VantagePoint; map?: WatchMap } {
  const scene = useScene(project);
  const point = useSite(project.id)?.vantagePoints.find(({ id }) => id === survey.vantagePointId);
  const map = useMemo(
    () =>
      scene &&
      point && {
        scene,
        focus: [point, ...positionsOf(viewshedOf(point))],
        data: { outlines: outlineFeatures([point]) },
      },
    [scene, point],
  );
  return { point, map };
}
