import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TransectScreen } from '../../features/transect';

export { CrashScreen as ErrorBoundary } from '../../features/shell';

export default function Route(): ReactElement {
  const { id, open } = useLocalSearchParams<{ id: string; open?: string }>();
  return <TransectScreen key={id} surveyId={id} open={open} />;
}
