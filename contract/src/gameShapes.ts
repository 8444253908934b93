import { CURRENCIES } from '@parlark/rules/games/currencies';
import {
  ANIMALS,
  GAME_TYPES,
  POTATO_TRIGGERS,
  SEGMENTS,
  VEGAS_FLIPS,
  type Call,
  type Game,
  type GameTerms,
  type Settings,
} from '@parlark/rules/games/types';
import { LIMITS } from '@parlark/rules/limits';
import { CARD_ROWS } from '@parlark/rules/round/types';
import { z } from 'zod';
import { id, wholeNumber } from './common';

export const currency = z.enum(CURRENCIES);

const playerIds = z.array(id).max(LIMITS.players.max);
const stamp = z.tuple([z.number(), z.string(), z.number()]);

const settings = z.object({
  currency,
  players: playerIds.describe('Who plays, in order; everyone if left out'),
  sides: z.tuple([playerIds, playerIds]).describe('Match Play and Vegas'),
  net: z.boolean(),
  allowancePct: wholeNumber({ min: 0, max: 100 }),
  offLow: z.boolean(),
  carry: z.boolean().describe('Skins and Wolf'),
  pot: z.boolean().describe('Skins and Stableford'),
  modified: z.boolean().describe('Stableford'),
  nassau: z.boolean().describe('Match Play'),
  autoPress: z.boolean().describe('Match Play'),
  noLastHolePress: z.boolean(),
  flip: z.enum(VEGAS_FLIPS),
  animals: z
    .array(z.enum(ANIMALS))
    .max(ANIMALS.length)
    .refine((animals) => new Set(animals).size === animals.length, 'An animal is listed twice.'),
  trigger: z.enum(POTATO_TRIGGERS),
  cap: wholeNumber({ min: 1, max: 64 }).describe('The most the potato grows to, in stakes'),
}) satisfies z.ZodType<Settings>;

const gameTerms = z.object({
  id,
  type: z.enum(GAME_TYPES),
  stakeCents: wholeNumber(LIMITS.stakeCents),
  settings: settings.partial().default({}),
  pressesAllowed: z.boolean().default(false),
}) satisfies z.ZodType<GameTerms>;

export const gameList = z
  .array(gameTerms)
  .max(LIMITS.gamesPerRound.max, `A round holds at most ${LIMITS.gamesPerRound.max} games.`);

const anyCall = z.object({ hole: wholeNumber({ min: 1, max: CARD_ROWS }), playerId: id, isOn: z.boolean() });

export const call = z.discriminatedUnion('kind', [
  anyCall.extend({ kind: z.literal('wolf'), pick: z.union([id, z.enum(['lone', 'blind'])]) }),
  anyCall.extend({ kind: z.literal('press'), segment: z.enum(SEGMENTS) }),
  anyCall.extend({ kind: z.literal('mishap'), animal: z.enum(ANIMALS) }),
  anyCall.extend({ kind: z.literal('last'), animal: z.enum(ANIMALS) }),
  anyCall.extend({ kind: z.literal('potato') }),
  anyCall.extend({ kind: z.literal('left') }),
]) satisfies z.ZodType<Call>;

export const game = gameTerms.extend({
  calls: z.array(call.and(z.object({ stamp }))).optional(),
  held: z
    .array(z.tuple([stamp, z.number()]))
    .optional()
    .describe('Stamps that came from the future, each with the time it was given instead'),
}) satisfies z.ZodType<Game>;
