import { expect, test } from './support/app';
import { tourInEachLook } from './support/looks';

const cellsOf = (page, name) => page.getByRole('row', { name }).getByRole('cell');

test('the worked example comes out right through the screens', async ({ app, page }) => {
  test.slow();
  await app.install();
  await app.press('Create');
  await app.fill({ Name: 'Worked example', 'Hub height (m)': '100', 'Rotor diameter (m)': '136' });
  await app.press('Save');
  await app.tab('Site');
  for (const [longitude, area] of [
    ['-4', '3.2'],
    ['-4.05', '1.1'],
  ]) {
    await app.press('Add', 'Vantage point', 'Position');
    await app.fill({ 'Latitude (°)': '57.5', 'Longitude (°)': longitude });
    await app.press('Place here');
    await app.fill({ 'Visible area (km²)': area });
    await app.press('Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await app.tab('Surveys');
  for (const [point, date, flight] of [
    ['VP1', '10 Apr 2026', { Count: '3', '0–32 m (s)': '195', '32–168 m (s)': '105' }],
    ['VP1', '10 Jun 2026'],
    ['VP2', '10 Aug 2026', { '168+ m (s)': '150' }],
  ]) {
    await app.press('Start watch');
    await app.radio(point).click();
    if (date.includes('Apr')) await app.switch('finer').click();
    await app.switch('From paper').click();
    await app.fill({ Date: date, From: '0300', To: '2100' });
    await app.press('Save');
    await expect(app.button('Type in a flight')).toBeVisible();
    if (flight) {
      await app.press('Type in a flight');
      await app.fill({ Species: 'Hen Harrier', 'Started at': '1000', ...flight });
      await app.press('Save');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await app.press('Back');
  }

  await app.tab('Results');
  await expect(app.text('36 of 36')).toBeVisible();
  await expect(app.text('18 of 36')).toBeVisible();
  await app.press('Add scenario', 'Save');
  await expect(app.text('Give the mean speed')).toBeVisible();
  await app.fill({
    Turbines: '9',
    'Rotor speed (rpm)': '10',
    'Widest chord (m)': '4,1',
    'Pitch (°)': '15',
    'Operating time (%)': '85',
  });
  await app.press('Save');
  await expect(app.text('No headline figure until')).toBeVisible();
  await app.press('Confirm inputs');
  await app.fill({ 'Avoidance (%)': '99', 'Night activity (%)': '0', Source: 'Invented' });
  await app.radio('flapping').click();
  await app.press('Save');
  await expect(app.text('0.030 estimated collisions in Apr – Aug')).toBeVisible();

  await app.press('Show the working');
  await page.reload();
  for (const [step, figure] of [
    ['Density D', '0.002160494 per km²'],
    ['Hours active H', '2,489.75'],
    ['Transits', '50.82129'],
    ['Struck, P', '0.06994865'],
    ['Estimated collisions', '0.03021648'],
  ])
    await expect(page.getByRole('listitem').filter({ hasText: new RegExp(`^${step}`) })).toContainText(
      figure,
    );
  await app.tab('By period');
  await expect(cellsOf(page, 'May 2026').nth(2)).toHaveText('not surveyed');
  await expect(cellsOf(page, 'Jun 2026').nth(2)).toHaveText('0');

  await app.press('Back', 'Collision estimates', 'Add scenario');
  await app.fill({ Turbines: '27' });
  await app.press('Save');
  await expect(cellsOf(page, 'Hen Harrier')).toHaveText([
    'Hen Harrier (99%, Apr – Aug only)',
    '0.030',
    '0.091',
  ]);

  await app.press('Hen Harrier', 'Type a density');
  await app.fill({
    'Breeding: birds per km²': '0.0216049',
    'Scenario 1: at rotor height (%)': '30',
    'Scenario 2: at rotor height (%)': '30',
    Source: 'Invented',
  });
  await app.press('Save');
  await expect(app.text('0.30 estimated collisions in Apr – Aug')).toBeVisible();
});

test('a project with only transects has its activity, and meets no vantage point', async ({ app, page }) => {
  await app.onTransect();
  await app.walkTo(1);
  await app.record();
  await app.press('Back');
  await app.tab('Results');
  await expect(app.text('Transect 1 counts once it is finished.')).toBeVisible();
  await app.press('Open');
  await app.finish();
  await app.press('Back');
  await expect(app.text(/^1 walked transect/)).toBeVisible();
  await expect(app.text(/watch|vantage|scenario/i)).toHaveCount(0);

  await app.press('Red Kite');
  await expect(cellsOf(page, 'Walked transects').last()).toHaveText('9.0');
  await expect(page.getByRole('img', { name: 'Direction of flight. W: 1' })).toBeVisible();
  await expect.poll(app.rotorPixels).toBeGreaterThan(50);
  await app.press('Filter');
  await app.fill({ To: '1 Jan 2020' });
  await app.press('Apply');
  await expect(app.text('No records')).toBeVisible();
});

tourInEachLook('in the example’s results', async ({ app, check }) => {
  await app.install();
  await app.press('Open example project');
  await expect(app.text('Synthetic example')).toBeVisible();
  await check('results');
  await app.press('Fix');
  await check('checks');
  await app.press('Back');
  await app.button('Show the working').first().click();
  await check('working');
  await app.press('Bird inputs');
  await check('bird');
  await app.press('Close', 'Back', 'Effort by month');
  await check('effort');
  await app.press('Back', 'Collision estimates');
  await check('scenarios');
  await app.press('Back', 'Red Kite');
  await check('activity');
});
