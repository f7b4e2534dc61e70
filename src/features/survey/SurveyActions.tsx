import { useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { formatSpan, type Survey } from '../../domain/survey';
import { deleteSurvey } from '../../store/surveys';
import { Button } from '../../ui/Button';
import { confirmDelete } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { goBack } from '../../ui/Screen';
import { HistoryRow, MoveSheet } from '../backup';
import { ExclusionRows } from './ExclusionRows';
import { TimesSheet } from './TimesSheet';

/** What can be done to a survey of either kind once it is finished. */
export function SurveyActions({ survey }: { survey: Survey }): ReactElement {
  const [sheet, setSheet] = useState<'times' | 'move' | null>(null);
  const remove = useAction(async (db) => {
    await deleteSurvey(db, survey.id);
    goBack(`/project/${survey.projectId}`);
  }).mutate;
  if (survey.status === 'active') return <HistoryRow recordId={survey.id} />;
  const close = (): void => setSheet(null);

  return (
    <>
      <Row
        label="Times"
        detail={
          formatSpan(survey) +
          (survey.endGuessed ? ', its last activity: it was still active on its own device' : '')
        }
        onPress={() => setSheet('times')}
      />
      <ExclusionRows survey={survey} />
      <Row label="Move to another project" onPress={() => setSheet('move')} />
      <HistoryRow recordId={survey.id} />
      <Button
        kind="danger"
        label={`Delete ${survey.kind}`}
        onPress={async () =>
          (await confirmDelete(
            `“${survey.name}”`,
            'Its effort and all its records go with it. Only an older project file can bring it back.',
          )) && remove()
        }
      />
      {sheet === 'move' && <MoveSheet projectId={survey.projectId} surveyId={survey.id} onClose={close} />}
      {sheet === 'times' && <TimesSheet survey={survey} onClose={close} />}
    </>
  );
}
