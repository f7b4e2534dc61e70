import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '../store/database';
import { showBanner } from '../ui/overlays';
import { useDatabase } from './DataProvider';

const onSuccess = (): void => showBanner(null);
const onError = (error: Error): void => showBanner(`Not saved. ${error.message}`);

/** For the record form, where each render counts: it has the same banner as an action, but renders nothing. */
export function inBackground(write: Promise<unknown>): void {
  write.then(onSuccess, onError);
}

/** A write. If it fails the banner says why, until a later one works. */
export function useAction<Arg = void, Result = void>(
  act: (db: Database, arg: Arg) => Promise<Result>,
): UseMutationResult<Result, Error, Arg> {
  const db = useDatabase();
  return useMutation({
    mutationFn: (arg: Arg) => act(db, arg),
    onSuccess,
    onError,
  });
}
