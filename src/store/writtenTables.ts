import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { SHARED } from '../domain/log/shared';
import * as schema from './schema';

const WRITE = /^\s*(?:insert(?: or \w+)? into|update|(delete) from)\s+"?(\w+)/i;

const CASCADES = Object.values(schema).flatMap((table) =>
  getTableConfig(table)
    .foreignKeys.filter(({ onDelete }) => onDelete)
    .map((key) => ({ parent: getTableName(key.reference().foreignTable), child: getTableName(table) })),
);

function reachedFrom(table: string): string[] {
  return CASCADES.flatMap(({ parent, child }) => (parent === table ? [child, ...reachedFrom(child)] : []));
}

/** The tables that a statement may change: by name, by the log's triggers, and by cascade. */
export function tablesWrittenBy(sql: string): string[] {
  const [, deletes, table] = WRITE.exec(sql) ?? [];
  if (!table) return [];
  return [table, ...(table in SHARED ? ['changes'] : []), ...(deletes ? reachedFrom(table) : [])];
}
