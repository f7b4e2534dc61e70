import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useNow } from '../../data/useNow';
import { effortMs, type Survey } from '../../domain/survey';
import { MINUTE_MS } from '../../domain/time';
import { isWeatherDue, nextWeather, type Weather } from '../../domain/weather';
import { newId, now } from '../../platform/device';
import { buzz } from '../../platform/haptics';
import { saveWeather } from '../../store/watchNotes';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

interface Props {
  survey: Survey;
  last: Weather | undefined;
  /** Whatever falls due meanwhile waits until it is over. */
  inFlight: boolean;
  onRecord: () => void;
}

/** Buzzes as something falls due, since the user is looking at the sky. */
function useBuzzOnDue(due: boolean, waits: boolean): void {
  const wasDue = useRef(due);
  useEffect(() => {
    if (waits) return;
    if (due && !wasDue.current) buzz();
    wasDue.current = due;
  }, [due, waits]);
}

/** Weather and the planned end. Shown only between flights, and never as a dialog. */
export function Reminders({
  survey: { periods, plannedMin },
  last,
  inFlight,
  onRecord,
}: Props): ReactElement | null {
  const nowMs = useNow();
  const weatherDue = isWeatherDue(last, nowMs);
  const timeIsUp = plannedMin !== null && effortMs(periods, nowMs) >= plannedMin * MINUTE_MS;
  useBuzzOnDue(weatherDue, inFlight);
  useBuzzOnDue(timeIsUp, inFlight);
  if (inFlight) return null;
  return (
    <>
      {timeIsUp && <Notice kind="info" message="The planned time is up. Effort counts until you finish." />}
      {weatherDue && <WeatherPrompt last={last} onRecord={onRecord} />}
    </>
  );
}

function WeatherPrompt({ last, onRecord }: Pick<Props, 'last' | 'onRecord'>): ReactElement {
  const styles = useStyles();
  const { mutate, isPending } = useAction(saveWeather);
  return (
    <View role="status" style={[layout.centredRow, styles.prompt]}>
      <Text variant="small" style={layout.fill}>
        Weather is due
      </Text>
      {last && (
        <Button
          kind="plain"
          label="Unchanged"
          disabled={isPending}
          onPress={() => mutate(nextWeather(newId(), last.surveyId, now(), last))}
        />
      )}
      <Button kind="plain" label={last ? 'Update' : 'Record'} onPress={onRecord} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  prompt: { gap: 0, paddingLeft: space.md, borderRadius: radius.card, backgroundColor: theme.warningGround },
}));
