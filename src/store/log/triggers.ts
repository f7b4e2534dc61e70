import { getTableColumns, type Table } from 'drizzle-orm';

import { columnsOf, fieldsOf, isOfSurvey, SHARED_TABLES, type SharedTable } from '../../domain/log/shared';
import type { Moment } from '../../domain/time';
import * as schema from '../schema';
import { sqlName } from '../wholeRows';

const tableOf = (name: SharedTable): Table => schema[name === 'vantage_points' ? 'vantagePoints' : name];

/** `json_object` alone would round a real number to 15 digits. */
function recordJson(table: SharedTable): string {
  const columns = getTableColumns(tableOf(table));
  const members = columnsOf(table).map((key) => {
    const value = `new.${sqlName(key)}`;
    const { dataType, columnType } = columns[key] ?? {};
    return `'${key}', ${dataType === 'json' ? `json(${value})` : columnType === 'SQLiteReal' ? `json(lower(quote(${value})))` : value}`;
  });
  return `json_object(${members.join(', ')})`;
}

const differs = (columns: string[]): string =>
  columns
    .map(sqlName)
    .map((name) => `old.${name} is not new.${name}`)
    .join(' or ');

function changedFields(table: SharedTable): string {
  const names = Object.entries(fieldsOf(table)).map(
    ([field, columns]) => `iif(${differs(columns)}, '"${field}",', '')`,
  );
  return `'[' || rtrim(${names.join(' || ')}, ',') || ']'`;
}

/** Takes the next id and the author's signature. The other arguments are SQL. */
export function appendSql(
  change: Record<'projectId' | 'surveyId' | 'tableName' | 'recordId' | 'kind' | 'fields' | 'record', string>,
): string[] {
  const earlier = `from changes where record_id = ${change.recordId}`;
  return [
    'update writer set serial = serial + 1',
    `insert into changes (id, author, at, offset_min, stamp, saw, ${Object.keys(change).map(sqlName).join(', ')})
      select session || '.' || serial, coalesce((select value ->> '$' from settings where name = 'author'), ''), at, offset_min,
        max(at, coalesce((select max(stamp) + 1 ${earlier}), 0)), (select json_group_array(id) ${earlier}), ${Object.values(change).join(', ')}
      from writer`,
  ];
}

function triggersOf(table: SharedTable): string {
  function trigger(event: string, when: string, fields: string, ...before: string[]): string {
    const row = event === 'delete' ? 'old' : 'new';
    // From the log, since in a cascade the survey's row has gone already.
    const throughSurvey = `(select project_id from changes where record_id = ${row}.survey_id)`;
    const append = appendSql({
      projectId: isOfSurvey(table) ? throughSurvey : `${row}.${table === 'projects' ? 'id' : 'project_id'}`,
      surveyId: isOfSurvey(table) ? `${row}.survey_id` : table === 'surveys' ? `${row}.id` : 'null',
      tableName: `'${table}'`,
      recordId: `${row}.id`,
      kind: row === 'old' ? "'delete'" : "'save'",
      fields,
      record: row === 'old' ? 'null' : recordJson(table),
    });
    return `create temp trigger log_${table}_${event} after ${event} on main.${table}
      when (select logging from writer) and (${when}) begin ${[...before, ...append].join('; ')}; end;`;
  }
  return (
    trigger('insert', 'true', 'null') +
    trigger('update', differs(columnsOf(table)), changedFields(table)) +
    trigger('delete', 'true', 'null', `${ERASE} and record_id = old.id`)
  );
}

/** Leaves only ids and times. */
export const ERASE = "update changes set record = null, fields = null, author = '' where record is not null";

/**
 * Triggers keep the log, so that no write can forget it, cascades included. They are temporary, and so are in
 * neither the database file nor a project file.
 */
export function startLogSql(session: string): string {
  return `pragma temp_store = memory;
    create temp table writer (session, serial, at, offset_min, logging);
    insert into writer values ('${session.replace(/\W/g, '').slice(0, 20)}', 0, 0, 0, 1);
    ${SHARED_TABLES.map(triggersOf).join('')}`;
}

export const signSql = ({ at, offsetMin }: Moment, logging: boolean): string =>
  `update writer set at = ${Math.round(at)}, offset_min = ${Math.round(offsetMin)}, logging = ${Number(logging)}`;
