const phone = (platform) => {
  const { transform, watchPlugins: _plugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    // The preset's own entries are for an icon package that is not installed.
    moduleNameMapper: Object.fromEntries(
      Object.entries(preset.moduleNameMapper).filter(([name]) => !name.includes('vector-icons')),
    ),
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(${ES_MODULES}|`),
    ),
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupNative.ts'],
  };
};

/** Packages that ship only ES modules, which Jest cannot load as they are. */
const ES_MODULES = 'd3-dsv|@exodus|@maplibre|@mapbox';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/native'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}|expo/virtual))`],
    },
    phone('android'),
    phone('ios'),
  ],
};
