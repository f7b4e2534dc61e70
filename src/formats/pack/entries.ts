import { formatDay } from '../../domain/time';
import type { Chunks } from '../chunks';
import { writeCsvTable, type CsvDialect } from '../csv';
import { dataTable, type DataTable, type Heading } from '../dataTable';
import { slugOf } from '../fileName';
import { layersOf, type Layer } from '../gis/layers';
import { writeKml } from '../kml';
import { writeReport } from '../report';
import { noticesOf } from '../report/notices';
import { svgFile, type Plate } from '../report/svg';
import type { ZipEntry } from '../zip';
import { stamped, stampsOf, type Edition } from './edition';
import { fieldTables } from './fieldTables';
import { resultTables } from './resultTables';

type Listed = Omit<DataTable, 'rows'> & { path: string };

/** It explains its own columns too. */
function dictionary(tables: Listed[], path: string): DataTable & Listed {
  const rows = () => [
    [...tables, whole].flatMap((table) => table.columns.map((column) => ({ table, column }))),
  ];
  const whole: DataTable & Listed = {
    path,
    ...dataTable<{ table: Listed; column: Heading }>(
      'data_dictionary',
      'One column of one table or layer',
      rows,
      [
        ['file', 'string', 'Its path in the pack', ({ table }) => table.path],
        ['table', 'string', 'The name of the table or layer', ({ table }) => table.name],
        ['each_row_is', 'string', 'What one row of that table is', ({ table }) => table.about],
        ['column', 'string', 'Its name', ({ column }) => column[0]],
        ['type', 'string', 'string, int or double', ({ column }) => column[1]],
        ['meaning', 'string', 'What the column holds', ({ column }) => column[2]],
      ],
    ),
  };
  return whole;
}

function readMe(edition: Edition, prefix: string): string {
  return [
    `${edition.results.project.name}: report pack, ${formatDay(edition.made)}`,
    ...noticesOf(edition).map(({ title, text }) => `${title.toUpperCase()}. ${text}`),
    [
      `${prefix}report.html: the report. Open it in a browser, and print it from there.`,
      'figures: its maps and charts, as SVG.',
      'data: what was recorded, as CSV. The column "counted" says what is in the results.',
      'results: the figures of the report, as CSV.',
      'gis: the records and tracks as KML, and with the site as a GeoPackage, in WGS84.',
      `${prefix}data_dictionary.csv: the meaning of every column.\r\n`,
    ].join('\r\n'),
  ].join('\r\n\r\n');
}

/** Room for a species, a scenario and a year. */
const FIGURE_STEM = 80;

interface Options {
  dialect: CsvDialect;
  geoPackage: (layers: Layer[]) => Chunks;
}

/** Each entry must be read before the next is asked for: the figures are found as the report is written. */
export function* packEntries(edition: Edition, { dialect, geoPackage }: Options): Generator<ZipEntry> {
  // A file keeps its warning when it is taken out of the pack.
  const stamps = stampsOf(edition);
  const prefix = stamps.map((stamp) => `${stamp}_`).join('');
  const { name } = edition.results.project;
  const gisPath = `gis/${prefix}${slugOf(name)}`;
  const layers = layersOf(edition.data).map((layer) => ({
    ...layer,
    about: stamped(edition, layer.about),
    path: `${gisPath}.gpkg`,
  }));
  const tables = Object.entries({ data: fieldTables(edition), results: resultTables(edition) }).flatMap(
    ([folder, some]) => some.map((table) => ({ ...table, path: `${folder}/${prefix}${table.name}.csv` })),
  );

  yield { path: `${prefix}README.txt`, chunks: [readMe(edition, prefix)] };
  const figures: Plate[] = [];
  yield { path: `${prefix}report.html`, chunks: writeReport(edition, figures) };
  for (const [index, figure] of figures.entries()) {
    const number = String(index + 1).padStart(String(figures.length).length, '0');
    yield {
      path: `figures/${prefix}${number}_${slugOf(figure.title.replace(/[,()]/g, '').replaceAll('–', '-'), FIGURE_STEM)}.svg`,
      chunks: [svgFile(figure, stamps)],
    };
  }
  for (const table of [...tables, dictionary([...tables, ...layers], `${prefix}data_dictionary.csv`)])
    yield { path: table.path, chunks: writeCsvTable(table, dialect) };
  yield { path: `${gisPath}.kml`, chunks: writeKml(edition.data, stamped(edition, name)) };
  yield { path: `${gisPath}.gpkg`, chunks: geoPackage(layers) };
}
