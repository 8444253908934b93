import { LIES, type Shot } from '@parlark/rules/shots/types';
import { z } from 'zod';
import { id } from './common';

export const shot = z.object({
  id,
  hole: z.int(),
  seq: z.int(),
  club: z.string().nullable(),
  startLat: z.number(),
  startLng: z.number(),
  lie: z.enum(LIES),
}) satisfies z.ZodType<Shot>;
