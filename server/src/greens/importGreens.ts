import type { CourseDetail, Hole } from '@parlark/rules/course/types';
import { planeAt } from '@parlark/rules/distance/plane';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { boxAround, overlaps, type Box } from '@parlark/rules/distance/shapes';
import { and, between, eq } from 'drizzle-orm';
import { findCourse } from '../courses/queries';
import { courses } from '../courses/tables';
import type { Database } from '../database/connect';
import { withElevationModel, type ElevationModel } from './elevationModel';
import type { HeightUnit } from './projection';
import { siteAround, surveyGreen } from './survey';
import { greenMaps } from './tables';

interface CourseReport {
  name: string;
  /** Hole numbers. */
  mapped: number[];
  partlyCovered: number[];
}

interface GreenInHand {
  /** What has been read so far of a green that may go on into another tile. */
  heights?: (number | null)[];
  surface?: typeof greenMaps.$inferInsert.surface;
}

type CourseInHand = { name: string; greens: Map<number, GreenInHand> };

/** A course is filed by one point, which may lie a few kilometres from its farthest green. */
const REACH_DEGREES = 0.1;
const SURROUNDS_DEGREES = 0.001;
/** The largest real greens are about 100 m long; anything far beyond that is a mistake in the course data. */
const LARGEST_RADIUS_METRES = 100;

function degreesAround(points: Point[], margin: number): Box {
  return boxAround(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    margin,
  );
}

async function coursesNear(db: Database, corners: Point[]): Promise<CourseDetail[]> {
  const { min, max } = degreesAround(corners, REACH_DEGREES);
  const near = await db
    .select({ id: courses.id })
    .from(courses)
    .where(and(eq(courses.hasGps, true), between(courses.lat, min.y, max.y), between(courses.lng, min.x, max.x)));
  return (await Promise.all(near.map(({ id }) => findCourse(db, id, null)))).filter((detail) => detail !== null);
}

async function readGreen(
  model: ElevationModel,
  { green, greenCentre }: Hole,
  earlier?: GreenInHand,
): Promise<GreenInHand | undefined> {
  if (earlier?.surface || !greenCentre || green.length === 0) return earlier;
  if (!overlaps(degreesAround(green, SURROUNDS_DEGREES), degreesAround(model.corners, 0))) return earlier;
  if (green.some((point) => metresBetween(point, greenCentre) > LARGEST_RADIUS_METRES)) return undefined;
  const site = siteAround(green, greenCentre);
  const read = await model.heightsAt(site.spots.map(planeAt(site.origin).toPoint));
  const heights = read.map((height, at) => height ?? earlier?.heights?.[at] ?? null);
  if (heights.every((height) => height === null)) return undefined;
  const surface = surveyGreen(site, heights);
  return surface ? { surface } : { heights };
}

/** Maps every green that the files cover between them. Nothing is stored unless all of them can be used. */
export async function importGreens(db: Database, files: string[], assumedUnit?: HeightUnit): Promise<CourseReport[]> {
  const inHand = new Map<string, CourseInHand>();
  for (const file of files) {
    await withElevationModel(file, assumedUnit, async (model) => {
      for (const { course, holes } of await coursesNear(db, model.corners)) {
        const greens = inHand.get(course.id)?.greens ?? new Map<number, GreenInHand>();
        for (const hole of holes) {
          const green = await readGreen(model, hole, greens.get(hole.number));
          if (green) inHand.set(course.id, { name: course.name, greens: greens.set(hole.number, green) });
        }
      }
    });
  }

  await db.transaction(async (tx) => {
    for (const [courseId, { greens }] of inHand) {
      for (const [hole, { surface }] of greens) {
        if (!surface) continue;
        await tx
          .insert(greenMaps)
          .values({ courseId, hole, surface })
          .onConflictDoUpdate({ target: [greenMaps.courseId, greenMaps.hole], set: { surface } });
      }
    }
  });

  return [...inHand.values()].map(({ name, greens }) => {
    const holesWith = (part: keyof GreenInHand): number[] =>
      [...greens].flatMap(([hole, green]) => (green[part] ? hole : [])).sort((a, b) => a - b);
    return { name, mapped: holesWith('surface'), partlyCovered: holesWith('heights') };
  });
}
