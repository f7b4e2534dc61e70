import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Flight } from '../../domain/flight';
import { lostAtSchema } from '../../domain/flightForm';
import { periodHolding, type Survey } from '../../domain/survey';
import { formatClock } from '../../domain/time';
import { now } from '../../platform/device';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FieldError, NumberField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { useSchemaForm } from '../../ui/useSchemaForm';
import type { FlightTimer } from './useFlightTimer';

interface Props {
  flight: Flight;
  name: string;
  survey: Survey;
  timer: FlightTimer;
  onLeave: () => void;
}

/** Time in which the app was not running counts only if the user says so. */
export function InterruptedSheet({ flight, name, survey, timer, onLeave }: Props): ReactElement {
  const effortEnd = periodHolding(survey.periods, flight.startedAt)?.endedAt;
  const latestMs = effortEnd ?? now().at;
  const stoppedAt = Math.min(flight.aliveAt, latestMs);
  const form = useSchemaForm(lostAtSchema(flight, latestMs), { time: '' }, ({ time }) =>
    timer.end(flight, time),
  );
  const clock = (at: number): string => formatClock({ at, offsetMin: flight.offsetMin }, { seconds: true });

  return (
    <Sheet title={`${name} was interrupted`} onClose={onLeave}>
      <Text tone="muted">{`It started at ${clock(flight.startedAt)}, and every tap is kept. The app stopped timing it at about ${clock(stoppedAt)}. What became of the bird?`}</Text>
      {effortEnd === null && <Button large label="Still following it" onPress={() => timer.follow(flight)} />}
      <Button
        large
        kind="outline"
        label={`Lost at ${clock(stoppedAt)}`}
        onPress={() => timer.end(flight, stoppedAt)}
      />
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
