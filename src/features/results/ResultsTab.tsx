import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { nameOfMonth } from '../../analysis/calendar';
import { effortOf } from '../../analysis/effort';
import type { Results } from '../../analysis/results';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { ReportPackButton } from '../export';
import { Overview } from './Overview';
import { Adding } from './resultsScreen';
import { useResults } from './useResults';

function scopeOf({ stints }: Results): string | undefined {
  const months = new Set(
    [stints[0], stints.at(-1)].flatMap((stint) => (stint ? nameOfMonth(stint.month) : [])),
  );
  return months.size > 0
    ? `${[...months].join(' – ')} · ${countOf(effortOf(stints).surveyCount, 'survey')}`
    : undefined;
}

export function ResultsTab({ project, frame }: { project: Project; frame: ScreenProps }): ReactElement {
  const { results, percent } = useResults(project);
  if (!results || results.evidence.surveys.length + results.collisions.length === 0)
    return (
      <Screen {...frame}>
        {results && percent === null ? (
          <EmptyState
            title="No results yet"
            message="Finish a survey to see its effort and its birds here, and to make a report."
          >
            <Button
              kind="plain"
              label="Estimate from a typed density"
              onPress={() => router.push(`/project/${project.id}/collisions`)}
            />
          </EmptyState>
        ) : (
          <Adding percent={percent} />
        )}
      </Screen>
    );
  return (
    <Screen
      {...frame}
      subtitle={percent === null ? (scopeOf(results) ?? frame.subtitle) : `Updating… ${percent}%`}
      footer={<ReportPackButton project={project} />}
    >
      <Overview results={results} />
    </Screen>
  );
}
