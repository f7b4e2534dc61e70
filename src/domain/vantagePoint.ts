import type { Position } from './geo';
import { areaKm2, formatArea, sector, type Area } from './shapes';

export interface Arc {
  bearingDeg: number;
  widthDeg: number;
  reachM: number;
  /** How much of the arc's ground can be seen, if that is known. */
  visibleKm2: number | null;
}

export type Viewshed = Arc | Area;

export interface VantagePoint extends Position {
  id: string;
  projectId: string;
  name: string;
  viewshed: Viewshed;
}

type View = Pick<VantagePoint, 'lat' | 'lon' | 'viewshed'>;

export const isArc = (viewshed: Viewshed): viewshed is Arc => 'reachM' in viewshed;

export function viewshedOf(view: View): Area {
  const { viewshed } = view;
  return isArc(viewshed) ? sector(view, viewshed.bearingDeg, viewshed.widthDeg, viewshed.reachM) : viewshed;
}

export const arcKm2 = ({ widthDeg, reachM }: Arc): number =>
  (Math.PI * (reachM / 1000) ** 2 * widthDeg) / 360;

export function visibleKm2(viewshed: Viewshed): number {
  return isArc(viewshed) ? (viewshed.visibleKm2 ?? arcKm2(viewshed)) : areaKm2(viewshed);
}

/** An arc alone assumes that no ground is hidden, which understates density. */
export const isAssumed = (viewshed: Viewshed): boolean => isArc(viewshed) && viewshed.visibleKm2 === null;

export function describeViewshed(viewshed: Viewshed): string {
  const size = formatArea(visibleKm2(viewshed));
  if (!isArc(viewshed)) return `Imported viewshed · ${size}`;
  return `${viewshed.widthDeg}° arc towards ${viewshed.bearingDeg}° · ${size}${isAssumed(viewshed) ? '' : ' visible'}`;
}
