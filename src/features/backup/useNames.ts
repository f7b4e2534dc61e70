import { useStoreQuery } from '../../data/useStoreQuery';
import type { Names } from '../../domain/log/describe';
import { loadNames } from '../../store/log/conflicts';
import { layers, projects, vantagePoints } from '../../store/schema';

export function useNames(): Names {
  return useStoreQuery(['names'], [projects, vantagePoints, layers], loadNames).data ?? {};
}
