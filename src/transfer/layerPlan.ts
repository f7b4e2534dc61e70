import type { Turbine } from '../domain/bands';
import { groupBy } from '../domain/collections';
import { distanceM, formatLength, fromLonLat, type Position } from '../domain/geo';
import { countOf, sumOf } from '../domain/numbers';
import { partOf, type Progress } from '../domain/progress';
import { clearsGround } from '../domain/projectForm';
import { boundsOf, distanceToBoundsM, isPoints, linesOf, type Shape } from '../domain/shapes';
import { FAR_M, MAX_TURBINES, type SiteLayer, type SiteTurbine } from '../domain/site';
import { thin } from '../domain/thinning';
import {
  firstPair,
  OffGridError,
  placeLayer,
  turbineSizeOf,
  type PlacedLayer,
  type Placing,
  type RawLayer,
} from '../formats/siteLayer';

/** What importing a layer would give. Nothing is stored. */
export interface LayerPlan {
  features: SiteLayer['features'];
  middle: Position;
  /** Its points, were they to be turbines. None if there are too many. */
  turbines: Omit<SiteTurbine, 'id' | 'projectId'>[];
  /** The hub and rotor of most of them, where the file says. */
  commonSize: Turbine | null;
  warnings: string[];
}

/** Every map of the project draws every corner, and every project file carries it. */
const EASY_CORNERS = 20_000;
const MAX_CORNERS = 200_000;
const TOLERANCES_M = [1, 4];

/** Gives the most by which any line has moved. */
async function lighten(shapes: Shape[], progress: Progress): Promise<number> {
  const corners = (): number => sumOf(shapes.flatMap(linesOf), (line) => line.length);
  const before = corners();
  let movedM = 0;
  for (const [step, toleranceM] of TOLERANCES_M.entries()) {
    if (corners() <= EASY_CORNERS) break;
    await thin(
      shapes,
      toleranceM,
      partOf(progress, step / TOLERANCES_M.length, (step + 1) / TOLERANCES_M.length),
    );
    movedM += toleranceM;
  }
  if (corners() > MAX_CORNERS)
    throw new Error(
      'The layer is over the limit of 200,000 corners, even when simplified. Clip it to the site in a GIS.',
    );
  return corners() < before ? movedM : 0;
}

function commonest(sizes: Turbine[]): { size: Turbine | null; kinds: number } {
  const usable = sizes.filter((size) => size.hubHeightM && size.rotorDiameterM && clearsGround(size));
  const groups = [...groupBy(usable, (size) => JSON.stringify(size)).values()];
  return { size: groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? null, kinds: groups.length };
}

function pointsOf({ features }: PlacedLayer): (Position & { name: string; size: Turbine })[] {
  const points = features.flatMap((feature) =>
    isPoints(feature.geometry)
      ? linesOf(feature.geometry)
          .flat()
          .map((pair) => ({ feature, pair }))
      : [],
  );
  if (points.length > MAX_TURBINES) return [];
  return points.map(({ feature, pair }, index) => {
    const isAlone = points[index - 1]?.feature !== feature && points[index + 1]?.feature !== feature;
    return {
      ...fromLonLat(pair),
      name: (isAlone && feature.properties?.name) || `T${index + 1}`,
      size: turbineSizeOf(feature),
    };
  });
}

/** One that a mistyped digit or a lost minus sign has thrown far from the rest. */
function strayAmong(points: (Position & { name: string })[]): string | undefined {
  const median = (axis: keyof Position): number =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1] ?? 0;
  const middle = { lat: median('lat'), lon: median('lon') };
  const stray = points.length > 2 ? points.find((point) => distanceM(point, middle) > FAR_M) : undefined;
  return (
    stray &&
    `${stray.name} lies ${formatLength(distanceM(stray, middle))} from the others. Check its coordinates.`
  );
}

/** `reference` is somewhere in the rest of the project. */
export async function planLayer(
  raw: RawLayer,
  options: Placing & Progress,
  reference: Position | null,
): Promise<LayerPlan> {
  function otherWayRound(): Promise<Position | null> {
    const geometry = { type: 'Point' as const, coordinates: firstPair(raw.features) };
    return placeLayer(
      { ...raw, features: [{ type: 'Feature', properties: {}, geometry }] },
      { epsg: options.epsg, swap: !options.swap },
    ).then(
      ({ features }) => fromLonLat(features[0]?.geometry.coordinates as number[]),
      () => null,
    );
  }

  const placed = await placeLayer(raw, { ...options, ...partOf(options, 0, 0.6) }).catch(
    async (error: Error) => {
      const swapped =
        error instanceof OffGridError &&
        placeLayer(raw, { ...options, swap: !options.swap }).catch(() => null);
      throw (await swapped)
        ? new OffGridError('The coordinates look swapped: they fit the grid only the other way round.')
        : error;
    },
  );
  const shapes = placed.features.map(({ geometry }) => geometry);
  const movedM = await lighten(shapes, partOf(options, 0.6, 1));
  const bounds = boundsOf(shapes);
  const points = pointsOf(placed);
  const { size, kinds } = commonest(points.map((point) => point.size));

  async function whyFar(from: Position): Promise<string> {
    const swapped = await otherWayRound();
    return swapped && distanceM(swapped, from) <= FAR_M
      ? 'The coordinates look swapped: the other way round, they land on the project.'
      : `This lands ${formatLength(distanceToBoundsM(from, bounds))} from the rest of the project. Check the file and its grid.`;
  }

  return {
    features: placed.features.map(({ geometry, properties }) => ({
      name: String(properties?.name),
      shape: geometry,
    })),
    middle: { lon: (bounds[0] + bounds[2]) / 2, lat: (bounds[1] + bounds[3]) / 2 },
    turbines: points.map(({ size: { rotorDiameterM }, ...point }) => ({ ...point, rotorDiameterM })),
    commonSize: size,
    warnings: [
      reference && distanceToBoundsM(reference, bounds) > FAR_M && (await whyFar(reference)),
      strayAmong(points),
      placed.skippedCount > 0 &&
        `${countOf(placed.skippedCount, 'entry', 'entries')} with no position will be left out.`,
      kinds > 1 && `The file has ${kinds} sizes of turbine. The commonest is offered for the project.`,
      movedM > 0 && `Its lines are simplified, by at most ${movedM} m, to keep the map quick.`,
    ].filter((warning) => typeof warning === 'string'),
  };
}
