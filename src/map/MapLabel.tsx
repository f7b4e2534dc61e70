import type { ReactElement } from 'react';

import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';

export function MapLabel({ name }: { name: string }): ReactElement {
  return (
    <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={useStyles().label}>
      {name}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  label: {
    maxWidth: 130,
    paddingHorizontal: 3,
    borderRadius: 4,
    fontWeight: '700',
    backgroundColor: `${theme.surface}d9`,
  },
}));
