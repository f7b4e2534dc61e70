import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { loadProjects, type ProjectSummary } from '../../store/projects';
import { projects, surveys } from '../../store/schema';
import { moveSurveys } from '../../store/teams';
import { confirm, showToast } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';

/** Moves one survey, or all of the project's. */
export function MoveSheet({
  onClose,
  ...from
}: {
  projectId: string;
  surveyId?: string;
  onClose: () => void;
}): ReactElement {
  const all = useStoreQuery(['projects'], [projects, surveys], loadProjects).data;
  const own = all?.find(({ id }) => id === from.projectId);
  const others = all?.filter((project) => project !== own && project.exampleSeed === own?.exampleSeed);
  const move = useAction(async (db, { id, name }: ProjectSummary) => {
    await moveSurveys(db, from, id);
    onClose();
    showToast(`Moved to ${name}`);
    if (from.surveyId) return;
    // This project has just been emptied, and the work goes on in the other.
    router.dismissTo('/');
    router.push(`/project/${id}`);
  }).mutate;
  const what = from.surveyId ? 'this survey' : 'all surveys';

  return (
    <Sheet title={`Move ${what} to`} onClose={onClose}>
      <Hint>
        {others?.length !== 0
          ? 'Records, tracks, history and the list of sensitive species go along. Each watch takes a copy of its vantage point.'
          : own?.exampleSeed === null
            ? 'There is no other real project on this device.'
            : 'The example’s surveys are synthetic, so they cannot join a real project.'}
      </Hint>
      {others?.map((project) => (
        <Row
          key={project.id}
          label={project.name}
          detail={[project.site, countOf(project.transectCount + project.watchCount, 'survey')]
            .filter(Boolean)
            .join(' · ')}
          onPress={async () =>
            (await confirm({ title: `Move ${what} to “${project.name}”?`, label: 'Move' })) && move(project)
          }
        />
      ))}
    </Sheet>
  );
}
