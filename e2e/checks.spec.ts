import { expect, test } from './support/app';

const check = (page, text) => page.getByRole('listitem').filter({ hasText: text });
const follow = (page, text) => check(page, text).getByRole('button').first().click();

test('Finish shows a transect’s checks, and each leads to where it is mended', async ({ app, page }) => {
  await app.onTransect();
  await app.walkTo(1);
  await app.record({ species: 'Big brown thing' });
  await app.press('Add point');
  await app.describe();
  await app.press('Later');
  await app.finish();
  await expect(app.text('Unfinished draft, and 3 more to check')).toBeVisible();
  await app.press('Fix');

  await follow(page, 'Sighting at');
  await expect(app.field('Species')).toHaveValue(/red kite/i);
  await app.save();
  await app.press('Back');

  await follow(page, '“Big brown thing”');
  await page.getByRole('dialog').getByRole('textbox').fill('Golden Eagle');
  await page.getByRole('dialog').getByText('Golden Eagle').click();
  await app.press('Assign', 'Back');

  await follow(page, 'No weather was noted');
  await app.field('Weather').fill('Bright');
  await app.press('Save', 'Back');

  await follow(page, 'It lasted under');
  await expect(page.getByRole('dialog', { name: 'Times' })).toBeVisible();
  await app.press('Close', 'Back');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await app.press('Accept');
  await expect(app.text('Nothing to check')).toBeVisible();

  await page.reload();
  await app.tab('Accepted');
  await app.press('Reopen', 'Back');
  await expect(app.text('Survey of implausible length')).toBeVisible();
});

test('twins are combined, and a foggy hour is excluded, from the checks', async ({ app, page }) => {
  await app.install();
  await app.createProject();
  await app.tab('Site');
  await app.addVantagePoint();
  await app.addVantagePoint();
  await app.tab('Surveys');
  await app.press('Start watch');
  await app.radio('VP1').click();
  await app.switch('From paper').click();
  await app.fill({ Date: '10 Apr 2026', From: '0900', To: '1100' });
  await app.press('Save', 'Fix');
  for (const values of [
    { Time: '0900', 'Visibility (km)': '10' },
    { Time: '1000', 'Visibility (km)': '0.3' },
  ]) {
    await follow(page, 'No weather was noted');
    await app.fill(values);
    await app.press('Save', 'Back');
  }

  await follow(page, 'Visibility at 10:00 was 300 m');
  await app.press('Exclude from analysis');
  await expect(app.field('From')).toHaveValue(/10:?00/);
  await app.press('Exclude');
  await expect(app.button('Excluded: 10:00 – 11:00')).toBeVisible();
  await app.press('Close', 'Back');
  await expect(app.text('Nothing to check')).toBeVisible();
  await app.press('Back', 'Back');

  await app.tab('Results');
  await expect(app.text('1 of 36')).toBeVisible();
  await expect(app.text('1 vantage point has a twin')).toBeVisible();
  await app.press('Fix');
  await follow(page, 'VP1 and VP2 have the same place');
  await app.press('Combine with another', 'VP1, 0 m away', 'Back');
  await expect(app.text('Nothing to check')).toBeVisible();
});
