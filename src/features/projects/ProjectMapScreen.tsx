import type { ReactElement } from 'react';

import { useProject } from '../../data/useProject';
import { Missing } from '../../ui/Missing';
import { Screen } from '../../ui/Screen';
import { ProjectMap } from './ProjectMap';

/** For a screen too narrow to show the map beside the history. */
export function ProjectMapScreen({ projectId }: { projectId: string }): ReactElement {
  const project = useProject(projectId);
  if (!project) return <Missing what="project" loading={project === undefined} />;
  return (
    <Screen title="Map of all surveys" subtitle={project.name} back={`/project/${projectId}`} layout="fill">
      <ProjectMap project={project} />
    </Screen>
  );
}
