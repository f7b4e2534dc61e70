import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../data/useNow';
import { useSettings } from '../../data/useSettings';
import { formatRange, ZONE_COLOURS, zoneOf } from '../../domain/bands';
import { timeByBand, type Flight } from '../../domain/flight';
import type { Project } from '../../domain/project';
import { bandChoices, sameBand } from '../../domain/recordForm';
import { buzz, tick } from '../../platform/haptics';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { RadioMark } from '../../ui/RadioRow';
import { Text } from '../../ui/Text';
import { radius, space, target, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FlightTabs } from './FlightTabs';
import type { FlightTimer } from './useFlightTimer';

const CUE_MS = 2000;
const ONE_COLUMN = 6;

interface Props {
  timer: FlightTimer;
  current: Flight;
  flights: readonly Flight[];
  project: Project;
  onOpen: (id: string) => void;
}

/** The flights in the air, and the height buttons of the chosen one. */
export function LiveFlights({ timer, current, flights, project, onOpen }: Props): ReactElement {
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
      <FlightTabs timer={timer} flights={flights} nowMs={nowMs} onOpen={onOpen} />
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
                // As the finger lands, since a glove that slides never completes a press.
                onPressIn={() => {
                  tick();
                  timer.tap(current, band);
                }}
                // A screen reader sends only this. The same band twice is one tap.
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
          {/* Not in a toast, which would cover a height button. */}
          <Button kind="plain" label="Undo" disabled={!timer.undo} onPress={timer.undo} />
          <Button
            kind="outline"
            label="Lost or landed"
            onPress={() => timer.end(current)}
            style={layout.fill}
          />
        </View>
      </View>
      {cued && (
        <Text variant="label" tone="onToast" role="status" style={styles.cue}>
          Check height
        </Text>
      )}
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
  side: { width: 92, gap: space.xs },
  cue: {
    position: 'absolute',
    top: -28,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: theme.toast,
    pointerEvents: 'none',
  },
}));
