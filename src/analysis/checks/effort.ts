import { groupBy } from '../../domain/collections';
import { formatLength } from '../../domain/geo';
import { countOf, sumOf } from '../../domain/numbers';
import { normaliseName } from '../../domain/species/ref';
import { effortMs } from '../../domain/survey';
import { HOUR_MS, formatDuration, MINUTE_MS } from '../../domain/time';
import { FRESH_MS } from '../../domain/track';
import type { Coverage } from '../evidence';
import type { Ledger } from '../ledger';
import { overlapMs } from '../spans';
import { inSurvey, type Finding, type Subject } from './subject';

const SHORTEST_MIN = { watch: 15, transect: 2 };
const LONGEST_MS = 12 * HOUR_MS;
const OVERRUN_MS = HOUR_MS;
const FASTEST_KMH = { walked: 10, driven: 120 };

function doubtTimes({ survey, spans }: Subject): string | undefined {
  const { kind, periods, plannedMin, endGuessed } = survey;
  const [wholeMs, countedMs] = [effortMs(periods, 0), overlapMs(spans)];
  const plannedMs = (plannedMin ?? Infinity) * MINUTE_MS;
  if (endGuessed)
    return `It was still active when its file was made, so ${formatDuration(wholeMs)} is a guess`;
  if (wholeMs < Math.min(SHORTEST_MIN[kind] * MINUTE_MS, plannedMs))
    return `It lasted under ${countOf(Math.floor(wholeMs / MINUTE_MS) + 1, 'minute')}`;
  if (countedMs > LONGEST_MS) return `It lasted ${formatDuration(countedMs)}`;
  const unbrokenMs = Math.max(
    ...periods.map(({ startedAt, endedAt }) => overlapMs(spans, startedAt, endedAt ?? startedAt)),
  );
  return unbrokenMs > plannedMs + OVERRUN_MS
    ? `It ran ${formatDuration(unbrokenMs)} with no break`
    : undefined;
}

export function* implausibleLengths(subjects: readonly Subject[], { stints }: Ledger): Generator<Finding> {
  const stintsOf = groupBy(stints, ({ survey }) => survey);
  for (const subject of subjects) {
    const { survey, spans } = subject;
    const countedMs = overlapMs(spans);
    const doubt = doubtTimes(subject);
    const km = sumOf(stintsOf.get(survey) ?? [], (stint) => stint.km ?? 0);
    if (doubt) yield inSurvey('length', survey, 'times', doubt, `${survey.id}:${countedMs}`);
    else if (km / (countedMs / HOUR_MS) > FASTEST_KMH[survey.travel]) {
      const detail = `${formatLength(km * 1000)} ${survey.travel} in ${formatDuration(countedMs)}`;
      yield inSurvey('length', survey, 'details', detail, `${survey.id}:${countedMs}:${km.toFixed(1)}`);
    }
  }
}

const SILENT_END_MS = 10 * MINUTE_MS;

function doubtTrack({ survey, spans }: Subject, coverage: Coverage | undefined): string | undefined {
  if (!survey.trackM) return coverage?.fixCount ? 'Its track has no length' : 'It has no track';
  if (!coverage) return undefined;
  const silentMs = overlapMs(spans, coverage.lastFixAt);
  const gapCount = coverage.pieceCount - survey.periods.length;
  if (silentMs > SILENT_END_MS) return `Its track stops ${formatDuration(silentMs)} before its end`;
  if (gapCount > 0) return `Its track has ${countOf(gapCount, 'gap')}`;
  return coverage.fixCount * FRESH_MS < overlapMs(spans) ? 'Its track has few fixes for its time' : undefined;
}

export function* missingTracks(subjects: readonly Subject[], { evidence }: Ledger): Generator<Finding> {
  const coverage = new Map(evidence.coverage?.map((each) => [each.surveyId, each]));
  for (const subject of subjects) {
    const { survey } = subject;
    const doubt =
      survey.kind === 'transect' && !survey.typedLengthM && doubtTrack(subject, coverage.get(survey.id));
    if (doubt) yield inSurvey('track', survey, 'details', doubt, survey.id);
  }
}

/** Times from paper are to the minute. */
const OVERLAP_MS = MINUTE_MS;

/** Two watches at once from one vantage point, or one observer on two surveys. */
export function* overlappingSurveys(subjects: readonly Subject[]): Generator<Finding> {
  let underWay: Subject[] = [];
  for (const subject of subjects) {
    const { survey, spans } = subject;
    underWay = underWay.filter((earlier) => (earlier.survey.finishedAt ?? 0) > survey.startedAt);
    for (const { survey: other, spans: theirs } of underWay) {
      const sharedMs = sumOf(theirs, ({ fromMs, toMs }) => overlapMs(spans, fromMs, toMs));
      if (sharedMs <= OVERLAP_MS) continue;
      const key = `${survey.id}:${other.id}:${sharedMs}`;
      const overlap = `${other.name} for ${formatDuration(sharedMs)}`;
      if (survey.vantagePointId && survey.vantagePointId === other.vantagePointId)
        yield inSurvey('duplicate', survey, 'details', `It shares its vantage point with ${overlap}`, key);
      else if (survey.observer && normaliseName(survey.observer) === normaliseName(other.observer))
        yield inSurvey('two-places', survey, 'details', `Its observer was also on ${overlap}`, key);
    }
    underWay.push(subject);
  }
}
