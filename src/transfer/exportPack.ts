import { findChecks } from '../analysis/checks';
import { effortOf } from '../analysis/effort';
import { buildLedger, type Stint } from '../analysis/ledger';
import { resultsOf, summarise } from '../analysis/results';
import { watchedSinceOf } from '../analysis/targets';
import { groupBy } from '../domain/collections';
import type { FileStore } from '../domain/platform';
import { pacerOf, partOf } from '../domain/progress';
import { sensitivityOf } from '../domain/species/sensitive';
import type { Bytes } from '../formats/chunks';
import type { Counted } from '../formats/fieldData';
import type { Layer } from '../formats/gis/layers';
import { stampsOf, type Edition } from '../formats/pack/edition';
import { packEntries } from '../formats/pack/entries';
import { withPlainNames } from '../formats/pack/plainNames';
import { publicCopyOf } from '../formats/pack/publicCopy';
import { writeZip } from '../formats/zip';
import type { Database } from '../store/database';
import type { ExportRecord } from '../store/exports';
import { loadDisputes } from '../store/log/conflicts';
import { loadSketches } from '../store/tracks';
import { loadEvidence } from './evidence';
import { exportFolder, keepExports } from './exportFiles';
import type { ExportRequest } from './exportSurveys';
import { openFieldData, weightOf } from './fieldData';
import { writeFile, writeGeoPackageFile } from './writeFile';

export interface PackRequest extends Omit<ExportRequest, 'surveyId' | 'formats'> {
  /** With the positions, lines and notes of sensitive species. */
  confidential?: boolean;
  /** True on a phone, whose engine has no JIT and so deflates slowly. */
  slowEngine: boolean;
}

/** The weight of records and tracks whose pack `node --jitless` deflates in about three seconds. */
const SLOW_DEFLATE_WEIGHT = 3000;
const READ_BYTES = 1 << 20;
/** The share of the progress that reading and analysing takes. */
const ANALYSED = 0.15;

function countedIn(stints: readonly Stint[]): Counted {
  const bySurvey = [...groupBy(stints, ({ survey }) => survey.id)];
  return {
    ids: new Set(stints.flatMap(({ points, tallies }) => [...points, ...tallies].map(({ id }) => id))),
    flights: new Map(stints.flatMap(({ flights }) => flights.map((each) => [each.flight.id, each] as const))),
    effort: new Map(bySurvey.map(([id, own]) => [id, effortOf(own)])),
  };
}

/** Only one of two people's lists is in use until then, and the other's species would be published. */
async function requireAgreedSensitivity(db: Database, projectId: string): Promise<void> {
  const disputes = await loadDisputes(db, projectId);
  if (disputes.some(({ conflict }) => 'field' in conflict && conflict.field === 'sensitiveSpecies'))
    throw new Error('Two people changed the sensitive species. Decide that in Backup and team first.');
}

async function loadEdition(
  db: Database,
  request: PackRequest,
  step: (weight: number) => Promise<void>,
): Promise<Edition> {
  const { project: stored, confidential, now } = request;
  const marked = stored.sensitiveSpecies.length > 0;
  const sensitivity = marked && !confidential ? sensitivityOf(stored.sensitiveSpecies) : null;

  const recorded = await loadEvidence(db, stored, undefined, partOf(request, 0, ANALYSED / 2));
  const [project, evidence] = sensitivity
    ? withPlainNames(stored, recorded, sensitivity)
    : [stored, recorded];
  const ledger = await buildLedger(evidence, project.analysisArea, partOf(request, ANALYSED / 2, ANALYSED));
  const summary = summarise(ledger, project.seasons, watchedSinceOf(project.birds));
  await step(0);
  const results = resultsOf(summary, project);
  await step(0);
  const checks = findChecks(ledger, project);
  await step(0);
  const sketches = await loadSketches(db, project.id);
  const edition: Edition = {
    copy: marked ? 'confidential' : 'open',
    made: now,
    results,
    checks,
    data: {
      ...(await openFieldData(db, project, undefined, step)),
      site: evidence.site,
      surveys: evidence.surveys,
      counted: countedIn(ledger.stints),
    },
    sketches: [...new Set(ledger.stints.map(({ survey }) => survey.key))].flatMap(
      (key) => sketches.get(key) ?? [],
    ),
    withholds: () => false,
    withheld: { points: [], flights: [], tallies: [] },
    tracksWithheld: false,
  };
  await step(0);
  return sensitivity ? publicCopyOf({ ...edition, checks }, sensitivity) : edition;
}

/** One zip, listed with the other exports. A project with no surveys and no typed density makes none. */
export async function exportPack(
  db: Database,
  files: FileStore,
  request: PackRequest,
): Promise<ExportRecord[]> {
  const { project, dialect, slowEngine } = request;
  await requireAgreedSensitivity(db, project.id);
  const pacer = pacerOf(partOf(request, ANALYSED, 1));
  const edition = await loadEdition(db, request, pacer.step);
  const { surveys } = edition.data;
  if (surveys.length === 0 && edition.results.collisions.length === 0) return [];
  // The records are read for the tables, the KML and the GeoPackage.
  pacer.total = 3 * weightOf(surveys);

  async function* geoPackage(layers: Layer[]): AsyncGenerator<Bytes> {
    const path = `${exportFolder(project.id)}/unfinished.gpkg`;
    try {
      const sizeBytes = await writeGeoPackageFile(files, path, layers);
      for (let offset = 0; offset < sizeBytes; offset += READ_BYTES)
        yield await files.read(path, offset, READ_BYTES);
    } finally {
      await files.remove(path);
    }
  }

  const compress = !slowEngine || weightOf(surveys) <= SLOW_DEFLATE_WEIGHT;
  const zip = writeZip(packEntries(edition, { dialect, geoPackage }), {
    compress,
    pause: () => pacer.step(0),
  });
  return keepExports(db, files, { ...request, title: project.name }, [
    {
      format: 'zip',
      part: [...stampsOf(edition), edition.copy === 'public' ? 'public-report-pack' : 'report-pack'].join(
        '_',
      ),
      write: (path) => writeFile(files, path, zip),
    },
  ]);
}
