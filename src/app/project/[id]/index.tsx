import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectScreen } from '../../../features/projects';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <ProjectScreen projectId={id} tab={tab} />;
}
