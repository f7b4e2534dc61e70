import type { Project } from '../domain/project';
import { loadProject } from '../store/projects';
import { projects } from '../store/schema';
import { useStoreQuery } from './useStoreQuery';

/** Undefined while it is being read, and null when there is none. */
export function useProject(id: string | undefined): Project | null | undefined {
  return useStoreQuery(['project', id], [projects], (db) => loadProject(db, id ?? '')).data;
}
