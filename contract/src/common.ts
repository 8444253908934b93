import type { Range } from '@parlark/rules/limits';
import { z } from 'zod';

/** Any UUID, lower-cased so that ids compare equal whichever device wrote them. */
export const id = z.guid('Must be a UUID.').toLowerCase();

export const byId = z.object({ id });

const isLivingMemory = (value: string): boolean => value >= '1900';

export const isoDate = z.iso.date('Must be a date, as YYYY-MM-DD.').refine(isLivingMemory, 'Must be after 1900.');

/** Any ISO 8601 time, rewritten in UTC so that times sort as text. */
export const isoTime = z.iso
  .datetime({ offset: true, abort: true, error: 'Must be an ISO 8601 time.' })
  .overwrite((value) => new Date(value).toISOString())
  .refine(isLivingMemory, 'Must be after 1900.');

export function wholeNumber({ min, max }: Range): z.ZodNumber {
  const error = `Must be a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

export function decimal({ min, max }: Range): z.ZodNumber {
  const error = `Must be a number from ${min} to ${max}.`;
  return z.number(error).min(min, error).max(max, error);
}

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !value.includes('\0') && value.isWellFormed();

/** Text that a person typed, trimmed. */
export function text({ min, max }: Range): z.ZodString {
  return z
    .string('Must be text.')
    .trim()
    .min(min, min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`)
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`)
    .refine(isStorable, 'Holds a character that cannot be stored.');
}

export const point = z.object({ lat: decimal({ min: -90, max: 90 }), lng: decimal({ min: -180, max: 180 }) });

export const done = z.object({ ok: z.literal(true) });

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

export type ErrorReply = z.infer<typeof errorReply>;
