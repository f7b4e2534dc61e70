import type { Turbine } from '../domain/bands';
import { distanceM, formatLength, fromLonLat, type Position } from '../domain/geo';
import { countOf } from '../domain/numbers';
import { clearsGround } from '../domain/projectForm';
import { positionsOf } from '../domain/shapes';
import type { SiteLayer, SiteTurbine } from '../domain/site';
import {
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
  /** Its points, were they to be turbines. */
  turbines: Omit<SiteTurbine, 'id' | 'projectId'>[];
  /** The hub and rotor of most of them, where the file says. */
  commonSize: Turbine | null;
  warnings: string[];
}

const FAR_M = 50_000;

function nearestM({ features }: PlacedLayer, reference: Position): number {
  return features.reduce(
    (least, { geometry }) => Math.min(least, distanceM(positionsOf(geometry)[0] ?? reference, reference)),
    Infinity,
  );
}

function commonest(sizes: Turbine[]): { size: Turbine | null; kinds: number } {
  const usable = sizes.filter((size) => size.hubHeightM && size.rotorDiameterM && clearsGround(size));
  const counts = new Map<string, number>();
  for (const key of usable.map((size) => JSON.stringify(size))) counts.set(key, (counts.get(key) ?? 0) + 1);
  const [key = 'null'] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { size: JSON.parse(key) as Turbine | null, kinds: counts.size };
}

/** `reference` is somewhere in the rest of the project. */
export async function planLayer(
  raw: RawLayer,
  placing: Placing,
  reference: Position | null,
): Promise<LayerPlan> {
  const otherWay = (): Promise<PlacedLayer | null> =>
    placeLayer(raw, { ...placing, swap: !placing.swap }).catch(() => null);
  const placed = await placeLayer(raw, placing).catch(async (error: Error) => {
    if (error instanceof OffGridError && (await otherWay()))
      throw new OffGridError('The coordinates look swapped: they fit the grid only the other way round.');
    throw error;
  });

  const warnings = [];
  if (reference && nearestM(placed, reference) > FAR_M) {
    const swapped = await otherWay();
    warnings.push(
      swapped && nearestM(swapped, reference) <= FAR_M
        ? 'The coordinates look swapped: the other way round, they land on the project.'
        : `This lands ${formatLength(nearestM(placed, reference))} from the rest of the project. Check the file and its grid.`,
    );
  }
  if (placed.skippedCount > 0)
    warnings.push(`${countOf(placed.skippedCount, 'entry', 'entries')} with no position will be left out.`);

  const points = placed.features.flatMap((feature) => {
    const { geometry, properties } = feature;
    const pairs =
      geometry.type === 'Point'
        ? [geometry.coordinates]
        : geometry.type === 'MultiPoint'
          ? geometry.coordinates
          : [];
    return pairs.map((pair) => ({
      ...fromLonLat(pair),
      name: String(properties?.name),
      size: turbineSizeOf(feature),
    }));
  });
  const { size, kinds } = commonest(points.map((point) => point.size));
  if (kinds > 1)
    warnings.push(`The file has ${kinds} sizes of turbine. The commonest is offered for the project.`);
  return {
    features: placed.features.map(({ geometry, properties }) => ({
      name: String(properties?.name),
      shape: geometry,
    })),
    turbines: points.map(({ size: { rotorDiameterM }, name, ...position }, index) => ({
      ...position,
      rotorDiameterM,
      name: name || `T${index + 1}`,
    })),
    commonSize: size,
    warnings,
  };
}
