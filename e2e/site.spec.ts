import { readFileSync } from 'node:fs';

import {
  anMbtiles,
  aPmtiles,
  aShapefile,
  BOUNDARY,
  LAYOUT,
  LAYOUT_CSV,
  layoutAs,
  zipped,
} from '../src/testing/siteFiles';
import { expect, test } from './support/app';

const isMagenta = ([colour]) => /^[d-f].[0-6].[d-f].$/.test(colour);
const magentaPixels = async (app) =>
  Object.entries(await app.mapColours())
    .filter(isMagenta)
    .reduce((sum, [, count]) => sum + count, 0);

async function onSite(app) {
  await app.install();
  await app.createProject();
  await app.tab('Site');
}

test('a layout is previewed and imported, sizes the project, and gives each point its nearest turbine', async ({
  app,
}) => {
  await onSite(app);
  await app.pick('Import', 'layout.csv', LAYOUT_CSV);
  await expect(app.radio('Turbines')).toBeChecked();
  await app.switch('Use its turbine size').click();
  await app.confirmImport();
  await expect(app.text('Hub 90 m · rotor 130 m')).toBeVisible();
  await expect(app.map.getByText('Tür 3')).toBeVisible();

  await app.importLayer('red line.geojson', BOUNDARY);
  await expect(app.text('Boundary · 1 feature')).toBeVisible();
  await expect.poll(async () => (await app.mapColours()).b3261e).toBeGreaterThan(100);
  await app.press('Analysis area', 'Save');
  await expect(app.text('500 m around the turbines')).toBeVisible();
  await app.press('Positions shown in');
  await app.radio('British National Grid').click();

  await app.tab('Surveys');
  await app.startTransect();
  await app.record();
  await app.press('1 point', 'Red Kite ×1');
  await expect(app.text('T1, 289 m')).toBeVisible();
  await expect(app.text(/^307\d{3} E, 707\d{3} N$/)).toBeVisible();
});

test('I3: the app asks which grid; a turbine can then be moved in that grid', async ({ app }) => {
  await onSite(app);
  await app.pick(
    'Import',
    'layout.csv',
    layoutAs('a.csv', '-t_srs', 'EPSG:27700', '-lco', 'GEOMETRY=AS_XY')['a.csv'],
  );
  await expect(app.text(/does not say which grid/)).toBeVisible();
  await expect(app.button('Import')).toBeHidden();
  await app.press('Grid');
  await app.field('Name or EPSG code').fill('27700');
  await app.radio('British National Grid').click();
  await app.confirmImport();

  await app.press('Positions shown in');
  await app.radio('British National Grid').click();
  await app.press('T2', 'Position');
  await expect(app.text(/^56\.25[34]\d+, -3\.49[67]/)).toBeVisible();
  await app.radio('Grid').click();
  await app.field('Easting (m)').fill('307500');
  await app.field('Northing (m)').fill('708000');
  await app.press('Place here', 'Save', 'T2');
  await expect(app.text('307500 E, 708000 N')).toBeVisible();
});

test('one KML gives turbines, a mast and a boundary; a second import doubles nothing', async ({
  app,
  page,
}) => {
  const folder = (name, placemarks) => `<Folder><name>${name}</name>${placemarks.join('')}</Folder>`;
  const point = ({ name, lat, lon }) =>
    `<Placemark><name>${name}</name><Point><coordinates>${lon},${lat},300</coordinates></Point></Placemark>`;
  const ring = JSON.parse(BOUNDARY).geometry.coordinates[0].join(' ');
  const kml = `<kml>${folder('WTG', LAYOUT.map(point))}${folder('Masts', [point({ name: 'Mast A', lat: 56.256, lon: -3.487 })])}${folder('Red line', [`<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`])}</kml>`;
  await onSite(app);
  await app.pick('Import', 'site.kml', kml);
  for (const [part, kind] of [
    ['WTG', 'Turbines'],
    ['Masts', 'Other'],
    ['Red line', 'Boundary'],
  ]) {
    await app.radio(part).click();
    await expect(app.radio(kind)).toBeChecked();
    await app.press('Import');
    await expect(app.button('Done')).toBeVisible();
  }
  await app.press('Done');
  await expect(app.map.getByText('Mast A')).toBeVisible();

  await app.pick('Import', 'layout.csv', LAYOUT_CSV);
  await expect(app.radio('Turbines')).toBeChecked();
  await app.press('Import', 'Add to it');
  await expect(app.text('0 turbines imported; 3 already here')).toBeVisible();
  await expect(page.getByRole('heading', { name: '3 turbines' })).toBeVisible();

  await app.press('Red line');
  await app.radio('Planned route').click();
  await app.press('Save');
  await expect(app.text('Planned route · 1 feature')).toBeVisible();
});

test('a new vantage point faces the turbines, unless it has been given a bearing', async ({ app }) => {
  await onSite(app);
  await app.importLayer('layout.csv', 'Name,Lat,Lon\nT1,56.24,-3.5');
  await app.press('Add', 'Vantage point', 'Use my position');
  await expect(app.field('Bearing (°)')).toHaveValue('180');
  await app.field('Bearing (°)').fill('200');
  await app.press('Position', 'Place here');
  await expect(app.text('180° arc towards 200°')).toBeVisible();
});

test('with no fix a transect opens on the site', async ({ app, context }) => {
  await onSite(app);
  await app.importLayer('layout.zip', zipped(aShapefile()));
  await context.clearPermissions();
  await app.tab('Surveys');
  await app.press('Start transect');
  await expect(app.button('Add point')).toBeVisible();
  await expect(app.map.getByText('Tür 3')).toBeInViewport();
});

for (const [name, contents] of [
  ['hill.mbtiles', anMbtiles],
  ['hill.pmtiles', aPmtiles],
]) {
  test(`${name} draws far past its last level, asks for no online tile, and outlives a broken file (I4)`, async ({
    app,
    page,
    context,
    outsideRequests,
  }) => {
    await onSite(app);
    await app.importLayer('layout.csv', LAYOUT_CSV);
    await app.pick('Import', name, contents());
    await expect(app.radio('hill')).toBeChecked();
    await app.pick('Import', name, contents().subarray(0, -20));
    await expect(page.getByRole('alert')).toContainText('cut short');

    await context.setOffline(false);
    outsideRequests.length = 0;
    await page.reload();
    await expect.poll(() => magentaPixels(app)).toBeGreaterThan(40_000);
    await app.tab('Surveys');
    await app.startTransect();
    await expect.poll(() => magentaPixels(app)).toBeGreaterThan(100_000);
    await expect(app.text(/Hill Maps/)).toBeVisible();
    expect(outsideRequests).toEqual([]);

    await app.press('Back');
    await app.tab('Site');
    await app.press('Delete hill', 'Delete');
    await expect(app.text('© OpenStreetMap contributors')).toBeVisible();
  });
}

test('the user’s own tile server takes the place of OpenStreetMap', async ({
  app,
  page,
  baseURL,
  outsideRequests,
}) => {
  await page.goto('/settings');
  await app.press('Tile server');
  await app.field('Tile address').fill(`${baseURL}/own/{z}/{x}/{y}.png`);
  await app.field('Credit').fill('Own maps');
  await app.press('Save', 'Back');
  await app.createProject();
  await Promise.all([
    page.context().waitForEvent('request', (request) => /\/own\/\d+\/\d+\/\d+\.png/.test(request.url())),
    app.tab('Site'),
  ]);
  await expect(app.text('Own maps')).toBeVisible();
  expect(outsideRequests).toEqual([]);
});

for (const name of [
  'plain_1.mbtiles',
  'geography-class-png.mbtiles',
  'world_cities.mbtiles',
  'stamen_toner_z3.pmtiles',
  'bboxes.pmtiles',
]) {
  test(`the sample ${name} draws offline after a reload`, async ({ app, page }, testInfo) => {
    test.skip(!process.env.SAMPLES_DIR, 'The samples are not part of the project.');
    await onSite(app);
    await app.pick('Import', name, readFileSync(`${process.env.SAMPLES_DIR}/samples/tiles/${name}`));
    await expect(app.text(/ imported$/)).toBeVisible();
    await page.reload();
    // A vector file draws in one known grey; a raster covers the ground's own.
    const drawn = async () => {
      const colours = await app.mapColours();
      return /cities|bboxes/.test(name)
        ? colours['6f7873'] > 20
        : (colours.e4e6e3 ?? 0) < 25_000 && Object.keys(colours).length > 200;
    };
    await expect.poll(drawn).toBe(true);
    await page.screenshot({ path: testInfo.outputPath('drawn.png') });
  });
}
