import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedSurvey } from '../testing/fixtures';
import { NODE_DEVICE, nodeConnection, testDatabase } from '../testing/nodeDatabase';
import { openDatabase } from './database';
import { NewerDatabaseError } from './errors';
import { migrate } from './migrate';
import { deleteProject, loadProjects } from './projects';
import { projects } from './schema';
import { deleteSurvey } from './surveys';

const aPath = () => join(mkdtempSync(join(tmpdir(), 'store-')), 'surveys.db');

test('a database from a newer version is refused and left as it was', async () => {
  const path = aPath();
  const connection = nodeConnection(path);
  await connection.exec('PRAGMA user_version = 99');
  const before = readFileSync(path);
  await expect(openDatabase(connection, NODE_DEVICE)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(path)).toEqual(before);
});

test('a damaged file is never replaced', async () => {
  const path = aPath();
  writeFileSync(path, 'damaged '.repeat(200));
  await expect(testDatabase(path)).rejects.toThrow('not a database');
  expect(readFileSync(path, 'utf8')).toBe('damaged '.repeat(200));
});

test('a migration that rebuilds a table keeps its children', async () => {
  const connection = nodeConnection();
  const first =
    'create table a (id primary key); create table b (a references a (id) on delete cascade); insert into a values (1); insert into b values (1);';
  await migrate(connection, [first]);
  await connection.exec('PRAGMA foreign_keys = ON');
  await migrate(connection, [
    first,
    'create table n (id primary key); insert into n select * from a; drop table a; alter table n rename to a;',
  ]);
  expect(await connection.query('select * from b', [])).toEqual([[1]]);
});

test('a write that fails leaves nothing and announces nothing', async () => {
  const db = await testDatabase();
  await seedSurvey(db);
  const heard = jest.fn();
  db.subscribe(heard);
  const failing = db.write(async (tx) => {
    await tx.update(projects).set({ name: 'Renamed' });
    throw new Error('Halfway');
  });
  const reading = loadProjects(db);
  await expect(failing).rejects.toThrow('Halfway');
  expect(await reading).toMatchObject([{ name: 'Carn Ridge', transectCount: 1, active: true }]);
  expect(heard).not.toHaveBeenCalled();
});

test('a listener hears of the tables that a delete reaches by cascade, and an update reaches none', async () => {
  const db = await testDatabase();
  await seedSurvey(db);
  let heard;
  db.subscribe((tables) => (heard = [...tables]));
  await db.write((tx) => tx.update(projects).set({ name: 'Renamed' }));
  expect(heard).toEqual(['projects', 'changes']);
  await deleteSurvey(db, 'survey');
  expect(heard).toEqual(expect.arrayContaining(['observations', 'drafts', 'flight_drafts', 'tracks']));
  expect(heard).not.toContain('basemaps');
  await deleteProject(db, 'project');
  expect(heard).toEqual(expect.arrayContaining(['basemaps', 'export_records', 'surveys', 'drafts']));
});
