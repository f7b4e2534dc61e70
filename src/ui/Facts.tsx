import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Hint, Text } from './Text';
import { space } from './theme';

/** One with no value shows a dash; one that is undefined is left out. */
export type Fact = [name: string, value: string | null] | undefined;

export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <>
      {facts.map(
        (fact, index) =>
          fact && (
            <View key={index} style={styles.fact}>
              <Hint style={layout.fill}>{fact[0]}</Hint>
              <Text selectable tone={fact[1] ? 'ink' : 'muted'} style={layout.main}>
                {fact[1] || '–'}
              </Text>
            </View>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ fact: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm } });
