import type { BirdInputs } from '../domain/modelInputs';
import { speciesId } from '../domain/species/ref';
import type { Survey } from '../domain/survey';
import { dateOf } from '../domain/time';

/** The date from which each species was watched for, by species id. */
export type WatchedSince = Readonly<Record<string, number>>;

export function watchedSinceOf(birds: readonly BirdInputs[]): WatchedSince {
  return Object.fromEntries(
    birds.flatMap(({ species, watchedSince }) =>
      watchedSince === null ? [] : [[speciesId(species), watchedSince]],
    ),
  );
}

const lists = new WeakMap<Survey, Set<string>>();

/** Whether a watch would have timed this species. An empty target list means all. */
export function wasTiming(watch: Survey, id: string, since: WatchedSince): boolean {
  if (watch.targetSpecies.length === 0) return true;
  let list = lists.get(watch);
  if (!list) lists.set(watch, (list = new Set(watch.targetSpecies.map(speciesId))));
  return list.has(id) || dateOf(watch.startedAt, watch.offsetMin) >= (since[id] ?? Infinity);
}
