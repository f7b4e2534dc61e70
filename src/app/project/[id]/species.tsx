import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectSpeciesScreen } from '../../../features/species';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectSpeciesScreen projectId={id} />;
}
