/** Imports point down this list, never up. */
const LAYERS = [
  'app',
  'features',
  'data',
  'map',
  'ui',
  'platform',
  'tracking',
  'transfer',
  'store',
  'formats',
  'analysis',
  'domain',
];

const inLayers = (layers) => `^src/(${layers.join('|')})/`;
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        `${layer}-imports-downwards`,
        { path: inLayers([layer]) },
        { path: inLayers(LAYERS.slice(0, index + 1)) },
      ),
    ),
    rule(
      'core-runs-under-node',
      { path: inLayers(LAYERS.slice(LAYERS.indexOf('tracking'))) },
      { path: 'node_modules/(react|expo|@expo|@tanstack)' },
    ),
    rule(
      'features-meet-at-their-index',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: ['^src/features/$1/', '^src/features/[^/]+/index\\.ts$'] },
    ),
    rule('map-libraries-stay-in-map', { pathNot: '^src/map/' }, { path: 'node_modules/@?maplibre' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^src/(testing|proofs)/'] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
