import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedQuery } from '../../data/usePagedQuery';
import { useVantagePoints } from '../../data/useSite';
import { formatLength } from '../../domain/geo';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { positionsOf } from '../../domain/shapes';
import { effortMs, formatSpan, stateOf } from '../../domain/survey';
import { formatDuration } from '../../domain/time';
import { isArc, viewshedOf, type VantagePoint } from '../../domain/vantagePoint';
import { MiniMap } from '../../map/MiniMap';
import { now } from '../../platform/device';
import { loadHistory, type HistoryEntry } from '../../store/history';
import { flights as flightsTable, observations, projects, surveys, tracks } from '../../store/schema';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function History({
  project,
  header,
}: {
  project: Project;
  header: ReactElement;
}): ReactElement | null {
  const vantagePoints = useVantagePoints(project.id);
  const history = usePagedQuery(
    ['history', project.id, project.updatedAt],
    [projects, surveys, flightsTable, observations, tracks],
    (db, page) => loadHistory(db, project, page),
  );
  // The header has reads of its own, which would otherwise go first.
  if (!history.data) return null;

  return (
    <LongList
      {...history}
      initialNumToRender={4}
      keyExtractor={({ survey }) => survey.id}
      renderItem={({ item }) => (
        <SurveyCard {...item} point={vantagePoints?.find(({ id }) => id === item.survey.vantagePointId)} />
      )}
      extraData={vantagePoints}
      contentContainerStyle={layout.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          title={vantagePoints?.length ? 'No surveys yet' : 'No transects yet'}
          message="Start one when you are on site. There is no form to fill in first."
        />
      }
    />
  );
}

const SurveyCard = memo(function SurveyCard({
  survey,
  pointCount,
  flightCount,
  unfinishedCount,
  lengthM,
  sketch,
  points,
  flights,
  point,
}: HistoryEntry & { point?: VantagePoint }): ReactElement {
  const state = stateOf(survey);
  const span = formatSpan(survey, now());
  const figures =
    survey.kind === 'watch'
      ? [
          countOf(flightCount, 'flight'),
          formatDuration(effortMs(survey.periods, now().at)),
          unfinishedCount > 0 && `${unfinishedCount} unfinished`,
        ]
      : [countOf(pointCount, 'point'), lengthM > 0 && formatLength(lengthM)];
  const { exclusions } = survey;
  const excluded =
    exclusions.length > 0 && (exclusions.every((each) => each.span) ? 'partly excluded' : 'excluded');
  const totals = [...figures, excluded].filter(Boolean).join(' · ');
  const outline =
    point && isArc(point.viewshed)
      ? [positionsOf(viewshedOf(point))]
      : [...sketch, ...flights.map(({ line }) => line)];
  return (
    <Touchable
      label={`${survey.name}, ${state}, ${span}, ${totals}`}
      onPress={() => router.push(`/${survey.kind}/${survey.id}`)}
    >
      <Card style={[layout.centredRow, { gap: space.md }]}>
        <MiniMap sketch={outline} points={points} flights={flights} />
        <View style={layout.fill}>
          <View style={layout.centredRow}>
            <Text variant="heading" numberOfLines={2} style={layout.shrink}>
              {survey.name}
            </Text>
            <Badge label={state} strong={state !== 'finished'} />
          </View>
          <Hint>{span}</Hint>
          <Hint>{totals}</Hint>
        </View>
      </Card>
    </Touchable>
  );
});
