import { randomUUID } from 'expo-crypto';

import type { Moment } from '../domain/time';

export const newId = (): string => randomUUID();

export function now(): Moment {
  const date = new Date();
  return { at: date.getTime(), offsetMin: 0 - date.getTimezoneOffset() };
}
