import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityScreen } from '../../../features/results';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, species } = useLocalSearchParams<{ id: string; species?: string }>();
  return <ActivityScreen projectId={id} speciesId={species} />;
}
