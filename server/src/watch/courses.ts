import { metresBetween, type Point } from '@parlark/rules/distance/point';
import type { User } from '@parlark/rules/golfer';
import type { WatchCourse } from '@parlark/rules/watch/types';
import { courseForWatch } from '@parlark/rules/watch/views';
import { and, desc, eq } from 'drizzle-orm';
import { findCourse } from '../courses/queries';
import { searchCourses } from '../courses/search';
import type { Database } from '../database/connect';
import { heldBy } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';

const MOST_NEARBY = 5;
const MOST_RECENT = 3;
const NEARBY_METRES = 25_000;
const ROUNDS_LOOKED_BACK = 50;

async function findNearbyIds(db: Database, from: Point): Promise<string[]> {
  const near = (await searchCourses(db, '', from)).filter((course) => metresBetween(from, course) <= NEARBY_METRES);
  return near.slice(0, MOST_NEARBY).map(({ id }) => id);
}

/** The nearest courses, then those last played, then the home course. */
export async function findCoursesForWatch(db: Database, user: User, from: Point | null): Promise<WatchCourse[]> {
  const played = await db
    .select({ courseId: rounds.courseId, teeId: cards.teeId })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(heldBy(user.id), eq(cards.accepted, true)))
    .orderBy(desc(rounds.date), desc(rounds.startedAt))
    .limit(ROUNDS_LOOKED_BACK);
  const recentIds = [...new Set(played.flatMap(({ courseId }) => courseId ?? []))].slice(0, MOST_RECENT);
  const ids = new Set([...(from ? await findNearbyIds(db, from) : []), ...recentIds, user.homeCourseId]);
  const details = await Promise.all([...ids].filter((id) => id !== null).map((id) => findCourse(db, id, user.id)));
  return details
    .filter((detail) => detail !== null)
    .map((detail) => courseForWatch(detail, user, played.find(({ courseId }) => courseId === detail.course.id)?.teeId));
}
