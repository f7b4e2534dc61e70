import { formatLength } from '../../domain/geo';
import { hasWeather } from '../../domain/survey';
import { formatClock, formatDuration, MINUTE_MS } from '../../domain/time';
import { reachOf } from '../../domain/vantagePoint';
import { spanOfWeather } from '../../domain/weather';
import type { Ledger } from '../ledger';
import { isExcludedAt, overlapMs } from '../spans';
import { inSurvey, type Finding, type Subject } from './subject';

/** A note is due each hour, and may wait for a flight to end. */
const LONGEST_GAP_MS = 90 * MINUTE_MS;

export function* missingWeather(subjects: readonly Subject[]): Generator<Finding> {
  for (const { survey, spans, weather } of subjects) {
    const { id, kind } = survey;
    if (kind === 'transect') {
      if (!hasWeather(survey)) yield inSurvey('weather', survey, 'details', 'No weather was noted', id);
      continue;
    }
    const times = [-Infinity, ...weather.map(({ at }) => at)];
    const gapMs = Math.max(...times.map((at, index) => overlapMs(spans, at, times[index + 1])));
    if (weather.length === 0) yield inSurvey('weather', survey, 'weather', 'No weather was noted', id);
    else if (gapMs > LONGEST_GAP_MS)
      yield inSurvey('weather', survey, 'weather', `No weather was noted for ${formatDuration(gapMs)}`, id);
  }
}

/** A viewshed traced from a raster overshoots its radius a little. */
const REACH_SHARE = 0.95;

export function* poorVisibility(subjects: readonly Subject[], { views }: Ledger): Generator<Finding> {
  const reaches = new Map(views.map(({ point }) => [point.id, reachOf(point)]));
  for (const { survey, spans, weather } of subjects) {
    const reachM = reaches.get(survey.vantagePointId ?? '') ?? 0;
    for (const note of weather) {
      const seenM = (note.visibilityKm ?? Infinity) * 1000;
      if (seenM >= reachM * REACH_SHARE) continue;
      // Excluding the stretch from the note on mends it, wherever the user says that the fog lifted.
      const [fromMs, toMs] = spanOfWeather(note, weather, survey);
      if (isExcludedAt(survey, note.at) || overlapMs(spans, fromMs, toMs) <= MINUTE_MS) continue;
      const detail = `Visibility at ${formatClock(note)} was ${formatLength(seenM)} of ${formatLength(reachM)}`;
      yield inSurvey('visibility', survey, note.id, detail, `${note.id}:${note.visibilityKm}`);
    }
  }
}
