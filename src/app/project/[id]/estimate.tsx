import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EstimateScreen } from '../../../features/results';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, ...asked } = useLocalSearchParams<{ id: string }>();
  return <EstimateScreen projectId={id} asked={asked} />;
}
