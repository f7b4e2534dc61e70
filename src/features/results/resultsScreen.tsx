import type { ComponentType, ReactElement } from 'react';

import type { Filter } from '../../analysis/filter';
import type { Results } from '../../analysis/results';
import { useProject } from '../../data/useProject';
import type { Project } from '../../domain/project';
import { EmptyState } from '../../ui/EmptyState';
import { Missing } from '../../ui/Missing';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { useResults } from './useResults';

/** A species' id, a filter and a sheet to open, as the address gives them. */
type Asked = Partial<Record<'species' | 'open' | keyof Filter, string>>;

export interface ResultsProps {
  results: Results;
  /** Newer results are on their way. */
  updating: boolean;
  frame: ScreenProps;
  asked: Asked;
}

export function Adding({ percent }: { percent: number | null }): ReactElement {
  return percent === null ? (
    <EmptyState title="No results" message="The surveys could not be read. Go back and try again." />
  ) : (
    <EmptyState title="Adding up the surveys…" message={`${percent}%`} />
  );
}

/** Makes a screen that is reached from the Results tab, and waits for the results. */
export function resultsScreen(
  title: string,
  Body: ComponentType<ResultsProps>,
): ComponentType<{ projectId: string; asked?: Asked }> {
  function OfProject({ project, asked = {} }: { project: Project; asked?: Asked }): ReactElement {
    const { results, percent } = useResults(project);
    const frame: ScreenProps = {
      title,
      subtitle: project.name,
      back: `/project/${project.id}?tab=results`,
      layout: 'fill',
    };
    if (results) return <Body results={results} updating={percent !== null} frame={frame} asked={asked} />;
    return (
      <Screen {...frame}>
        <Adding percent={percent} />
      </Screen>
    );
  }
  return function ResultsScreen({ projectId, asked }) {
    const project = useProject(projectId);
    return project ? (
      <OfProject project={project} asked={asked} />
    ) : (
      <Missing what="project" loading={project === undefined} />
    );
  };
}
