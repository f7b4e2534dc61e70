import { useIsFocused } from 'expo-router';

import { useStoreQuery } from '../../data/useStoreQuery';
import { loadDisputes, type Dispute } from '../../store/log/conflicts';
import { changes } from '../../store/schema';

export function useDisputes(projectId: string): Dispute[] {
  const options = { enabled: useIsFocused() };
  return (
    useStoreQuery(['disputes', projectId], [changes], (db) => loadDisputes(db, projectId), options).data ?? []
  );
}
