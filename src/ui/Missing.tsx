import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** In place of a screen whose subject is still being read, or is gone. */
export function Missing({ what, loading }: { what: string; loading: boolean }): ReactElement {
  return (
    <Screen back="/">
      {!loading && (
        <EmptyState
          title={`This ${what} is not here`}
          message="It may have been deleted. Go back to your projects."
        />
      )}
    </Screen>
  );
}
