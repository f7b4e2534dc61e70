import { bufferOf } from './buffer';
import { distanceM, type Position } from './geo';
import { boundsOf, unionOf, type Area, type Shape } from './shapes';
import type { VantagePoint } from './vantagePoint';

export interface SiteTurbine extends Position {
  id: string;
  projectId: string;
  name: string;
  /** Null takes the project's. */
  rotorDiameterM: number | null;
}

export const LAYER_KINDS = ['boundary', 'route', 'other'] as const;

export interface SiteLayer {
  id: string;
  projectId: string;
  name: string;
  kind: (typeof LAYER_KINDS)[number];
  features: { name: string; shape: Shape }[];
}

export interface Site {
  turbines: SiteTurbine[];
  layers: SiteLayer[];
  vantagePoints: VantagePoint[];
}

/** The ground to which densities are clipped: a buffer round the turbines, or a layer's polygons. */
export type AnalysisArea = { bufferM: number } | { layerId: string };

export const DEFAULT_BUFFER_M = 500;
export const MAX_TURBINES = 2000;
/** Further than this from the rest of a project, a position is probably a mistake. */
export const FAR_M = 50_000;
/** No two turbines stand this close, and no grid is out by more. */
const SAME_TURBINE_M = 20;

/** Null when none is chosen, or when what it rests on is gone. */
export function analysisAreaOf(
  choice: AnalysisArea | null,
  { turbines, layers }: Omit<Site, 'vantagePoints'>,
): Area | null {
  if (!choice) return null;
  if ('bufferM' in choice) return bufferOf(turbines, choice.bufferM);
  return unionOf(layers.find(({ id }) => id === choice.layerId)?.features.map(({ shape }) => shape) ?? []);
}

export function nearestTurbine(
  turbines: readonly SiteTurbine[],
  position: Position,
): { name: string; distanceM: number } | undefined {
  return turbines
    .map((turbine) => ({ name: turbine.name, distanceM: distanceM(position, turbine) }))
    .sort((a, b) => a.distanceM - b.distanceM)[0];
}

/** Those that the project does not have yet, so that a layout imported twice counts once. */
export function newTurbines(incoming: readonly SiteTurbine[], present: readonly Position[]): SiteTurbine[] {
  const isSame = (a: Position, b: Position): boolean =>
    Math.abs(a.lat - b.lat) < 0.001 && distanceM(a, b) < SAME_TURBINE_M;
  return incoming.filter((turbine) => !present.some((other) => isSame(turbine, other)));
}

/** What "zoom to the site" shows. Other layers may cover a county, so they count only when alone. */
export function extentOf({ turbines, layers, vantagePoints }: Site): Position[] {
  const outline = (some: SiteLayer[]): Position[] =>
    some
      .filter(({ features }) => features.length > 0)
      .flatMap(({ features }) => {
        const [west, south, east, north] = boundsOf(features.map(({ shape }) => shape));
        return [
          { lon: west, lat: south },
          { lon: east, lat: north },
        ];
      });
  const core = [...turbines, ...vantagePoints, ...outline(layers.filter(({ kind }) => kind !== 'other'))];
  return core.length > 0 ? core : outline(layers);
}
