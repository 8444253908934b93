import type { CourseDetail } from '@parlark/rules/course/types';
import { sumIfKnown } from '@parlark/rules/numbers';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { courses, tees } from './tables';

/** A course as one golfer sees it, or null when there is none. */
export async function findCourse(db: Database, courseId: string, _viewerId: string): Promise<CourseDetail | null> {
  const [row] = await db.select().from(courses).where(eq(courses.id, courseId));
  if (!row) return null;
  const teeRows = await db.select().from(tees).where(eq(tees.courseId, courseId));
  const { holes, scenery, ...course } = row;
  const hasGps = holes.some(({ greenCentre }) => greenCentre !== null);
  const hasRatings = teeRows.some(({ figures }) => figures.rating !== null);
  return {
    course: { ...course, holes: holes.length, hasGps, hasRatings, hasGreenMap: false },
    tees: teeRows.map(({ id, figures }) => {
      return { ...figures, id, courseId, confirmed: true, par: sumIfKnown(figures.holes.map(({ par }) => par)) };
    }),
    holes,
    scenery,
  };
}
