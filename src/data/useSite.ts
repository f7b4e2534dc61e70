import { useMemo } from 'react';

import type { Basemap } from '../domain/basemap';
import type { Project } from '../domain/project';
import { analysisAreaOf, type Site } from '../domain/site';
import type { VantagePoint } from '../domain/vantagePoint';
import { backdropOf } from '../map/backdrop';
import { drawSite } from '../map/siteFeatures';
import type { Scene } from '../map/types';
import { loadBasemaps } from '../store/basemaps';
import { basemaps, layers, settings, turbines, vantagePoints } from '../store/schema';
import { loadSettings } from '../store/settings';
import { loadSite, loadVantagePoints } from '../store/site';
import { useStoreQuery } from './useStoreQuery';

export function useSite(projectId: string): Site | undefined {
  return useStoreQuery(
    ['site', projectId],
    [turbines, layers, vantagePoints],
    (db) => loadSite(db, projectId),
    { structuralSharing: false },
  ).data;
}

/** For a screen with no map, which need not wait for megabytes of layers. */
export function useVantagePoints(projectId: string): VantagePoint[] | undefined {
  return useStoreQuery(['vantage-points', projectId], [vantagePoints], (db) =>
    loadVantagePoints(db, projectId),
  ).data;
}

export function useBasemaps(projectId: string): Basemap[] | undefined {
  return useStoreQuery(['basemaps', projectId], [basemaps], (db) => loadBasemaps(db, projectId)).data;
}

/** Undefined until all of it is known, so that no map asks for an online tile that it should not. */
export function useScene({ id, rotorDiameterM, analysisArea }: Project): Scene | undefined {
  const site = useSite(id);
  const backdrop = useStoreQuery(
    ['backdrop', id],
    [basemaps, settings],
    async (db) =>
      backdropOf(
        (await loadBasemaps(db, id)).find(({ shown }) => shown),
        await loadSettings(db),
      ),
    { gcTime: 0 },
  ).data;
  const drawn = useMemo(
    () => site && drawSite(site, rotorDiameterM, analysisAreaOf(analysisArea, site)),
    [site, rotorDiameterM, analysisArea],
  );
  return useMemo(() => drawn && backdrop && { ...drawn, backdrop }, [drawn, backdrop]);
}
