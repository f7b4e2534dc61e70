import type { z } from 'zod';

import { breachOf, RECORD_RULES, ROW_RULES } from '../../domain/log/rules';
import type { SqlConnection } from '../../domain/platform';

const RULES: Record<string, z.ZodType> = {
  ...RECORD_RULES,
  drafts: ROW_RULES.drafts.shape.values,
  flight_drafts: ROW_RULES.flightDrafts.shape.values,
};

/** What to look at once a table has been written: the name of a rule, and the JSON that must keep it. */
const WRITTEN = Object.entries({
  changes:
    'select table_name, record from changes where rowid > (select last_row from writer) and record is not null',
  drafts: `select 'drafts', "values" from drafts`,
  flight_drafts: `select 'flight_drafts', "values" from flight_drafts`,
});

/**
 * Holds a write to the rules that a project file must keep. History is never rewritten, so a value that got in
 * against them would fail every backup from then on, whereas now the user can still mend it.
 */
export async function refuseBreaches(
  connection: SqlConnection,
  tableNames: ReadonlySet<string>,
): Promise<void> {
  const selects = WRITTEN.flatMap(([table, select]) => (tableNames.has(table) ? select : []));
  if (selects.length === 0) return;
  for (const [table, json] of (await connection.query(selects.join(' union all '), [])) as [
    string,
    string,
  ][]) {
    const breach = RULES[table] && breachOf(RULES[table], JSON.parse(json), table);
    if (breach) throw new Error(`That breaks a rule of the data: ${breach}.`);
  }
}
