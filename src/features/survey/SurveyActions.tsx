import { useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { formatSpan, type Survey } from '../../domain/survey';
import { deleteSurvey } from '../../store/surveys';
import { Button } from '../../ui/Button';
import { confirmDelete } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { goBack } from '../../ui/Screen';
import { TimesSheet } from './TimesSheet';

/** What can be done to a survey of either kind once it is finished. */
export function SurveyActions({ survey }: { survey: Survey }): ReactElement | null {
  const [sheet, setSheet] = useState<'times' | null>(null);
  const remove = useAction(async (db) => {
    await deleteSurvey(db, survey.id);
    goBack(`/project/${survey.projectId}`);
  }).mutate;
  if (survey.status === 'active') return null;
  const close = (): void => setSheet(null);

  return (
    <>
      <Row label="Times" detail={formatSpan(survey)} onPress={() => setSheet('times')} />
      <Button
        kind="danger"
        label={`Delete ${survey.kind}`}
        onPress={async () =>
          (await confirmDelete(
            `“${survey.name}”`,
            'Its effort and all its records go with it. It cannot be undone.',
          )) && remove()
        }
      />
      {sheet === 'times' && <TimesSheet survey={survey} onClose={close} />}
    </>
  );
}
