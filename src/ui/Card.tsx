import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }): ReactElement {
  return (
    <View {...rest} style={[useStyles().card, style]}>
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: theme.surface },
}));
