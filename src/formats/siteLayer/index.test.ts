import { distanceM, fromLonLat } from '../../domain/geo';
import { describeSamples, readSample } from '../../testing/samples';
import { aShapefile, BOUNDARY, LAYOUT, LAYOUT_CSV, layoutAs, zipped } from '../../testing/siteFiles';
import { layersIn, partsOf, readSiteLayer, turbineSizeOf } from '.';

const read = (name, contents, options) => readSiteLayer(name, Buffer.from(contents), options);
const only = (files) => Object.values(files)[0];

function expectLayout({ features }) {
  expect(features.map(({ properties }) => properties.name)).toEqual(LAYOUT.map(({ name }) => name));
  features.forEach(({ geometry }, index) =>
    expect(distanceM(fromLonLat(geometry.coordinates), LAYOUT[index])).toBeLessThan(5),
  );
}

describe('the same layout', () => {
  test.each([
    ['layout.csv', () => LAYOUT_CSV],
    ['layout.KML', () => only(layoutAs('a.kml', '-f', 'KML'))],
    [
      'layout.kmz',
      () => zipped({ 'doc.kml': only(layoutAs('a.kml', '-f', 'KML')), 'files/icon.png': Buffer.alloc(9) }),
    ],
    ['layout.gpx', () => only(layoutAs('a.gpx'))],
    [
      'with decimal commas.gpx',
      () =>
        only(layoutAs('a.gpx'))
          .toString()
          .replace(/((?:lat|lon)="-?\d+)\./g, '$1,'),
    ],
    ['not zipped.kmz', () => only(layoutAs('a.kml', '-f', 'KML'))],
    ['layout.geojson', () => only(layoutAs('a.geojson'))],
    ['with a crs.geojson', () => only(layoutAs('a.geojson', '-t_srs', 'EPSG:27700'))],
    [
      'with heights.geojson',
      () =>
        only(layoutAs('a.geojson', '-t_srs', 'EPSG:27700', '-dim', 'XYZ'))
          .toString()
          .replace('27700', '7405'),
    ],
    [
      'multipoints with heights.zip',
      () => zipped(layoutAs('a.shp', '-nlt', 'MULTIPOINT25D', '-lco', 'ENCODING=UTF-8')),
    ],
    ['from QGIS.kmz', () => only(layoutAs('a.kmz', '-f', 'LIBKML'))],
    ['holding a KMZ.zip', () => zipped(layoutAs('a.kmz', '-f', 'LIBKML'))],
    [
      'with a prefix.kml',
      () =>
        only(layoutAs('a.kml', '-f', 'KML'))
          .toString()
          .replace(/<(\/?)(?=\w)/g, '<$1ns0:')
          .replace('xmlns', 'xmlns:ns0'),
    ],
    [
      '3D models.kml',
      () =>
        `<kml><!-- ${placemark('1,2')} -->${LAYOUT.map(({ name, lat, lon }) => `<Placemark><name>${name}</name><Model><Location><longitude>${lon}</longitude><latitude>${lat}</latitude></Location></Model></Placemark>`).join('')}</kml>`,
    ],
    ['british.zip', () => zipped(aShapefile())],
    ['utm.zip', () => zipped(aShapefile(25830))],
    ['from a mac.zip', () => zipped({ ...aShapefile(), '__MACOSX/._layout.shp': Buffer.alloc(9) })],
  ])('as %s', async (name, contents) => expectLayout(await read(name, contents())));

  test.each([
    ['semicolons and decimal commas', LAYOUT_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'a title, empty rows, tabs and upper case',
      `\ufeffLayout v3\r\n\r\n${LAYOUT_CSV.replace(/^.*/, (header) => header.toUpperCase()).replaceAll(',', '\t')}\t\t\n`,
    ],
    ['a row of units', LAYOUT_CSV.replace('\n', '\n,[°],[°],m,m\n')],
    ['rows not yet placed', `${LAYOUT_CSV}T4,tbc,tbc\nT5,0,0`],
    ['west in the heading', LAYOUT_CSV.replace('Longitude', 'Longitude (°W)').replaceAll('-', '')],
    [
      'hemispheres apart',
      'Name,Lat,N/S,Lon,E/W\nT1,56.252,N,3.503,W\nT2,56.254,N,3.497,W\nTür 3,56.249,N,3.492,W',
    ],
    [
      'degrees, minutes and seconds apart',
      'Name,Lat deg,Lat min,Lat sec,Lon deg,Lon min,Lon sec\nT1,56,15,7.2,-3,30,10.8\nT2,56,15,14.4,-3,29,49.2\nTür 3,56,14,56.4,-3,29,31.2',
    ],
    ['British grid references', 'Name,Grid ref\nT1,NO 06972 07625\nT2,NO0734907840\nTür 3,no 07646 07276'],
    ['well-known text', `EPSG:4326\n${only(layoutAs('a.csv', '-lco', 'GEOMETRY=AS_WKT', '-dim', 'XYZ'))}`],
    [
      'its grid in a column',
      'Name,X,Y,EPSG\nT1,306972,707625,27700\nT2,307349,707840,27700\nTür 3,307646,707276,27700',
    ],
    ['a title about other columns', `OSGB36\n${LAYOUT_CSV.replace('Latitude', 'Latitude (WGS84)')}`],
    ['a note of two lines', LAYOUT_CSV.replace(',90,', ',"a ""b"",\nc,d,e,f,g" ,').replace('\n', ',\n')],
    ['a row of totals', `${LAYOUT_CSV}Total,168.755,-10.492,270,390`],
    [
      'degrees, minutes and seconds',
      'Name,Lat,Long\nT1,56°15′07.2″N,3°30′10.8″W\nT2,N 56 15.24,W 3 29.82\nTür 3,56.249° N,3.492 W',
    ],
    [
      'empty latitudes beside eastings in a named grid',
      only(layoutAs('a.csv', '-t_srs', 'EPSG:27700', '-lco', 'GEOMETRY=AS_XY'))
        .toString()
        .replace('X,Y,name', 'EPSG:27700\nX,Y,name,lat,lon'),
    ],
  ])('as a table with %s', async (_how, text) => expectLayout(await read('layout.csv', text)));
});

test('I3: eastings and northings with no stated grid are asked about', async () => {
  const text = only(layoutAs('a.csv', '-t_srs', 'EPSG:27700', '-lco', 'GEOMETRY=AS_XY'));
  await expect(read('layout.csv', text)).rejects.toThrow(/does not say which grid/);
  expectLayout(await read('layout.csv', text, { epsg: 27700 }));
});

test.each(['"307,100","707,700"', '307 100,707 700', '"307.100,0","707.700,0"', '3.071E+05,7.077E+05'])(
  '%s are the same metres',
  async (cells) => {
    const at = async (row) =>
      (await read('a.csv', `Easting,Northing\n${row}`, { epsg: 27700 })).features[0].geometry;
    expect(await at(cells)).toEqual(await at('307100,707700'));
  },
);

test('WGS84 is never assumed', async () => {
  const { 'layout.prj': _prj, ...bare } = aShapefile(4326);
  await expect(read('a.zip', zipped(bare))).rejects.toThrow(/no \.prj/);
  expectLayout(await read('a.zip', zipped(bare), { epsg: 4326 }));
  await expect(read('a.zip', zipped(aShapefile(31370)))).rejects.toThrow(/datum that the app cannot shift/);
  await expect(read('a.csv', 'Datum: ED50\nLat,Lon\n40.1,-3.5')).rejects.toThrow(/ED50/);
  await expect(read('a.csv', 'Lat,Lon,Datum\n40.1,-3.5,ED50')).rejects.toThrow(/ED50/);
  const ownDatum = '+proj=utm +zone=30 +ellps=bessel +towgs84=598.1,73.7,418.2';
  await expect(
    read('a.zip', zipped(layoutAs('a.shp', '-t_srs', ownDatum, '-lco', 'ENCODING=UTF-8'))),
  ).rejects.toThrow(/cannot shift/);
  const geometry = { type: 'Point', crs: { properties: { name: 'EPSG:4267' } }, coordinates: [-99, 40] };
  await expect(read('a.geojson', JSON.stringify({ type: 'Feature', geometry }))).rejects.toThrow(/4267/);
  await expect(read('a.csv', 'X,Y\n-3.5,56.2')).rejects.toThrow(/which grid/);
  await expect(read('a.csv', 'Lat (ED50),Lon (ED50)\n40.1,-3.5')).rejects.toThrow(/ED50/);
  await expect(read('a.geojson', '{"type":"Point","coordinates":[307100,707700]}')).rejects.toThrow(
    /which grid/,
  );
  await expect(read('a.geojson', only(layoutAs('a.geojson', '-t_srs', 'EPSG:31370')))).rejects.toThrow(
    /31370/,
  );
});

test('names in another encoding are never garbled', async () => {
  const { 'layout.cpg': cpg, ...bare } = layoutAs('layout.shp', '-lco', 'ENCODING=CP1252');
  expectLayout(await read('a.zip', zipped({ ...bare, 'layout.cpg': Buffer.from('1252') })));
  expectLayout(await read('a.zip', zipped({ ...bare, 'layout.cpg': cpg })));
  await expect(read('a.zip', zipped(bare))).rejects.toThrow(/encoding/);
  expectLayout(await read('a.csv', Buffer.from(LAYOUT_CSV, 'latin1'), { encoding: 'windows-1252' }));
});

test('keeps polygons, lines and the turbine’s size', async () => {
  expect((await read('a.geojson', BOUNDARY)).features).toEqual([JSON.parse(BOUNDARY)]);
  const route = await read(
    'a.gpx',
    '<gpx><rte><rtept lat="56" lon="-3"/><rtept lat="57" lon="-4"/></rte></gpx>',
  );
  expect(route.features[0].geometry).toEqual({
    type: 'LineString',
    coordinates: [
      [-3, 56],
      [-4, 57],
    ],
  });
  expect(turbineSizeOf((await read('a.csv', LAYOUT_CSV)).features[0])).toEqual({
    hubHeightM: 90,
    rotorDiameterM: 130,
  });
  expect(turbineSizeOf({ properties: { 'Hub (ft)': '300', 'Rotor radius': '60' } })).toEqual({
    hubHeightM: null,
    rotorDiameterM: null,
  });
});

test('takes neither a model for a name, nor a tower for a rotor', async () => {
  const { features } = await read(
    'a.csv',
    'No,Turbine type,Lat,Lon,Tower diameter,Rotor diameter,Hub diameter,Hub height\n1,V136,56.25,-3.5,4.2,136,4,90\n2,V150,56.26,-3.5,4.2,150,4,90',
  );
  expect(features.map(({ properties }) => properties.name)).toEqual(['1', '2']);
  expect(turbineSizeOf(features[0])).toEqual({ hubHeightM: 90, rotorDiameterM: 136 });
});

test.each([
  ['HUB_HT', 'ROTOR_DIAM'],
  ['Nabenhöhe', 'Rotordurchmesser'],
  ['hubHeight', 'Rotor [m]'],
  ['Hauteur du moyeu', 'Diamètre du rotor'],
  ['t_hh', 't_rd'],
])('%s and %s give the turbine’s size', (hub, rotor) => {
  expect(turbineSizeOf({ properties: { [hub]: '90 m', [rotor]: 136 } })).toEqual({
    hubHeightM: 90,
    rotorDiameterM: 136,
  });
});

test('O is east under a German heading', async () => {
  const { features } = await read('a.csv', 'WEA;Breite;Länge\nWEA 1;54°36′N;12°37′48″O');
  expect(features[0].geometry.coordinates).toEqual([12.63, 54.6]);
});

test('a turbine deleted from a shapefile stays deleted', async () => {
  const parts = aShapefile();
  parts['layout.dbf'].write('*', parts['layout.dbf'].readUInt16LE(8));
  expect((await read('a.zip', zipped(parts))).features.map(({ properties }) => properties.name)).toEqual([
    'T2',
    'Tür 3',
  ]);
});

test('a long KML keeps its order, and is parted by folder and kind of shape', async () => {
  const many = Array.from({ length: 300 }, (_, index) => placemark(`${index / 100},56`)).join('\n');
  const track = '<Placemark><LineString><coordinates>1,2 3 , 4</coordinates></LineString></Placemark>';
  const text = `<kml><Document><name>Site</name><Folder><name>WTG</name>${many}</Folder>${track}${placemark('1,2')}</Document></kml>`;
  const parts = partsOf(await layersIn('a.kml', Buffer.from(text)).get('a.kml')());
  expect([...parts.keys()]).toEqual(['WTG', 'Site (lines)', 'Site (points)']);
  expect(parts.get('WTG').features.map(({ geometry }) => geometry.coordinates[0])).toEqual(
    Array.from({ length: 300 }, (_, index) => index / 100),
  );
});

const cut = (bytes) => bytes.subarray(0, bytes.length - 30);
const placemark = (coordinates) =>
  `<kml><Placemark><Point><coordinates>${coordinates}</coordinates></Point></Placemark></kml>`;

test.each([
  ['a.pdf', () => '%PDF', /type of file/],
  ['a.shp', () => 'x', /Zip the/],
  ['a.kml', () => '', /empty/],
  ['a.kml', () => '<html></html>', /neither KML nor GPX/],
  ['a.kml', () => cut(only(layoutAs('a.kml', '-f', 'KML'))), /cut short/],
  ['a.kml', () => '<kml><Document/></kml>', /no features/],
  ['a.kml', () => placemark('12,5,54,6'), /not longitude,latitude/],
  ['a.geojson', () => BOUNDARY.slice(0, -5), /cut short/],
  ['a.geojson', () => '{"type":"LineString","coordinates":[[1,2],["x"]]}', /damaged/],
  ['a.zip', () => cut(zipped(aShapefile())), /cut short/],
  ['a.zip', () => zipped({ ...aShapefile(), 'layout.shp': cut(aShapefile()['layout.shp']) }), /cut short/],
  ['a.zip', () => zipped({ 'photo.jpg': Buffer.alloc(9) }), /holds no/],
  ['a.kmz', () => zipped({ 'doc.kml': Buffer.alloc(25_000_001) }), /25 MB/],
  ['a.gpx', () => '<gpx><wpt lat="56" lon="3"/><wpt lat="56" lon="x"/></gpx>', /lon is not a number: “x”/],
  ['a.json', () => '{"type":"Topology","objects":{}}', /not GeoJSON/],
  ['a.csv', () => 'Lat,Lon,Note\n56.1,3,a\n56.2,3,"b\n56.3,3,c', /Row 3 has a quotation mark/],
  ['a.csv', () => 'Lat,Lon,Note\n56.1,3,"a\n56.2,3,b\n56.3,3,"c"', /Row 2 has a quotation mark/],
  ['a.csv', () => 'Zone,X,Y\n32U,700000,5400000\n33U,290000,5400000', /UTM zones 32 and 33/],
  ['a.csv', () => 'X,Y,EPSG\n700000,5400000,25832\n290000,5400000,25833', /EPSG 25832 and 25833/],
  ['a.csv', () => 'Name,Height\nT1,90', /No columns hold positions/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,56.2,tbc', /Row 2 has “tbc” for Lon/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,56,2,-3,5', /Row 2 has more cells/],
  ['a.csv', () => 'Name,Lat,Lon,,\nT1,56,2,3,5', /Row 2 has more cells/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,56.2,', /Row 2 has nothing for Lon/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,3.5 W,56.2 N', /belongs in the other column/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,42.5 N,3.5 O', /east or west/],
  ['a.csv', () => 'Name,NGR\nT1,NO 071 07700', /not a British grid reference/],
  ['a.csv', () => 'Name,Lat,Lon\nT1,156.2,3', /swapped/],
])('bad input %#, %s, names its cause', async (name, contents, cause) => {
  await expect(read(name, contents())).rejects.toThrow(cause);
});

describeSamples('real layouts', () => {
  test.each([
    ['Penmanshiel_WT_static.csv', 14, 'T01', 55.902502, -2.306389],
    ['Baltic-1_wt_geoloc.csv', 21, 'WT1', 54.6109167, 12.63],
    ['Baltic-1_geoloc.kmz', 21, 'B1-WT1', 54.6109167, 12.63],
    ['kohala.zip', 12, 'Kohala 1', 20.260193, -155.852057],
  ])('%s', async (file, count, name, lat, lon) => {
    const { features } = await read(file, readSample(`layouts/${file}`));
    expect(features).toHaveLength(count);
    expect(features[0].properties.name).toBe(name);
    expect(distanceM(fromLonLat(features[0].geometry.coordinates), { lat, lon })).toBeLessThan(0.2);
    if (count === 14) expect(turbineSizeOf(features[0])).toEqual({ hubHeightM: 59, rotorDiameterM: 82 });
  });
});
