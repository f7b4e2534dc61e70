import { z } from 'zod';

import { refuse } from './refuse';
import { momentIn, type Exclusion, type Period, type Survey } from './survey';
import { formatDay, MINUTE_MS } from './time';
import { clockText, momentWithin, outsideEffort } from './timesForm';
import { clockField, dateField } from './typedTime';

export interface ExclusionValues {
  whole: boolean;
  /** On or after which the stretch starts. Only a survey of several days needs to ask. */
  date: string;
  from: string;
  to: string;
  reason: string;
}

export function exclusionValues(survey: Survey, { span, reason }: Exclusion): ExclusionValues {
  const [from = '', to = ''] = span?.map((at) => clockText(momentIn(survey, at))) ?? [];
  return { whole: !span, date: formatDay(momentIn(survey, span?.[0] ?? survey.startedAt)), from, to, reason };
}

/** The effort from a moment on. A minute's slack lets 06:00 stand for a start at 06:00:20. */
function effortFrom(periods: readonly Period[], fromMs: number): Period[] {
  return periods
    .map((period) => ({
      ...period,
      startedAt: Math.max(fromMs, period.startedAt - MINUTE_MS),
      endedAt: (period.endedAt ?? period.startedAt) + MINUTE_MS,
    }))
    .filter(({ startedAt, endedAt }) => startedAt < endedAt);
}

const reason = z.string().trim().min(1, 'Give the reason. The report lists it.');

export function exclusionSchema({ kind, periods, offsetMin }: Survey): z.ZodType<Exclusion, ExclusionValues> {
  const firstShowing = (clockMs: number, fromMs: number): number | undefined =>
    momentWithin(effortFrom(periods, fromMs), clockMs, fromMs)?.at;

  return z
    .discriminatedUnion('whole', [
      z.object({ whole: z.literal(true), date: z.string(), from: z.string(), to: z.string(), reason }),
      z.object({ whole: z.literal(false), date: dateField, from: clockField, to: clockField, reason }),
    ])
    .transform((values, context): Exclusion => {
      if (values.whole) return { span: null, reason: values.reason };
      const fromMs = firstShowing(values.from, values.date - offsetMin * MINUTE_MS);
      if (fromMs === undefined) return refuse(context, outsideEffort(periods, kind), 'from');
      if (firstShowing(values.to, 0) === undefined)
        return refuse(context, outsideEffort(periods, kind), 'to');
      const toMs = firstShowing(values.to, fromMs + 1000);
      if (toMs === undefined) return refuse(context, 'The end must be after the start.', 'to');
      return { span: [fromMs, toMs], reason: values.reason };
    });
}
