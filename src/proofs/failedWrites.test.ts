import { newFlight } from '../domain/flight';
import { flightValues } from '../domain/flightForm';
import { draftToEdit } from '../domain/recordForm';
import { nextWeather } from '../domain/weather';
import { addBasemap } from '../store/basemaps';
import { discardDraft, saveDraft } from '../store/drafts';
import { StorageFullError } from '../store/errors';
import { deleteFlight, keepFlightDraft, saveFlight, timeFlight } from '../store/flights';
import { deleteDisputed, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import { addObservation, correctObservation, deleteObservation } from '../store/observations';
import { changeProject, deleteProject, listSpecies, saveProject } from '../store/projects';
import { assignSpecies } from '../store/recordedSpecies';
import { saveSettings } from '../store/settings';
import { deleteLayer, deleteTurbine, importTurbines, saveVantagePoint } from '../store/site';
import { importSpecies, saveSpecies } from '../store/species';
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
import { addToTally, saveWeather } from '../store/watchNotes';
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

const ACTIONS = {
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
  addBasemap: ({ db }) =>
    addBasemap(db, {
      ...aVantagePoint({ id: 'map' }),
      filePath: 'x',
      sizeBytes: 1,
      format: 'pmtiles',
      minZoom: 0,
      maxZoom: 1,
      bounds: [0, 0, 1, 1],
      shown: true,
    }),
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
  applyProjectFile: ({ db, files }) => applyProjectFile(db, files),
};

/** A busy device, with a colleague's file previewed, whose connection can be told to fail. */
async function setUp() {
  const real = nodeConnection();
  const fault = { countdown: 0 };
  const failing = (run) => (text, params) =>
    !/^(ROLLBACK|detach)/.test(text) && --fault.countdown === 0
      ? Promise.reject(new Error('disk I/O error'))
      : run(text, params);
  const device = await aDevice(newFolder(), 'A', {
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
  return { ...device, fault, deleted };
}

test.each(Object.keys(ACTIONS))(
  '%s is whole or absent, and reports it, whichever statement fails',
  async (name) => {
    const device = await setUp();
    const before = await everything(device.db);
    let statement = 1;
    for (; ; statement++) {
      device.fault.countdown = statement;
      const failure = await ACTIONS[name](device).then(
        () => null,
        (error) => error,
      );
      if (device.fault.countdown > 0) {
        device.fault.countdown = 0;
        expect(failure).toBeNull();
        break;
      }
      expect(failure?.message).toBe('disk I/O error');
      expect(await everything(device.db)).toEqual(before);
    }
    expect(statement).toBeGreaterThan(3);
    expect(await everything(device.db)).not.toEqual(before);
  },
);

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
