import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChecksScreen } from '../../../features/checks';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, survey } = useLocalSearchParams<{ id: string; survey?: string }>();
  return <ChecksScreen projectId={id} surveyId={survey} />;
}
