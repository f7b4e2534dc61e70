import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProject } from '../../data/useProject';
import { Button } from '../../ui/Button';
import { Missing } from '../../ui/Missing';
import type { ScreenProps } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { ResultsTab } from '../results';
import { SiteTab } from '../site';
import { SurveysTab } from './SurveysTab';

const TABS = { Surveys: SurveysTab, Site: SiteTab, Results: ResultsTab };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function ProjectScreen({
  projectId,
  tab: asked,
  open,
}: {
  projectId: string;
  tab?: string;
  open?: string;
}): ReactElement {
  const project = useProject(projectId);
  if (!project) return <Missing what="project" loading={project === undefined} />;

  const { name, site, hubHeightM, rotorDiameterM } = project;
  const tab = TAB_NAMES.find((each) => each.toLowerCase() === asked) ?? 'Surveys';
  const Tab = TABS[tab];
  const frame: ScreenProps = {
    title: name,
    subtitle: [site, hubHeightM && `Hub ${hubHeightM} m`, rotorDiameterM && `rotor ${rotorDiameterM} m`]
      .filter(Boolean)
      .join(' · '),
    back: '/',
    layout: 'fill',
    actions: <Button kind="plain" label="Edit" onPress={() => router.push(`/project/${projectId}/edit`)} />,
    tabs: (
      <Tabs
        tabs={TAB_NAMES}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen.toLowerCase() })}
      />
    ),
  };
  return <Tab project={project} frame={frame} pointId={open} />;
}
