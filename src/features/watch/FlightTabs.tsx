import type { ReactElement } from 'react';
import { View } from 'react-native';

import { numberOfFlight, type Flight } from '../../domain/flight';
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
  /** For one that was interrupted. */
  onOpen: (id: string) => void;
}

/** The flights that have no end yet. All four fit side by side: nobody can scroll while following a bird. */
export function FlightTabs({ timer, flights, nowMs, onOpen }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Flights in the air" style={styles.row}>
      {flights
        .filter(({ endedAt }) => endedAt === null)
        .map((flight) => {
          const isLive = timer.live.includes(flight);
          const chosen = flight.id === timer.current?.id;
          const number = numberOfFlight(flight, flights);
          const species = speciesName(flight);
          const name = species || `Flight ${number}`;
          const time = isLive ? formatSixtieths((nowMs - flight.startedAt) / 1000) : 'lost?';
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
              onPress={() => (isLive ? timer.select : onOpen)(flight.id)}
              style={[styles.tab, chosen && styles.chosen, !isLive && styles.inDoubt]}
            >
              <Text variant="label" {...words}>
                {name}
              </Text>
              <Text variant="small" {...words} style={styles.time}>
                {/* The number stays, to tell two of a kind apart. */}
                {species ? `${time} #${number}` : time}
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
  inDoubt: { backgroundColor: theme.warningGround },
  time: { fontVariant: ['tabular-nums'] },
}));
