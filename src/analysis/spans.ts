import type { Survey } from '../domain/survey';
import { dateOf, DAY_MS, MINUTE_MS } from '../domain/time';

/** A stretch of time that counts. It never crosses a midnight of the surveyor's clock. */
export interface Span {
  fromMs: number;
  toMs: number;
  offsetMin: number;
  /** Its date, as the UTC milliseconds of that date's midnight. */
  date: number;
}

export function isExcludedAt({ exclusions }: Survey, at: number): boolean {
  return exclusions.length > 0 && exclusions.some(({ span }) => !span || (span[0] <= at && at < span[1]));
}

/** A survey's periods, less what is excluded. One that is still running has none: it may have been forgotten. */
export function countedSpans({ status, periods, exclusions }: Survey): Span[] {
  if (status === 'active') return [];
  const byDay = periods.flatMap(({ startedAt, endedAt, startOffsetMin: offsetMin }) => {
    const spans: Span[] = [];
    for (let fromMs = startedAt; endedAt !== null && fromMs < endedAt;) {
      const date = dateOf(fromMs, offsetMin);
      const toMs = Math.min(endedAt, date + DAY_MS - offsetMin * MINUTE_MS);
      spans.push({ fromMs, toMs, offsetMin, date });
      fromMs = toMs;
    }
    return spans;
  });
  return exclusions.reduce((spans, { span: cut }) => {
    const [cutFrom, cutTo] = cut ?? [-Infinity, Infinity];
    return spans
      .flatMap((span) => [
        { ...span, toMs: Math.min(span.toMs, cutFrom) },
        { ...span, fromMs: Math.max(span.fromMs, cutTo) },
      ])
      .filter(({ fromMs, toMs }) => fromMs < toMs);
  }, byDay);
}

/** How much of the time from one moment to another lies in these spans. */
export function overlapMs(spans: readonly Span[], fromMs = -Infinity, toMs = Infinity): number {
  let total = 0;
  for (const span of spans) total += Math.max(0, Math.min(toMs, span.toMs) - Math.max(fromMs, span.fromMs));
  return total;
}

/** Whether its length cannot be taken whole, because part is excluded or it ran on several dates. */
export function isInParts(survey: Survey): boolean {
  const spans = countedSpans(survey);
  return spans.length > 0 && (survey.exclusions.length > 0 || spans[0]?.date !== spans.at(-1)?.date);
}
