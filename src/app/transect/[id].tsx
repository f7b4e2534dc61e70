import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TransectScreen } from '../../features/transect';

export { CrashScreen as ErrorBoundary } from '../../features/shell';

export default function Route(): ReactElement {
  const { id, open, draft } = useLocalSearchParams<{ id: string; open?: string; draft?: string }>();
  return <TransectScreen key={id} surveyId={id} open={open} draft={draft} />;
}
