import type { z } from 'zod';

/** A rule said no. The reason is fit to show a user; `field` lets a form put it beside its input. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly reason: string,
    readonly field?: string,
  ) {
    super(reason);
  }
}

export const invalid = (reason: string, field?: string) => new Refusal('invalid', reason, field);
export const forbidden = (reason: string) => new Refusal('forbidden', reason);

/** The same answer for a missing, hidden or foreign record, so that none can be told from the others. */
export const notFound = (what: string, field?: string) =>
  new Refusal('not_found', `This ${what} is not available to you. It may have been reassigned.`, field);

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (issue?.code === 'unrecognized_keys') throw invalid(`This field cannot be set: ${issue.keys[0]?.slice(0, 60)}`);
  const field = issue?.path.join('.');
  const message = issue?.message ?? 'Invalid input';
  // zod's own messages do not say which field they mean.
  throw invalid(field && /^(Invalid|Too) /.test(message) ? `${field}: ${message}` : message, field);
}
