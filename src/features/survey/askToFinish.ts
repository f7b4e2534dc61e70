import { countOf } from '../../domain/numbers';
import { formatMoment } from '../../domain/time';
import { now } from '../../platform/device';
import type { Loose } from '../../store/looseEnds';
import type { Ending } from '../../store/surveys';
import { choose } from '../../ui/overlays';

/** Raises unfinished drafts, and offers an earlier end for a survey that was left running. */
export async function askToFinish(
  { survey, draftCount, idleSince }: Loose,
  title: string,
  lead: string,
): Promise<Ending | null> {
  const since = idleSince && formatMoment(idleSince, now());
  const lines = [
    lead,
    draftCount > 0 && `${countOf(draftCount, 'parked sighting')} will be in no export until completed.`,
    since &&
      `${survey.kind === 'watch' ? 'Nothing was planned or recorded after' : 'The last record or movement was'} ${since}. Ending there keeps the idle time out of your effort.`,
  ];
  const answer = await choose({
    title,
    message: lines.filter(Boolean).join('\n\n'),
    choices: since
      ? [
          { label: 'End at last activity', value: 'then' },
          { label: 'Finish now', value: 'now' },
        ]
      : [{ label: 'Finish', value: 'now' }],
  });
  return answer && { id: survey.id, end: answer === 'then' && idleSince ? idleSince : now() };
}
