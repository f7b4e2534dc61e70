import { readdirSync, readFileSync } from 'node:fs';

import { newFlight } from '../domain/flight';
import { flightValues } from '../domain/flightForm';
import { draftToEdit } from '../domain/recordForm';
import { nextWeather } from '../domain/weather';
import { addBasemap, deleteBasemapRecord, showBasemap } from '../store/basemaps';
import { discardDraft, saveDraft } from '../store/drafts';
import { StorageFullError } from '../store/errors';
import { addExample } from '../store/example';
import { addExports, deleteExportRecord } from '../store/exports';
import { deleteFlight, keepFlightDraft, markAlive, saveFlight, timeFlight } from '../store/flights';
import { deleteDisputed, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import { changeBird, deleteScenario, saveScenario } from '../store/modelInputs';
import { addObservation, correctObservation, deleteObservation } from '../store/observations';
import { markBackedUp } from '../store/projectFile/backedUp';
import { changeProject, deleteProject, listSpecies, reviseProject, saveProject } from '../store/projects';
import { assignSpecies } from '../store/recordedSpecies';
import { saveSettings } from '../store/settings';
import {
  addLayer,
  deleteLayer,
  deleteTurbine,
  deleteVantagePoint,
  importTurbines,
  saveTurbine,
  saveVantagePoint,
} from '../store/site';
import { deleteSpecies, importSpecies, saveSpecies } from '../store/species';
import {
  continueSurvey,
  deleteSurvey,
  finishSurvey,
  pauseSurvey,
  saveSurveyDetails,
  startTransect,
  startWatch,
} from '../store/surveys';
import { correctTimes } from '../store/surveyTimes';
import { combineVantagePoints, moveSurveys } from '../store/teams';
import { addFixes } from '../store/tracks';
import { addToTally, deleteWeather, saveWeather } from '../store/watchNotes';
import { aDevice, everything, seedEverything } from '../testing/devices';
import {
  aFlight,
  anObservation,
  aProject,
  aSurvey,
  aVantagePoint,
  aWatch,
  seedSurvey,
  T0,
} from '../testing/fixtures';
import { fillDisk, nodeConnection } from '../testing/nodeDatabase';
import { scratchFolders } from '../testing/nodeFiles';
import { aFix } from '../testing/tracks';
import { applyProjectFile, previewProjectFile } from '../transfer/projectFiles';

const newFolder = scratchFolders();
const now = { at: T0 + 60_000, offsetMin: 120 };
const after = { id: 'running', end: now };
const KITE = { key: 1, scientificName: 'Milvus milvus', commonName: 'Red Kite' };
const LISTED = { ...KITE, id: 'key:1', code: 'KT' };
const KITE_DISPUTE = { recordId: 'kite', tableName: 'observations', conflict: {} };
const STORED = { id: 'stored', projectId: 'project', name: 'Map', filePath: 'x', sizeBytes: 1 };
const BASEMAP = { ...STORED, format: 'pmtiles', minZoom: 0, maxZoom: 1, bounds: [0, 0, 1, 1], shown: true };
const EXPORT = { ...STORED, format: 'csv', createdAt: T0, offsetMin: 0 };
const SCENARIO = {
  id: 'scenario',
  name: 'Large',
  turbineCount: 9,
  hubHeightM: 100,
  rotorDiameterM: 120,
  rotorRpm: 12,
  maxChordM: 4,
  pitchDeg: 15,
  bladeCount: 3,
  operatingPercent: 85,
  latitudeDeg: null,
};
const EXAMPLE = [
  aProject({ id: 'example' }),
  { turbines: [], layers: [], vantagePoints: [] },
  [
    {
      survey: aSurvey({ id: 'made', key: 20, projectId: 'example', status: 'finished', finishedAt: now.at }),
      observations: [anObservation({ id: 'bird', surveyId: 'made' })],
      fixes: [{ ...aFix(0), period: 1 }],
      flights: [],
      tallies: [],
      weather: [],
    },
  ],
];

const ACTIONS = {
  addExample: ({ db }) => addExample(db, ...EXAMPLE),
  reviseProject: ({ db }) => reviseProject(db, 'project', T0, () => ({ targetHours: 72 })),
  saveScenario: ({ db }) => saveScenario(db, 'project', { ...SCENARIO, rotorRpm: 9 }, T0),
  deleteScenario: ({ db }) => deleteScenario(db, 'project', SCENARIO.id, T0),
  changeBird: ({ db }) => changeBird(db, 'project', KITE, { speedMs: 12 }, T0),
  deleteSpecies: ({ db }) => deleteSpecies(db, 'old'),
  saveProject: ({ db }) => saveProject(db, 'project', aProject({ name: 'Renamed' }), T0),
  changeProject: ({ db }) => changeProject(db, 'project', { gridEpsg: 27700, updatedAt: T0 }),
  listSpecies: ({ db }) =>
    listSpecies(db, 'project', { list: 'targetSpecies', species: KITE, listed: true }, T0),
  deleteProject: ({ db }) => deleteProject(db, 'project'),
  saveSettings: ({ db }) => saveSettings(db, { keepAwake: true, buzzSeconds: 30 }),
  saveSpecies: ({ db }) => saveSpecies(db, LISTED, T0, 'old'),
  importSpecies: ({ db }) => importSpecies(db, [LISTED], T0),
  assignSpecies: ({ db }) => assignSpecies(db, 'project', 'name:bop', KITE, T0),
  importTurbines: ({ db }) =>
    importTurbines(
      db,
      {
        projectId: 'project',
        replace: true,
        size: { hubHeightM: 90, rotorDiameterM: 100 },
        turbines: [{ ...aVantagePoint({ id: 't2' }), rotorDiameterM: null }],
      },
      T0,
    ),
  deleteTurbine: ({ db }) => deleteTurbine(db, 'turbine'),
  deleteLayer: ({ db }) => deleteLayer(db, 'layer'),
  addBasemap: ({ db }) => addBasemap(db, { ...BASEMAP, id: 'another' }),
  showBasemap: ({ db }) => showBasemap(db, 'project', null),
  deleteBasemapRecord: ({ db }) => deleteBasemapRecord(db, BASEMAP),
  addExports: ({ db }) => addExports(db, [{ ...EXPORT, id: 'another' }]),
  deleteExportRecord: ({ db }) => deleteExportRecord(db, EXPORT.id),
  saveTurbine: ({ db }) => saveTurbine(db, aVantagePoint({ id: 'turbine' })),
  addLayer: ({ db }) => addLayer(db, { ...aVantagePoint({ id: 'new' }), kind: 'other', features: [] }),
  deleteVantagePoint: ({ db }) => deleteVantagePoint(db, 'twin'),
  saveVantagePoint: ({ db }) => saveVantagePoint(db, aVantagePoint({ name: 'Renamed' })),
  combineVantagePoints: ({ db }) => combineVantagePoints(db, 'vp', 'twin'),
  startTransect: ({ db }) => startTransect(db, { id: 'new', projectId: 'project', now, after }),
  startWatch: ({ db }) =>
    startWatch(db, {
      id: 'new',
      projectId: 'project',
      now,
      after,
      refineBands: true,
      plan: { vantagePointId: 'vp', observer: 'B', plannedMin: 60 },
    }),
  pauseSurvey: ({ db }) => pauseSurvey(db, after),
  finishSurvey: ({ db }) => finishSurvey(db, after),
  continueSurvey: ({ db }) => continueSurvey(db, { id: 'survey', now, after }),
  saveSurveyDetails: ({ db }) => saveSurveyDetails(db, 'running', { name: 'Renamed', observer: 'B' }, T0),
  correctTimes: ({ db }) => correctTimes(db, 'watch', aWatch({ startedAt: T0 - 86_400_000 }).periods, T0),
  moveSurveys: ({ db }) => moveSurveys(db, { projectId: 'project' }, 'other'),
  deleteSurvey: ({ db }) => deleteSurvey(db, 'watch'),
  addFixes: ({ db }) => addFixes(db, [aFix(0), aFix(10, 30)]),
  saveDraft: ({ db }) => saveDraft(db, draftToEdit(anObservation())),
  discardDraft: ({ db }) => discardDraft(db, 'parked'),
  addObservation: ({ db }) => addObservation(db, anObservation({ id: 'parked' })),
  correctObservation: ({ db }) => correctObservation(db, anObservation({ count: 9 })),
  deleteObservation: ({ db }) => deleteObservation(db, anObservation(), T0),
  undoDelete: ({ db, deleted }) => undoDelete(db, deleted),
  timeFlight: ({ db }) => timeFlight(db, newFlight('live', 'watch', now), (same) => same),
  keepFlightDraft: ({ db }) => keepFlightDraft(db, 'flight', flightValues(aFlight(), [])),
  saveFlight: ({ db }) => saveFlight(db, aFlight({ count: 4 })),
  deleteFlight: ({ db }) => deleteFlight(db, 'flight'),
  addToTally: ({ db }) => addToTally(db, { ...anObservation({ id: 'more', surveyId: 'watch' }), at: T0 }),
  saveWeather: ({ db }) => saveWeather(db, nextWeather('later', 'watch', now)),
  settleDispute: ({ db }) => settleDispute(db, KITE_DISPUTE),
  deleteDisputed: ({ db }) => deleteDisputed(db, KITE_DISPUTE),
  markAlive: ({ db }) => markAlive(db, ['timed'], now.at + 1000),
  deleteWeather: ({ db }) => deleteWeather(db, 'weather'),
  markBackedUp: ({ db }) => markBackedUp(db, ['A.1', 'A.2']),
  mergeFile: ({ db, files }) => applyProjectFile(db, files),
};

test('every action of the store is tried here', () => {
  const sources = readdirSync('src/store', { recursive: true }).filter((name) => /(?<!test)\.ts$/.test(name));
  const actions = sources
    .flatMap((name) => [
      ...readFileSync(`src/store/${name}`, 'utf8').matchAll(
        /^export (?:async )?function (\w+)\(\s*db: Database/gm,
      ),
    ])
    .map(([, name]) => name)
    // These leave the database as it is.
    .filter((name) => !/^(load|count|has|is|fillFile|previewFile)/.test(name));
  expect(Object.keys(ACTIONS).sort()).toEqual(actions.sort());
});

/** What the engine says, and what the user is to be told. */
const FAULTS = [
  ['disk I/O error', 'disk I/O error'],
  ['database or disk is full', new StorageFullError().message],
];

/** A busy device, with a colleague's file previewed, whose connection can be told to fail. */
async function setUp() {
  const [real, folder] = [nodeConnection(), newFolder()];
  const fault = { countdown: 0, message: '' };
  const failing = (run) => async (text, params) => {
    if (/^(ROLLBACK|detach)/.test(text) || --fault.countdown !== 0) return run(text, params);
    // On a full disk the engine ends the transaction itself.
    if (/full/.test(fault.message)) await real.exec('ROLLBACK').catch(() => undefined);
    throw new Error(fault.message);
  };
  const device = await aDevice(folder, 'A', {
    connection: { exec: failing(real.exec), query: failing(real.query) },
  });
  const { db } = device;
  await seedEverything(db);
  await saveVantagePoint(db, aVantagePoint({ id: 'twin' }));
  await saveProject(db, 'other', aProject({ id: 'other' }), T0);
  await addObservation(db, anObservation({ id: 'typed', speciesId: 'name:bop', scientificName: '' }));
  await addObservation(db, anObservation({ id: 'gone' }));
  const deleted = await deleteObservation(db, anObservation({ id: 'gone' }), T0);

  const colleague = await aDevice(newFolder(), 'B');
  await colleague.open(await device.backUp());
  await deleteSurvey(colleague.db, 'watch');
  await seedSurvey(colleague.db, aSurvey({ id: 'theirs', key: 9 }));
  await addFixes(colleague.db, [aFix(0), aFix(10, 30)]);
  await addObservation(
    colleague.db,
    anObservation({ id: 'long', surveyId: 'theirs', notes: 'x'.repeat(20_000) }),
  );
  await previewProjectFile(db, device.files, await colleague.backUp());
  await seedSurvey(db, aSurvey({ id: 'running', key: 9 }));
  await addBasemap(db, BASEMAP);
  await addExports(db, [EXPORT]);
  await saveScenario(db, 'project', SCENARIO, T0);
  await importSpecies(db, [{ ...LISTED, id: 'old' }], T0);
  await seedSurvey(db, aWatch({ id: 'second', key: 10 }));
  await timeFlight(db, newFlight('timed', 'second', now), (same) => same);
  return { ...device, folder, fault, deleted };
}

/** Fails each statement in turn, in each way, until the action gets through. */
async function failAtEachStatement(device, act, expectNoTrace) {
  for (let statement = 1; ; statement++) {
    for (const [message, told] of FAULTS) {
      Object.assign(device.fault, { countdown: statement, message });
      const failure = await act(device).then(
        () => null,
        (error) => error,
      );
      if (device.fault.countdown > 0) {
        device.fault.countdown = 0;
        expect(failure).toBeNull();
        expect(statement).toBeGreaterThan(3);
        return;
      }
      expect(failure?.message).toBe(told);
      await expectNoTrace();
    }
  }
}

test.each(Object.keys(ACTIONS))(
  '%s is whole or absent, and reports it, whichever statement fails',
  async (name) => {
    const device = await setUp();
    const contents = async () => JSON.stringify(await everything(device.db));
    const before = await contents();
    await failAtEachStatement(device, ACTIONS[name], async () => expect(await contents()).toBe(before));
    expect(await contents()).not.toBe(before);
  },
);

test('a backup leaves no file, and reports it, whichever statement fails', async () => {
  const device = await setUp();
  await failAtEachStatement(
    device,
    () => device.backUp(),
    () => expect(readdirSync(device.folder)).not.toContain('outgoing'),
  );
});

test.each(Object.keys(ACTIONS))(
  '%s is whole or absent on a full disk, and works once there is room',
  async (name) => {
    const [device, roomy] = [await setUp(), await setUp()];
    const freeSpace = await fillDisk(device.db);
    // Until not even the smallest record fits in the pages that there are.
    let filled = 0;
    const fill = ({ db }, index) =>
      addObservation(db, anObservation({ id: `filler-${index}`, surveyId: 'running' }));
    while (
      await fill(device, filled).then(
        () => true,
        () => false,
      )
    )
      await fill(roomy, filled++);
    const before = await everything(device.db);

    const failure = await ACTIONS[name](device).then(
      () => null,
      (error) => error,
    );
    if (failure) {
      expect(failure).toBeInstanceOf(StorageFullError);
      expect(await everything(device.db)).toEqual(before);
      await freeSpace();
      await ACTIONS[name](device);
    }
    await ACTIONS[name](roomy);
    const shape = async ({ db }) =>
      Object.entries(await everything(db)).map(([table, rows]) => [table, rows.length]);
    expect(await shape(device)).toEqual(await shape(roomy));
  },
);
