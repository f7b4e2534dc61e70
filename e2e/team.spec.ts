import { readFileSync } from 'node:fs';

import { aDevice, seedEverything } from '../src/testing/devices';
import { expect, test } from './support/app';

async function download(app, page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), app.press(label)]);
  expect(file.suggestedFilename()).toMatch(/\.birdsurvey$/);
  return readFileSync(await file.path());
}

async function setCount(app, from, to) {
  await app.button(/^Transect 1/).click();
  await app.press('Record list', `Red Kite ×${from}`, 'Edit');
  await app.field('Count').fill(String(to));
  await app.save();
  await app.press('Back');
}

test('two browsers survey, correct the same record, merge and decide', async ({ app, page, colleague }) => {
  test.slow();
  await app.onTransect();
  await app.press('Details');
  await app.field('Observer').fill('Lead');
  await app.press('Save');
  await app.record();
  await app.finish();
  await expect(app.text('Not in a backup yet: 1 survey, 1 record')).toBeVisible();
  const first = await download(app, page, 'Back up');
  await expect(app.text(/backup saved or sent/)).toBeVisible();
  await app.press('No');
  await download(app, page, 'Back up');
  await app.press('Yes');
  await expect(app.text(/backup/)).toBeHidden();
  await app.press('Back');

  const other = await colleague();
  await other.app.install();
  await other.app.pick('Open project file', 'a.birdsurvey', first.subarray(0, 50_000));
  await expect(other.page.getByRole('alert')).toContainText('cut short');
  await other.app.pick('Open project file', 'a.birdsurvey', first);
  await expect(other.app.text(/^1 survey, 1 record, 1 set-up item/)).toBeVisible();
  await other.app.press('Restore');
  await setCount(other.app, 1, 5);
  await other.app.startTransect();
  await other.app.record({ species: 'Osprey' });
  await other.app.finish();
  await setCount(app, 1, 3);

  await app.press('Back');
  await app.pick('Open project file', 'b.birdsurvey', await download(other.app, other.page, 'Back up'));
  await expect(app.text(/^Red Kite ×3, .*: Count$/)).toBeVisible();
  await app.press('Merge', 'Decide', 'Use this');
  await expect(app.text(/to decide/)).toBeHidden();
  await app.press('Back');
  await expect(app.button(/^Transect 2/)).toBeVisible();
  await app.button(/^Transect 1/).click();
  await app.press('Record list', 'Red Kite ×5', 'History');
  await expect(app.text('Count: 1 → 3')).toBeVisible();
  await expect(app.text(/^Lead, /)).toHaveCount(3);
});

test('deleting a project says what is in no backup, and a backup of all brings it back', async ({
  app,
  page,
}) => {
  await app.onTransect();
  await app.record();
  await app.press('Back', 'Back', 'Delete');
  await expect(app.text(/lost for good: 1 survey, 1 record, 1 set-up item/)).toBeVisible();
  await app.press('Cancel');
  const file = await download(app, page, 'Back up all projects');
  await app.press('Yes');
  await expect(app.button('Yes')).toBeHidden();
  await app.press('Delete');
  // The transect is still being walked.
  await expect(app.text(/lost for good: 1 survey\./)).toBeVisible();
  await app.confirmDelete();
  await expect(app.text('No projects yet')).toBeVisible();
  await app.pick('Open project file', 'all.birdsurvey', file);
  await app.press('Restore');
  await expect(app.button(/^Transect 1, finished.*1 point/)).toBeVisible();
});

test('a team that set up separately ends with one project and one vantage point', async ({
  app,
}, testInfo) => {
  const theirs = await aDevice(testInfo.outputPath('theirs'), 'Observer 2');
  await seedEverything(theirs.db);
  await app.install();
  await app.createProject();
  await app.tab('Site');
  await app.addVantagePoint();
  await app.press('Back');

  await app.pick('Open project file', 'a.birdsurvey', await (await theirs.backUp()).read());
  await expect(app.text(/was set up separately/)).toBeVisible();
  await app.press('Restore', 'Backup and team', 'Move all surveys', 'Carn Ridge', 'Move');
  await expect(app.button(/^VP1 watch/)).toBeVisible();
  await app.tab('Site');
  await expect(app.button('VP1')).toHaveCount(2);
  await app.button('VP1').last().click();
  await app.press('Combine with another', 'VP1, 0 m away');
  await expect(app.button('VP1')).toHaveCount(1);
  await app.tab('Surveys');
  await expect(app.button(/^VP1 watch.*1 flight/)).toBeVisible();
});
