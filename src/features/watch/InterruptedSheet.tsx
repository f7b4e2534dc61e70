import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../data/useNow';
import { formatRange } from '../../domain/bands';
import type { Flight } from '../../domain/flight';
import { latestEndOf, lostAtSchema } from '../../domain/flightForm';
import { speciesName } from '../../domain/species/ref';
import { stateOf, type Survey } from '../../domain/survey';
import { formatClock } from '../../domain/time';
import { now } from '../../platform/device';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FieldError, NumberField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { StartFlightButton, type Interruptible } from './footers';
import type { FlightTimer } from './useFlightTimer';

interface Props extends Interruptible {
  flight: Flight;
  number: number;
  survey: Survey;
  timer: FlightTimer;
  onAnswer: () => void;
  onClose: () => void;
}

/** Time in which the app was not running counts only if the user says so. */
export function InterruptedSheet({
  flight,
  number,
  survey,
  timer,
  onStartFlight,
  onAnswer,
  onClose,
}: Props): ReactElement {
  const clock = (at: number): string => formatClock({ at, offsetMin: flight.offsetMin }, { seconds: true });
  // The sheet may stand open for a long time, so it is drawn again as the clock runs.
  useNow();
  const nowMs = now().at;
  const latestMs = latestEndOf(flight, survey.periods, nowMs);
  const band = flight.taps.at(-1)?.band;
  const known = [
    `${speciesName(flight) || 'It'} started at ${clock(flight.startedAt)}`,
    band && `was last at ${formatRange(band)}`,
  ];
  const stoppedAt = Math.min(flight.aliveAt, latestMs);
  const form = useSchemaForm(lostAtSchema(flight, latestMs), { time: '' }, ({ time }) => endAt(time));

  function endAt(at: number): void {
    timer.endAt(flight, at);
    onAnswer();
  }

  return (
    <Sheet
      title={`Flight ${number} was interrupted`}
      onClose={onClose}
      footer={onStartFlight && <StartFlightButton onStartFlight={onStartFlight} />}
    >
      <Text tone="muted">{`${known.filter(Boolean).join(' and ')}. Every tap is kept. The app stopped timing it at about ${clock(stoppedAt)}. What became of the bird?`}</Text>
      {latestMs >= nowMs && stateOf(survey) === 'active' && (
        <Button
          large
          label="Still following it"
          onPress={() => {
            timer.follow(flight.id);
            onAnswer();
          }}
        />
      )}
      <Button large kind="outline" label={`Lost at ${clock(stoppedAt)}`} onPress={() => endAt(stoppedAt)} />
      <View style={[layout.row, { alignItems: 'flex-end', marginTop: space.sm }]}>
        <NumberField
          label="Lost at another time"
          placeholder="hhmmss"
          {...form.field('time')}
          error={undefined}
        />
        <Button kind="outline" label="End it then" onPress={form.submit} />
      </View>
      <FieldError message={form.errors.time} />
    </Sheet>
  );
}
