import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Estimate, SpeciesEstimates } from '../../analysis/estimate';
import {
  avoidanceRow,
  coverageOf,
  countedBands,
  headlineOf,
  UNCONFIRMED,
} from '../../analysis/present/estimate';
import { rotorSweep } from '../../domain/bands';
import { Hint, Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { ZoneBar } from './ZoneBar';

interface Props {
  species: SpeciesEstimates;
  estimate: Estimate;
  /** Shows the row of avoidance rates beside a headline too. */
  withRates?: boolean;
}

export function EstimateSummary({ species, estimate, withRates }: Props): ReactElement {
  const styles = useStyles();
  if (!estimate.mean.transits)
    return <Text>Not surveyed: no watch that was timing it sees the analysis area.</Text>;
  const [low, high] = estimate.mean.transits.count;
  const headline = headlineOf(species, estimate);
  return (
    <>
      {headline && (
        <View>
          <Hint>
            <Text variant="headline">{headline.figure}</Text>
            {`  ${headline.meaning}`}
          </Hint>
          <Hint>{headline.detail}</Hint>
        </View>
      )}
      {(withRates || !headline) && (
        <>
          <Text variant="small">{`Estimated collisions ${coverageOf(estimate)}, by avoidance rate`}</Text>
          <View style={styles.rates}>
            {avoidanceRow(species, estimate).map(({ rate, figure, own }) => (
              <View key={rate} style={[styles.rate, low < high && styles.range, own && styles.own]}>
                <Text variant="caption" tone={own ? 'onAction' : 'muted'}>
                  {rate}
                </Text>
                <Text variant="label" tone={own ? 'onAction' : 'ink'}>
                  {figure}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
      {!headline && <Hint>{UNCONFIRMED}</Hint>}
      <ZoneBar bands={countedBands(estimate)} sweep={rotorSweep(estimate.scenario)} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  rate: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: theme.paper,
  },
  range: { flexBasis: '30%' },
  own: { backgroundColor: theme.action },
}));
