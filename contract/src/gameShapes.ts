import { GAME_TYPES, type Game } from '@parlark/rules/games/types';
import { z } from 'zod';
import { id, wholeNumber } from './common';

export const game = z.object({
  id,
  type: z.enum(GAME_TYPES),
  stakeCents: wholeNumber({ min: 0, max: 1_000_000 }),
  settings: z.record(z.string(), z.unknown()).default({}),
  pressesAllowed: z.boolean().default(false),
}) satisfies z.ZodType<Game>;
