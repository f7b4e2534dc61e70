// Saves records and fixes through the real store until it is killed, and prints the number of each once it is acknowledged.
import { writeSync } from 'node:fs';

import { addObservation } from '../store/observations';
import { loadSurvey } from '../store/surveys';
import { addFixes } from '../store/tracks';
import { anObservation, seedSurvey } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFix } from '../testing/tracks';

async function saveForever(path: string, first: number): Promise<void> {
  writeSync(1, 'started\n');
  const db = await testDatabase(path);
  if (!(await loadSurvey(db, 'survey'))) await seedSurvey(db);
  for (let number = first; ; number++) {
    if (number % 2) await addFixes(db, [aFix(number * 10, number % 1000)]);
    else await addObservation(db, anObservation({ id: String(number), notes: 'x'.repeat(number % 5000) }));
    writeSync(1, `${number}\n`);
  }
}

void saveForever(process.argv[2] ?? '', Number(process.argv[3]));
