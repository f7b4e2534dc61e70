import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectMapScreen } from '../../../features/projects';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectMapScreen projectId={id} />;
}
