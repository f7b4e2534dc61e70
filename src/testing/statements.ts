import type { SqlConnection, SqlValue } from '../domain/platform';
import { openDatabase, type Database } from '../store/database';
import { NODE_DEVICE, nodeConnection } from './nodeDatabase';

/** These grow with every day in the field. */
const BIG_TABLES = ['surveys', 'tracks', 'fixes', 'observations', 'flights', 'tallies', 'weather', 'changes'];

interface Statement {
  sql: string;
  params: SqlValue[];
  answer: unknown[][];
}

interface Work {
  statements: number;
  /** Of all answers, as JSON. */
  characters: number;
  /** The big tables that a statement reads from end to end, each with that statement. */
  scans: string[];
  /** Every line of every query plan. */
  plan: string;
}

type Instruction = [address: number, opcode: string, cursor: number, rootPage: number, schema: number];

/** A query plan leaves out triggers and cascades, but the statement's program has them. */
async function rewoundTables(connection: SqlConnection, { sql, params }: Statement): Promise<string[]> {
  const roots = await connection.query(
    "select rootpage, tbl_name from sqlite_schema where coalesce(sql, '') not like 'create%index%where%'",
    [],
  );
  const tableAt = new Map(roots as [number, string][]);
  const cursors = new Map<number, string | undefined>();
  const program = (await connection.query(`explain ${sql}`, params)) as Instruction[];
  return program.flatMap(([address, opcode, cursor, rootPage, schema]) => {
    if (address === 0) cursors.clear();
    if (/^(OpenRead|OpenWrite|ReopenIdx)$/.test(opcode) && schema === 0)
      cursors.set(cursor, tableAt.get(rootPage));
    return (opcode === 'Rewind' && cursors.get(cursor)) || [];
  });
}

async function examine(connection: SqlConnection, statements: Statement[]): Promise<Work> {
  const work: Work = { statements: statements.length, characters: 0, scans: [], plan: '' };
  for (const statement of statements) {
    const rows = await connection.query(`explain query plan ${statement.sql}`, statement.params);
    const steps = rows.map((row) => String(row[3]));
    const scanned = [
      ...steps.map((step) => /^SCAN (\w+)$/.exec(step)?.[1]),
      ...(await rewoundTables(connection, statement)),
    ];
    for (const table of BIG_TABLES)
      if (scanned.includes(table)) work.scans.push(`${table}: ${statement.sql}`);
    work.characters += JSON.stringify(statement.answer).length;
    work.plan += steps.map((step) => `${step}\n`).join('');
  }
  return work;
}

/** The app's database, and a way to learn what SQLite was given to do during an action. */
export async function watchedDatabase(): Promise<{
  db: Database;
  workOf: (action: () => Promise<unknown>) => Promise<Work>;
}> {
  const connection = nodeConnection();
  let statements: Statement[] = [];
  async function query(sql: string, params: SqlValue[]): Promise<unknown[][]> {
    const answer = await connection.query(sql, params);
    statements.push({ sql, params, answer });
    return answer;
  }
  return {
    db: await openDatabase({ ...connection, query }, NODE_DEVICE),
    async workOf(action) {
      statements = [];
      await action();
      return examine(connection, [...statements]);
    },
  };
}
