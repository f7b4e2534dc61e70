import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { radius, space, target, themedStyles } from './theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  message: string;
  kind?: 'warning' | 'error' | 'info';
  action?: Action;
  /** The other answer, where the message is a question. */
  refusal?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, kind = 'warning', action, refusal, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[kind], style]}
    >
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {refusal && <Button kind="plain" {...refusal} />}
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.min,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.xs },
  warning: { backgroundColor: theme.warningGround },
  error: { backgroundColor: theme.dangerGround },
  info: { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.line },
}));
