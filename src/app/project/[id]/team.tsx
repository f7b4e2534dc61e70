import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TeamScreen } from '../../../features/backup';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamScreen projectId={id} />;
}
