// Expo's command line, with its telemetry off.
import { run } from './run.mjs';

run('npx', ['expo', ...process.argv.slice(2)]);
