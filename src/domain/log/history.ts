import { byStamp, isDelete, isOwnDelete, recordOf, savesIn, type Change, type Save } from './changes';
import { describeValue, labelOf, when, type Names } from './describe';
import { withoutCommon } from './lists';

export const signatureOf = (change: Change): string => `${change.author || 'Name not set'}, ${when(change)}`;

/** Of a list, only the items that changed are given. Null if there is nothing to tell. */
function describeEdit(field: string, from: Save, to: Save, names: Names): string | null {
  const listed = withoutCommon(field, [from, to]);
  const [before, after] = (listed?.saves ?? [from, to]).map((save) => describeValue(save, field, names));
  if (listed && !before) return after ? `added ${after}` : 'kept as it was';
  if (listed && !after) return `removed ${before}`;
  if (before !== after) return `${before || 'blank'} → ${after || 'blank'}`;
  // A tap on a height button shows in the flight's timing once that ends.
  return after?.endsWith('being timed') ? null : `set to ${after || 'blank'}`;
}

function linesOf(change: Change, log: readonly Change[], names: Names): string[] {
  if (isDelete(change)) {
    if (!isOwnDelete(change)) return ['Deleted with its survey'];
    return [change.saw.length > 0 ? 'Deleted' : 'Discarded while unfinished'];
  }
  const save = change as Save;
  if (save.fields === null) return ['Recorded'];
  if (save.fields.length === 0) return ['Kept after a delete'];
  const saw = new Set(save.saw);
  const before = { ...save, record: recordOf(log.filter(({ id }) => saw.has(id))) ?? save.record };
  return save.fields.flatMap((field) => {
    const edit = describeEdit(field, before, save, names);
    return edit ? `${labelOf(field)}: ${edit}` : [];
  });
}

/** Who changed which field, when, and from what; newest first. */
export function historyOf(
  log: readonly Change[],
  names: Names = {},
): { id: string; signature: string; lines: string[] }[] {
  return [...savesIn(log), ...log.filter(isDelete)]
    .sort((a, b) => byStamp(b, a))
    .map((change) => ({ id: change.id, signature: signatureOf(change), lines: linesOf(change, log, names) }))
    .filter(({ lines }) => lines.length > 0);
}
