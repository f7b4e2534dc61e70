import type { Basemap } from '../domain/basemap';
import { newFlight } from '../domain/flight';
import { flightValues } from '../domain/flightForm';
import type { Save } from '../domain/log/changes';
import { draftToEdit } from '../domain/recordForm';
import { nextWeather } from '../domain/weather';
import { addBasemap, deleteBasemapRecord, showBasemap } from '../store/basemaps';
import { acceptChecks } from '../store/checks';
import { discardDraft, draftSaver, saveDraft } from '../store/drafts';
import { addExample, type WholeSurvey } from '../store/example';
import { addExports, deleteExportRecord } from '../store/exports';
import { deleteFlight, keepFlightDraft, markAlive, saveFlight, timeFlight } from '../store/flights';
import { deleteDisputed, loadDisputes, settleDispute, type Dispute } from '../store/log/conflicts';
import { undoDelete, type Deleted } from '../store/log/undo';
import { changeBird, deleteScenario, saveScenario } from '../store/modelInputs';
import { addObservation, correctObservation, deleteObservation } from '../store/observations';
import { markBackedUp } from '../store/projectFile/backedUp';
import { changeProject, deleteProject, listSpecies, reviseProject, saveProject } from '../store/projects';
import { assignSpecies } from '../store/recordedSpecies';
import { saveSettings } from '../store/settings';
import {
  addLayer,
  changeLayer,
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
  replaceExclusion,
  saveSurveyDetails,
  startTransect,
  startWatch,
} from '../store/surveys';
import { correctTimes } from '../store/surveyTimes';
import { combineVantagePoints, moveSurveys } from '../store/teams';
import { addFixes } from '../store/tracks';
import { addToTally, deleteWeather, saveWeather } from '../store/watchNotes';
import { seedEverything, type TestDevice } from '../testing/devices';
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
import { aFix } from '../testing/tracks';
import { applyProjectFile, previewProjectFile } from '../transfer/projectFiles';

const now = { at: T0 + 60_000, offsetMin: 120 };
const after = { id: 'running', end: now };
const KITE = { key: 1, scientificName: 'Milvus milvus', commonName: 'Red Kite' };
const LISTED = { ...KITE, id: 'key:1', code: 'KT' };
const STORED = { id: 'stored', projectId: 'project', name: 'Map', filePath: 'x', sizeBytes: 1 };
const BASEMAP: Basemap = {
  ...STORED,
  attribution: '',
  vectorLayers: null,
  format: 'pmtiles',
  minZoom: 0,
  maxZoom: 1,
  bounds: [0, 0, 1, 1],
  shown: true,
};
const EXPORT = { ...STORED, surveyId: null, format: 'csv', createdAt: T0, offsetMin: 0 } as const;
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
const DETAILS = {
  name: 'Renamed',
  observer: 'B',
  route: '',
  travel: 'walked',
  weather: '',
  windDirDeg: null,
  windSpeedMs: null,
  typedLengthM: null,
} as const;
const MADE_UP: WholeSurvey = {
  survey: aSurvey({ id: 'made', key: 20, projectId: 'example', status: 'finished', finishedAt: now.at }),
  observations: [anObservation({ id: 'bird', surveyId: 'made' })],
  fixes: [{ ...aFix(0), period: 1 }],
  flights: [],
  tallies: [],
  weather: [],
};
const TURBINE = {
  id: 'turbine',
  projectId: 'project',
  name: 'T2',
  lat: 56.25,
  lon: -3.5,
  rotorDiameterM: null,
};

/** What a screen would be holding. */
interface InHand {
  deleted: Deleted;
  dispute: Dispute;
  rival: Save;
}

/** Gives every action something to act on. The device is left with a colleague's file previewed. */
export async function makeBusy(device: TestDevice, colleague: TestDevice): Promise<InHand> {
  const { db } = device;
  await seedEverything(db);
  await saveVantagePoint(db, aVantagePoint({ id: 'twin' }));
  await saveProject(db, 'other', aProject({ id: 'other' }), T0);
  await addObservation(db, anObservation({ id: 'typed', speciesId: 'name:bop', scientificName: '' }));
  await addObservation(db, anObservation({ id: 'gone' }));
  const deleted = await deleteObservation(db, anObservation({ id: 'gone' }), T0);

  await colleague.open(await device.backUp());
  await correctObservation(db, anObservation({ count: 2 }));
  await correctObservation(colleague.db, anObservation({ count: 3 }));
  await device.open(await colleague.backUp());
  const [dispute] = await loadDisputes(db, 'project');
  const rival = dispute && 'rivals' in dispute.conflict && dispute.conflict.rivals[1];
  if (!rival) throw new Error('The two counts should be in conflict.');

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
  return { deleted, dispute, rival };
}

/** One use of each function of the store that writes, by its name. */
export const ACTIONS: Record<string, (device: TestDevice & InHand) => Promise<unknown>> = {
  addExample: ({ db }) =>
    addExample(db, aProject({ id: 'example' }), { turbines: [], layers: [], vantagePoints: [] }, [MADE_UP]),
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
        turbines: [{ ...TURBINE, id: 't2' }],
      },
      T0,
    ),
  deleteTurbine: ({ db }) => deleteTurbine(db, 'turbine'),
  changeLayer: ({ db }) => changeLayer(db, { id: 'layer', name: 'Renamed', kind: 'other' }),
  deleteLayer: ({ db }) => deleteLayer(db, 'layer'),
  addBasemap: ({ db }) => addBasemap(db, { ...BASEMAP, id: 'another' }),
  showBasemap: ({ db }) => showBasemap(db, 'project', null),
  deleteBasemapRecord: ({ db }) => deleteBasemapRecord(db, BASEMAP),
  addExports: ({ db }) => addExports(db, [{ ...EXPORT, id: 'another' }]),
  deleteExportRecord: ({ db }) => deleteExportRecord(db, EXPORT.id),
  saveTurbine: ({ db }) => saveTurbine(db, TURBINE),
  addLayer: ({ db }) =>
    addLayer(db, { id: 'new', projectId: 'project', name: 'Masts', kind: 'other', features: [] }),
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
  saveSurveyDetails: ({ db }) => saveSurveyDetails(db, 'running', DETAILS, T0),
  replaceExclusion: ({ db }) => replaceExclusion(db, 'watch', { after: { span: null, reason: 'Fog' } }, T0),
  acceptChecks: ({ db }) =>
    acceptChecks(
      db,
      ['survey', 'watch'].map((surveyId) => ({ id: 'check', surveyId })),
      true,
      T0,
    ),
  correctTimes: ({ db }) => correctTimes(db, 'watch', aWatch({ startedAt: T0 - 86_400_000 }).periods, T0),
  moveSurveys: ({ db }) => moveSurveys(db, { projectId: 'project' }, 'other'),
  deleteSurvey: ({ db }) => deleteSurvey(db, 'watch'),
  addFixes: ({ db }) => addFixes(db, [aFix(0), aFix(10, 30)]),
  saveDraft: ({ db }) => saveDraft(db, draftToEdit(anObservation())),
  draftSaver: ({ db }) => draftSaver(db)(draftToEdit(anObservation())),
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
  settleDispute: ({ db, dispute, rival }) => settleDispute(db, dispute, rival),
  deleteDisputed: ({ db, dispute }) => deleteDisputed(db, dispute),
  markAlive: ({ db }) => markAlive(db, ['timed'], now.at + 1000),
  deleteWeather: ({ db }) => deleteWeather(db, 'weather'),
  markBackedUp: ({ db }) => markBackedUp(db, ['A.1', 'A.2']),
  mergeFile: ({ db, files }) => applyProjectFile(db, files),
};
