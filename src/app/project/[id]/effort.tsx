import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EffortScreen } from '../../../features/results';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EffortScreen projectId={id} />;
}
