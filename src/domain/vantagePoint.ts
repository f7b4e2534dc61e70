import { distanceM, eastScaleAt, fromLonLat, type Position } from './geo';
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

/** How far away its farthest ground is, in metres. */
export function reachOf(view: View): number {
  const { lat, lon, viewshed } = view;
  if (isArc(viewshed)) return viewshed.reachM;
  // Picked on a flat map, since an imported outline can have thousands of corners.
  const eastScale = eastScaleAt(lat);
  let farthest = { corner: [lon, lat], square: 0 };
  for (const corner of viewshed.coordinates.flatMap(([outline = []]) => outline)) {
    const square = (((corner[0] ?? lon) - lon) * eastScale) ** 2 + ((corner[1] ?? lat) - lat) ** 2;
    if (square > farthest.square) farthest = { corner, square };
  }
  return distanceM(view, fromLonLat(farthest.corner));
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
