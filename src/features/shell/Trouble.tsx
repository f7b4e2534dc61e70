import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';

/** Retrying restarts the app, since the browser's SQLite cannot recover from a failed start. */
export function DatabaseTrouble({ error }: { error: Error }): ReactElement {
  return (
    <Screen title="Bird Survey Logger">
      <EmptyState title="Your surveys could not be opened" message={error.message}>
        <Text tone="muted">Nothing has been changed or deleted.</Text>
        <Button large label="Try again" onPress={() => reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}

/** Each route has its own, so that a crash leaves the shell, and with it the track, running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Something went wrong" back="/">
      <EmptyState
        title="This screen stopped working"
        message="Your records are safe, and an active transect is still being tracked."
      >
        <Hint selectable>{error.message}</Hint>
        <Button large label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Bird Survey Logger">
      <EmptyState title="There is no such page" message="The address may be mistyped.">
        <Button large label="Go to projects" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
