import { sql } from 'drizzle-orm';

import { formatBytes, sumOf } from '../../domain/numbers';
import type { Queries } from '../database';
import { jsonRows } from '../jsonRows';

/** A change, with its row and its index entries, takes about as much room and time as this many fixes. */
const FIXES_A_CHANGE = 35;
const FIXES_A_TURN = 60_000;

interface Weighed {
  id: string;
  projectId: string;
  /** In fixes. */
  weight: number;
}

/** Every survey on the device, deleted ones too. */
async function weighSurveys(q: Queries): Promise<Weighed[]> {
  const rows = await jsonRows<[string, string, number]>(
    q,
    sql`id, project_id, weight`,
    sql`select id, project_id, ${FIXES_A_CHANGE} * (select count(*) from main.changes where survey_id = survey.id)
        + coalesce((select summary ->> 'fixCount' from main.tracks where survey_key = key), 0) as weight
      from (select id, project_id, key from main.surveys
        union select survey_id, project_id, null from main.changes where kind = 'delete' and survey_id is not null and survey_id not in (select id from main.surveys)) as survey
      order by key`,
  );
  return rows.map(([id, projectId, weight]) => ({ id, projectId, weight }));
}

function inTurns(surveys: Weighed[]): string[][] {
  const turns: string[][] = [];
  let room = 0;
  for (const { id, weight } of surveys) {
    if (weight > room) {
      turns.push([]);
      room = FIXES_A_TURN;
    }
    turns.at(-1)?.push(id);
    room -= weight;
  }
  return turns;
}

async function bytesIn(q: Queries, schema: 'main' | 'file'): Promise<number> {
  const read = async (name: string): Promise<number> =>
    (await q.values<[number]>(sql.raw(`pragma ${schema}.${name}`)))[0]?.[0] ?? 0;
  return ((await read('page_count')) - (await read('freelist_count'))) * (await read('page_size'));
}

const tooLarge = (limitBytes: number): Error =>
  new Error(
    `It would be over this device’s limit of ${formatBytes(limitBytes)} for a project file. Back up one project at a time, or move some surveys to another project.`,
  );

/** The size is only a guess until the file is written, so it is refused at once only if it is well over. */
const GUESS_MARGIN = 1.2;

/** The surveys to copy in each turn. */
export async function planTurns(q: Queries, projectIds: string[], limitBytes: number): Promise<string[][]> {
  const all = await weighSurveys(q);
  const chosen = all.filter(({ projectId }) => projectIds.includes(projectId));
  const [part, whole] = [chosen, all].map((some) => sumOf(some, ({ weight }) => weight)) as [number, number];
  if ((part / whole) * (await bytesIn(q, 'main')) > limitBytes * GUESS_MARGIN) throw tooLarge(limitBytes);
  return inTurns(chosen);
}

/** A backup that this device could not open again would be no backup. */
export async function refuseOutgrown(q: Queries, limitBytes: number): Promise<void> {
  if ((await bytesIn(q, 'file')) > limitBytes) throw tooLarge(limitBytes);
}
