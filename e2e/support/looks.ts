import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';

const LOOKS = [
  { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

/** Walks a tour in each look. Its `check` saves a screenshot, and has axe search the screen. */
export function tourInEachLook(title, tour) {
  for (const look of LOOKS) {
    test.describe(`${look.viewport.width} px, ${look.colorScheme}`, () => {
      test.use(look);
      test(`axe finds no serious fault ${title}`, async ({ app, page, context }, testInfo) => {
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
        await tour({ app, page, context, check });
      });
    });
  }
}
