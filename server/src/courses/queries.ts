import { isDeepStrictEqual } from 'node:util';
import { teeIdentity } from '@parlark/rules/course/changes';
import { NO_LAYOUT, asTee, withoutGaps } from '@parlark/rules/course/detail';
import type { Course, CourseDetail } from '@parlark/rules/course/types';
import { Refusal } from '@parlark/rules/refusal';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';
import { findCorrections, findPartners } from '../corrections/queries';
import { correctedCourse } from '../corrections/view';
import type { Database } from '../database/connect';
import { greenMaps } from '../greens/tables';
import { believed } from './sources';
import { courseSources, courses } from './tables';

const { standing, addedBy, terms, ...plainColumns } = getTableColumns(courses);

/** Selects a row as the rules' `Course`. */
export const courseColumns = {
  ...plainColumns,
  hasGreenMap: sql<boolean>`exists (select from ${greenMaps} g where g.course_id = courses.id)`,
  confirmed: sql<boolean>`${standing} = 'confirmed'`,
};

/** The same id for the same thing, in every import and every database. */
export function stableId(...parts: string[]): string {
  return uuidFrom(`parlark:${parts.join('/')}`, uuidFrom.URL);
}

function importedCourse(course: Course, { listings, layout, card }: typeof courseSources.$inferSelect): CourseDetail {
  const mapped = layout?.holes ?? [];
  const holes = withoutGaps(mapped, Math.max(mapped.length, card?.holes.length ?? 0)).map((hole, at) => ({
    ...hole,
    par: card?.holes[at]?.par ?? hole.par,
    strokeIndex: card?.holes[at]?.strokeIndex ?? hole.strokeIndex,
  }));
  const tees = (card?.tees.length ? card.tees : (layout?.tees ?? [])).map((figures) =>
    asTee(figures, {
      id: stableId(course.id, teeIdentity(figures)),
      courseId: course.id,
      confirmed: true,
      isOwn: false,
    }),
  );
  const confirmed = listings.some(({ kind }) => kind !== 'golfer');
  const facts = { ...course, confirmed, holes: believed(listings, 'holes') ?? null };
  const { unnumbered, loops, scenery } = layout ?? NO_LAYOUT;
  return { course: facts, tees, holes, unnumbered, loops, scenery, offered: [] };
}

function selectSources(
  db: Database,
  courseIds: string[],
): Promise<{ course: Course; standing: string; sources: typeof courseSources.$inferSelect }[]> {
  return db
    .select({ course: courseColumns, standing, sources: courseSources })
    .from(courses)
    .innerJoin(courseSources, eq(courseSources.courseId, courses.id))
    .where(inArray(courses.id, courseIds));
}

/** A course as one golfer sees it, or as it holds for everyone when the viewer is null. Null when there is none. */
export async function findCourse(
  db: Database,
  courseId: string,
  viewerId: string | null,
): Promise<CourseDetail | null> {
  const [row] = await selectSources(db, [courseId]);
  if (!row || row.standing === 'removed') return null;

  const corrections = await findCorrections(db, [courseId]);
  const imported = importedCourse(row.course, row.sources);
  if (viewerId === null) return correctedCourse(imported, corrections, null);
  const hasOthers = corrections.some(({ status, userId }) => status === 'waiting' && userId !== viewerId);
  const partners = hasOthers ? await findPartners(db, courseId, viewerId) : [];
  return correctedCourse(imported, corrections, [viewerId, ...partners]);
}

export async function requireCourse(db: Database, courseId: string, viewerId: string | null): Promise<CourseDetail> {
  const course = await findCourse(db, courseId, viewerId);
  if (!course) throw new Refusal('not_found', 'There is no such course.');
  return course;
}

/** Brings what search shows of these courses into line with their sources and the corrections that hold for everyone. */
export async function refreshSummaries(db: Database, courseIds: string[]): Promise<void> {
  const corrections = await findCorrections(db, courseIds);
  for (const row of await selectSources(db, courseIds)) {
    const own = corrections.filter(({ courseId }) => courseId === row.course.id);
    const { course } = correctedCourse(importedCourse(row.course, row.sources), own, null);
    const isVouchedFor = own.some(({ change, status }) => change.kind === 'course' && status === 'waiting');
    const standing = course.confirmed ? 'confirmed' : isVouchedFor ? 'unconfirmed' : 'removed';
    if (standing === row.standing && isDeepStrictEqual(course, row.course)) continue;
    const { id, holes, hasGps, hasRatings } = course;
    await db.update(courses).set({ holes, hasGps, hasRatings, standing }).where(eq(courses.id, id));
  }
}
