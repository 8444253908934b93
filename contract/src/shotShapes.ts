import { LIMITS } from '@parlark/rules/limits';
import { CARD_ROWS } from '@parlark/rules/round/types';
import { CLUB_IDS, type BagClub } from '@parlark/rules/shots/clubs';
import { LIES, type StampedShot } from '@parlark/rules/shots/types';
import { z } from 'zod';
import { decimal, id, point, wholeNumber } from './common';

export const club = z.enum(CLUB_IDS);

export const bag = z
  .array(z.object({ club, metres: decimal(LIMITS.clubMetres).nullable() }))
  .min(1, 'Keep at least one club.')
  .max(CLUB_IDS.length)
  .refine(
    (clubs) => new Set(clubs.map((entry) => entry.club)).size === clubs.length,
    'A club is listed twice.',
  ) satisfies z.ZodType<BagClub[]>;

export const stamp = z.tuple([z.number(), z.string(), z.number()]);

const lie = z.enum(LIES);

export const shot = z.object({
  id,
  hole: wholeNumber({ min: 1, max: CARD_ROWS }),
  seq: z.int(),
  club: club.nullable(),
  startLat: z.number(),
  startLng: z.number(),
  endLat: z.number().nullable(),
  endLng: z.number().nullable(),
  lie: lie.nullable(),
  chosenLie: lie.nullable(),
  ground: z
    .object({
      lie: lie.nullable(),
      toPinMetres: decimal(LIMITS.shotToPinMetres),
      toGreenMetres: decimal(LIMITS.shotToPinMetres),
      aim: point,
    })
    .nullable(),
  puttMetres: decimal(LIMITS.puttMetres).nullable(),
  penalties: wholeNumber(LIMITS.shotPenalties),
  isMishit: z.boolean(),
  isGuessed: z.boolean(),
  deleted: z.boolean(),
  stamps: z.record(z.string(), stamp),
  held: z.array(z.tuple([stamp, z.number()])),
}) satisfies z.ZodType<StampedShot>;
