import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectSpeciesScreen } from '../../../features/species';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, open } = useLocalSearchParams<{ id: string; open?: string }>();
  return <ProjectSpeciesScreen projectId={id} typedId={open} />;
}
