import { csvParse } from 'd3-dsv';

import { findChecks } from '../analysis/checks';
import { effortOf, transectsIn, watchesIn } from '../analysis/effort';
import { speciesTables } from '../analysis/present/activity';
import { leftOutTable, transectEffortTable, watchHoursTable } from '../analysis/present/effort';
import { headlineOf, scenarioTable } from '../analysis/present/estimate';
import { significant } from '../analysis/present/table';
import { sumOf } from '../domain/numbers';
import { loadProject } from '../store/projects';
import { gdalCounts, quietly, validateGeoPackage } from '../testing/gdal';
import { testDatabase } from '../testing/nodeDatabase';
import { scratchFolders } from '../testing/nodeFiles';
import { aPackRequest, packIn, reportTable } from '../testing/packs';
import { loadResults } from '../testing/results';
import { makeExampleProject } from './example';

const newFolder = scratchFolders();
const total = (rows, column) => sumOf(rows, (row) => Number(row[column]));
let db, project, results;

beforeAll(async () => {
  db = await testDatabase();
  project = await loadProject(db, await makeExampleProject(db));
  results = await loadResults(db, project);
});

describe.each(['public', 'confidential'])('the example’s %s copy', (copy) => {
  const confidential = copy === 'confidential';
  let pack, html;
  beforeAll(async () => {
    pack = await packIn(newFolder(), db, aPackRequest(project, { confidential }));
    html = pack.text('.html');
  });

  test('holds the report, each of its figures, the tables and the GIS files, all marked', () => {
    const stamps = confidential ? ['CONFIDENTIAL', 'SYNTHETIC'] : ['SYNTHETIC'];
    const inFolder = (folder, names) => names.split(' ').map((name) => `${folder}/${name}.csv`);
    const expected = [
      'README.txt',
      'report.html',
      ...inFolder('data', 'effort exclusions points flights tallies weather vantage_points turbines'),
      ...inFolder('results', 'watch_effort transect_effort transect_passage activity heights directions'),
      ...inFolder('results', 'estimates model_inputs checks'),
      'data_dictionary.csv',
      'gis/Example-Moor-(synthetic).kml',
      'gis/Example-Moor-(synthetic).gpkg',
    ].map((path) => path.replace(/[^/]*$/, `${stamps.join('_')}_$&`));
    const paths = Object.keys(pack.files);
    expect(paths.filter((path) => !path.startsWith('figures/'))).toEqual(expected);

    const figures = paths.filter((path) => path.startsWith(`figures/${stamps.join('_')}_`));
    expect(figures.map((path) => `<b>Figure ${Number(/\d+/.exec(path))}</b>`)).toEqual(
      html.match(/<b>Figure \d+<\/b>/g),
    );
    expect(figures.filter((path) => !pack.files[path].includes(`>${stamps.join(' · ')}</text>`))).toEqual([]);
  });

  test('GDAL opens the GeoPackage with no warning, the right counts and typed layers', () => {
    const path = pack.extract('.gpkg');
    const count = (records) =>
      records.filter(({ commonName }) => confidential || commonName !== 'Hen Harrier').length;
    expect(validateGeoPackage(path)).toBe('');
    expect(gdalCounts(path)).toEqual({
      points: count(results.evidence.points),
      flights: count(results.evidence.flights),
      tracks: confidential ? 12 : 0,
      vantage_points: 3,
      viewsheds: 3,
      turbines: 9,
    });
    expect(gdalCounts(pack.extract('.kml')).Flights).toBe(count(results.evidence.flights));

    const layers = quietly('ogrinfo', '-ro', '-so', '-al', path).split('Layer name: ').slice(1);
    expect(Object.fromEntries(layers.map((info) => /^(\w+)[^]*?Geometry: (.*)/.exec(info).slice(1)))).toEqual(
      {
        points: 'Point',
        flights: 'Line String',
        tracks: 'Multi Line String',
        vantage_points: 'Point',
        viewsheds: 'Multi Polygon',
        turbines: 'Point',
      },
    );
    const types = { string: 'String', int: 'Integer', double: 'Real' };
    const fields = layers.flatMap((info) =>
      info.match(/^\w+: (String|Integer|Real)\b/gm).map((field) => `${/\w+/.exec(info)}.${field}`),
    );
    const explained = pack.rows('data_dictionary').filter(({ file }) => file.endsWith('.gpkg'));
    expect(fields.sort()).toEqual(
      explained.map(({ table, column, type }) => `${table}.${column}: ${types[type]}`).sort(),
    );
  });

  test('the dictionary explains every column of every table, and each cell is of its type', () => {
    const dictionary = pack.rows('data_dictionary');
    const forms = { string: /^/, int: /^(-?\d+)?$/, double: /^(-?\d+(\.\d+)?)?$/ };
    expect(dictionary.filter(({ meaning, each_row_is }) => !meaning || !each_row_is)).toEqual([]);
    for (const path of Object.keys(pack.files).filter((each) => each.endsWith('.csv'))) {
      const [rows, entries] = [
        csvParse(String(pack.files[path])),
        dictionary.filter(({ file }) => file === path),
      ];
      expect([path, ...new Set(rows.columns)]).toEqual([path, ...entries.map(({ column }) => column)]);
      expect(
        entries.filter(({ column, type }) => rows.some((row) => !forms[type].test(row[column]))),
      ).toEqual([]);
    }
  });

  test('the report’s tables are those of the screens', () => {
    const tables = [watchHoursTable, transectEffortTable, leftOutTable, scenarioTable].map((build) =>
      build(results),
    );
    for (const { title, columns, rows } of [...tables, ...speciesTables(results.activity)])
      expect(reportTable(html, title)).toEqual([columns, ...rows.map(({ cells }) => cells)]);
  });

  test('effort sums to the hours and km of the screens', () => {
    const [watches, transects] = [watchesIn, transectsIn].map((pick) => effortOf(pick(results.stints)));
    expect(total(pack.rows('effort'), 'counted_hours')).toBeCloseTo(watches.hours + transects.hours, 5);
    expect(total(pack.rows('effort'), 'counted_km')).toBeCloseTo(transects.km, 4);
    expect(total(pack.rows('watch_effort'), 'hours')).toBeCloseTo(watches.hours, 6);
    expect(total(pack.rows('transect_effort'), 'hours')).toBeCloseTo(transects.hours, 6);
    expect(total(pack.rows('transect_effort'), 'km')).toBeCloseTo(transects.km, 6);
  });

  test('the counted rows of each species sum to its records, birds and bird-seconds on the screens', () => {
    const tables = [
      'points',
      'flights',
      'tallies',
      'activity',
      'heights',
      'directions',
      'transect_passage',
    ].map(pack.rows);
    expect(results.activity).toHaveLength(11);
    for (const { species, records, birds, flightHeights, rose, passages } of results.activity) {
      const [points, bands, tallies, activity, heights, directions, passage] = tables.map((rows) =>
        rows.filter((row) => row.species_common === species.commonName && row.counted !== '0'),
      );
      const all = [...points, ...tallies, ...new Map(bands.map((row) => [row.flight_id, row])).values()];
      expect([all.length, total(all, 'count')]).toEqual([records, birds]);
      expect([total(activity, 'records'), total(activity, 'birds')]).toEqual([records, birds]);
      expect(total(directions, 'records')).toBe(sumOf(rose, Number));
      const isByRoute = confidential || species.commonName !== 'Hen Harrier';
      expect(total(passage, 'birds')).toBe((isByRoute && passages.walked?.birds) || 0);

      const birdSeconds = sumOf(flightHeights.bands, ({ amount }) => amount);
      expect(sumOf(bands, (row) => row.count * row.seconds * row.time_share)).toBeCloseTo(birdSeconds, 2);
      expect(
        total(
          heights.filter(({ unit }) => unit === 'bird-seconds'),
          'amount',
        ),
      ).toBeCloseTo(birdSeconds, 2);
    }
  });

  test('each estimate is that of the screens, and has its working', () => {
    const headlines = results.collisions.flatMap((found) =>
      found.estimates.map((each) => headlineOf(found, each)),
    );
    const means = pack.rows('estimates').filter(({ level }) => level === 'mean');
    expect(means.map(({ collisions_low: low }) => low && significant(Number(low)))).toEqual(
      headlines.map((headline) => headline?.figure ?? ''),
    );
    for (const { figure, meaning, detail } of headlines.filter(Boolean))
      expect(html).toContain(`<strong>${figure}</strong> ${meaning}<small>${detail}</small>`);
    expect(html.match(/<caption>One flight through the rotor/g)).toHaveLength(12);
  });

  test('lists the exclusions with their reasons, and the open checks', () => {
    const reasons = [
      'A helicopter was lifting fence posts over the site.',
      'Hill fog hid most of the viewshed.',
    ];
    expect(pack.rows('exclusions').map(({ reason }) => reason)).toEqual(reasons);
    expect(reportTable(html, 'Left out of the analysis').map((cells) => cells[2])).toEqual([
      'Reason',
      ...reasons,
    ]);

    const checks = findChecks(results, project).map(({ title, message }) => ({
      check: title,
      detail: message,
    }));
    expect(checks).toHaveLength(3);
    expect(pack.rows('checks')).toEqual(checks);
    for (const { detail } of checks) expect(html).toContain(`<li>${detail}</li>`);
  });

  test('every map has a scale, a north arrow and a legend, and nothing is fetched or unworked', () => {
    const maps = Object.values(pack.files)
      .map(String)
      .filter((text) => /^<\?xml.*\n<svg.*<desc>A map/.test(text));
    expect(maps.length).toBeGreaterThan(10);
    for (const map of maps) expect(map).toMatch(/>\d+ k?m<\/text>.*>N<\/text>.*>Turbine<\/text>/);
    expect(
      html.match(/\b(src|href)="(?!#)|url\(|@import|<(script|link|img|iframe)|NaN|undefined|Infinity/g),
    ).toBeNull();
  });
});
