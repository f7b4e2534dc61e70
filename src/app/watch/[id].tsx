import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WatchScreen } from '../../features/watch';

export { CrashScreen as ErrorBoundary } from '../../features/shell';

export default function Route(): ReactElement {
  const { id, open, draft } = useLocalSearchParams<{ id: string; open?: string; draft?: string }>();
  return <WatchScreen key={id} surveyId={id} open={open} draft={draft} />;
}
