import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, Text } from './Text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Small print at the end of the line. */
  detail?: string;
  /** Small print under the label. */
  hint?: string;
  selected: boolean;
  onPress: () => void;
  /** Six-digit hex. */
  colour?: string;
}

export function RadioMark({ colour, selected }: Pick<Props, 'colour' | 'selected'>): ReactElement {
  const { action } = useTheme();
  return (
    <View
      style={[styles.ring, { borderColor: colour ?? action }, colour !== undefined && styles.colouredRing]}
    >
      {selected && <View style={[styles.dot, { backgroundColor: colour ?? action }]} />}
    </View>
  );
}

/** One option per line. Put them in a `View` with `role="radiogroup"`. */
export function RadioRow({ label, detail, hint, selected, onPress, colour }: Props): ReactElement {
  const theme = useTheme();
  const accent = colour ?? theme.action;
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={detail ?? hint}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && { backgroundColor: `${accent}26` }]}
    >
      <RadioMark colour={colour} selected={selected} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  ring: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A fixed colour needs a light edge to be seen in the dark.
  colouredRing: { boxShadow: '0 0 0 1px #ffffff' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
