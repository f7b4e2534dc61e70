import type { ReactElement } from 'react';

import type { Project } from '../../domain/project';
import { useSurveySpecies } from '../species';
import { RecordSheet } from './RecordSheet';
import type { Recorder } from './useRecorder';

/** Stays mounted behind the map, so that the species are ready before a form opens. */
export function RecordSheets({
  recorder,
  project,
}: {
  recorder: Recorder;
  project: Project;
}): ReactElement | null {
  const species = useSurveySpecies(project, recorder.surveyId);
  const { open } = recorder;
  return (
    open &&
    species && <RecordSheet key={open.id} draft={open} recorder={recorder} project={project} {...species} />
  );
}
