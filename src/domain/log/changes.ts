import { fieldsOf, type SharedTable } from './shared';

/** A record's shared columns, by their names in code. */
export type Values = Record<string, unknown>;

/** One entry of the log that serves both history and merging. Merging two logs is their union. */
export interface Change {
  id: string;
  projectId: string;
  /** Of the record, or of the survey that it belongs to. */
  surveyId: string | null;
  tableName: SharedTable;
  recordId: string;
  kind: 'save' | 'delete';
  author: string;
  /** By the author's clock, which may be wrong. */
  at: number;
  offsetMin: number;
  /** The larger of `at` and the record's highest stamp + 1, so an edit outranks all that it saw. */
  stamp: number;
  /** Those that a save set; null, as when a record is made, is all. A delete has `['surveyId']` if its survey went too. */
  fields: string[] | null;
  /** The whole record after it. Null in a delete, and erased while the record is deleted. */
  record: Values | null;
  /** The ids of every change to the record that its device had. */
  saw: string[];
}

export type Save = Change & { record: Values };

/** A change that is brought back after a delete gets a new id, but keeps its place among the others. */
const originalId = (id: string): string => id.split('+')[0] ?? id;

export const byStamp = (a: Change, b: Change): number =>
  a.stamp - b.stamp || (a.id < b.id ? -1 : Number(a.id > b.id));
const sets = ({ fields }: Change, field: string): boolean => fields?.includes(field) ?? true;

export const isDelete = ({ kind }: Change): boolean => kind === 'delete';
/** Aimed at the record itself, and not at its survey. */
export const isOwnDelete = (change: Change): boolean => isDelete(change) && change.fields === null;

/** The saves, erased or not, that none of these deletes saw. */
export function unseenBy(deletes: (change: Change) => boolean, log: readonly Change[]): Change[] {
  const seen = new Set(log.filter(deletes).flatMap(({ saw }) => saw));
  return log.filter(({ id, kind }) => kind === 'save' && !seen.has(id));
}

/** Those that are not erased, each once, oldest first. */
export function savesIn(log: readonly Change[]): Save[] {
  const saves = log.filter((change): change is Save => change.record !== null);
  if (saves.length < 2) return saves;
  return [...new Map(saves.sort(byStamp).map((save) => [originalId(save.id), save])).values()];
}

/**
 * The saves that give a record its values: those that no delete saw. A record that lives on only for the sake of
 * another has none such, and is as it was before the delete.
 */
export function liveSaves(log: readonly Change[]): Save[] {
  const unseen = log.some(isDelete) ? savesIn(unseenBy(isDelete, log)) : [];
  return unseen.length > 0 ? unseen : savesIn(log);
}

export function valueOf({ tableName, record }: Pick<Save, 'tableName' | 'record'>, field: string): Values {
  return Object.fromEntries((fieldsOf(tableName)[field] ?? []).map((column) => [column, record[column]]));
}

/** Each field takes the highest-stamped live save that set it, or else the newest one's copy. */
export function recordOf(log: readonly Change[]): Values | null {
  if (log.length === 1) return log[0]?.record ?? null;
  const saves = liveSaves(log);
  const newest = saves.at(-1);
  if (!newest) return null;
  const record = { ...newest.record };
  for (const save of saves) {
    if (save.fields === null) Object.assign(record, save.record);
    else for (const field of save.fields) Object.assign(record, valueOf(save, field));
  }
  // A survey stays where it was last put, even by its deleter, since the place that it left may be gone.
  const moves = newest.tableName === 'surveys' ? savesIn(log).filter((save) => sets(save, 'home')) : [];
  return Object.assign(record, ...moves.slice(-1).map((move) => valueOf(move, 'home'))) as Values;
}

export type Conflict =
  /** Set to different values by people who had not seen each other's. The first is the one in use. */
  | { field: string; rivals: Save[] }
  /** Deleted by someone who had not seen all the work on it, and so kept. */
  | { deletion: Change };

/** The different values that nobody has written over, newest first. */
function rivalsFor(field: string, saves: readonly Save[]): Save[] {
  const overruled = new Set<string>();
  const rivals = new Map<string, Save>();
  for (const save of saves.filter((each) => sets(each, field)).reverse()) {
    if (overruled.has(originalId(save.id))) continue;
    for (const id of save.saw) overruled.add(originalId(id));
    const value = JSON.stringify(valueOf(save, field));
    if (!rivals.has(value)) rivals.set(value, save);
  }
  return [...rivals.values()];
}

/** Whatever nobody has yet decided. A record that was deleted with its survey is decided with its survey. */
export function conflictsIn(log: readonly Change[]): Conflict[] {
  const saves = log.length > 1 ? liveSaves(log) : [];
  if (!saves[0]) return [];
  const deletion = log
    .filter((change) => isOwnDelete(change) && !saves.some(({ saw }) => saw.includes(change.id)))
    .sort(byStamp)
    .at(-1);
  const all = Object.keys(fieldsOf(saves[0].tableName));
  const contested = [...new Set(saves.slice(1).flatMap(({ fields }) => fields ?? all))]
    .map((field) => ({ field, rivals: rivalsFor(field, saves) }))
    .filter(({ rivals }) => rivals.length > 1);
  return deletion ? [{ deletion }, ...contested] : contested;
}

/** Copies of the saves that were live in `before`, which no delete has seen. Any device makes the same ids. */
export function revived(before: readonly Change[], log: readonly Change[]): Change[] {
  const lastDelete = log.filter(isDelete).sort(byStamp).at(-1);
  if (!lastDelete) return [];
  const { id, projectId } = lastDelete;
  return liveSaves(before).map((save) => ({ ...save, id: `${originalId(save.id)}+${id}`, projectId }));
}
