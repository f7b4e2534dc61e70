import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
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
  const others = useStoreQuery(['projects'], [projects, surveys], loadProjects).data?.filter(
    ({ id }) => id !== from.projectId,
  );
  const move = useAction(async (db, { id, name }: ProjectSummary) => {
    await moveSurveys(db, from, id);
    onClose();
    showToast(`Moved to ${name}`);
  }).mutate;
  const what = from.surveyId ? 'this survey' : 'all surveys';

  return (
    <Sheet title={`Move ${what} to`} onClose={onClose}>
      <Hint>
        {others?.length === 0
          ? 'There is no other project on this device.'
          : 'Records, tracks and history go along, and each watch takes a copy of its vantage point.'}
      </Hint>
      {others?.map((project) => (
        <Row
          key={project.id}
          label={project.name}
          detail={project.site}
          onPress={async () =>
            (await confirm({ title: `Move ${what} to “${project.name}”?`, label: 'Move' })) && move(project)
          }
        />
      ))}
    </Sheet>
  );
}
