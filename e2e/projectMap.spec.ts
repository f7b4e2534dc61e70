import { expect, test } from './support/app';

async function recordTwoBirds(app) {
  await app.onTransect();
  await app.record();
  await app.walkTo(3);
  await app.press('Add point');
  await app.describe({ species: 'Osprey' });
  await app.radio('below rotor').click();
  await app.save();
  await app.walkTo(6);
  await app.press('Back');
}

const belowRotorPixels = async (app) => (await app.mapColours())['0072b2'] ?? 0;

for (const [device, viewport] of [
  ['a phone', { width: 360, height: 640 }],
  ['a desktop', { width: 1000, height: 640 }],
]) {
  test(`on ${device} the project’s map shows all birds or one species, and leads to a record`, async ({
    app,
    page,
  }) => {
    await recordTwoBirds(app);
    await page.setViewportSize(viewport);
    if (device === 'a phone') await app.press('Map of all surveys');
    await expect(app.text('Showing 2 points')).toBeVisible();
    await expect.poll(app.rotorPixels).toBeGreaterThan(50);
    await expect.poll(() => belowRotorPixels(app)).toBeGreaterThan(50);

    await app.press('All species');
    await app.radio('Osprey').click();
    await app.switch('Tracks').click();
    await expect(app.text('Showing 1 point')).toBeVisible();
    await expect.poll(app.rotorPixels).toBe(0);
    await expect.poll(() => belowRotorPixels(app)).toBeGreaterThan(50);

    // The osprey is halfway along the track, and so in the middle of the map.
    await app.map.click();
    await expect(app.text(/Osprey ×1 · .* · Transect 1/)).toBeVisible();
    await app.press('Open');
    await expect(page.getByRole('dialog', { name: 'Osprey ×1' })).toBeVisible();
  });
}

test('a project with nothing to map says so', async ({ app }) => {
  await app.install();
  await app.createProject();
  await app.press('Map of all surveys');
  await expect(app.text('No points to map')).toBeVisible();
});
