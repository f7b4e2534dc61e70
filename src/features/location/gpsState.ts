import { create } from 'zustand';

import type { LocationAccess } from '../../domain/platform';
import type { Fix } from '../../domain/track';

interface GpsState {
  /** The newest fix, whether or not the track kept it. */
  fix: Fix | null;
  access: LocationAccess;
  /** Why the track is not being recorded, if it should be. */
  fault: string | null;
}

export const useGps = create<GpsState>(() => ({ fix: null, access: 'undecided', fault: null }));

export const currentFix = (): Fix | null => useGps.getState().fix;
export const useCurrentFix = (): Fix | null => useGps(({ fix }) => fix);
