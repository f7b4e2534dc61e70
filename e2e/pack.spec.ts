import { AxeBuilder } from '@axe-core/playwright';
import { csvParse } from 'd3-dsv';
import { unzipSync } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { gdalCounts, validateGeoPackage } from '../src/testing/gdal';
import { expect, test } from './support/app';

/** The width of A4 within the report's margins. */
const PAGE_PX = 661;

test('the example’s pack is made offline in both copies, and its report stands alone', async ({
  app,
  page,
  context,
}, testInfo) => {
  /** Gives the way to take a file out of the pack, by the end of its name. */
  async function download(copy) {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('dialog').getByRole('button', { name: 'Export' }).click(),
    ]);
    expect(file.suggestedFilename()).toContain(copy);
    await expect(app.text('The report pack is ready')).toBeVisible();
    await app.press('Close');
    const entries = Object.entries(unzipSync(readFileSync(await file.path())));
    return (ending) => {
      const path = testInfo.outputPath(`${copy}-${ending}`);
      writeFileSync(path, entries.find(([name]) => name.endsWith(ending))[1]);
      return path;
    };
  }

  await app.install();
  await app.press('Open example project');
  const headline = await app
    .text(/estimated collisions a year/)
    .first()
    .innerText();
  const interval = await app
    .text(/^95% interval/)
    .first()
    .innerText();

  await app.press('Export report pack');
  await app.radio('Confidential copy').click();
  const confidential = await download('CONFIDENTIAL');
  await app.press('Export report pack');
  await expect(app.radio('Public copy')).toBeChecked();
  const published = await download('public');

  const points = csvParse(readFileSync(confidential('C_points.csv'), 'utf8'));
  const others = points.filter((row) => row.species_common !== 'Hen Harrier');
  expect(others.length).toBeLessThan(points.length);
  expect(validateGeoPackage(published('.gpkg'))).toBe('');
  expect(gdalCounts(confidential('.gpkg'))).toMatchObject({ points: points.length, tracks: 12, turbines: 9 });
  expect(gdalCounts(published('.gpkg'))).toMatchObject({ points: others.length, tracks: 0, turbines: 9 });
  for (const ending of ['.gpkg', '.kml'])
    expect(
      [confidential, published].map((pack) => readFileSync(pack(ending)).includes('Hen Harrier')),
    ).toEqual([true, false]);

  const [report, requests] = [await context.newPage(), []];
  const address = pathToFileURL(published('report.html')).href;
  report.on('request', (request) => requests.push(request.url()));
  report.on('console', (message) => requests.push(message.text()));
  await report.goto(address);
  expect(requests).toEqual([address]);
  await expect(report.locator('.headline').first()).toHaveText(headline + interval);
  const overflow = () => report.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect(await overflow()).toBeLessThanOrEqual(0);

  await report.setViewportSize({ width: PAGE_PX, height: 990 });
  await report.emulateMedia({ media: 'print' });
  expect(await overflow()).toBeLessThanOrEqual(0);
  const { violations } = await new AxeBuilder({ page: report })
    .setLegacyMode()
    .include('header')
    .include('#section-1')
    .analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
});
