import { randomUUID } from 'expo-crypto';

import type { Moment } from '../domain/time';

export const newId = (): string => randomUUID();

export function offsetAt(wallMs: number): number {
  // With no zone named, a date and time are read as the device's own.
  return 0 - new Date(new Date(wallMs).toISOString().slice(0, 19)).getTimezoneOffset();
}

export function now(): Moment {
  const date = new Date();
  return { at: date.getTime(), offsetMin: 0 - date.getTimezoneOffset() };
}
