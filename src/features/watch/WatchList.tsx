import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { groupBy } from '../../domain/collections';
import { formatBandTimes, nameOfFlight, type Flight } from '../../domain/flight';
import { sumOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { startOf } from '../../domain/survey';
import { formatClock } from '../../domain/time';
import { describeWeather } from '../../domain/weather';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';
import { PointRow } from '../survey';
import { needOf, type WatchLog } from './useWatchLog';

function Heading({
  title,
  action,
  onPress,
}: {
  title: string;
  action: string;
  onPress: () => void;
}): ReactElement {
  return (
    <View style={layout.centredRow}>
      <Text variant="heading" role="heading" aria-level={2} style={layout.fill}>
        {title}
      </Text>
      <Button kind="plain" icon="plus" label={action} onPress={onPress} />
    </View>
  );
}

/** `onOpen` takes a record's id, or the name of a sheet. */
export function WatchList({
  log,
  live,
  project,
  onOpen,
}: {
  log: WatchLog;
  /** These are in the panel, and join the list when they end. */
  live: readonly Flight[];
  project: Project;
  onOpen: (what: string) => void;
}): ReactElement {
  const { flights, tallies, weather, points } = log;
  const totals = [...groupBy(tallies, speciesName)].map(
    ([name, each]) => `${name} ${sumOf(each, ({ count }) => count)}`,
  );
  return (
    <ScrollView contentContainerStyle={[layout.list, { gap: 0, paddingTop: 0 }]}>
      <Heading title="Flights" action="Type in a flight" onPress={() => onOpen('paper')} />
      {flights.length === 0 && <Hint>None. A watch with no birds is a result too.</Hint>}
      {flights
        .filter((flight) => !live.includes(flight))
        .map((flight) => {
          const need = needOf(flight);
          return (
            <Row
              key={flight.id}
              label={nameOfFlight(flight, flights)}
              detail={`${formatClock(startOf(flight))} · ${formatBandTimes(flight.bandTimes) || 'no end yet'}`}
              trailing={need && <Badge label={need} />}
              onPress={() => onOpen(flight.id)}
            />
          );
        })}
      <Heading title="Tallies" action="Add to tallies" onPress={() => onOpen('tally')} />
      <Hint>{totals.join(' · ') || 'None.'}</Hint>
      <Heading title="Weather" action="Add weather" onPress={() => onOpen('weather')} />
      {weather.length === 0 && <Hint>None.</Hint>}
      {weather.map((note) => (
        <Row
          key={note.id}
          label={formatClock(note)}
          detail={describeWeather(note)}
          onPress={() => onOpen(note.id)}
        />
      ))}
      {points.length > 0 && <Text variant="heading">Points</Text>}
      {points.map((record) => (
        <PointRow key={record.id} record={record} turbine={project} onPress={onOpen} />
      ))}
    </ScrollView>
  );
}
