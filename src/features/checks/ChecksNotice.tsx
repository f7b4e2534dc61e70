import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { countChecks, type Check } from '../../analysis/checks';
import type { Project } from '../../domain/project';
import { Notice } from '../../ui/Notice';
import { useChecks } from './useChecks';

/** Names the most pressing kind, and counts the rest. */
function headline(first: Check, open: readonly Check[], ofSurvey: boolean): string {
  const { length } = open.filter(({ kind }) => kind === first.kind);
  const lead = ofSurvey && length === 1 ? first.title : countChecks(first.kind, length);
  return length < open.length ? `${lead}, and ${open.length - length} more to check` : lead;
}

/** Shown while a project, or the given survey, has open checks. */
export function ChecksNotice({
  project,
  surveyId,
}: {
  project: Project;
  surveyId?: string;
}): ReactElement | null {
  const open = useChecks(project, surveyId).checks?.filter(({ accepted }) => !accepted);
  if (!open?.[0]) return null;
  const params = { id: project.id, survey: surveyId };
  return (
    <Notice
      message={headline(open[0], open, surveyId !== undefined)}
      action={{ label: 'Fix', onPress: () => router.push({ pathname: '/project/[id]/checks', params }) }}
    />
  );
}
