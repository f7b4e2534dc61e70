import type { ReactElement } from 'react';
import { View } from 'react-native';

import { nameOfFlight, type Flight } from '../../domain/flight';
import { speciesName } from '../../domain/species/ref';
import { formatSixtieths } from '../../domain/time';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { FlightTimer } from './useFlightTimer';

interface Props {
  timer: FlightTimer;
  flights: readonly Flight[];
  nowMs: number;
}

/** The flights in the air. All four fit side by side: nobody can scroll while following a bird. */
export function FlightTabs({ timer, flights, nowMs }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Flights in the air" style={styles.row}>
      {timer.live.map((flight) => {
        const chosen = flight.id === timer.current?.id;
        const name = speciesName(flight) || nameOfFlight(flight, flights);
        const time = formatSixtieths((nowMs - flight.startedAt) / 1000);
        const words = {
          tone: chosen ? 'onAction' : 'ink',
          numberOfLines: 1,
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Touchable
            key={flight.id}
            role="radio"
            label={`${name} · ${time}`}
            aria-checked={chosen}
            onPress={() => timer.select(flight.id)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant="label" {...words}>
              {name}
            </Text>
            <Text variant="small" {...words} style={styles.time}>
              {time}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: space.xs },
  tab: {
    flex: 1,
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: theme.outline,
  },
  chosen: { backgroundColor: theme.action, borderColor: theme.action },
  time: { fontVariant: ['tabular-nums'] },
}));
