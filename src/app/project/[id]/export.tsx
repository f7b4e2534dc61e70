import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportScreen } from '../../../features/export';

export { CrashScreen as ErrorBoundary } from '../../../features/shell';

export default function Route(): ReactElement {
  const { id, survey } = useLocalSearchParams<{ id: string; survey?: string }>();
  return <ExportScreen projectId={id} surveyId={survey} />;
}
