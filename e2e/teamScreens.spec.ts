import { saveFlight } from '../src/store/flights';
import { correctObservation } from '../src/store/observations';
import { listSpecies } from '../src/store/projects';
import { deleteLayer, deleteTurbine } from '../src/store/site';
import { deleteSurvey } from '../src/store/surveys';
import { aDevice, seedEverything } from '../src/testing/devices';
import { aFlight, anObservation, T0 } from '../src/testing/fixtures';
import { expect, test } from './support/app';
import { tourInEachLook } from './support/looks';

/** Two people's files of one project, which disagree in every way. */
async function disagreeingFiles(folder) {
  const [a, b] = [await aDevice(`${folder}/a`, 'Observer 1'), await aDevice(`${folder}/b`, 'Observer 2')];
  await seedEverything(a.db);
  await correctObservation(a.db, anObservation());
  await b.open(await a.backUp());
  await correctObservation(a.db, anObservation({ count: 2 }));
  await correctObservation(b.db, anObservation({ count: 3, notes: 'One had a wing tag.' }));
  await deleteSurvey(a.db, 'watch');
  await saveFlight(b.db, aFlight({ count: 4 }));
  await deleteTurbine(a.db, 'turbine');
  await deleteLayer(b.db, 'layer');
  for (const [{ db }, commonName] of [
    [a, 'Hen Harrier'],
    [b, 'Merlin'],
  ]) {
    const species = { key: null, scientificName: '', commonName };
    await listSpecies(db, 'project', { list: 'sensitiveSpecies', species, listed: true }, T0);
  }
  return [await (await a.backUp()).read(), await (await b.backUp()).read()];
}

tourInEachLook('in merging and backing up', async ({ app, check }) => {
  const [first, second] = await disagreeingFiles(test.info().outputPath());
  await app.install();
  await app.pick('Open project file', 'a.birdsurvey', first);
  await expect(app.button('Restore')).toBeVisible();
  await check('restore');
  await app.press('Restore', 'Backup and team');
  await app.pick('Open project file', 'b.birdsurvey', second);
  await expect(app.button('Merge')).toBeVisible();
  await check('merge');
  await app.switch('Turbine T1').click();
  await check('bring-back');
  await app.press('Merge');
  await expect(app.text('3 conflicts to decide')).toBeVisible();
  await check('conflicts');
  await app.press('Use both changes');
  await expect(app.text('2 conflicts to decide')).toBeVisible();
  await app.press('Use this');
  await expect(app.text('1 conflict to decide')).toBeVisible();
  await app.press('Keep', 'Back up');
  await expect(app.button('Yes')).toBeVisible();
  await check('team');
  await app.press('Back');
  await check('project');
  await app.button(/^Transect 1/).click();
  await check('finished');
  if (await app.button('Record list').isVisible()) await app.press('Record list');
  await app.button(/^Red Kite/).click();
  await app.press('History');
  await app.text('Recorded').last().scrollIntoViewIfNeeded();
  await check('history');
});
