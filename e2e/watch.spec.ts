import { expect, readWithGdal, test } from './support/app';

const at = (clock) => new Date(`2027-05-12T${clock}+01:00`);

async function withVantagePoint(app, page) {
  await page.clock.setFixedTime(at('06:00:00'));
  await app.install();
  await app.createProject();
  await app.tab('Site');
  await app.addVantagePoint();
  await app.tab('Surveys');
  await app.press('Start watch');
  await expect(app.text('New watch')).toBeVisible();
}

async function startWatch(app, page) {
  // Shorter ones only answer a touch.
  await page.addInitScript(() => (navigator.vibrate = (ms) => (window.buzzed ||= ms >= 300)));
  await withVantagePoint(app, page);
  await app.press('Start watch');
  await expect(app.button('Start flight')).toBeVisible();
}

/** Puts these fingers down, and lifts them 60 px to the right. */
async function slide(page, ...fingers) {
  const screen = await page.context().newCDPSession(page);
  for (const byPx of [0, 30, 60])
    await screen.send('Input.dispatchTouchEvent', {
      type: byPx ? 'touchMove' : 'touchStart',
      touchPoints: fingers.map(({ x, y }, id) => ({ id, x: x + byPx, y })),
    });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('three hours with a break, two overlapping flights and a reload give the seconds worked out beforehand', async ({
  app,
  page,
}) => {
  const clock = (time) => page.clock.setFixedTime(at(time));
  async function height(time, band) {
    await clock(time);
    await app.radio(band).click();
    await expect(app.radio(band)).toBeChecked();
  }
  async function describe(chip, species, count) {
    await app.press(chip);
    await app.field('Species').fill(species);
    await app.field('Count').fill(count);
    await app.press('Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await startWatch(app, page);
  await app.press('Record');
  for (const reading of ['SW', '3', '4/8', 'none']) await app.radio(reading).click();
  await app.field('Visibility (km)').fill('10');
  await app.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await clock('06:10:00');
  await app.press('Start flight');
  await height('06:10:05', '20–40 m');
  await height('06:10:30', '40–100 m');
  await clock('06:10:50');
  await app.press('Start flight');
  await expect(app.radio(/^Flight 2/)).toBeChecked();
  await height('06:10:52', '160–210 m');
  await app.radio(/^Flight 1/).click();
  await height('06:11:10', '100–160 m');

  await page.reload();
  await clock('06:12:00');
  await expect(app.text('Flight 1 was interrupted')).toBeVisible();
  await app.press('Still following it');
  await expect(app.text('Flight 2 was interrupted')).toBeVisible();
  await app.field('Lost at another time').fill('06:11:35');
  await app.press('End it then');
  await clock('06:12:20');
  await app.press('Lost or landed');
  await describe('Flight 1: add species', 'Red kite', '1');
  await describe('Flight 2: add species', 'Greylag Goose', '12');

  await clock('07:00:00');
  await app.press('Unchanged', 'Tally');
  await app.field('Find a species').fill('Raven');
  await app.press('Common Raven', 'Common Raven', 'Close');
  await clock('07:30:00');
  await app.press('Take a break');
  await expect(app.button('Resume')).toBeVisible();
  await clock('08:00:00');
  await app.press('Resume');
  await expect(app.button('Start flight')).toBeVisible();
  await clock('09:30:00');
  await expect(app.text(/^3:00$/)).toBeVisible();
  await app.finish('watch');

  const { flights, tallies, weather, effort, points } = await app.exportTables();
  expect(
    flights.map((row) =>
      [row.species_common, row.count, row.band_min_m, row.band_max_m, row.seconds, row.duration_s].join(),
    ),
  ).toEqual([
    'Red Kite,1,20,40,30,140',
    'Red Kite,1,40,100,40,140',
    'Red Kite,1,100,160,70,140',
    'Greylag Goose,12,160,210,45,45',
  ]);
  expect(effort).toMatchObject([{ effort_s: '10800', break_s: '1800', flights: '2' }]);
  expect(tallies).toMatchObject([
    { species_common: 'Common Raven', count: '2', started_at: '2027-05-12T07:00:00+01:00' },
  ]);
  expect(weather.map((row) => [row.noted_at.slice(11, 16), row.wind_from, row.wind_beaufort].join())).toEqual(
    ['06:00,SW,3', '07:00,SW,3'],
  );
  expect(points).toBeUndefined();
});

test('a three-band flight takes five taps, on buttons that stay large with six bands', async ({
  app,
  page,
}) => {
  await startWatch(app, page);
  const taps = [
    app.button('Start flight'),
    app.radio('0–20 m'),
    app.radio('40–100 m'),
    app.radio('210+ m'),
    app.button('Lost or landed'),
  ];
  for (const [index, control] of taps.entries()) {
    await page.clock.setFixedTime(at(`06:01:${index}0`));
    await expect(control).toBeInViewport({ ratio: 1 });
    expect((await control.boundingBox()).height).toBeGreaterThanOrEqual(56);
    await control.tap();
    if (index === 3) await expect(app.text('Check height')).toBeVisible();
  }
  expect(await page.evaluate(() => window.buzzed)).toBe(true);
  await app.press('1 flight');
  await expect(app.text('06:01 · 0–20 m: 20 s, 40–100 m: 10 s, 210+ m: 10 s')).toBeVisible();
});

test('a planned end that comes in mid-flight is buzzed once the flight is over', async ({ app, page }) => {
  await startWatch(app, page);
  await page.clock.setFixedTime(at('08:59:55'));
  await app.press('Start flight');
  await expect(app.radio('Flight 1 · 0:00')).toBeVisible();
  await page.clock.setFixedTime(at('09:00:05'));
  await expect(app.radio('Flight 1 · 0:10')).toBeVisible();
  expect(await page.evaluate(() => window.buzzed)).toBe(false);
  await app.press('Lost or landed');
  await expect(app.text('The planned time is up')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.buzzed)).toBe(true);
});

test('slips are undone, dead time is not counted unasked, and a half-filled form survives a kill', async ({
  app,
  page,
}) => {
  await startWatch(app, page);
  await app.press('Start flight', 'Undo');
  await expect(app.button('0 flights')).toBeVisible();
  await app.press('Start flight');
  await app.radio('40–100 m').click();
  await page.clock.setFixedTime(at('06:00:20'));
  await app.radio('210+ m').click();
  await app.press('Undo');
  await expect(app.radio('40–100 m')).toBeChecked();
  await app.press('Lost or landed', 'Undo');
  await page.clock.setFixedTime(at('06:00:30'));
  await app.radio('0–20 m').click();
  await expect(app.radio('0–20 m')).toBeChecked();

  await page.goto('about:blank');
  await page.clock.setFixedTime(at('06:40:00'));
  await page.goto('/');
  await expect(app.text('Flight 1 was interrupted')).toBeVisible();
  await app.press('Close', 'Flight 1: interrupted', 'Lost at 06:00:30', 'Flight 1: add species');
  await expect(app.field('40–100 m (s)')).toHaveValue('30');
  await app.field('Species').fill('Hen Harrier');
  await app.press('Close');
  await expect(app.button('Flight 1: not saved')).toBeVisible();
  await page.reload();
  await app.press('Flight 1: not saved');
  await expect(app.field('Species')).toHaveValue('Hen Harrier');
});

test('four flights stay in reach through a bouncing glove, a cancelled Finish and a clock set back', async ({
  app,
  page,
}) => {
  await startWatch(app, page);
  await app.press('0 flights', 'Type in a flight');
  await app.field('Species').fill('Red kite');
  await app.field('0–20 m (s)').fill('5');
  await app.field('Started at').fill('0550');
  await app.press('Save');
  await expect(app.text('That is outside the watch')).toBeVisible();
  await page.clock.setFixedTime(at('06:30:00'));
  await app.field('Started at').fill('0605');
  await app.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  const tabs = [2, 3, 4, 5].map((number) => app.radio(new RegExp(`^Flight ${number}`)));
  for (const tab of tabs) {
    await app.press('Start flight');
    await expect(tab).toBeChecked();
  }
  for (const tab of tabs) await expect(tab).toBeInViewport({ ratio: 1 });
  await expect(app.button('Start flight')).toBeDisabled();
  for (const tab of [tabs[3], tabs[2]]) {
    await app.press('Lost or landed');
    await expect(tab).toBeHidden();
  }
  await app.press('Undo', 'Undo', 'Finish', 'Cancel');
  await expect(tabs[3]).toBeChecked();
  await app.radio('Red Kite').click();
  for (const [time, band] of [
    ['06:30:20', '0–20 m'],
    ['06:20:20', '40–100 m'],
  ]) {
    await page.clock.setFixedTime(at(time));
    await app.radio(band).click();
    await expect(app.radio(band)).toBeChecked();
  }
  await page.clock.setFixedTime(at('06:20:50'));
  await expect(app.radio('Red Kite · 0:50')).toBeVisible();
  await app.finish('watch');
  await expect(app.text('0–20 m: 20 s, 40–100 m: 30 s')).toBeVisible();
  await expect(app.text('interrupted')).toBeHidden();
});

test('a height is taken from a glove that slides, and no toast covers it', async ({ app, page }) => {
  await startWatch(app, page);
  await app.press('Start flight', 'Lost or landed', 'Flight 1: add species', 'Delete');
  await app.confirmDelete();
  await expect(app.text('Flight 1 deleted')).toBeVisible();
  await app.press('Start flight');
  for (const band of ['40–100 m', '0–20 m']) {
    const { x, y } = await app.radio(band).boundingBox();
    await slide(page, { x: x + 60, y: y + 20 });
    await expect(app.radio(band)).toBeChecked();
  }
  await app.press('Undo');
  await expect(app.radio('40–100 m')).toBeChecked();
});

test('an interrupted flight that is put off stays in sight beside the next bird', async ({ app, page }) => {
  await startWatch(app, page);
  await app.press('Start flight');
  await page.clock.setFixedTime(at('06:00:20'));
  await app.radio('40–100 m').click();
  await expect(app.radio('40–100 m')).toBeChecked();
  await page.reload();
  await expect(app.text('was last at 40–100 m')).toBeVisible();
  await app.press('Start flight');
  await app.radio('Flight 1 · lost?').click();
  await expect(app.button('Still following it')).toBeVisible();
  await page.clock.setFixedTime(at('07:30:00'));
  await expect(app.button('Still following it')).toBeHidden();
  await app.press('Lost at 06:00:20', '2 flights');
  await expect(app.text('06:00 · 40–100 m: 20 s')).toBeVisible();
});

test('a watch from paper, with a line drawn by drag and by tap but not by two fingers, reaches the KML', async ({
  app,
  page,
}) => {
  await withVantagePoint(app, page);
  await app.switch('From paper').click();
  await app.field('Date').fill('10 May 2027');
  await app.field('From').fill('0900');
  await app.field('To').fill('0800');
  await app.press('Save');
  await expect(app.text('The end must be after the start.')).toBeVisible();
  await app.field('To').fill('1200');
  await app.press('Save', 'Type in a flight');
  await app.field('Species').fill('Red kite');
  await app.field('40–160 m (s)').fill('45');
  await app.field('Started at').fill('1300');
  await app.press('Save');
  await expect(app.text('That is outside the watch, or in a break.')).toBeVisible();
  await app.field('Started at').fill('1015');

  await app.press('Draw the line');
  const canvas = page.getByTestId('drawing');
  const { x, y, width, height } = await canvas.boundingBox();
  await canvas.tap({ position: { x: 40, y: 40 } });
  await app.press('Redraw');
  await page.mouse.move(x + width / 2 - 76, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await canvas.tap({ position: { x: 300, y: 60 } });
  await app.press('Undo');
  await canvas.tap({ position: { x: width / 2 + 76, y: height / 2 } });
  await slide(page, { x: x + 60, y: y + 60 }, { x: x + 60, y: y + 160 });
  await app.press('Done', 'Save');
  await expect.poll(app.rotorPixels).toBeGreaterThan(100);

  const [{ geometry, properties }] = readWithGdal(await app.exportAs('KML'));
  expect(properties).toMatchObject({
    s_40_160: 45,
    direction_deg: 90,
    started_at: expect.stringMatching(/2027.05.10.10:15:00/),
  });
  // The viewshed's 4 km fill 304 px, and its middle is 1 km north of the vantage point.
  expect(geometry.coordinates).toHaveLength(6);
  expect(geometry.coordinates[0]).toEqual([expect.closeTo(-3.5162, 3), expect.closeTo(56.259, 3)]);
});
