import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { space, target, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  detail?: string;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

/** A line of a list that leads somewhere. */
export function Row({ detail, leading, trailing, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={detail} {...rest} style={[styles.row, style]}>
      {leading}
      <View style={styles.words}>
        <Text style={styles.label}>{rest.label}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      {trailing ?? <Icon name="forward" tone="muted" size={18} />}
    </Touchable>
  );
}

/** The whole line is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  ...rest
}: {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  const lever = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row {...rest} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={lever} />
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.main,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  label: { fontWeight: '600' },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: theme.outline },
  trackOn: { backgroundColor: theme.action, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: theme.surface },
}));
