import { z } from 'zod';
import { BrokenFile } from '../report';
import type { Tags } from './features';

export const latitude = z.number('must be a latitude in degrees (WGS 84)').min(-90).max(90);
export const longitude = z.number('must be a longitude in degrees (WGS 84)').min(-180).max(180);

/** Tools write numbers, nulls, empty strings and nested values among the tags. */
export function asTags(values: Record<string, unknown> | null | undefined): Tags {
  const entries = Object.entries(values ?? {}).filter(
    ([, value]) => value !== '' && ['string', 'number'].includes(typeof value),
  );
  return Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

export function parseAs<Schema extends z.ZodType>(format: string, schema: Schema, json: unknown): z.output<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new BrokenFile(`It is not valid ${format}: at ${issue?.path.join('.') || 'the top'}, ${issue?.message}.`);
}
