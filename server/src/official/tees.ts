// Which of the platform's tees a card was played from.
import { matchCourse, matchTee, suits, type PlayedTee } from '@parlark/rules/official/match';
import type { Gender } from '@parlark/rules/golfer';
import type { OfficialTee } from '@parlark/rules/official/types';
import { nineOf, ratingFor, usualGroundHoles } from '@parlark/rules/round/layout';
import { CARD_ROWS, type Player, type Round } from '@parlark/rules/round/types';
import { and, eq } from 'drizzle-orm';
import { findCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import type { HandicapPlatform } from './platform';
import type { StoredLink } from './queries';
import { officialTees } from './tables';

interface PostedCard {
  round: Round;
  card: Player;
  rows: number[];
}

export function groundHoleOf({ groundHoles }: Round, row: number): number {
  return groundHoles[row - 1] ?? row;
}

function keysOf({ round, card: { tee }, rows }: PostedCard): { course: string; tee: string } {
  const holes = rows.map((row) => groundHoleOf(round, row)).join();
  return { course: round.courseId ?? round.courseName, tee: [tee.name, tee.gender, holes].join('/') };
}

export async function rememberTee(
  db: Database,
  { userId, system }: StoredLink,
  posted: PostedCard,
  { courseId, teeId }: { courseId: string; teeId: string },
): Promise<void> {
  const chosen = { officialCourseId: courseId, officialTeeId: teeId };
  const target = [officialTees.userId, officialTees.system, officialTees.course, officialTees.tee];
  await db
    .insert(officialTees)
    .values({ userId, system, ...keysOf(posted), ...chosen })
    .onConflictDoUpdate({ target, set: chosen });
}

/** Null when in doubt. A remembered tee is checked each time, because GolfBox silently drops a score with a stale id. */
export async function findOfficialTee(
  db: Database,
  platform: HandicapPlatform,
  link: StoredLink,
  posted: PostedCard & { gender: Gender },
): Promise<{ courseId: string; tee: OfficialTee } | null> {
  const { round, card, rows, gender } = posted;
  const keys = keysOf(posted);
  const { userId, system, course } = officialTees;
  const onCourse = await db
    .select()
    .from(officialTees)
    .where(and(eq(userId, link.userId), eq(system, link.system), eq(course, keys.course)));
  const remembered = onCourse.find(({ tee }) => tee === keys.tee);
  const groundHoles = rows.map((row) => groundHoleOf(round, row));

  // A platform lists each pair of a club's nines as a course of its own, so any but the usual holes are asked about,
  // and a course that was chosen for other holes is not reused.
  async function inferCourseId(): Promise<string | undefined> {
    const ours = round.courseId === null ? null : await findCourse(db, round.courseId, link.userId);
    const usualHoles = usualGroundHoles(ours?.tees[0]?.holes.length === 9 ? 9 : CARD_ROWS);
    if (rows.some((row) => groundHoleOf(round, row) !== usualHoles[row - 1])) return undefined;
    const chosen = onCourse.find(({ tee }) =>
      [groundHoles, usualHoles].some((holes) => tee.endsWith(`/${holes.join()}`)),
    );
    if (chosen) return chosen.officialCourseId;
    return matchCourse(round.courseName, ours?.course ?? null, await platform.findCourses(link, round.courseName))?.id;
  }

  const courseId = remembered?.officialCourseId ?? (await inferCourseId());
  if (courseId === undefined) return null;

  const nine = rows.length === 9 ? (nineOf(groundHoles) ?? 0) : null;
  const played: PlayedTee = { name: card.tee.name, gender, nine, rated: ratingFor(card.tee, rows) };
  const tees = (await platform.findTees(link, courseId, round.date)).filter((tee) => suits(tee, played));
  const tee = remembered ? tees.find(({ id }) => id === remembered.officialTeeId) : matchTee(played, tees);
  return tee ? { courseId, tee } : null;
}
