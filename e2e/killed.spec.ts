import { chromium } from '@playwright/test';
import Sqlite from 'better-sqlite3';

import { seeded } from '../src/domain/random';
import { expect, START, surveyor, test } from './support/app';
import { guard } from './support/fixtures';

const KILLS = 10;

test('a browser that is killed ten times loses no record or fix that it called saved', async ({
  baseURL,
  launchOptions,
  viewport,
}, testInfo) => {
  test.setTimeout(400_000);
  const random = seeded(10);
  const [saved, walked] = [[], []];
  let url = '/';

  for (let life = 0; life <= KILLS; life++) {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      // Starting the map without a GPU would take most of each short life.
      args: [...launchOptions.args, '--disable-3d-apis', '--disable-gpu'],
      baseURL,
      viewport,
      serviceWorkers: 'block',
      permissions: ['geolocation'],
      geolocation: START,
    });
    const page = await context.newPage();
    await guard(context, page);
    const app = surveyor(page, context, testInfo);
    await page.goto(url);
    if (life === 0) {
      await app.createProject();
      await app.startTransect();
      url = page.url();
    }
    // The kill may have left a form open, which comes back a moment after the map.
    await page.addLocatorHandler(app.dial, () => app.press('Later'));
    await expect(app.text('±4 m').first()).toBeVisible();

    async function saveOne() {
      // Writes take turns, so a fix that was shown before a record was saved has been stored.
      const [latitude, accuracy] = [START.latitude + (walked.length + 1) / 1000, 5 + (walked.length % 20)];
      await context.setGeolocation({ ...START, latitude, accuracy });
      await expect(app.text(`±${accuracy} m`).first()).toBeVisible();
      await app.press('Add point');
      await page.removeLocatorHandler(app.dial);
      const notes = `life ${life} record ${saved.length}`;
      await app.describe({ notes });
      await app.save();
      saved.push(notes);
      walked.push(latitude);
    }
    await saveOne();

    if (life === KILLS) {
      await app.finish();
      const [download] = await Promise.all([page.waitForEvent('download'), app.press('Back up')]);
      const backup = new Sqlite(await download.path(), { readonly: true });
      const [notes, lats] = ['notes from observations', 'lat from fixes'].map((what) =>
        backup.prepare(`select ${what}`).pluck().all(),
      );
      backup.close();
      expect(walked.filter((lat) => !lats.includes(lat))).toEqual([]);
      expect(saved.filter((note) => !notes.includes(note))).toEqual([]);
      expect(saved.length).toBeGreaterThanOrEqual(KILLS);

      await context.close();
      return;
    }

    const { processInfo } = await (
      await context.browser().newBrowserCDPSession()
    ).send('SystemInfo.getProcessInfo');
    const saving = (async () => {
      for (;;) await saveOne();
    })().catch(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, random.below(1000)));
    const closed = new Promise((resolve) => context.on('close', resolve));
    // The browser's own process leads the group that holds all the others.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await Promise.all([closed, saving]);
  }
});
