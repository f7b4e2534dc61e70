import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Cover } from './Cover';
import { useOverlays } from './overlays';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** Draws the question asked by `choose` or `confirm`. */
export function Dialog(): ReactElement | null {
  const styles = useStyles();
  const question = useOverlays((state) => state.question);
  if (!question) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Cover aria-label={title} onRequestClose={() => answer(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.box} contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          {choices.map(({ label, value, danger }, index) => (
            <Button
              key={value}
              large
              label={label}
              kind={danger ? 'danger' : index === 0 ? 'filled' : 'outline'}
              onPress={() => answer(value)}
            />
          ))}
          <Button kind="plain" label={cancelLabel} onPress={() => answer(null)} />
        </ScrollView>
      </View>
    </Cover>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: theme.scrim,
  },
  box: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: theme.surface,
  },
  content: { gap: space.md, padding: 20, paddingBottom: space.md },
}));
