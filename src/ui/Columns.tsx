import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { COLUMN_WIDTH, space, useWide } from './theme';

/** A scrolling page of cards: two columns on a wide screen, and one after the other on a narrow one. */
export function Columns({
  above,
  first,
  second,
}: {
  above?: ReactNode;
  first: ReactNode;
  second: ReactNode;
}): ReactElement {
  const wide = useWide();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, wide && styles.widePage]}>
      {above}
      <View style={[styles.column, wide && styles.sideBySide]}>
        <View style={[styles.column, wide && layout.fill]}>{first}</View>
        <View style={[styles.column, wide && layout.fill]}>{second}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: space.md, padding: space.md },
  widePage: { maxWidth: 1120 },
  column: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
});
