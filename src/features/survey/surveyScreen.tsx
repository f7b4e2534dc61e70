import type { ComponentType, ReactElement } from 'react';

import { useProject } from '../../data/useProject';
import { useSurvey } from '../../data/useSurvey';
import type { Project } from '../../domain/project';
import type { Survey } from '../../domain/survey';
import { Missing } from '../../ui/Missing';

interface Opening {
  /** The record, or the sheet, to show at once. */
  open?: string;
  /** The draft to go on with. */
  draft?: string;
}

export interface SurveyProps extends Opening {
  survey: Survey;
  project: Project;
}

/** Shows the screen once its survey and project have been read. */
export function surveyScreen(
  kind: Survey['kind'],
  Loaded: ComponentType<SurveyProps>,
): (props: Opening & { surveyId: string }) => ReactElement {
  return function SurveyScreen({ surveyId, ...opening }) {
    const survey = useSurvey(surveyId);
    const project = useProject(survey?.projectId);
    return survey?.kind === kind && project ? (
      <Loaded survey={survey} project={project} {...opening} />
    ) : (
      <Missing what={kind} loading={survey === undefined || survey?.kind === kind} />
    );
  };
}
