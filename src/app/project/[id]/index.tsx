import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectScreen } from '../../../features/projects';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, tab, open } = useLocalSearchParams<{ id: string; tab?: string; open?: string }>();
  return <ProjectScreen projectId={id} tab={tab} open={open} />;
}
