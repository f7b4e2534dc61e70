import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { quietly } from '../testing/gdal';
import { nodeFiles, scratchFolders } from '../testing/nodeFiles';
import { writeZip } from './zip';

const newFolder = scratchFolders();
const BYTES = Uint8Array.from({ length: 300_001 }, (_, index) => (index * index) % 251);

test.each([true, false])('Python finds every checksum right, with compression %s', async (compress) => {
  const entries = [
    { path: 'empty', chunks: [] },
    { path: 'a/Grünspecht.txt', chunks: ['a', 'bc', 'déf', '', '🦅 tail'] },
    { path: 'uneven', chunks: [BYTES.subarray(0, 7), BYTES.subarray(7)] },
  ];
  const folder = newFolder();
  const sink = await nodeFiles(folder).create('a.zip');
  for await (const bytes of writeZip(entries, { compress, pause: async () => {} })) await sink.write(bytes);
  await sink.close();

  expect(quietly('/usr/bin/python3', '-m', 'zipfile', '-t', `${folder}/a.zip`)).toBe('Done testing\n');
  const zip = readFileSync(`${folder}/a.zip`);
  expect(Buffer.compare(unzipSync(zip).uneven, BYTES)).toBe(0);
  // The system that the first entry of the directory says it was made on.
  expect(zip[zip.indexOf('PK\x01\x02') + 5]).toBe(3);
  expect(zip.length < BYTES.length).toBe(compress);
});
