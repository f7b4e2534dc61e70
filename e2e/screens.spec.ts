import { AxeBuilder } from '@axe-core/playwright';

import { expect, START, test } from './support/app';

const LOOKS = [
  { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

for (const look of LOOKS) {
  test.describe(`${look.viewport.width} px, ${look.colorScheme}`, () => {
    test.use(look);

    test('axe finds no serious fault on any screen', async ({ app, page, context }, testInfo) => {
      test.slow();
      async function check(name) {
        // A pressed control is dimmed for a moment.
        await page.waitForTimeout(300);
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            name,
          )
          .toEqual([]);
      }

      await app.install();
      await check('empty');
      await app.press('Settings');
      await check('settings');
      await app.press('Location');
      await check('permissions');
      await app.press('Back', 'Species list', 'Add species');
      await check('species-form');
      await app.press('Close', 'Import');
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose file')]);
      await chooser.setFiles({
        name: 'list.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from('Name,Code\nBuzzard,BZ\nKestrel,K.\nRaven,RN\n,X\n'),
      });
      await check('import');
      await app.press('Import');
      await check('species');
      await app.press('Back', 'Back', 'Create', 'rotor zone');
      await check('project-form');
      await app.press('Back');
      await app.createProject();
      await app.press('Target species');
      for (const name of ['Red Kite', 'Buzzard', 'Kestrel', 'Raven']) {
        await app.field('Find a species').fill(name);
        await app.press(name);
      }
      await check('targets');
      await app.press('Back');
      await app.startTransect();

      for (const [step, east, band] of [
        [1, 2, 'below rotor'],
        [2, 1, 'above rotor'],
        [3, 3, 'rotor zone'],
      ]) {
        await context.setGeolocation({
          latitude: START.latitude + step / 1400,
          longitude: START.longitude + east / 1500,
          accuracy: 4 + step,
        });
        await expect(app.text(`±${4 + step} m`)).toBeVisible();
        await app.press('Add point');
        for (const name of ['Red Kite', band, 'soaring']) await app.radio(name).click();
        await app.dial.click({ position: { x: [0, 120, 100, 12][step], y: [0, 68, 20, 68][step] } });
        if (step === 3) await check('record');
        await app.save();
      }
      await app.press('Add point', 'Place bird');
      await app.radio('Map').click();
      await check('place');
      await app.press('Close', 'Later');
      await check('transect');
      await app.press('Details');
      await check('details');
      await app.press('Close', '3 points');
      await check('points');
      await app.button('Red Kite ×1').first().click();
      await check('point');
      await app.press('Delete');
      await check('delete');
      await app.press('Cancel', 'Close', 'Finish');
      await check('finish');
      await app.press('Finish');
      await check('finished');
      await app.exportAs('Both');
      await check('export');
      await app.press('Back', 'Back');
      await check('project');
      await app.press('Back');
      await check('projects');
    });
  });
}
