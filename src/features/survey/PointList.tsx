import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../data/usePagedQuery';
import { colourOf, type Turbine } from '../../domain/bands';
import { compassPoint } from '../../domain/direction';
import { titleOf, zoneOfRecord, type Observation } from '../../domain/observation';
import { formatClock } from '../../domain/time';
import { loadObservations } from '../../store/observations';
import { observations } from '../../store/schema';
import { EmptyState } from '../../ui/EmptyState';
import { LongList } from '../../ui/LongList';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';

function describe({ observedAt, offsetMin, bandLabel, directionDeg, behaviour }: Observation): string {
  return [
    formatClock({ at: observedAt, offsetMin }),
    bandLabel,
    directionDeg !== null && compassPoint(directionDeg),
    behaviour,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PointRow = memo(function PointRow({
  record,
  turbine,
  onPress,
}: {
  record: Observation;
  turbine: Turbine;
  onPress: (id: string) => void;
}): ReactElement {
  const dot = <View style={[styles.dot, { backgroundColor: colourOf(zoneOfRecord(record, turbine)) }]} />;
  return (
    <Row label={titleOf(record)} detail={describe(record)} leading={dot} onPress={() => onPress(record.id)} />
  );
});

export function PointList({
  surveyId,
  turbine,
  onPress,
}: {
  surveyId: string;
  turbine: Turbine;
  onPress: (id: string) => void;
}): ReactElement {
  const records = usePagedQuery(['point-list', surveyId], [observations], (db, page) =>
    loadObservations(db, surveyId, page),
  );
  return (
    <LongList
      {...records}
      initialNumToRender={10}
      maxToRenderPerBatch={4}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        records.data && (
          <EmptyState
            title="No birds yet"
            message="While the transect is active, tap Add point or long-press the map."
          />
        )
      }
      renderItem={({ item }) => <PointRow record={item} turbine={turbine} onPress={onPress} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.md },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: '#ffffff' },
});
