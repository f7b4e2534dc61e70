import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Flight } from '../../domain/flight';
import { lostAtSchema } from '../../domain/flightForm';
import { periodHolding, stateOf, type Survey } from '../../domain/survey';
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
  name: string;
  survey: Survey;
  timer: FlightTimer;
  onAnswer: () => void;
  onClose: () => void;
}

/** Time in which the app was not running counts only if the user says so. */
export function InterruptedSheet({
  flight,
  name,
  survey,
  timer,
  onStartFlight,
  onAnswer,
  onClose,
}: Props): ReactElement {
  const effortEnd = periodHolding(survey.periods, flight.startedAt)?.endedAt;
  // A clock that was set back cannot take away seconds that were timed.
  const latestMs = effortEnd ?? Math.max(now().at, flight.aliveAt);
  const stoppedAt = Math.min(flight.aliveAt, latestMs);
  const form = useSchemaForm(lostAtSchema(flight, latestMs), { time: '' }, ({ time }) => endAt(time));
  const clock = (at: number): string => formatClock({ at, offsetMin: flight.offsetMin }, { seconds: true });

  function endAt(at: number): void {
    timer.endAt(flight, at);
    onAnswer();
  }

  return (
    <Sheet
      title={`${name} was interrupted`}
      onClose={onClose}
      footer={onStartFlight && <StartFlightButton onStartFlight={onStartFlight} />}
    >
      <Text tone="muted">{`It started at ${clock(flight.startedAt)}, and every tap is kept. The app stopped timing it at about ${clock(stoppedAt)}. What became of the bird?`}</Text>
      {!effortEnd && stateOf(survey) === 'active' && (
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
