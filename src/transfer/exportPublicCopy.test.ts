import { birdInputsOf } from '../domain/modelInputs';
import { sector } from '../domain/shapes';
import { CATALOGUE } from '../domain/species/catalogue';
import { toColumns } from '../domain/species/ref';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { loadDisputes, settleDispute } from '../store/log/conflicts';
import { changeProject, loadProject } from '../store/projects';
import { aFlight, anObservation, aProject, aSurvey, aVantagePoint, aWatch, T0 } from '../testing/fixtures';
import { quietly } from '../testing/gdal';
import { scratchFolders } from '../testing/nodeFiles';
import { aPackRequest, databaseWith, packIn } from '../testing/packs';
import { aScenario } from '../testing/results';
import { exchange, team } from '../testing/team';
import { aFix } from '../testing/tracks';

const newFolder = scratchFolders();

function listed(test) {
  const { key, scientificName, commonName } = CATALOGUE.find((each) => test.test(each.scientificName));
  return { key, scientificName, commonName };
}
const own = (commonName, scientificName = '') => ({ key: null, scientificName, commonName });

const HARRIER = listed(/^Circus cyaneus$/);

/** Two seasons that differ only in what must be kept secret. */
const HERE = { nest: { lat: 56.2612345, lon: -3.4876543 }, word: 'Quarrygill', minute: 17, walk: 0 };
const THERE = { nest: { lat: 56.2576543, lon: -3.5123456 }, word: 'Blackmoss', minute: 43, walk: 1 };

async function packOf({ nest, word, minute, walk }, request, changes) {
  const [at, secret] = [T0 + minute * MINUTE_MS, `Nest at ${word}`];
  const typed = own(`ringtail, nest at ${word}`);
  const doubles = [
    HARRIER,
    typed,
    own('grey male'),
    own('Kornweihe', 'Circus cyaneus cyaneus'),
    own('Marsh Hawk', 'Circus hudsonius'),
    listed(/ sp\.$/),
  ];
  const conduct = { avoidancePercent: 99, nightPercent: 0, flightType: 'flapping', source: secret };
  const project = aProject({
    sensitiveSpecies: [HARRIER],
    scenarios: [aScenario({ name: `Clear of the ${word} harriers` })],
    birds: [HARRIER, typed].map((species) => ({
      ...birdInputsOf([], species),
      lengthM: 0.5,
      wingspanM: 1,
      speedMs: 9,
      sizeSource: secret,
      conduct,
    })),
    ...changes,
  });
  const layer = (id, kind, name, shape) => ({
    id,
    projectId: 'project',
    kind,
    name,
    features: [{ name: '', shape }],
  });
  const site = {
    vantagePoints: [aVantagePoint({ name: `HH ${word}` })],
    turbines: [{ id: 't', projectId: 'project', name: secret, lat: 56.255, lon: -3.5, rotorDiameterM: null }],
    layers: [
      layer('a', 'other', word, { type: 'Point', coordinates: [nest.lon, nest.lat] }),
      layer('b', 'boundary', secret, sector(nest, 0, 360, 9000)),
    ],
  };
  const hidden = (kind) =>
    doubles.map((species, index) => ({
      ...toColumns(species),
      id: `${word}-${kind}${index}`,
      notes: word,
      ageSex: word,
    }));
  const bystander = { notes: `Chased off by the male at ${word}`, ageSex: secret };

  const walks = [0, 1].map((index) => {
    const surveyId = `walk${index}`;
    const found = index === walk ? hidden('p') : [];
    return {
      survey: aSurvey({
        id: surveyId,
        name: secret,
        route: secret,
        weather: secret,
        status: 'finished',
        finishedAt: T0 + 2 * HOUR_MS,
        typedLengthM: 3000,
        exclusions: [
          { span: [T0 + HOUR_MS, T0 + 2 * HOUR_MS], reason: `Kept away from the harrier at ${word}` },
        ],
      }),
      observations: [
        anObservation({ ...bystander, id: `kite${index}`, surveyId, heightM: 10 }),
        ...found.map((each) =>
          anObservation({ ...each, ...nest, surveyId, observedAt: at, heightM: minute - 10 }),
        ),
      ],
      fixes: [aFix(0), aFix(60, 100), { ...aFix(120), ...nest }].map((fix) => ({ ...fix, period: 0 })),
    };
  });
  const line = [nest, { ...nest, lat: nest.lat + 0.001 }];
  const watch = {
    survey: aWatch({ name: secret, targetSpecies: [...doubles, own('Red Kite', 'Milvus milvus')] }),
    flights: [
      aFlight({ ...bystander, startedAt: T0 + 30 * MINUTE_MS }),
      ...hidden('f').map((each) => aFlight({ ...each, line, startedAt: at })),
      aFlight({ ...hidden('lineless')[0], line: [], startedAt: at + 5 * MINUTE_MS }),
      aFlight({ id: word, speciesId: '', scientificName: '', commonName: '', line, startedAt: at }),
    ],
    tallies: [{ ...toColumns(HARRIER), id: `${word}-t`, surveyId: 'watch', at, offsetMin: 120, count: 2 }],
  };
  return packIn(
    newFolder(),
    await databaseWith(project, site, [...walks, watch]),
    aPackRequest(project, request),
  );
}

/** Every file as text, by its path: the GeoPackage as GDAL reads it. */
function contentsOf(pack) {
  const layers = quietly('ogrinfo', '-ro', '-al', pack.extract('.gpkg')).replace(/^INFO.*/, '');
  return Object.fromEntries(
    Object.entries(pack.files).map(([path, bytes]) => [
      path,
      path.endsWith('.gpkg') ? layers : String(bytes),
    ]),
  );
}

const filesWith = (contents, pattern) =>
  Object.keys(contents).filter((path) => pattern.test(path + contents[path]));

let published, confidential;
beforeAll(async () => {
  [published, confidential] = [await packOf(HERE), await packOf(HERE, { confidential: true })];
});

test('the public copy is the same, wherever and whenever the sensitive birds were seen', async () => {
  const [here, there] = [contentsOf(published), contentsOf(await packOf(THERE))];
  expect(there).toEqual(here);
  expect(filesWith(here, /quarrygill|56\.26123|3\.48765|08:17/i)).toEqual([]);
  expect(published.name).toMatch(/_public-report-pack\.zip$/);
});

test('no unused byte of the public GeoPackage holds a secret', () => {
  const holds = ({ files }) => {
    const bytes = files[Object.keys(files).find((path) => path.endsWith('.gpkg'))];
    return [HERE.word, Buffer.from(Float64Array.of(HERE.nest.lat).buffer)].map((secret) =>
      bytes.includes(secret),
    );
  };
  expect([published, confidential].map(holds)).toEqual([
    [false, false],
    [true, true],
  ]);
});

test('an analysis area round a nest is neither drawn nor named', async () => {
  const area = { analysisArea: { layerId: 'b' } };
  const [here, there] = [await packOf(HERE, {}, area), await packOf(THERE, {}, area)];
  expect(there.text('.html')).toBe(here.text('.html'));
  expect(here.text('.html')).toContain('within the chosen area');
});

test('the public copy keeps other species, those of the user’s own list too, and their checks', () => {
  const points = published.rows('points');
  expect(points.filter(({ lat }) => lat).map(({ point_id }) => point_id)).toEqual(['kite0', 'kite1']);
  expect(points).toHaveLength(8);
  const heights = published.rows('checks').filter(({ check }) => check === 'Height outside its band');
  expect(heights.map(({ detail }) => detail && /Red Kite/.exec(detail)?.[0])).toEqual([
    'Red Kite',
    'Red Kite',
    ...Array(6).fill(''),
  ]);
  expect(published.text('.html')).toContain('6 are named only in the confidential copy.');
});

test('both copies have the same figures', () => {
  const figures = (pack, table) =>
    pack
      .rows(table)
      .map(({ species_common: _name, scenario: _scenario, ...rest }) => JSON.stringify(rest))
      .sort();
  for (const table of ['activity', 'heights', 'directions', 'estimates'])
    expect(figures(published, table)).toEqual(figures(confidential, table));
  expect(
    published.rows('estimates').filter((row) => row.level === 'mean' && row.collisions_low > 0),
  ).toHaveLength(2);
});

test('the confidential copy has it all, and says so in every name, page and GIS file', () => {
  const contents = contentsOf(confidential);
  const endings = (pattern) =>
    filesWith(contents, pattern).map((path) => path.replace(/.*CONFIDENTIAL_/, ''));
  const gis = ['Carn-Ridge.kml', 'Carn-Ridge.gpkg'];
  expect(endings(/56\.2612345/)).toEqual(['points.csv', ...gis]);
  expect(endings(/56\.2622345/)).toEqual(gis);
  for (const table of ['points', 'flights'])
    expect(confidential.rows(table)).toContainEqual(
      expect.objectContaining({ species_common: 'Hen Harrier', notes: HERE.word }),
    );
  expect(endings(/^figures.*Hen-Harrier-where/)).toHaveLength(1);

  expect(
    [confidential.name, ...Object.keys(contents)].filter((name) => !name.includes('CONFIDENTIAL_')),
  ).toEqual([]);
  const unmarked = Object.keys(contents).filter((path) => !contents[path].includes('CONFIDENTIAL'));
  expect(unmarked.filter((path) => !path.endsWith('.csv'))).toEqual([]);
  expect(confidential.text('.html')).toContain('@top-center { content: "CONFIDENTIAL"');
});

test('no pack is made while two people’s lists of sensitive species are in conflict', async () => {
  const [a, b] = await team();
  await changeProject(a.db, 'project', { sensitiveSpecies: [listed(/^Milvus milvus$/)] });
  await changeProject(b.db, 'project', { sensitiveSpecies: [HARRIER] });
  await exchange(a, b);
  const pack = async () => packIn(newFolder(), a.db, aPackRequest(await loadProject(a.db, 'project')));
  await expect(pack()).rejects.toThrow('Two people changed the sensitive species');

  const [dispute] = await loadDisputes(a.db, 'project');
  await settleDispute(a.db, dispute, dispute.united);
  expect((await pack()).rows('points').map(({ lat }) => lat)).toEqual(['']);
});
