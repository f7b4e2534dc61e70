import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { csvParse } from 'd3-dsv';

import { expect, guard, test as base } from './fixtures';

export const START = { latitude: 56.25, longitude: -3.5, accuracy: 4 };

/** Does what a surveyor does, through the controls that a surveyor sees. */
export function surveyor(page, context, testInfo) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const dial = page.getByRole('slider', { name: 'Direction' });
  const map = page.getByTestId('map');

  const app = {
    button,
    radio,
    field,
    dial,
    map,
    switch: (name) => page.getByRole('switch', { name }),
    text: (text) => page.getByText(text).filter({ visible: true }),
    async press(...names) {
      for (const name of names) await button(name).click();
    },
    async fill(values) {
      for (const [name, value] of Object.entries(values)) await field(name).fill(value);
    },
    /** The first visit, after which the signal is gone. */
    async install() {
      await page.goto('/');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await expect(button('Create')).toBeVisible();
      await context.setOffline(true);
    },
    async createProject(name = 'Carn Ridge') {
      await app.press('Create');
      await field('Name').fill(name);
      await field('Hub height (m)').fill('100');
      await field('Rotor diameter (m)').fill('120');
      await app.press('Save');
      await expect(button('Start transect')).toBeVisible();
    },
    /** Steps of about 110 m to the north. A changing accuracy shows that the app has the fix. */
    async walkTo(step) {
      await context.setGeolocation({ ...START, latitude: START.latitude + step / 1000, accuracy: 4 + step });
      await expect(app.text(`±${4 + step} m`)).toBeVisible();
    },
    async startTransect() {
      await app.press('Start transect');
      await expect(button('Add point')).toBeVisible();
      await app.walkTo(0);
    },
    async onTransect() {
      await app.install();
      await app.createProject();
      await app.startTransect();
    },
    aimWest: () => dial.click({ position: { x: 12, y: 68 } }),
    async describe({ species = 'Red kite', notes = '' } = {}) {
      await field('Species').fill(species);
      await app.aimWest();
      await radio('rotor zone').click();
      await radio('soaring').click();
      if (notes) await field('Notes').fill(notes);
    },
    async save() {
      await app.press('Save');
      await expect(dial).toBeHidden();
    },
    async record(bird) {
      await app.press('Add point');
      await app.describe(bird);
      await app.save();
    },
    async finish(kind = 'transect') {
      await app.press('Finish');
      await page.getByRole('dialog').getByRole('button', { name: 'Finish', exact: true }).click();
      await expect(button(`Continue ${kind}`)).toBeVisible();
    },
    async confirmDelete() {
      await expect(button('Cancel')).toBeVisible();
      await app.press('Delete');
    },
    /** From a screen with an Export button; gives the path of the download. */
    async exportAs(format) {
      if (!page.url().includes('/export')) await app.press('Export');
      await radio(format).click();
      const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export')]);
      const path = testInfo.outputPath(download.suggestedFilename());
      await download.saveAs(path);
      return path;
    },
    /** The tables of a CSV export that covers watches, by name. */
    async exportTables() {
      const downloads = [];
      page.on('download', (download) => downloads.push(download));
      await app.exportAs('CSV');
      await expect.poll(() => downloads.at(-1).suggestedFilename()).toMatch(/_effort\.csv$/);
      const tables = {};
      for (const download of downloads)
        tables[/([a-z]*)\.csv$/.exec(download.suggestedFilename())[1] || 'points'] = [
          ...csvParse(readFileSync(await download.path(), 'utf8')),
        ];
      return tables;
    },
    async finishAndReadCsv() {
      await app.finish();
      return [...csvParse(readFileSync(await app.exportAs('CSV'), 'utf8'))];
    },
    tab: (name) => page.getByRole('tab', { name }).click(),
    /** Answers the file picker that this button opens. */
    async pick(label, name, contents) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(label)]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
    },
    async importLayer(name, contents) {
      await app.pick('Import', name, contents);
      await app.confirmImport();
    },
    async confirmImport() {
      await page.getByRole('dialog').getByRole('button', { name: 'Import' }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    /** From the Site tab. It looks north from the start. */
    async addVantagePoint({ visibleKm2 = '' } = {}) {
      await app.press('Add', 'Vantage point', 'Position');
      await field('Latitude (°)').fill(String(START.latitude));
      await field('Longitude (°)').fill(String(START.longitude));
      await app.press('Place here');
      await field('Bearing (°)').fill('0');
      await field('Visible area (km²)').fill(visibleKm2);
      await app.press('Save');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    /** Counts the map's pixels that have the rotor zone's colour. */
    rotorPixels: async () => (await app.mapColours()).d55e00 ?? 0,
    /** How many of the map's pixels have each colour. */
    async mapColours() {
      const png = (await map.screenshot()).toString('base64');
      return page.evaluate(async (data) => {
        const image = await createImageBitmap(
          new Blob([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))]),
        );
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
        canvas.drawImage(image, 0, 0);
        const pixels = new DataView(canvas.getImageData(0, 0, image.width, image.height).data.buffer);
        const counts = {};
        for (let at = 0; at < pixels.byteLength; at += 4) {
          const colour = (pixels.getUint32(at) >>> 8).toString(16).padStart(6, '0');
          counts[colour] = (counts[colour] ?? 0) + 1;
        }
        return counts;
      }, png);
    },
  };
  return app;
}

export function readWithGdal(path) {
  return JSON.parse(execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', path], { encoding: 'utf8' }))
    .features;
}

export const test = base.extend({
  permissions: [['geolocation'], { scope: 'test' }],
  geolocation: START,
  app: ({ page, context }, provide, testInfo) => provide(surveyor(page, context, testInfo)),
  /** Opens a second browser profile. */
  async colleague({ browser }, provide, testInfo) {
    const context = await browser.newContext();
    const page = await context.newPage();
    const { verify } = await guard(context, page);
    await provide(async () => ({ page, app: surveyor(page, context, testInfo) }));
    verify();
    await context.close();
  },
});

export { expect };
