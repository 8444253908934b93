import { addedCourse, checkNewCourse, teeChangesOf, type NewCourse } from '@parlark/rules/course/added';
import { NO_LAYOUT } from '@parlark/rules/course/detail';
import { UNPLACED, isPlaced } from '@parlark/rules/course/position';
import { indexTerms } from '@parlark/rules/course/search';
import type { Course, CourseChange } from '@parlark/rules/course/types';
import type { Point } from '@parlark/rules/distance/point';
import { Refusal } from '@parlark/rules/refusal';
import timeZoneAt from '@photostructure/tz-lookup';
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { corrections } from '../corrections/tables';
import type { Database } from '../database/connect';
import type { Listing } from './sources';
import { courseSources, courses } from './tables';
import { learnWords } from './vocabulary';

function golfersListing({ id, name, lat, lng, holes }: Pick<Course, 'id' | 'name' | 'holes'> & Point): Listing {
  return { kind: 'golfer', ref: id, name, lat, lng, holes: holes ?? undefined };
}

/** The course and its tees are the golfer's unconfirmed entries. Sending the same course again changes nothing. */
export async function addCourse(db: Database, request: NewCourse, userId: string): Promise<void> {
  checkNewCourse(request);
  const { course, holes } = addedCourse(request);
  const { id, name, city, country, lat, lng } = course;
  const terms = indexTerms(name, [city]);
  const timeZone = isPlaced(course) ? timeZoneAt(lat, lng) : null;
  const row = { id, name, city, country, lat, lng, terms, holes: holes.length, timeZone };

  await db.transaction(async (tx) => {
    const added = await tx
      .insert(courses)
      .values({ ...row, standing: 'unconfirmed', addedBy: userId })
      .onConflictDoNothing()
      .returning({ id: courses.id });
    if (added.length === 0) {
      if (await tx.$count(courses, and(eq(courses.id, id), eq(courses.addedBy, userId)))) return;
      throw new Refusal('conflict', 'Another course already has this id.');
    }
    await tx.insert(courseSources).values({
      courseId: id,
      listings: [golfersListing(course)],
      layout: request.tees.length > 0 ? null : { ...NO_LAYOUT, holes, tees: [] },
    });
    const changes: CourseChange[] = [{ kind: 'course' }, ...teeChangesOf(request)];
    // One at a time, since their times keep the tees in the golfer's order.
    for (const change of changes)
      await tx.insert(corrections).values({ id: randomUUID(), courseId: id, userId, change });
    await learnWords(tx, terms);
  });
}

/** A course that was added from elsewhere takes its position from the first green that its golfer maps. */
export async function placeCourse(db: Database, courseId: string, userId: string, { lat, lng }: Point): Promise<void> {
  const isUnplaced = and(eq(courses.lat, UNPLACED.lat), eq(courses.lng, UNPLACED.lng));
  await db.transaction(async (tx) => {
    const [placed] = await tx
      .update(courses)
      .set({ lat, lng, timeZone: timeZoneAt(lat, lng) })
      .where(and(eq(courses.id, courseId), eq(courses.addedBy, userId), isUnplaced))
      .returning();
    if (!placed) return;
    await tx
      .update(courseSources)
      .set({ listings: [golfersListing(placed)] })
      .where(eq(courseSources.courseId, courseId));
  });
}
