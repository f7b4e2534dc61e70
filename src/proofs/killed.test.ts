import Sqlite from 'better-sqlite3';
import { execFileSync, spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { seeded } from '../domain/random';
import { T0 } from '../testing/fixtures';
import { scratchFolders } from '../testing/nodeFiles';

const newFolder = scratchFolders();
const [DATABASES, KILLS_EACH] = [4, 50];

/** `afterMs` counts from its first save; or, if `early`, from when it begins to open and recover the database. */
function saveUntilKilled(script, path, first, afterMs, early) {
  const child = spawn(process.execPath, [script, path, String(first)], {
    env: { NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  let timer;
  child.stdout.on('data', (chunk) => {
    output += chunk;
    if (early || /\d/.test(output)) timer ??= setTimeout(() => child.kill('SIGKILL'), afterMs);
  });
  return new Promise((done) =>
    child.on('close', (_code, signal) =>
      done({ signal, acknowledged: output.split('\n').slice(1, -1).map(Number) }),
    ),
  );
}

/** On a copy, so that it is always the app that recovers the real one. */
function expectSound(folder, acknowledged) {
  const copy = newFolder();
  cpSync(folder, copy, { recursive: true });
  const db = new Sqlite(join(copy, 'surveys.db'));
  const all = (select) => db.prepare(select).pluck().all();
  expect(all('pragma integrity_check')).toEqual(['ok']);
  if (acknowledged.length > 0) {
    const stored = new Set([
      ...all('select id from observations').map(Number),
      ...all('select at from fixes').map((at) => (at - T0) / 10_000),
    ]);
    expect(acknowledged.filter((number) => !stored.has(number))).toEqual([]);
    expect(all('pragma foreign_key_check')).toEqual([]);
    expect(all("select count(*) from changes where table_name = 'observations'")).toEqual(
      all('select count(*) from observations'),
    );
    expect(all("select total(summary ->> 'fixCount') from tracks")).toEqual(
      all('select count(*) from fixes'),
    );
  }
  db.close();
}

test('killed at 200 random moments, the store loses nothing that it acknowledged', async () => {
  const script = join(newFolder(), 'saveForever.js');
  execFileSync(
    'node_modules/.bin/esbuild',
    [
      resolve('src/proofs/saveForever.ts'),
      '--bundle',
      '--platform=node',
      '--external:better-sqlite3',
      `--outfile=${script}`,
    ],
    { stdio: 'pipe' },
  );

  const totals = await Promise.all(
    Array.from({ length: DATABASES }, async (_, seed) => {
      const [random, folder, all] = [seeded(seed), newFolder(), []];
      for (let kill = 1; kill <= KILLS_EACH; kill++) {
        const { signal, acknowledged } = await saveUntilKilled(
          script,
          join(folder, 'surveys.db'),
          kill * 10_000,
          random.below(100),
          kill % 5 === 1,
        );
        expect(signal).toBe('SIGKILL');
        all.push(...acknowledged);
        expectSound(folder, all);
      }
      return all.length;
    }),
  );
  expect(Math.min(...totals)).toBeGreaterThan(KILLS_EACH);
}, 400_000);
