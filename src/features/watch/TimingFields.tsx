import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRange } from '../../domain/bands';
import { durationS, type Flight } from '../../domain/flight';
import { typedBandTimes, type FlightValues } from '../../domain/flightForm';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import type { SchemaForm } from '../../ui/useSchemaForm';

/** When a flight started, and its seconds in each band. */
export function TimingFields({
  flight,
  form,
}: {
  flight: Flight;
  form: SchemaForm<FlightValues>;
}): ReactElement {
  const { values, errors, change } = form;
  const unplaced = flight.bandTimes.find(({ band }) => !band);
  const storedS = durationS(flight);
  const typedS = durationS({ bandTimes: typedBandTimes(values) }) || (unplaced?.seconds ?? 0);
  return (
    <>
      <NumberField label="Started at" placeholder="hhmm" containerStyle={null} {...form.field('start')} />
      <View style={layout.centredRow}>
        <Text variant="heading" style={layout.fill}>
          Seconds by height
        </Text>
        <Text tone="muted">{`${typedS} s in all${storedS > 0 && storedS !== typedS ? `, was ${storedS}` : ''}`}</Text>
      </View>
      {unplaced && (
        <Notice
          message={`It flew for ${unplaced.seconds} s with no height given. Share those out below, if you know.`}
        />
      )}
      <View style={styles.times}>
        {values.times.map(({ band, seconds }, index) => (
          <NumberField
            key={index}
            label={`${formatRange(band)} (s)`}
            inputMode="numeric"
            selectTextOnFocus
            value={seconds}
            onChangeText={(text) =>
              change({
                times: values.times.map((time, at) => (at === index ? { band, seconds: text } : time)),
              })
            }
            error={errors[`times.${index}.seconds`]}
            containerStyle={styles.time}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  time: { width: '31%', flexGrow: 1 },
});
