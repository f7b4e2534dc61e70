import { describeSamples, readSample } from '../../testing/samples';
import { readSpeciesList } from '.';

const read = (text, options) => readSpeciesList(Buffer.from(text), options);
const BIRDS = [
  { commonName: 'Red Kite', scientificName: 'Milvus milvus', code: '' },
  { commonName: 'Mäusebussard', scientificName: 'Buteo buteo', code: '' },
];
const ROWS = 'Red Kite,Milvus milvus\nMäusebussard,Buteo buteo\n';
const CLEAN = `Common name,Scientific name\n${ROWS}`;

test.each([
  ['as it should be', CLEAN],
  ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with semicolons', CLEAN.replaceAll(',', ';')],
  ['with tabs', CLEAN.replaceAll(',', '\t')],
  ['with a title and empty rows', `Species list, spring\n\n${CLEAN.replace('\n', '\n,\n')}\n\n`],
  ['with upper-case headers', `COMMON NAME,SCIENTIFIC NAME\n${ROWS}`],
  ['in Polish', `Nazwa polska,Nazwa łacińska\n${ROWS}`],
  ['in Spanish', `Nombre común,Nombre científico\n${ROWS}`],
  ['with no header', ROWS],
  ['with a rule and a total below', `${CLEAN}-----\n2\n`],
  ['with its header again, and a worded total', `${CLEAN}Common name,Scientific name\nTotal: 2 species\n`],
  ['with a title and no header', `Carn Ridge\n${ROWS}`],
  ['in another order', 'No.;Species;Name\n1;Milvus milvus;Red Kite\n2;Buteo buteo;Mäusebussard'],
])('I1: reads a list %s', async (_, text) => {
  expect((await read(text)).species).toEqual(BIRDS);
});

test('reads one name only, and a code column', async () => {
  expect((await read('Red Kite\nBrown job\n')).species.map(({ commonName }) => commonName)).toEqual([
    'Red Kite',
    'Brown job',
  ]);
  expect((await read('Code,Latin\nKT,Milvus milvus')).species).toEqual([
    { code: 'KT', scientificName: 'Milvus milvus', commonName: '' },
  ]);
});

test('says which rows it skipped, and why', async () => {
  expect((await read('Name,Code\nRaven,RN\n,X\nRAVEN,R')).skipped).toEqual([
    { row: 3, reason: 'no name' },
    { row: 4, reason: 'repeat of an earlier row' },
  ]);
});

test('birds with no scientific name are not taken for repeats of each other', async () => {
  const { species } = await read('Name,Latin\nGull sp.,n/a\nGoose sp.,n/a\nDuck sp.,NA\nWader sp.,-');
  expect(species.map(({ scientificName }) => scientificName)).toEqual(['', '', '', '']);
});

test('I2: Windows-1252 is named, never garbled', async () => {
  const bytes = Buffer.from(CLEAN, 'latin1');
  await expect(readSpeciesList(bytes)).rejects.toThrow(/not UTF-8.*Windows-1252/);
  expect((await readSpeciesList(bytes, { encoding: 'windows-1252' })).species).toEqual(BIRDS);
});

test.each(
  [
    ['no rows', ''],
    ['100,000 rows', 'Raven\n'.repeat(100_001)],
    ['50 MB', ' '.repeat(50_000_001)],
    ['quotation mark', `Name,Latin\n"${ROWS}`],
    ['Row 2 has a quotation mark', 'Name,Note\nRaven,"pair\nRed Kite,roost'],
    ['No column holds', '1,2\n3,4'],
  ].map(([cause, text]) => ({ cause, text })),
)('refuses with a message about: $cause', async ({ cause, text }) => {
  await expect(read(text)).rejects.toThrow(cause);
});

describeSamples('real lists', () => {
  test.each([
    ['bou_british_list_cp1252.csv', 'windows-1252', 634, 'Brent Goose', 'Branta bernicla'],
    ['fr_microfaune_semicolon.csv', 'windows-1252', 52, 'Accenteur mouchet', 'Prunella modularis'],
    ['ua_ioc10.2_semicolon_large.csv', 'utf-8', 10_945, 'Common Ostrich', 'Struthio camelus'],
  ])('%s', async (name, encoding, count, commonName, scientificName) => {
    const { species } = await readSpeciesList(readSample(`species-lists/${name}`), { encoding });
    expect(species.length).toBe(count);
    expect(species[0]).toEqual({ commonName, scientificName, code: '' });
  });

  test('biolovision_species_bom.csv', async () => {
    const { species, skipped } = await readSpeciesList(
      readSample('species-lists/biolovision_species_bom.csv'),
    );
    expect(species.length + skipped.length).toBe(6966);
    expect(species.filter(({ scientificName }) => scientificName).length).toBe(2979);
  });
});
