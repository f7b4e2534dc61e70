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
  /** Those that it set. Null, as when a record is made, is all of them. */
  fields: string[] | null;
  /** The whole record after it. Null in a delete, and once a delete has erased it. */
  record: Values | null;
  /** The ids of every change to the record that its device had. */
  saw: string[];
}

export type Save = Change & { record: Values };

/** A change that is brought back after a delete gets a new id, but keeps its place among the others. */
const originalId = (id: string): string => id.split('+')[0] ?? id;

export const byStamp = (a: Change, b: Change): number =>
  a.stamp - b.stamp || (a.id < b.id ? -1 : Number(a.id > b.id));
export const sets = ({ fields }: Change, field: string): boolean => fields?.includes(field) ?? true;
export const sawBefore = (later: Change, earlier: Change): boolean =>
  later.saw.some((id) => originalId(id) === originalId(earlier.id));

export function seenByDeletes(changes: readonly Change[]): Set<string> {
  return new Set(changes.flatMap(({ kind, saw }) => (kind === 'delete' ? saw : [])));
}

/** The saves that no delete saw, oldest first. A record lives while it has one. */
export function liveSaves(changes: readonly Change[]): Save[] {
  const dead = seenByDeletes(changes);
  const live = changes
    .filter((change): change is Save => change.record !== null && !dead.has(change.id))
    .sort(byStamp);
  return [...new Map(live.map((save) => [originalId(save.id), save])).values()];
}

export function valueOf({ tableName, record }: Pick<Save, 'tableName' | 'record'>, field: string): Values {
  return Object.fromEntries((fieldsOf(tableName)[field] ?? []).map((column) => [column, record[column]]));
}

/** Each field takes the highest-stamped save that set it, or else the newest save's copy. */
export function combine(saves: readonly Save[]): Values | null {
  const record = saves.at(-1)?.record;
  if (!record || saves.length === 1) return record ?? null;
  const combined = { ...record };
  for (const save of saves) {
    if (save.fields === null) Object.assign(combined, save.record);
    else for (const field of save.fields) Object.assign(combined, valueOf(save, field));
  }
  return combined;
}

export type Conflict =
  /** Set to different values by people who had not seen each other's. The first is the one in use. */
  | { field: string; rivals: Save[] }
  /** Deleted by someone who had not seen all the work on it, and so kept. */
  | { deletion: Change };

/** Whatever nobody has yet decided. */
export function conflictsIn(changes: readonly Change[]): Conflict[] {
  const saves = changes.length > 1 ? liveSaves(changes) : [];
  if (!saves[0]) return [];
  const conflicts: Conflict[] = [];
  const deletion = changes.find(
    (change) => change.kind === 'delete' && !saves.some(({ saw }) => saw.includes(change.id)),
  );
  if (deletion) conflicts.push({ deletion });
  for (const field of new Set(saves.flatMap(({ fields }) => fields ?? []))) {
    const setters = saves.filter((save) => sets(save, field));
    const standing = setters.filter(
      (save) => !setters.some((other) => other.stamp > save.stamp && sawBefore(other, save)),
    );
    const distinct = new Map<string, Save>();
    for (const save of standing.reverse()) {
      const value = JSON.stringify(valueOf(save, field));
      if (!distinct.has(value)) distinct.set(value, save);
    }
    if (distinct.size > 1) conflicts.push({ field, rivals: [...distinct.values()] });
  }
  return conflicts;
}

/** Copies of a deleted record's saves that no delete has seen. Any device that makes them makes the same ids. */
export function revived(contents: readonly Change[], known: readonly Change[]): Change[] {
  const lastDelete = known
    .filter(({ kind }) => kind === 'delete')
    .sort(byStamp)
    .at(-1);
  const copies = contents
    .filter(({ record }) => record)
    .map((save) => ({ ...save, id: `${originalId(save.id)}+${lastDelete?.id}` }));
  return [...new Map(copies.map((copy) => [copy.id, copy])).values()];
}
