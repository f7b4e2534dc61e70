import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useNow } from '../../data/useNow';
import { isWeatherDue, nextWeather, type Weather } from '../../domain/weather';
import { newId, now } from '../../platform/device';
import { saveWeather } from '../../store/watchNotes';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

/** Shown only between flights, and never as a dialog. */
export function WeatherPrompt({
  last,
  onRecord,
}: {
  last: Weather | undefined;
  onRecord: () => void;
}): ReactElement | null {
  const styles = useStyles();
  const { mutate, isPending } = useAction(saveWeather);
  if (!isWeatherDue(last, useNow())) return null;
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
