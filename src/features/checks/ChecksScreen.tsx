import { useState, type ReactElement } from 'react';

import type { Check } from '../../analysis/checks';
import { useAction } from '../../data/useAction';
import { useProject } from '../../data/useProject';
import { useSurvey } from '../../data/useSurvey';
import { groupBy } from '../../domain/collections';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { now } from '../../platform/device';
import { acceptChecks } from '../../store/checks';
import { EmptyState } from '../../ui/EmptyState';
import { Missing } from '../../ui/Missing';
import { showToast } from '../../ui/overlays';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Hint } from '../../ui/Text';
import { KindCard } from './KindCard';
import { useChecks } from './useChecks';

const TABS = {
  Open: {
    verb: 'Accept',
    hint: 'Tap one to mend it, or accept it if it is right as it stands.',
    empty: { title: 'Nothing to check', message: 'Each survey is checked once it is finished.' },
  },
  Accepted: {
    verb: 'Reopen',
    hint: 'These count as right, and the report does not list them.',
    empty: { title: 'None accepted', message: 'A check that you accept as right moves here.' },
  },
};
type Tab = keyof typeof TABS;

export function ChecksScreen({
  projectId,
  surveyId,
}: {
  projectId: string;
  surveyId?: string;
}): ReactElement {
  const project = useProject(projectId);
  return project ? (
    <Checks project={project} surveyId={surveyId} />
  ) : (
    <Missing what="project" loading={project === undefined} />
  );
}

function Checks({ project, surveyId }: { project: Project; surveyId?: string }): ReactElement {
  const survey = useSurvey(surveyId);
  const { checks, percent } = useChecks(project, surveyId);
  const [tab, setTab] = useState<Tab>('Open');
  const accept = useAction((db, [some, accepted]: [Check[], boolean]) =>
    acceptChecks(db, some, accepted, now().at),
  ).mutate;
  const accepting = tab === 'Open';
  const listed = checks?.filter(({ accepted }) => accepted !== accepting);
  const { verb, hint, empty } = TABS[tab];

  function turn(some: Check[]): void {
    const done = `${countOf(some.length, 'check')} ${accepting ? 'accepted' : 'reopened'}`;
    accept([some, accepting], {
      onSuccess: () => showToast(done, { label: 'Undo', onPress: () => accept([some, !accepting]) }),
    });
  }

  return (
    <Screen
      title="Checks"
      subtitle={checks && percent !== null ? `Checking… ${percent}%` : (survey ?? project).name}
      back={survey ? `/${survey.kind}/${survey.id}` : `/project/${project.id}?tab=results`}
      tabs={<Tabs tabs={Object.keys(TABS) as Tab[]} value={tab} onChange={setTab} />}
    >
      {!listed && percent !== null && <EmptyState title="Checking the surveys…" message={`${percent}%`} />}
      {listed && (listed.length > 0 ? <Hint>{hint}</Hint> : <EmptyState {...empty} />)}
      {[...groupBy(listed ?? [], ({ kind }) => kind)].map(([kind, own]) => (
        <KindCard
          key={tab + kind}
          projectId={project.id}
          kind={kind}
          checks={own}
          ofSurvey={surveyId !== undefined}
          verb={verb}
          onTurn={turn}
        />
      ))}
    </Screen>
  );
}
