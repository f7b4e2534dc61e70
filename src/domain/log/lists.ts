// A list is merged as one field. These look inside it, to show what differs and to offer both sides' changes.
import type { BirdInputs, Scenario } from '../modelInputs';
import { speciesId } from '../species/ref';
import { recordOf, type Change, type Save, type Values } from './changes';

/** What tells each list's items apart. Bands and seasons are not here, since their items must fit together. */
const KEYS: Record<string, (item: never) => string> = {
  targetSpecies: speciesId,
  sensitiveSpecies: speciesId,
  scenarios: ({ id }: Scenario) => id,
  birds: ({ species }: BirdInputs) => speciesId(species),
  exclusions: JSON.stringify,
  acceptedChecks: String,
};

/** Each item as JSON, by its key. */
function itemsOf(field: string, record: Values | null): Map<string | undefined, string> {
  const items = (record?.[field] ?? []) as never[];
  return new Map(items.map((item) => [KEYS[field]?.(item), JSON.stringify(item)]));
}

const withItems = (save: Save, field: string, items: string[]): Save => ({
  ...save,
  record: { ...save.record, [field]: JSON.parse(`[${items.join()}]`) },
});

/** The saves without the items that all of them have, and how many those are. Null if the field is no such list. */
export function withoutCommon(field: string, saves: Save[]): { saves: Save[]; commonCount: number } | null {
  if (!Object.hasOwn(KEYS, field)) return null;
  const lists = saves.map(({ record }) => [...itemsOf(field, record).values()]);
  const common = new Set(lists[0]?.filter((item) => lists.every((list) => list.includes(item))));
  return {
    saves: saves.map((save, index) =>
      withItems(save, field, lists[index]?.filter((item) => !common.has(item)) ?? []),
    ),
    commonCount: common.size,
  };
}

/** The list with every rival's changes. Null if two of them changed the same item, or one has them all already. */
export function unitedList(field: string, rivals: Save[], log: readonly Change[]): Save | null {
  if (!Object.hasOwn(KEYS, field) || !rivals[0]) return null;
  const before = itemsOf(
    field,
    recordOf(log.filter(({ id }) => rivals.every(({ saw }) => saw.includes(id)))),
  );
  const lists = rivals.map(({ record }) => itemsOf(field, record));
  const united = new Set<string>();
  for (const key of new Set(lists.flatMap((list) => [...list.keys()]))) {
    const changed = new Set(lists.map((list) => list.get(key)).filter((item) => item !== before.get(key)));
    if (changed.size > 1) return null;
    const [item] = changed.size > 0 ? changed : [before.get(key)];
    if (item) united.add(item);
  }
  const isUnited = (list: Map<unknown, string>): boolean =>
    list.size === united.size && [...list.values()].every((item) => united.has(item));
  return lists.some(isUnited) ? null : withItems(rivals[0], field, [...united]);
}
