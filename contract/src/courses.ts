import type { Course, CourseDetail, Hole, Tee, TeeFigures } from '@parlark/rules/course/types';
import { GENDERS } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { byId, decimal, id, point, text, wholeNumber } from './common';
import type { RouteTable } from './route';

export const groundHole = wholeNumber({ min: 1, max: 99 });

const rating = decimal(LIMITS.rating);
const slope = wholeNumber(LIMITS.slope);
const par = wholeNumber(LIMITS.par);
const strokeIndex = wholeNumber(LIMITS.strokeIndex);

export const teeFigures = z.object({
  name: text(LIMITS.nameLength),
  gender: z.enum(GENDERS).nullable().default(null),
  rating: rating.nullable().default(null),
  slope: slope.nullable().default(null),
  nines: z.array(z.object({ rating, slope }).nullable()).max(11).default([]),
  holes: z
    .array(
      z.object({
        par: par.nullable().default(null),
        strokeIndex: strokeIndex.nullable().default(null),
        metres: decimal(LIMITS.holeMetres).nullable().default(null),
      }),
    )
    .min(1)
    .max(99),
}) satisfies z.ZodType<TeeFigures>;

const course = point.extend({
  id,
  name: z.string(),
  city: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string().nullable(),
  holes: z.int().nullable(),
  hasGps: z.boolean(),
  hasRatings: z.boolean(),
  hasGreenMap: z.boolean(),
}) satisfies z.ZodType<Course>;

const tee = teeFigures.extend({
  id,
  courseId: id,
  par: z.int().nullable(),
  confirmed: z.boolean(),
}) satisfies z.ZodType<Tee>;

const points = z.array(point);

const hole = z.object({
  number: groundHole,
  par: par.nullable(),
  strokeIndex: strokeIndex.nullable(),
  yardagePerTee: z.record(z.string(), z.number()).describe('Metres, by tee id'),
  greenFront: point.nullable(),
  greenCentre: point.nullable(),
  greenBack: point.nullable(),
  green: points,
  line: points,
  teeBoxes: z.array(points),
  fairways: z.array(points),
  hazards: z.array(z.object({ type: z.enum(['bunker', 'water', 'stream']), name: z.string(), points })),
  trees: points,
}) satisfies z.ZodType<Hole>;

const sceneryType = z.enum([
  'grounds',
  'wood',
  'rough',
  'fairway',
  'green',
  'tee',
  'bunker',
  'water',
  'stream',
  'path',
]);

const courseDetail = z.object({
  course,
  tees: z.array(tee),
  holes: z.array(hole),
  scenery: z.array(z.object({ type: sceneryType, points })),
}) satisfies z.ZodType<CourseDetail>;

export const courseRoutes = {
  'GET /courses/:id': { summary: 'A whole course', access: 'play', params: byId, reply: courseDetail },
  'POST /courses': {
    summary: 'Add a course that the catalogue lacks',
    body: point.extend({
      id,
      name: text(LIMITS.courseNameLength),
      city: text(LIMITS.courseNameLength).nullish(),
      country: text(LIMITS.nameLength).nullish(),
      holes: z
        .array(z.object({ number: groundHole, par, strokeIndex: strokeIndex.nullish() }))
        .min(1)
        .max(36),
      tees: z
        .array(
          z.object({
            id,
            name: text(LIMITS.nameLength),
            gender: z.enum(GENDERS),
            rating: rating.nullish(),
            slope: slope.nullish(),
          }),
        )
        .max(20),
    }),
    reply: courseDetail,
  },
} satisfies RouteTable;
