import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Hint, Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

/** A part of a file's preview. */
export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().section}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Hint>{hint}</Hint>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  section: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: theme.line },
}));
