import { readFileSync } from 'node:fs';

import { expect, readWithGdal, test } from './support/app';
import { isTile } from './support/fixtures';

async function walkThreePoints(app) {
  await app.onTransect();
  for (const step of [1, 2, 3]) {
    await app.walkTo(step);
    await app.record({ notes: step === 2 ? 'low, then climbing' : '' });
  }
  await app.finish();
}

const linesOf = (features) => features.filter(({ geometry }) => geometry.type === 'LineString');

test('1. Create a project', async ({ app }) => {
  await app.install();
  await expect(app.text('No projects yet')).toBeVisible();
  await app.createProject();
  await expect(app.text('0–40 m · 40–160 m · 160+ m')).toBeVisible();
});

test('2. Record offline', async ({ app, page }) => {
  await app.onTransect();
  expect(await app.rotorPixels()).toBe(0);
  await app.record();
  await expect.poll(app.rotorPixels).toBeGreaterThan(50);
  await page.reload();
  await expect(app.button('1 point')).toBeVisible();
  await expect.poll(app.rotorPixels).toBeGreaterThan(50);
  expect(await app.finishAndReadCsv()).toMatchObject([
    {
      species_common: 'Red Kite',
      species_scientific: 'Milvus milvus',
      count: '1',
      direction_deg: '270',
      height_band: 'rotor zone',
      behaviour: 'soaring',
      lat: '56.25',
      lon: '-3.5',
      source: 'gps',
      accuracy_m: '4',
    },
  ]);
});

test('3. Manual placement', async ({ app, context }) => {
  // Granting nothing denies the rest.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.install();
  await app.createProject();
  await app.press('Start transect');
  await expect(app.text('Location is denied')).toBeVisible();
  await app.map.click({ delay: 900 });
  await expect(app.text(/^[\d:]+ · manual$/)).toBeVisible();
  await app.describe();
  await app.save();
  expect(await app.finishAndReadCsv()).toMatchObject([{ source: 'manual', accuracy_m: '' }]);
});

test('4. Count validation', async ({ app }) => {
  await app.onTransect();
  await app.press('Add point');
  await app.describe();
  await app.field('Count').fill('0');
  await app.press('Save');
  await expect(app.text('Count must be a whole number from 1 to 10,000.')).toBeVisible();
  await app.press('Cancel', 'Discard');
  await expect(app.button('0 points')).toBeVisible();
});

test('5. Automatic band choice', async ({ app }) => {
  await app.onTransect();
  await app.press('Add point');
  await app.field('Height (m)').fill('150');
  await expect(app.radio('rotor zone')).toBeChecked();
  await app.radio('above rotor').click();
  await expect(app.radio('above rotor')).toBeChecked();
});

test('6. Delete from the sheet', async ({ app }) => {
  await app.onTransect();
  await app.record();
  await expect.poll(app.rotorPixels).toBeGreaterThan(50);
  await app.map.click();
  await app.press('Delete');
  await app.confirmDelete();
  await expect(app.button('0 points')).toBeVisible();
  await expect.poll(app.rotorPixels).toBe(0);
});

test('7. Continue a transect', async ({ app, page }) => {
  await app.onTransect();
  await app.walkTo(1);
  await app.record();
  await app.finish();
  await app.press('Back');
  await page.getByRole('button', { name: /Transect 1, finished/ }).click();
  await app.press('Continue transect');
  await app.walkTo(5);
  await app.walkTo(6);
  await app.press('Back');
  await expect(page.getByRole('button', { name: /Transect 1, active.*1 point/ })).toBeVisible();
  const features = readWithGdal(await app.exportAs('KML'));
  expect(linesOf(features).map(({ geometry }) => geometry.coordinates.map(([, lat]) => lat))).toEqual([
    [56.25, 56.251],
    [56.255, 56.256],
  ]);
  expect(features[0].geometry.coordinates.slice(0, 2)).toEqual([-3.5, 56.251]);
});

test('8. Single active transect', async ({ app, page }) => {
  await app.onTransect();
  await app.press('Back', 'Start transect');
  await expect(app.text('Finish the active transect first?')).toBeVisible();
  await app.press('Finish');
  await expect(app.button('Add point')).toBeVisible();
  await app.press('Back');
  await expect(page.getByRole('button', { name: /^Transect/ })).toHaveText([
    /Transect 2active/,
    /Transect 1finished/,
  ]);
});

test('9. CSV export', async ({ app }) => {
  await walkThreePoints(app);
  const lines = readFileSync(await app.exportAs('CSV'), 'utf8')
    .trimEnd()
    .split('\r\n');
  expect(lines).toHaveLength(4);
  expect(lines[0]).toBe(
    'project,site,transect,observer,observed_at,species_scientific,species_common,count,lat,lon,accuracy_m,source,direction_deg,height_band,height_m,behaviour,distance_m,age_sex,notes',
  );
  expect(lines[2]).toMatch(/,"low, then climbing"$/);
});

test('10. KML export', async ({ app }) => {
  await walkThreePoints(app);
  const features = readWithGdal(await app.exportAs('KML'));
  expect(linesOf(features)).toHaveLength(1);
  const points = features.filter(({ geometry }) => geometry.type === 'Point');
  expect(points.map(({ geometry }) => geometry.coordinates.slice(0, 2))).toEqual([
    [-3.5, 56.251],
    [-3.5, 56.252],
    [-3.5, 56.253],
  ]);
});

test('11. Empty export', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.onTransect();
  await app.finish();
  await app.press('Export');
  await expect(app.radio('Transect 1')).toBeChecked();
  await app.press('Export');
  await expect(app.text('Nothing to export')).toBeVisible();
  expect(downloads).toEqual([]);
  expect(
    await page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys())),
  ).not.toContain('exports');
});

test('12. No tracking traffic', async ({ app, context, outsideRequests }) => {
  await app.install();
  // Online, so that anything the app wanted to send, it could.
  await context.setOffline(false);
  await app.createProject();
  await app.startTransect();
  await app.record();
  await app.finish();
  await app.exportAs('Both');
  expect(outsideRequests.length).toBeGreaterThan(0);
  expect(outsideRequests.filter((url) => !isTile(url))).toEqual([]);
});
