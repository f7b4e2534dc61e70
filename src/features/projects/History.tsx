import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useDatabase } from '../../data/DataProvider';
import { dependsOn } from '../../data/useStoreQuery';
import { formatLength } from '../../domain/geo';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { formatSpan } from '../../domain/survey';
import { MiniMap } from '../../map/MiniMap';
import { now } from '../../platform/device';
import { HISTORY_PAGE, loadHistory, type HistoryEntry } from '../../store/history';
import { observations, periods, projects, surveys, tracks } from '../../store/schema';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function History({ project, header }: { project: Project; header: ReactElement }): ReactElement {
  const db = useDatabase();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', project.id, project.updatedAt],
    queryFn: ({ pageParam }) => loadHistory(db, project, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === HISTORY_PAGE ? offset + HISTORY_PAGE : null),
    meta: dependsOn([projects, surveys, periods, observations, tracks]),
    // Behind the map it would be read again with every fix.
    enabled: useIsFocused(),
  });

  return (
    <FlatList
      data={data?.pages.flat()}
      keyExtractor={({ survey }) => survey.id}
      renderItem={({ item }) => <SurveyCard {...item} />}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      contentContainerStyle={layout.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        data && (
          <EmptyState
            title="No transects yet"
            message="Start one when you are on site. There is no form to fill in first."
          />
        )
      }
    />
  );
}

function SurveyCard({
  survey,
  paused,
  endOffsetMin,
  pointCount,
  lengthM,
  sketch,
  points,
}: HistoryEntry): ReactElement {
  const state = paused ? 'paused' : survey.status;
  const span = formatSpan(survey, endOffsetMin, now());
  const totals = [countOf(pointCount, 'point'), lengthM > 0 && formatLength(lengthM)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={`${survey.name}, ${state}, ${span}, ${totals}`}
      onPress={() => router.push(`/transect/${survey.id}`)}
    >
      <Card style={[layout.centredRow, { gap: space.md }]}>
        <MiniMap sketch={sketch} points={points} />
        <View style={layout.fill}>
          <View style={layout.centredRow}>
            <Text variant="heading" numberOfLines={2} style={layout.shrink}>
              {survey.name}
            </Text>
            <Badge label={state} strong={state !== 'finished'} />
          </View>
          <Text variant="small" tone="muted">
            {span}
          </Text>
          <Text variant="small" tone="muted">
            {totals}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}
