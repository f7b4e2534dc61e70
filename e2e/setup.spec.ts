import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.install());

test('a project is deleted by a swipe, after a question', async ({ app, page }) => {
  await app.createProject();
  await app.press('Back');
  const card = app.button('Carn Ridge');
  await card.hover({ position: { x: 230, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(60, (await card.boundingBox()).y + 20, { steps: 12 });
  await page.mouse.up();
  await app.confirmDelete();
  await expect(app.text('No projects yet')).toBeVisible();
});

test('the project form refuses overlapping bands, takes the correction, and asks before losing text', async ({
  app,
}) => {
  await app.press('Create');
  await app.field('Name').fill('Fine bands');
  await app.press('Back', 'Keep editing', 'Add band');
  await app.field('From (m)').fill('10');
  await app.field('To (m)').fill('20');
  await app.press('Save');
  await expect(app.text('This overlaps “below rotor”.')).toBeVisible();
  await app.press('below rotor');
  await app.field('To (m)').fill('10');
  await app.press('Save');
  await expect(app.text('0–10 m · 10–20 m · 20–200 m · 200+ m')).toBeVisible();
});

test('a band in use can be retired, but not deleted', async ({ app, page }) => {
  await app.createProject();
  await app.startTransect();
  await app.record();
  await app.press('Back', 'Edit', 'rotor zone');
  await expect(app.button('Delete band')).toBeHidden();
  await app.press('Retire band', 'Save');
  await expect(app.text('Bands: 0–40 m · 160+ m')).toBeVisible();
  await page.getByRole('button', { name: /Transect 1/ }).click();
  expect(await app.finishAndReadCsv()).toMatchObject([{ height_band: 'rotor zone' }]);
});

test('with online tiles off, nothing leaves the app', async ({ app, context, outsideRequests }) => {
  await context.setOffline(false);
  await app.press('Settings');
  await context.pages()[0].getByRole('switch', { name: 'Online map tiles' }).click();
  await app.press('Back');
  await app.createProject();
  await app.startTransect();
  await app.record();
  await expect.poll(app.rotorPixels).toBeGreaterThan(50);
  expect(outsideRequests).toEqual([]);
});

test('a past export is downloaded again after a reload', async ({ app, page }) => {
  await app.createProject();
  await app.startTransect();
  await app.record();
  await app.finishAndReadCsv();
  await page.reload();
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Download')]);
  expect(download.suggestedFilename()).toMatch(/^Carn-Ridge-Transect-1_.*\.csv$/);
});

test('a second tab is told so, and opens once the first is closed', async ({ app, page, context }) => {
  await app.createProject();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByText('Carn Ridge')).toBeVisible();
});

test('a species is looked up, saved as typed, and deleted', async ({ app }) => {
  await app.press('Settings', 'Species list', 'Add species');
  await app.field('Common name').fill('rotmilan');
  await app.press('Look up');
  await expect(app.field('Scientific name')).toHaveValue('Milvus milvus');
  await app.press('Save', 'Add species');
  await app.field('Common name').fill('Pipistrelle');
  await app.press('Look up');
  await expect(app.text('Not found — save as typed')).toBeVisible();
  await app.press('Save', 'Pipistrelle', 'Delete');
  await app.confirmDelete();
  await expect(app.text('1 of your own')).toBeVisible();
});

test('I2: a Windows-1252 list names its encoding, imports once that is chosen, and only once', async ({
  app,
  page,
}) => {
  async function choose() {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose file')]);
    await chooser.setFiles({
      name: 'arten.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Art;Wissenschaftlicher Name\nMäusebussard;Buteo buteo\n', 'latin1'),
    });
    await expect(app.text('not UTF-8 text')).toBeVisible();
    await app.radio('Windows-1252').click();
  }
  await app.press('Settings', 'Species list', 'Import');
  await choose();
  await expect(app.text('1 to add · 0 known · 0 skipped')).toBeVisible();
  await app.press('Import');
  await expect(app.button('Mäusebussard')).toBeVisible();
  await app.press('Import');
  await choose();
  await expect(app.text('0 to add · 1 known')).toBeVisible();
});
