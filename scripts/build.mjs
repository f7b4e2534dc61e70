// Builds the web app into dist/, or into the folder given.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { run } from './run.mjs';

const folder = process.argv[2] ?? 'dist';

run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder]);

// Metro cannot bundle the map's worker, so it is served as it comes.
for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
  cpSync(join('node_modules/maplibre-gl/dist', name), join(folder, 'maplibre', name));
}

// An update waits until the app is closed, so it never changes under an open survey.
await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  globIgnores: [],
  swDest: join(folder, 'sw.js'),
  navigateFallback: '/index.html',
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
