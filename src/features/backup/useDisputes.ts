import { useStoreQuery } from '../../data/useStoreQuery';
import { loadDisputes, type Dispute } from '../../store/log/conflicts';
import { changes } from '../../store/schema';

export function useDisputes(projectId: string): Dispute[] {
  return useStoreQuery(['disputes', projectId], [changes], (db) => loadDisputes(db, projectId)).data ?? [];
}
