import { GENDERS, HANDS, UNITS, type User } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { id, isoTime, text } from './common';
import type { RouteTable } from './route';
import { bag } from './shotShapes';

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
} satisfies RouteTable;
