import type { ReactElement } from 'react';

import { Text } from './Text';
import { themedStyles } from './theme';

export function Badge({ label, strong }: { label: string; strong?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      tone={strong ? 'onAction' : 'ink'}
      style={[styles.badge, strong && styles.strong]}
    >
      {label}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
    fontWeight: '700',
    backgroundColor: theme.tint,
  },
  strong: { backgroundColor: theme.action },
}));
