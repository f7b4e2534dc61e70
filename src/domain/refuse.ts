import { z } from 'zod';

/** Ends a schema's transform with a fault: in the field named, or else in the value itself. */
export function refuse(context: z.RefinementCtx, message: string, field?: string): never {
  context.addIssue({ code: 'custom', message, path: field ? [field] : [] });
  return z.NEVER;
}
