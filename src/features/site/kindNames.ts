export const KIND_NAMES = {
  turbines: 'Turbines',
  boundary: 'Boundary',
  route: 'Planned route',
  other: 'Other',
};
