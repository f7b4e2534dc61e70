import { expect, START } from './support/app';
import { tourInEachLook } from './support/looks';

tourInEachLook('on set-up and transects', async ({ app, page, context, check }) => {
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
