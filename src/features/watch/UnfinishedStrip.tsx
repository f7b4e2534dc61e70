import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { nameOfFlight } from '../../domain/flight';
import type { DraftedFlight } from '../../store/flights';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import type { Recorder } from '../record';
import { ParkedChips } from '../survey';
import { needOf } from './useWatchLog';

interface Props {
  flights: readonly DraftedFlight[];
  recorder: Recorder;
  undo: (() => void) | null;
  onOpen: (id: string) => void;
}

/** What is still to be completed, newest first. */
export function UnfinishedStrip({ flights, recorder, undo, onOpen }: Props): ReactElement | null {
  const { warningGround } = useTheme();
  const unfinished = flights.filter(needOf).reverse();
  if (unfinished.length + recorder.parked.length === 0 && !undo) return null;
  return (
    <View style={layout.centredRow}>
      {/* On the far side from where Lost or landed was, or a double tap on that would set the flight running again. */}
      {undo && <Button kind="plain" label="Undo" onPress={undo} />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={layout.fill}>
        <View style={layout.centredRow}>
          {unfinished.map((flight) => (
            <Chip
              key={flight.id}
              label={`${nameOfFlight(flight, flights)}: ${needOf(flight)}`}
              onPress={() => onOpen(flight.id)}
              style={{ backgroundColor: warningGround }}
            />
          ))}
          <ParkedChips recorder={recorder} />
        </View>
      </ScrollView>
    </View>
  );
}
