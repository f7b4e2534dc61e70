// Installs what the checks need, runs them all, and ends with the count.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installPackages, installTestTools } from './install.mjs';
import { attempt } from './run.mjs';

installPackages();
installTestTools();

const scratch = mkdtempSync(join(tmpdir(), 'checks-'));
const jestReport = join(scratch, 'jest.json');
const browserReport = join(scratch, 'browser.json');
process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = browserReport;

const CHECKS = {
  lint: ['eslint', '--max-warnings', '0', '.'],
  format: ['prettier', '--check', '.'],
  types: ['tsc', '--noEmit'],
  'import rules': ['npm', 'run', 'imports'],
  'dead code': ['knip'],
  'unit, store, screen and manifest tests': ['jest', '--json', '--outputFile', jestReport],
  'Hermes bundles': ['expo', 'export', '-p', 'android', '-p', 'ios', '--output-dir', '.expo/hermes'],
  'web build': ['node', 'scripts/build.mjs'],
  'browser tests': ['playwright', 'test', '--reporter', 'list,json'],
};

const broken = Object.entries(CHECKS)
  .filter(([name, [command, ...args]]) => {
    console.log(`\n== ${name}`);
    return !attempt(command, args);
  })
  .map(([name]) => name);

const read = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});
const { numPassedTests = 0, numFailedTests = 0, numPendingTests = 0 } = read(jestReport);
const { expected = 0, unexpected = 0, skipped = 0 } = read(browserReport).stats ?? {};
rmSync(scratch, { recursive: true });

if (broken.length > 0) console.error(`\nFailed: ${broken.join('; ')}`);
console.log(
  `\n${numPassedTests + expected} passed, ${numFailedTests + unexpected} failed, ${numPendingTests + skipped} skipped`,
);
process.exitCode = broken.length > 0 ? 1 : 0;
