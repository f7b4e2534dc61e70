import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourOf, type Zone } from '../domain/bands';
import { Hint } from '../ui/Text';
import { space } from '../ui/theme';

const ZONES: [Zone, string][] = [
  ['below', 'below rotor'],
  ['rotor', 'rotor zone'],
  ['above', 'above rotor'],
];

/** Says what a map's colours mean. */
export function ZoneKey(): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      {ZONES.map(([zone, name]) => (
        <View key={zone} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colourOf(zone) }]} />
          <Hint>{name}</Hint>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1, borderColor: '#ffffff' },
});
