import { readFileSync } from 'node:fs';

import { BOUNDARY, LAYOUT_CSV } from '../src/testing/siteFiles';
import { expect } from './support/app';
import { tourInEachLook } from './support/looks';

tourInEachLook('on the site, watches and backups', async ({ app, page, check }) => {
  await app.install();
  await app.createProject();
  await app.tab('Site');
  await app.pick('Import', 'layout.csv', LAYOUT_CSV);
  await check('layer');
  await app.confirmImport();
  await app.importLayer('red line.geojson', BOUNDARY);
  await app.press('Analysis area', 'Save');
  await app.addVantagePoint();
  await check('site');
  await app.press('VP1');
  await check('vantage-point');
  await app.press('Close');
  await app.tab('Surveys');
  await app.press('Start watch');
  await check('new-watch');
  await app.press('Start watch', 'Record');
  await app.radio('SW').click();
  await check('weather');
  await app.press('Start flight');
  await app.radio('40–100 m').click();
  await app.press('Start flight');
  await expect(app.radio(/^Flight 2/)).toBeChecked();
  await app.radio('20–40 m').click();
  await check('flights');
  await page.reload();
  await expect(app.text('Flight 1 was interrupted')).toBeVisible();
  await check('interrupted');
  await app.press('Still following it', /^Lost at \d/, 'Lost or landed', 'Flight 1: add species');
  await app.field('Species').fill('Red Kite');
  await check('flight');
  await app.press('Draw the line');
  for (const [x, y] of [
    [70, 180],
    [140, 140],
    [220, 170],
    [280, 130],
  ])
    await page.getByTestId('drawing').tap({ position: { x, y } });
  await check('draw');
  await app.press('Done', 'Save', 'Tally', 'Red Kite');
  await check('tally');
  await app.press('Close');
  await check('watch');
  await app.finish('watch');
  await check('finished-watch');
  await app.press('Details', 'Times');
  await check('times');
  await app.press('Close', 'Close', 'Back');
  await check('surveys');
  await app.press('Backup and team');
  await check('team');
  const [file] = await Promise.all([page.waitForEvent('download'), app.press('Back up')]);
  await app.press('Back', 'Back');
  await app.pick('Open project file', 'a.birdsurvey', readFileSync(await file.path()));
  await expect(app.button('Done')).toBeVisible();
  await check('open');
});
