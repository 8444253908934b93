import { GENDERS, HANDS, UNITS, type User } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { done, id, isoTime, text } from './common';
import { roundView } from './roundShapes';
import type { RouteTable } from './route';
import { bag } from './shotShapes';
import { careerStat, trophy } from './stats';

export const user = z.object({
  id,
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: text(LIMITS.nameLength),
  homeCourseId: id.nullable(),
  gender: z.enum(GENDERS).nullable(),
  units: z.enum(UNITS),
  handedness: z.enum(HANDS),
  isPro: z.boolean(),
  proExpiresAt: isoTime.nullable(),
  createdAt: isoTime,
  bag: bag.nullable(),
  clubAdvice: z.boolean(),
}) satisfies z.ZodType<User>;

export const userReply = z.object({ user });

export const accountExport = z.object({
  format: z.literal('parlark-export'),
  version: z.literal(1),
  exportedAt: isoTime,
  user,
  rounds: z.array(roundView),
  stats: z.array(careerStat),
  trophies: z.array(trophy),
  records: z
    .record(z.string(), z.array(z.record(z.string(), z.unknown())))
    .describe('Every other row held on the golfer, by table'),
});

export type AccountExport = z.infer<typeof accountExport>;

const EXPORT_RATE = { requests: 20, seconds: 3600 };

export const accountRoutes = {
  'GET /me': { summary: "The caller's profile", access: 'play', reply: userReply },
  'PUT /me': {
    summary: 'Change the fields given',
    body: user
      .pick({
        displayName: true,
        homeCourseId: true,
        gender: true,
        units: true,
        handedness: true,
        bag: true,
        clubAdvice: true,
      })
      .partial(),
    reply: userReply,
  },
  'DELETE /me': { summary: 'End every sign-in now, and erase the account', reply: done },
  'GET /me/export': { summary: 'Everything held on the caller', rate: EXPORT_RATE, reply: accountExport },
  'GET /me/export/:sheet': {
    summary: "The caller's rounds or holes as CSV",
    rate: EXPORT_RATE,
    params: z.object({ sheet: z.enum(['rounds', 'holes']) }),
    reply: z.object({ csv: z.string() }),
  },
} satisfies RouteTable;
