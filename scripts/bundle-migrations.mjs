// Generates a migration for any change to the schema, then bundles them all as JSON, which Metro can load.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const folder = 'src/store/migrations';

execSync(
  `npx drizzle-kit generate --dialect sqlite --casing snake_case --schema src/store/schema.ts --out ${folder} --name schema`,
  { stdio: 'inherit' },
);

const migrations = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
  // Drizzle cannot say WITHOUT ROWID, which stores each fix once instead of twice.
  .map((sql) => sql.replace(/(CREATE TABLE `(?:__new_)?fixes` \([^;]*\));/, '$1 WITHOUT ROWID;'));

writeFileSync(`${folder}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
