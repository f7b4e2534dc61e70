import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { useScene } from '../../data/useSite';
import type { Project } from '../../domain/project';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Survey } from '../../domain/survey';
import type { TrackFix } from '../../domain/track';
import { SurveyMap } from '../../map/SurveyMap';
import { loadLastPlace } from '../../store/history';
import { tracks } from '../../store/schema';
import { loadTrack } from '../../store/tracks';
import { useCurrentFix } from '../location';

type Props = { survey: Survey; project: Project } & Omit<ComponentProps<typeof SurveyMap>, 'track' | 'scene'>;

/** Holds all that changes with each fix, so that the rest of the screen does not render. */
export function TransectMap({ survey, project, ...map }: Props): ReactElement | null {
  const client = useQueryClient();
  const key = ['track', survey.id];
  const track = useStoreQuery(
    key,
    [tracks],
    (db) => loadTrack(db, survey.key, client.getQueryData<TrackFix[]>(key)),
    { structuralSharing: false, gcTime: 0 },
  ).data;
  const near = useStoreQuery(
    ['last-place', survey.projectId],
    [],
    (db) => loadLastPlace(db, survey.projectId),
    { gcTime: 0 },
  ).data;
  const fix = useCurrentFix();
  const scene = useScene(project);
  if (!track || !scene || near === undefined) return null;
  return (
    <SurveyMap
      key={survey.status}
      {...map}
      track={track}
      near={near}
      position={survey.status === 'active' ? fix : null}
      scene={scene}
    />
  );
}
