import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export interface FigureProps {
  value: string;
  label: string;
  alarming?: boolean;
  onPress?: () => void;
}

export function Figure({ value, label, alarming, onPress }: FigureProps): ReactElement {
  const words = (
    <>
      <Text variant="figure" tone={alarming ? 'danger' : 'ink'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={`${value} ${label}`} onPress={onPress} style={styles.figure}>
      {words}
    </Touchable>
  ) : (
    <View style={styles.figure}>{words}</View>
  );
}

/** The header of a survey that is under way. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: 356,
    marginRight: 'auto',
    paddingRight: 8,
  },
  figure: { alignItems: 'center', justifyContent: 'center', maxWidth: 100 },
});
