import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../data/useNow';
import { useSettings } from '../../data/useSettings';
import { formatRange, ZONE_COLOURS, zoneOf } from '../../domain/bands';
import { nameOfFlight, timeByBand, type Flight } from '../../domain/flight';
import type { Project } from '../../domain/project';
import { bandChoices, sameBand } from '../../domain/recordForm';
import { formatSixtieths } from '../../domain/time';
import { buzz } from '../../platform/haptics';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { RadioMark } from '../../ui/RadioRow';
import { Text } from '../../ui/Text';
import { radius, space, target, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ChipStrip } from './ChipStrip';
import type { FlightTimer } from './useFlightTimer';

const CUE_MS = 2000;
const ONE_COLUMN = 6;

interface Props {
  timer: FlightTimer;
  current: Flight;
  flights: readonly Flight[];
  project: Project;
}

/** The flights in the air, and the height buttons of the chosen one. */
export function LiveFlights({ timer, current, flights, project }: Props): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(500);
  const everyMs = useSettings().buzzSeconds * 1000;
  const runMs = nowMs - (timer.live[0] ?? current).startedAt;
  const buzzes = everyMs && Math.floor(runMs / everyMs);
  const cued = buzzes > 0 && runMs % everyMs < CUE_MS;
  useEffect(() => {
    if (cued) buzz();
  }, [cued, buzzes]);

  const bands = bandChoices(project.bands, ...current.taps.map(({ band }) => band));
  const times = timeByBand(current, nowMs);

  return (
    <>
      <ChipStrip label="Flights in the air" undo={timer.undo}>
        {timer.live.map((flight) => (
          <Chip
            key={flight.id}
            label={`${nameOfFlight(flight, flights)} · ${formatSixtieths((nowMs - flight.startedAt) / 1000)}`}
            selected={flight.id === current.id}
            onPress={() => timer.select(flight.id)}
          />
        ))}
      </ChipStrip>
      <View style={[layout.row, layout.shrink]}>
        <View
          role="radiogroup"
          aria-label="Height band"
          style={[styles.bands, bands.length > ONE_COLUMN && styles.wrapped]}
        >
          {bands.map((band) => {
            const colour = ZONE_COLOURS[zoneOf(band, project)];
            const chosen = sameBand(band, current.taps.at(-1)?.band ?? null);
            return (
              <Touchable
                key={`${band.id} ${formatRange(band)}`}
                role="radio"
                label={band.label}
                aria-checked={chosen}
                onPress={() => timer.tap(current, band)}
                style={[
                  styles.band,
                  bands.length > ONE_COLUMN && styles.half,
                  chosen && { backgroundColor: `${colour}33`, borderColor: colour },
                  cued && styles.cued,
                ]}
              >
                <RadioMark colour={colour} selected={chosen} />
                <Text
                  variant={bands.length > ONE_COLUMN ? 'label' : 'figure'}
                  maxFontSizeMultiplier={1.3}
                  style={layout.fill}
                >
                  {formatRange(band)}
                </Text>
                {bands.length <= ONE_COLUMN && (
                  <Text
                    tone="muted"
                    maxFontSizeMultiplier={1.3}
                  >{`${times.find((time) => sameBand(band, time.band))?.seconds ?? 0} s`}</Text>
                )}
              </Touchable>
            );
          })}
        </View>
        <View style={styles.side}>
          <Button
            kind="outline"
            label="Lost or landed"
            onPress={() => timer.end(current)}
            style={layout.fill}
          />
          {cued && (
            <Text variant="label" role="status" style={styles.cue}>
              Check height
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  bands: { flex: 1, gap: space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    height: target.main,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: theme.outline,
  },
  half: { width: '49%' },
  cued: { boxShadow: `inset 0 0 0 2px ${theme.ink}` },
  side: { width: 92 },
  cue: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    borderRadius: radius.control,
    textAlign: 'center',
    backgroundColor: theme.warningGround,
    pointerEvents: 'none',
  },
}));
