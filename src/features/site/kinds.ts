import { isArea, isPoints } from '../../domain/shapes';
import { LAYER_KINDS } from '../../domain/site';
import type { LayerPlan } from '../../transfer/layerPlan';

export const KIND_NAMES = {
  turbines: 'Turbines',
  boundary: 'Boundary',
  route: 'Planned route',
  other: 'Other',
};
export type Kind = keyof typeof KIND_NAMES;

/** What its shapes could be. */
export function kindsFor({ turbines, features }: LayerPlan): Kind[] {
  if (features.some(({ shape }) => !isPoints(shape))) return [...LAYER_KINDS];
  return turbines.length > 0 ? ['turbines', 'route', 'other'] : ['other'];
}

const BY_NAME: [RegExp, Kind][] = [
  [/turbine|wtg/i, 'turbines'],
  [/boundary|red.?line|grenze/i, 'boundary'],
  [/route|transect/i, 'route'],
  [/masts?(?![a-z])|infra|contour|cable|access/i, 'other'],
];

export function likeliestKind(plan: LayerPlan, name: string): Kind {
  const possible = kindsFor(plan);
  const named = BY_NAME.filter(([pattern]) => pattern.test(name)).map(([, kind]) => kind);
  const byShape = plan.features.some(({ shape }) => isArea(shape)) ? 'boundary' : 'route';
  return [...named, 'turbines' as const, byShape as Kind].find((kind) => possible.includes(kind)) ?? 'other';
}
