import { spawnSync } from 'node:child_process';

/** Runs a command to its end, and says whether it worked. Expo's tools send no telemetry. */
export function attempt(command, args = [], options = {}) {
  const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' };
  return (
    spawnSync(command, args, { stdio: 'inherit', env, shell: process.platform === 'win32', ...options })
      .status === 0
  );
}

export function run(command, args) {
  if (attempt(command, args)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}
