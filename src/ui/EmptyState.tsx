import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space } from './theme';

/** Says why there is nothing here, and what to do next. */
export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.box}>
      <Text variant="title" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      <Text tone="muted" style={styles.words}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  words: { maxWidth: 380, textAlign: 'center' },
});
