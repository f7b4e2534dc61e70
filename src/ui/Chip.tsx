import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A radio when `selected` is given, and otherwise a button. */
export function Chip({ selected, style, ...rest }: TouchableProps & { selected?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      <Text variant="small" tone={selected ? 'onAction' : 'ink'} numberOfLines={1} style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

/** Wraps its chips. With a label it is a radio group. */
export function ChipRow({ label, style, ...rest }: ViewProps & { label?: string }): ReactElement {
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      {...rest}
      style={[useStyles().row, style]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  selected: { backgroundColor: theme.action, borderColor: theme.action },
  text: { fontWeight: '500' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: space.xs },
}));
