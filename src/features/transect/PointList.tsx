import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { NO_ZONE_COLOUR, ZONE_COLOURS, type Turbine } from '../../domain/bands';
import { compassPoint } from '../../domain/direction';
import { titleOf, zoneOfRecord, type Observation } from '../../domain/observation';
import { formatClock } from '../../domain/time';
import { loadObservations } from '../../store/observations';
import { observations } from '../../store/schema';
import { EmptyState } from '../../ui/EmptyState';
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

export function PointList({
  surveyId,
  turbine,
  onPress,
}: {
  surveyId: string;
  turbine: Turbine;
  onPress: (id: string) => void;
}): ReactElement {
  const records = useStoreQuery(
    ['observations', surveyId],
    [observations],
    (db) => loadObservations(db, surveyId),
    { gcTime: 0 },
  ).data;
  return (
    <FlatList
      data={records}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        records && (
          <EmptyState
            title="No birds yet"
            message="While the transect is active, tap Add point or long-press the map."
          />
        )
      }
      renderItem={({ item }) => {
        const zone = zoneOfRecord(item, turbine);
        const dot = (
          <View style={[styles.dot, { backgroundColor: zone ? ZONE_COLOURS[zone] : NO_ZONE_COLOUR }]} />
        );
        return (
          <Row label={titleOf(item)} detail={describe(item)} leading={dot} onPress={() => onPress(item.id)} />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.md },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: '#ffffff' },
});
