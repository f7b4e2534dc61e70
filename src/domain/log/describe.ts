// Records and their values in words.
import { formatRange, type HeightBand } from '../bands';
import { formatBandTimes, type Flight } from '../flight';
import { formatPosition, type Position } from '../geo';
import { describeBird, describeScenario } from '../modelInputs';
import { countOf } from '../numbers';
import { titleOf, type Observation } from '../observation';
import type { Project } from '../project';
import type { SiteLayer } from '../site';
import { speciesName } from '../species/ref';
import { formatExcluded, formatSpan, startOf, type Survey } from '../survey';
import { formatClock, formatDay, MONTHS, type Moment } from '../time';
import { describeViewshed, type VantagePoint } from '../vantagePoint';
import type { Save, Values } from './changes';
import type { SharedTable } from './shared';

type Any = Project &
  Omit<Survey, 'kind'> &
  SiteLayer &
  Observation &
  Flight &
  VantagePoint &
  Moment &
  Position;

export const when = (moment: Moment): string =>
  `${formatDay(moment)} ${formatClock(moment, { seconds: true })}`;
const parts = (...some: unknown[]): string => some.filter(Boolean).join(', ');
const describeBand = (band: HeightBand): string => [...new Set([band.label, formatRange(band)])].join(' ');

/** Of projects, vantage points and layers, by id. */
export type Names = Record<string, string>;

/** A field's name, and how to put its value where plain text will not do. */
const FIELDS: Record<string, [label: string, describe?: (values: Any, names: Names) => string]> = {
  turbine: [
    'Turbine',
    ({ hubHeightM, rotorDiameterM }) =>
      parts(hubHeightM && `hub ${hubHeightM} m`, rotorDiameterM && `rotor ${rotorDiameterM} m`),
  ],
  bands: ['Height bands', ({ bands }) => parts(...bands.map((band) => !band.retired && describeBand(band)))],
  targetSpecies: ['Target species', ({ targetSpecies }) => parts(...targetSpecies.map(speciesName))],
  sensitiveSpecies: [
    'Sensitive species',
    ({ sensitiveSpecies }) => parts(...sensitiveSpecies.map(speciesName)),
  ],
  seasons: [
    'Seasons',
    ({ seasons }) => parts(...seasons.map(({ name, firstMonth }) => `${name} from ${MONTHS[firstMonth]}`)),
  ],
  scenarios: [
    'Turbine scenarios',
    ({ scenarios }) => scenarios.map((each) => `${each.name} (${describeScenario(each)})`).join('; '),
  ],
  birds: ['Bird inputs', ({ birds }) => birds.map(describeBird).join('; ')],
  exclusions: [
    'Excluded from analysis',
    (survey) => survey.exclusions.map((each) => `${formatExcluded(each, survey)}: ${each.reason}`).join('; '),
  ],
  acceptedChecks: ['Checks accepted', ({ acceptedChecks }) => String(acceptedChecks.length)],
  typedLengthM: ['Typed length (m)'],
  gridEpsg: ['Grid (EPSG)'],
  analysisArea: [
    'Analysis area',
    ({ analysisArea: area }, names) =>
      area ? ('bufferM' in area ? `${area.bufferM} m buffer` : (names[area.layerId] ?? 'a layer')) : '',
  ],
  viewshed: ['Viewshed', ({ viewshed }) => describeViewshed(viewshed)],
  position: ['Position', (position) => formatPosition(position)],
  features: ['Shapes', ({ features }) => countOf(features.length, 'shape')],
  home: [
    'Project or vantage point',
    ({ projectId, vantagePointId: pointId }, names) =>
      parts(names[projectId] ?? 'another project', pointId && (names[pointId] ?? 'a former vantage point')),
  ],
  times: [
    'Times',
    (survey) =>
      parts(formatSpan(survey), survey.periods.length > 1 && countOf(survey.periods.length - 1, 'break')),
  ],
  time: ['Time', ({ at, observedAt, offsetMin }) => when({ at: at ?? observedAt, offsetMin })],
  timing: [
    'Timing',
    (flight) => `${when(startOf(flight))}, ${formatBandTimes(flight.bandTimes) || 'being timed'}`,
  ],
  line: [
    'Line',
    ({ line }) => (line[0] ? `${countOf(line.length, 'point')} from ${formatPosition(line[0])}` : ''),
  ],
  species: ['Species', speciesName],
  height: ['Height', ({ bandLabel, heightM }) => parts(bandLabel, heightM !== null && `${heightM} m`)],
  directionDeg: ['Direction (°)'],
  distanceM: ['Distance (m)'],
  rotorDiameterM: ['Rotor diameter (m)'],
  ageSex: ['Age/sex'],
  windDirDeg: ['Wind from (°)'],
  windSpeedMs: ['Wind speed (m/s)'],
  plannedMin: ['Planned length (min)'],
  windBeaufort: ['Wind force'],
  cloudOktas: ['Cloud (eighths)'],
  visibilityKm: ['Visibility (km)'],
  temperatureC: ['Temperature (°C)'],
};

export function labelOf(field: string): string {
  return (
    FIELDS[field]?.[0] ??
    field
      .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
      .replace(/^./, (letter) => letter.toUpperCase())
  );
}

export function describeValue({ record }: Save, field: string, names: Names): string {
  const plain = record[field] ?? '';
  return (
    FIELDS[field]?.[1]?.(record as unknown as Any, names) ??
    (typeof plain === 'object' ? JSON.stringify(plain) : String(plain))
  );
}

export function titleOfRecord(table: SharedTable, values: Values): string {
  const record = values as unknown as Any;
  const moment = { at: record.observedAt ?? record.startedAt ?? record.at, offsetMin: record.offsetMin };
  const bird = (): string => (speciesName(record) ? titleOf(record) : 'no species');
  const titles: Record<SharedTable, () => string> = {
    projects: () => `Project ${record.name}`,
    turbines: () => `Turbine ${record.name}`,
    layers: () => `Layer ${record.name}`,
    vantage_points: () => `Vantage point ${record.name}`,
    surveys: () => `${record.name}, ${formatDay(moment)}`,
    observations: () => `${bird()}, ${when(moment)}`,
    flights: () => `Flight, ${bird()}, ${when(moment)}`,
    tallies: () => `Tally, ${bird()}, ${when(moment)}`,
    weather: () => `Weather, ${when(moment)}`,
  };
  return titles[table]();
}
