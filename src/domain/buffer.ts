import { eastScaleAt, fromLonLat, toLonLat, type Position } from './geo';
import { sector, unionOf, type Area } from './shapes';

/** A little short, so that no neighbour is missed. */
const METRES_PER_DEGREE = 110_000;

/**
 * A disc, with a chord in place of each stretch of rim that is nearer to one other centre. All ground stays in the
 * disc of its nearest centre, so the union is the same, and has several times fewer edges to cross.
 */
function ownPart(centre: Position, centres: readonly Position[], radiusM: number): Area {
  const eastScale = eastScaleAt(centre.lat);
  const squareApart = (a: Position, b: Position): number => {
    const east = (a.lon - b.lon) * eastScale;
    const north = a.lat - b.lat;
    return east * east + north * north;
  };
  const reach = (2 * radiusM) / METRES_PER_DEGREE;
  const near = centres.filter(
    (other) => Math.abs(other.lat - centre.lat) < reach && squareApart(other, centre) < reach * reach,
  );
  const rim = sector(centre, 0, 360, radiusM).coordinates.flat(2);
  const owners = rim
    .map(fromLonLat)
    .map((corner) =>
      near.reduce((a, b) => (squareApart(b, corner) < squareApart(a, corner) ? b : a), centre),
    );
  const isKept = (_: unknown, index: number): boolean =>
    owners[index] === centre || owners[index] !== owners[index - 1] || owners[index] !== owners[index + 1];
  return { type: 'MultiPolygon', coordinates: [[rim.filter(isKept)]] };
}

/** Every map of a project, and its results, ask for the same one. */
let last: { of: string; buffer: Area | null } | undefined;

/** The ground within this distance of any of them. */
export function bufferOf(centres: readonly Position[], radiusM: number): Area | null {
  const of = JSON.stringify([radiusM, centres.map(toLonLat)]);
  if (last?.of !== of)
    last = { of, buffer: unionOf(centres.map((centre) => ownPart(centre, centres, radiusM))) };
  return last.buffer;
}
