import type { NewCourse } from '@parlark/rules/course/added';
import type { Course, CourseChange, CourseDetail, Hole, Tee, TeeFigures } from '@parlark/rules/course/types';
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
  region: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string().nullable(),
  holes: z.int().nullable(),
  hasGps: z.boolean(),
  hasRatings: z.boolean(),
  hasGreenMap: z.boolean(),
  confirmed: z.boolean(),
}) satisfies z.ZodType<Course>;

const tee = teeFigures.extend({
  id,
  courseId: id,
  par: z.int().nullable(),
  confirmed: z.boolean(),
  isOwn: z.boolean(),
}) satisfies z.ZodType<Tee>;

const points = z.array(point);

const holeShapes = z.object({
  greenFront: point.nullable(),
  greenCentre: point.nullable(),
  greenBack: point.nullable(),
  green: points,
  line: points,
  teeBoxes: z.array(points),
  fairways: z.array(points),
  hazards: z.array(z.object({ type: z.enum(['bunker', 'water', 'stream']), name: z.string(), points })),
  trees: points,
});

const mapName = z.object({ key: z.string(), label: z.string().nullable() });

const hole = holeShapes.extend({
  number: groundHole,
  par: par.nullable(),
  strokeIndex: strokeIndex.nullable(),
  yardagePerTee: z.record(z.string(), z.number()).describe('Metres, by tee id'),
  numberedFrom: mapName.optional(),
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

export const courseChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('course') }),
  z.object({ kind: z.literal('tee'), teeId: id, figures: teeFigures }),
  z.object({
    kind: z.literal('green'),
    hole: groundHole,
    front: point.nullable(),
    centre: point,
    back: point.nullable(),
  }),
  z.object({
    kind: z.literal('numbers'),
    holes: z.array(z.object({ number: groundHole, key: text(LIMITS.nameLength) })).max(99),
  }),
]) satisfies z.ZodType<CourseChange>;

export const courseDetail = z.object({
  course,
  tees: z.array(tee),
  holes: z.array(hole),
  unnumbered: z.array(mapName.extend({ shapes: holeShapes })),
  loops: z.array(z.string().nullable()),
  offered: z.array(courseChange),
  scenery: z.array(z.object({ type: sceneryType, points })),
}) satisfies z.ZodType<CourseDetail>;

/** In a query string a number is text. */
function queryNumber(schema: z.ZodNumber): z.ZodOptional<z.ZodType<number, string | number>> {
  return z.union([z.number(), z.string()]).transform(Number).pipe(schema).optional();
}

export const courseRoutes = {
  'GET /courses': {
    summary: 'Courses by name or town, near ones first; with no text, the nearest',
    access: 'play',
    query: z.object({
      q: text({ min: 0, max: LIMITS.courseNameLength.max }).optional(),
      lat: queryNumber(point.shape.lat),
      lng: queryNumber(point.shape.lng),
    }),
    reply: z.object({ courses: z.array(course) }),
  },
  'GET /courses/:id': { summary: 'A whole course', access: 'play', params: byId, reply: courseDetail },
  'POST /courses': {
    summary: 'Add a course that the catalogue lacks',
    rate: { requests: 100, seconds: 3600 },
    body: point.extend({
      id,
      name: text(LIMITS.courseNameLength),
      city: text(LIMITS.courseNameLength).nullish(),
      country: text(LIMITS.nameLength).nullish(),
      holes: z
        .array(z.object({ number: groundHole, par: par.nullable(), strokeIndex: strokeIndex.nullish() }))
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
    }) satisfies z.ZodType<NewCourse>,
    reply: courseDetail,
  },
} satisfies RouteTable;
