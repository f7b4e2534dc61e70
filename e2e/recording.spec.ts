import { expect, START, test } from './support/app';

test.beforeEach(({ app }) => app.onTransect());

test('a full record takes six taps and a repeat two, with no scrolling or keyboard', async ({
  app,
  page,
}) => {
  await app.press('Back', 'Target species');
  await app.field('Find a species').fill('milmil');
  await app.press('Red Kite', 'Back');
  await page.getByRole('button', { name: /Transect 1/ }).click();
  await app.walkTo(1);

  const record = [
    app.button('Add point'),
    app.radio('Red Kite'),
    app.dial,
    app.radio('rotor zone'),
    app.radio('soaring'),
    app.button('Save'),
  ];
  const repeat = [app.button('Same again'), app.button('Save')];
  expect([record.length, repeat.length]).toEqual([6, 2]);
  for (const control of [...record, ...repeat]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    if (control === app.dial) await expect(app.radio('perched')).toBeInViewport({ ratio: 1 });
    await control.tap(control === app.dial ? { position: { x: 12, y: 68 } } : {});
  }

  const kite = {
    species_common: 'Red Kite',
    count: '1',
    direction_deg: '270',
    height_band: 'rotor zone',
    behaviour: 'soaring',
  };
  expect(await app.finishAndReadCsv()).toMatchObject([kite, kite]);
});

/** Runs in the page. Nothing on screen says when a draft is on disk, so it listens to SQLite's worker. */
function watchForCommitOf(text) {
  const draft = { sent: false, committed: false };
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message.type === 'run' && JSON.stringify(message.data).includes(text)) draft.sent = true;
    if (draft.sent && message.data?.source === 'COMMIT')
      this.addEventListener('message', ({ data }) => (draft.committed ||= data.id === message.id));
    postMessage.call(this, message, ...rest);
  };
  return draft;
}

test('R5: a form that a kill interrupted returns with its first time and place', async ({
  app,
  page,
  context,
}) => {
  await app.press('Add point');
  const heading = await app.text(/· GPS ±4 m/).textContent();
  const draft = await page.evaluateHandle(watchForCommitOf, 'half done');
  await app.describe({ notes: 'half done' });
  await page.waitForFunction(({ committed }) => committed, draft);
  await context.setGeolocation({ ...START, latitude: 56.3, accuracy: 9 });
  await page.goto('/');
  await expect(app.field('Notes')).toHaveValue('half done');
  await expect(app.text(heading)).toBeVisible();
  await app.save();
  expect(await app.finishAndReadCsv()).toMatchObject([{ lat: '56.25' }]);
});

test('a parked sighting survives a kill, and is raised at Finish and at export', async ({ app, page }) => {
  await app.press('Add point', 'Later');
  const parked = page.getByRole('button', { name: /^Parked/ });
  await expect(parked).toBeVisible();
  await page.reload();
  await app.press('Finish');
  await expect(app.text('1 parked sighting will be in no export')).toBeVisible();
  await app.press('Finish', 'Export');
  await expect(app.text('1 parked sighting will be left out')).toBeVisible();
  await app.press('Back');
  await parked.click();
  await app.describe();
  await app.save();
  await expect(app.text(/^1 point ·/)).toBeVisible();
  await expect(parked).toBeHidden();
});

test('R6: a point is corrected after Finish, and keeps its time and place', async ({ app, page }) => {
  await app.record();
  await app.walkTo(3);
  const [before] = await app.finishAndReadCsv();
  await app.press('Back', 'Record list', 'Red Kite ×1', 'Edit');
  await app.field('Notes').fill('wing tag');
  await app.save();
  await expect(app.button('Continue transect')).toBeVisible();
  await app.press('Record list', 'Red Kite ×1');
  for (const fact of ['wing tag', '56.25000, -3.50000', 'GPS ±4 m', before.observed_at.slice(11, 19)])
    await expect(page.getByRole('dialog')).toContainText(fact);
});

test('R7: a poor fix needs Use anyway', async ({ app }) => {
  await app.walkTo(40);
  await app.press('Add point');
  await app.describe();
  await app.press('Save');
  await expect(app.text('Use this position anyway')).toBeVisible();
  await app.press('Use anyway');
  await app.save();
  await expect(app.button('1 point')).toBeVisible();
});

test('R7: with no fix a bird is placed by typed coordinates, never at 0, 0', async ({
  app,
  page,
  context,
}) => {
  await context.setGeolocation(null);
  await page.reload();
  await expect(app.text('Location is switched off')).toBeVisible();
  await app.press('Add point');
  await app.describe();
  await app.press('Save');
  await expect(app.text('Place the bird before saving.')).toBeVisible();
  await app.press('Place bird');
  await app.field('Latitude (°)').fill('57,125');
  await app.field('Longitude (°)').fill('-4.25');
  await app.press('Place here');
  await app.save();
  expect(await app.finishAndReadCsv()).toMatchObject([{ lat: '57.125', lon: '-4.25', source: 'manual' }]);
});

test('R8, R9: the dial dragged to 355° gives 0, and two taps on Save give one record', async ({
  app,
  page,
}) => {
  await app.press('Add point');
  await app.describe();
  await app.dial.hover({ position: { x: 120, y: 68 } });
  await page.mouse.down();
  await app.dial.hover({ position: { x: 63, y: 11 } });
  await page.mouse.up();
  await app.dial.press('ArrowRight');
  await expect(app.dial).toHaveAttribute('aria-valuenow', '23');
  await app.dial.press('ArrowLeft');
  await app.button('Save').evaluate((save) => [save.click(), save.click()]);
  expect(await app.finishAndReadCsv()).toMatchObject([{ direction_deg: '0' }]);
});

test('a bird placed by bearing and distance is manual, with the distance filled in', async ({ app }) => {
  await app.press('Add point', 'Place bird');
  await app.field('Bearing (°)').fill('0');
  await app.field('Distance to bird (m)').fill('500');
  await app.press('Place here');
  await app.describe();
  await app.button('One more').click({ delay: 1200 });
  await app.save();
  const [row] = await app.finishAndReadCsv();
  expect(row).toMatchObject({ source: 'manual', accuracy_m: '', distance_m: '500', lon: '-3.5' });
  expect(Number(row.lat)).toBeCloseTo(56.2545, 4);
  expect(Number(row.count)).toBeGreaterThan(2);
});

test('a bird is moved on the map', async ({ app, page }) => {
  await app.press('Add point', 'Place bird');
  await app.radio('Map').click();
  const map = page.getByRole('dialog').getByRole('region', { name: 'Map' });
  await map.dragTo(map, {
    sourcePosition: { x: 200, y: 100 },
    targetPosition: { x: 100, y: 100 },
    steps: 10,
  });
  await expect(app.text(/m at 90°/)).toBeVisible();
  await app.press('Place here');
  await expect(app.field('Distance (m)')).toHaveValue(/^\d{2,3}$/);
});

test('Save stays in reach in the room that a keyboard leaves', async ({ app, page }) => {
  await app.press('Add point');
  await page.setViewportSize({ width: 360, height: 330 });
  await app.field('Notes').fill('typing');
  await expect(app.field('Notes')).toBeInViewport();
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});

test('Undo brings a deleted point back', async ({ app }) => {
  await app.record();
  await app.press('1 point', 'Red Kite ×1', 'Delete');
  await app.confirmDelete();
  await app.press('Undo');
  await expect(app.button('1 point')).toBeVisible();
});

test('a pause stops the GPS, and details are remembered for the next transect', async ({ app }) => {
  await app.press('Pause');
  await expect(app.text(/^Off$/)).toBeVisible();
  await app.press('Details');
  await app.field('Observer').fill('AB');
  await app.press('Save', 'Resume');
  await app.walkTo(2);
  await app.finish();
  await app.press('Back', 'Start transect', 'Details');
  await expect(app.field('Observer')).toHaveValue('AB');
});

test('R13: 14 hours on, the header shows that fixes stopped, and Finish offers the last activity', async ({
  app,
  page,
}) => {
  await app.record();
  await page.clock.setFixedTime(Date.now() + 14 * 3_600_000);
  await expect(app.text(/^for 8[34]\d min$/)).toBeVisible();
  await app.press('Finish', 'End at last activity');
  await expect(app.text(/1 point · 0:0[01]:\d\d effort/)).toBeVisible();
});

test('free text is one name whatever its case, and can be given a species', async ({ app, page }) => {
  await app.record({ species: 'Big brown job' });
  await app.record({ species: 'BIG brown job' });
  await app.press('Back', 'Target species', 'Big brown job');
  await page.getByRole('dialog').getByRole('textbox').fill('buteo buteo');
  await app.press('Common Buzzard');
  await expect(app.text('Change 2 records')).toBeVisible();
  await app.press('Assign', 'Back');
  await page.getByRole('button', { name: /Transect 1/ }).click();
  expect((await app.finishAndReadCsv()).map((row) => row.species_scientific)).toEqual([
    'Buteo buteo',
    'Buteo buteo',
  ]);
});
