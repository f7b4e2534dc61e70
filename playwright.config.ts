import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const port = process.env.PORT ?? '8791';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('which chromium').toString().trim(),
      // The last is a net under the fixtures' own block: no name but loopback resolves.
      args: [
        '--enable-unsafe-swiftshader',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: {
    command: `node bin/serve.mjs ${process.env.DIST_DIR ?? 'dist'}`,
    env: { PORT: port },
    url: `http://127.0.0.1:${port}`,
  },
});
