import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { columnsOf, fieldsOf, isOfSurvey, SHARED_TABLES, type SharedTable } from '../../domain/log/shared';
import type { Moment } from '../../domain/time';
import * as schema from '../schema';

const COLUMNS = new Map<string, Record<string, Column>>(
  Object.values(schema).map((table) => [getTableName(table), getTableColumns(table)]),
);

/** `json_object` alone would round a real number to 15 digits. */
function recordJson(table: SharedTable): string {
  const members = columnsOf(table).map((key) => {
    const value = `new.${toSnakeCase(key)}`;
    const { dataType, columnType } = COLUMNS.get(table)?.[key] ?? {};
    return `'${key}', ${dataType === 'json' ? `json(${value})` : columnType === 'SQLiteReal' ? `json(lower(quote(${value})))` : value}`;
  });
  return `json_object(${members.join(', ')})`;
}

const differs = (columns: string[]): string =>
  columns
    .map(toSnakeCase)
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
    `insert into changes (id, author, at, offset_min, stamp, saw, ${Object.keys(change).map(toSnakeCase).join(', ')})
      select session || '.' || serial, coalesce((select value ->> '$' from settings where name = 'author'), ''), at, offset_min,
        max(at, coalesce((select max(stamp) + 1 ${earlier}), 0)), (select json_group_array(id) ${earlier}), ${Object.values(change).join(', ')}
      from writer`,
  ];
}

/** From the log, since in a cascade the survey's row has gone already. */
const projectOfSurvey = (row: string): string =>
  `(select project_id from changes where record_id = ${row}.survey_id)`;
const WITH_SURVEY = `iif(exists (select 1 from surveys where id = old.survey_id), null, '["surveyId"]')`;

/** Logs a trigger's row: `new` as a save of these fields, and `old` as a delete. */
function logRow(table: SharedTable, row: 'new' | 'old', fields = 'null'): string[] {
  return appendSql({
    projectId: isOfSurvey(table)
      ? projectOfSurvey(row)
      : `${row}.${table === 'projects' ? 'id' : 'project_id'}`,
    surveyId: isOfSurvey(table) ? `${row}.survey_id` : table === 'surveys' ? `${row}.id` : 'null',
    tableName: `'${table}'`,
    recordId: `${row}.id`,
    kind: row === 'old' ? "'delete'" : "'save'",
    fields: row === 'old' && isOfSurvey(table) ? WITH_SURVEY : fields,
    record: row === 'old' ? 'null' : recordJson(table),
  });
}

const trigger = (table: string, event: string, when: string, statements: string[]): string =>
  `create temp trigger log_${table}_${event} after ${event} on main.${table}
    when (select logging from writer) and (${when}) begin ${statements.join('; ')}; end;`;

const triggersOf = (table: SharedTable): string =>
  trigger(table, 'insert', 'true', logRow(table, 'new')) +
  trigger(table, 'update', differs(columnsOf(table)), logRow(table, 'new', changedFields(table))) +
  trigger(table, 'delete', 'true', [`${ERASE} and record_id = old.id`, ...logRow(table, 'old')]);

const awaitsBackup = (recordId: string): string[] => [
  `update changes set backed_up = 0 where record_id = ${recordId} and backed_up`,
];

/**
 * Drafts have no history, but typing in one is work that no backup has. One that goes without becoming a record is
 * logged as deleted, or each file from a colleague would bring it back.
 */
const DRAFT_TRIGGERS =
  trigger('drafts', 'insert', 'not new.editing', awaitsBackup('new.survey_id')) +
  trigger(
    'drafts',
    'update',
    'old."values" <> new."values" and not new.editing',
    awaitsBackup('new.survey_id'),
  ) +
  trigger('flight_drafts', 'insert', 'true', awaitsBackup('new.id')) +
  trigger(
    'drafts',
    'delete',
    'not exists (select 1 from changes where record_id = old.id and fields is null)',
    [...logRow('observations', 'old'), 'update changes set backed_up = 1 where record_id = old.id'],
  );

/** Leaves only ids and times. */
export const ERASE = "update changes set record = null, fields = null, author = '' where record is not null";

/**
 * Triggers keep the log, so that no write can forget it, cascades included. They are temporary, and so are in
 * neither the database file nor a project file.
 */
export function startLogSql(session: string): string {
  return `pragma temp_store = memory;
    create temp table writer (session, serial, at, offset_min, logging, last_row);
    insert into writer values ('${session.replace(/\W/g, '').slice(0, 20)}', 0, 0, 0, 1, 0);
    ${SHARED_TABLES.map(triggersOf).join('')}${DRAFT_TRIGGERS}`;
}

/** Opens each write. `last_row` is where the log then ended. */
export const signSql = ({ at, offsetMin }: Moment, logging: boolean): string =>
  `update writer set at = ${Math.round(at)}, offset_min = ${Math.round(offsetMin)}, logging = ${Number(logging)},
    last_row = coalesce((select max(rowid) from changes), 0)`;
