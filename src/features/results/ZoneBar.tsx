import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharesByZone, type BandAmount, type Sweep } from '../../analysis/heights';
import { SHARE_COLOURS } from '../../analysis/present/charts';
import { formatShare } from '../../analysis/present/table';
import { Hint, Text } from '../../ui/Text';

const PLACES = { below: 'below', rotor: 'in', unclear: 'in or above', above: 'above' } as const;
/** A narrower part has no room for its figure, which the caption gives too. */
const LABELLED_SHARE = 0.13;

export function ZoneBar({ bands, sweep }: { bands: BandAmount[]; sweep: Sweep }): ReactElement | null {
  const shares = sharesByZone(bands, sweep);
  const zones = (Object.keys(PLACES) as (keyof typeof PLACES)[]).filter((zone) => shares[zone] > 1e-9);
  if (zones.length === 0) return null;
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {zones.map((zone) => (
          <View
            key={zone}
            style={[styles.part, { flex: shares[zone], backgroundColor: SHARE_COLOURS[zone] }]}
          >
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.share}>
              {shares[zone] >= LABELLED_SHARE && formatShare(shares[zone])}
            </Text>
          </View>
        ))}
      </View>
      <Hint>{`Flight time ${zones.map((zone) => `${formatShare(shares[zone])} ${PLACES[zone]}`).join(', ')} the rotor`}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 26 },
  part: { justifyContent: 'center', minWidth: 2, overflow: 'hidden' },
  share: { paddingLeft: 6, color: '#ffffff', textShadowColor: '#000000', textShadowRadius: 2 },
});
