import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { csvParseRows } from 'd3-dsv';
import { readdirSync } from 'node:fs';

import { birdInputsOf } from '../domain/modelInputs';
import { toColumns } from '../domain/species/ref';
import { HOUR_MS } from '../domain/time';
import { loadExports } from '../store/exports';
import { aFlight, anObservation, aProject, aSurvey, aVantagePoint, aWatch, T0 } from '../testing/fixtures';
import { gdalCounts, gdalFeatures } from '../testing/gdal';
import { nodeFiles, scratchFolders } from '../testing/nodeFiles';
import { aPackRequest, databaseWith, packIn, reportTable } from '../testing/packs';
import { aScenario } from '../testing/results';
import { exportPack } from './exportPack';

const newFolder = scratchFolders();
const KITE = { key: null, scientificName: 'Milvus milvus', commonName: 'Red Kite' };
const SITE = { vantagePoints: [aVantagePoint()] };
const WATCH = { survey: aWatch(), flights: [aFlight()] };

const aWalk = (changes) => aSurvey({ status: 'finished', finishedAt: T0 + 2 * HOUR_MS, ...changes });

function inputsOf(species, source = 'Invented') {
  const conduct = { avoidancePercent: 99, nightPercent: 0, flightType: 'flapping', source };
  return {
    ...birdInputsOf([], species),
    lengthM: 0.6,
    wingspanM: 1.6,
    speedMs: 12,
    sizeSource: source,
    conduct,
  };
}

async function packOf(changes, site, surveys) {
  const project = aProject(changes);
  return packIn(newFolder(), await databaseWith(project, site, surveys), aPackRequest(project));
}

test('users’ text stays text in every file, and is never a path', async () => {
  const name = `=1+1"'</style></title><x-x a=b>]]>&amp;/../\\$&🦅`;
  const species = { key: null, scientificName: name, commonName: name };
  const bands = aProject().bands.map((band, index) => ({ ...band, label: name + index }));
  const [record, survey] = [
    { ...toColumns(species), notes: name, ageSex: name },
    { name, observer: name },
  ];
  const pack = await packOf(
    {
      name,
      site: name,
      bands,
      seasons: aProject().seasons.map((season, index) => ({ ...season, name: name + index })),
      scenarios: [aScenario({ name })],
      birds: [inputsOf(species, name)],
    },
    {
      vantagePoints: [aVantagePoint({ name })],
      turbines: [{ id: 't', projectId: 'project', name, lat: 56.26, lon: -3.5, rotorDiameterM: null }],
    },
    [
      {
        survey: aWalk({
          ...survey,
          route: name,
          weather: name,
          exclusions: [{ span: [T0 + 1000, T0 + 9000], reason: name }],
        }),
        observations: [anObservation({ ...record, bandLabel: name })],
      },
      { survey: aWatch({ ...survey, targetSpecies: [species] }), flights: [aFlight(record)] },
    ],
  );

  const html = pack.text('.html');
  expect(html).not.toContain('<x-x');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
  expect(reportTable(html, 'Left out of the analysis')[1][2]).toBe(name);
  expect(gdalFeatures(pack.extract('.gpkg'), 'points')[0].properties).toMatchObject({
    project: name,
    notes: name,
  });
  expect(gdalFeatures(pack.extract('.kml'), 'Flights')[0].properties).toMatchObject({
    survey: name,
    notes: name,
  });
  expect(pack.rows('points')[0].notes).toBe(`'${name}`);

  const drawn = [];
  for (const [path, bytes] of Object.entries(pack.files)) {
    expect(path).toMatch(/^([a-z]+\/)?[^./\\<>:"|?*]+\.[a-z]+$/);
    if (path.endsWith('.csv'))
      expect(
        csvParseRows(String(bytes))
          .flat()
          .filter((cell) => cell.startsWith('=')),
      ).toEqual([]);
    if (!path.endsWith('.svg')) continue;
    const svg = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      String(bytes),
      'image/svg+xml',
    );
    expect(svg.getElementsByTagName('x-x')).toHaveLength(0);
    drawn.push(...Array.from(svg.getElementsByTagName('text'), ({ textContent }) => textContent));
  }
  expect(drawn).toContain(name);
});

test('a project with only transects gets its rates, and meets no watch or model', async () => {
  const pack = await packOf({}, {}, [
    { survey: aWalk({ typedLengthM: 4000 }), observations: [anObservation({ count: 6 })] },
  ]);
  const html = pack.text('.html');
  expect(reportTable(html, 'Walked transects')[1]).toEqual(['Red Kite', '1', '6', '3.0', '1.5']);
  expect(pack.rows('activity')).toMatchObject([{ birds_per_hour: '3', birds_per_km: '1.5' }]);
  expect(
    [html, ...Object.keys(pack.files)].join().match(/watch|vantage|collision|scenario|NaN/gi),
  ).toBeNull();
  expect(gdalCounts(pack.extract('.gpkg'))).toMatchObject({ points: 1, flights: 0 });
});

test('a short transect’s hours are fine enough to give its rate', async () => {
  const pack = await packOf({}, {}, [
    { survey: aWalk({ finishedAt: T0 + HOUR_MS / 4 }), observations: [anObservation({ count: 6 })] },
  ]);
  expect(pack.text('.html')).toContain('1 walked transect (0.25 h)');
});

test('the report names bands that the project has given up, and each season that fell short', async () => {
  const band = { id: 'old', label: 'low', minM: 10, maxM: 30 };
  const pack = await packOf({}, SITE, [
    { survey: aWatch(), flights: [aFlight({ bandTimes: [{ band, seconds: 60 }] })] },
    { survey: aWatch({ id: 'autumn', startedAt: Date.UTC(2027, 9, 12) }) },
  ]);
  expect(pack.text('.html')).toContain('160+ m; records also have 10–30 m.');
  expect(pack.text('.html')).toContain('not reached at VP1 in Breeding 2027 and Non-breeding 2027–28.');
});

test('a survey with no birds is a result', async () => {
  const pack = await packOf({}, SITE, [{ survey: aWatch({ targetSpecies: [KITE] }) }]);
  expect(pack.text('.html')).toMatch(/No birds were recorded[^]*never recorded: Red Kite/);
  expect(pack.text('.html')).toContain('was not reached at VP1 in Breeding 2027.');
  expect(pack.rows('effort')).toMatchObject([{ counted_hours: '3', flights: '0' }]);
});

test.each([
  ['VP', [6, 6]],
  ['Beobachtungspunkt ', [4, 4, 4]],
])('a table too wide for the page goes on beneath itself, with names like %s1', async (prefix, widths) => {
  const vantagePoints = Array.from({ length: 11 }, (_, index) =>
    aVantagePoint({ id: `vp${index || ''}`, name: `${prefix}${index + 1}`, lat: 56.25 + index / 100 }),
  );
  const html = (await packOf({}, { vantagePoints }, [WATCH])).text('.html');
  const headings = html.match(/<th>Period<.*/g).map((row) => row.match(/(?<="n">)[^<]+/g));
  expect(headings.map(({ length }) => length)).toEqual(widths);
  expect(headings.flat()).toEqual([...vantagePoints.map(({ name }) => name), 'Target']);
});

describe('not surveyed is never zero', () => {
  test('in a month or season with no watch', async () => {
    const pack = await packOf({ scenarios: [aScenario()], birds: [inputsOf(KITE)] }, SITE, [
      WATCH,
      { survey: aWatch({ id: 'empty', startedAt: Date.UTC(2027, 5, 12) }) },
    ]);
    const rows = Object.fromEntries(pack.rows('estimates').map((row) => [row.period, row]));
    const table = reportTable(pack.text('.html'), 'By month, season and year, at 99% avoidance');
    expect(rows['Jun 2027']).toMatchObject({ surveyed: '1', collisions_low: '0' });
    expect(table).toContainEqual(['Jun 2027', '0', '0', 'too few']);
    for (const period of ['Jul 2027', 'Non-breeding 2027–28']) {
      expect(rows[period]).toMatchObject({
        surveyed: '0',
        birds_per_km2: '',
        transits_low: '',
        collisions_high: '',
      });
      expect(table).toContainEqual([period, '', 'not surveyed', '']);
    }
  });

  test('in the bands of a flight with no height', async () => {
    const heightless = aFlight({
      id: 'b',
      startedAt: T0 + HOUR_MS,
      bandTimes: [{ band: null, seconds: 30 }],
    });
    const pack = await packOf({}, SITE, [{ ...WATCH, flights: [aFlight(), heightless] }]);
    const flights = gdalFeatures(pack.extract('.gpkg'), 'flights');
    expect(flights.map(({ properties }) => properties.s_40_160)).toEqual([60, null]);
  });

  test('when no survey counts', async () => {
    const pack = await packOf({}, {}, [{ survey: aSurvey(), observations: [anObservation()] }]);
    const html = pack.text('.html');
    expect(reportTable(html, 'Left out of the analysis')[1][2]).toBe('Not finished yet');
    expect(html.match(/No birds|<dd>0</g)).toBeNull();
    expect(pack.rows('points')).toMatchObject([{ counted: '0' }]);
  });
});

test('an empty project makes no pack, unless it has a typed density', async () => {
  const db = await databaseWith(aProject(), SITE, []);
  expect(await exportPack(db, nodeFiles(newFolder()), aPackRequest(aProject()))).toEqual([]);

  const density = {
    perKm2: { [aProject().seasons[0].id]: 0.02 },
    rotorPercent: { s: 30 },
    source: 'A neighbouring site',
  };
  const inputs = { scenarios: [aScenario({ latitudeDeg: 56 })], birds: [{ ...inputsOf(KITE), density }] };
  const html = (await packOf(inputs, {}, [])).text('.html');
  expect(html).toMatch(/estimated collisions in Apr – Aug[^]*Typed in: A neighbouring site/);
  expect(html.match(/No birds|Survey effort|NaN/g)).toBeNull();
});

test.each(['cancelled', 'full'])(
  'a pack that is stopped (%s) at any stage leaves no file and no entry',
  async (cause) => {
    const [db, folder] = [await databaseWith(aProject(), SITE, [WATCH]), newFolder()];
    const files = nodeFiles(folder);
    const stages = [
      'README',
      'report.html',
      'points.csv',
      '.kml',
      'GeoPackage opened',
      'GeoPackage read',
      '.gpkg',
    ];
    for (const stage of stages) {
      const stop = new AbortController();
      function reach(place) {
        if (!place.includes(stage)) return;
        if (cause === 'full') throw new Error('The disk is full.');
        stop.abort();
      }
      const failing = {
        ...files,
        openSql: async (path) => (reach('GeoPackage opened'), files.openSql(path)),
        read: async (...given) => (reach('GeoPackage read'), files.read(...given)),
        async create(path) {
          const sink = await files.create(path);
          return { ...sink, write: async (bytes) => (reach(Buffer.from(bytes)), sink.write(bytes)) };
        },
      };
      await expect(
        exportPack(db, failing, aPackRequest(aProject(), { signal: stop.signal })),
      ).rejects.toThrow(cause);
      expect([
        stage,
        ...readdirSync(`${folder}/exports/project`),
        ...(await loadExports(db, 'project')),
      ]).toEqual([stage]);
    }
  },
);
