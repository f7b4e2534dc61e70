import { pacerOf, type Progress } from '../../domain/progress';
import { seeded } from '../../domain/random';
import type { Database } from '../../store/database';
import { addExample, type WholeSurvey } from '../../store/example';
import { withMishap } from './mishaps';
import { exampleProject } from './project';
import { exampleSite } from './site';
import { exampleTransects } from './transects';
import { exampleWatches } from './watches';

/** Every id holds the seed. Take a new one with any change to what is generated, or a merge would mix the two. */
const SEED = 2;

/** Makes the synthetic example unless it is already here, and gives its id. It is the same on every device. */
export async function makeExampleProject(db: Database, progress: Progress = {}): Promise<string> {
  const random = seeded(SEED);
  const project = exampleProject(SEED);
  const site = exampleSite(random, project.id);
  const pacer = pacerOf(progress);
  const surveys: WholeSurvey[] = [];
  for (const watch of exampleWatches(random, project, site.vantagePoints)) {
    surveys.push(withMishap(watch, surveys.length));
    await pacer.step(0);
  }
  for (const transect of exampleTransects(random, project, site.layers)) {
    surveys.push(transect);
    await pacer.step(0);
  }
  await addExample(db, project, site, surveys);
  return project.id;
}
