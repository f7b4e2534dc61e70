import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CollisionsScreen } from '../../../features/results';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollisionsScreen projectId={id} />;
}
