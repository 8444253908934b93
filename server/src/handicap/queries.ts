import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAmong } from '../database/conditions';
import type { Database } from '../database/connect';
import { findPlayedRounds } from '../rounds/playedRounds';
import { inPages, roundVersion } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';
import { workedHandicaps } from './tables';
import { workOutHandicap, type WorkedHandicap } from './workOut';

const isFinished = inArray(cards.status, ['completed', 'posted']);

/** The version is that of the very rounds that were read, so a change made meanwhile leaves the row out of date. */
async function workOutAndKeep(db: Database, userIds: string[]): Promise<(WorkedHandicap & { userId: string })[]> {
  const withRounds = await db
    .selectDistinct({ userId: cards.userId })
    .from(cards)
    .where(and(isAmong(cards.userId, userIds), isFinished));
  const worked = [];
  for (const userId of userIds) {
    const hasPlayed = withRounds.some((golfer) => golfer.userId === userId);
    const played = hasPlayed ? await findPlayedRounds(db, userId, { where: isFinished }) : [];
    const version = String(played.reduce((total, round) => total + BigInt(round.version), 0n));
    worked.push({ userId, version, ...workOutHandicap(played) });
  }
  await db
    .insert(workedHandicaps)
    .values(worked)
    .onConflictDoUpdate({
      target: workedHandicaps.userId,
      set: {
        version: sql`excluded.version`,
        estimate: sql`excluded.estimate`,
        summary: sql`excluded.summary`,
        figures: sql`excluded.figures`,
      },
    });
  return worked;
}

/** One part of each golfer's handicap, by golfer id. Only those whose finished rounds have changed are replayed. */
export async function findHandicaps<Part extends keyof WorkedHandicap>(
  db: Database,
  userIds: readonly string[],
  part: Part,
): Promise<Map<string, WorkedHandicap[Part]>> {
  const currentVersion = db
    .select({ total: sql`coalesce(sum(${roundVersion}), 0)` })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(eq(cards.userId, workedHandicaps.userId), isFinished));
  const rows = await db
    .select({ userId: workedHandicaps.userId, value: workedHandicaps[part] })
    .from(workedHandicaps)
    .where(and(isAmong(workedHandicaps.userId, userIds), eq(workedHandicaps.version, currentVersion)));
  const found = new Map(rows.map(({ userId, value }) => [userId, value as WorkedHandicap[Part]]));
  // In one order, so that two transactions cannot deadlock on the same golfers.
  for (const stale of inPages([...new Set(userIds)].filter((userId) => !found.has(userId)).sort())) {
    for (const worked of await workOutAndKeep(db, stale)) found.set(worked.userId, worked[part]);
  }
  return found;
}

export async function findHandicap<Part extends keyof WorkedHandicap>(
  db: Database,
  userId: string,
  part: Part,
): Promise<WorkedHandicap[Part]> {
  return (await findHandicaps(db, [userId], part)).get(userId) as WorkedHandicap[Part];
}

export function findEstimate(db: Database, userId: string): Promise<number | null> {
  return findHandicap(db, userId, 'estimate');
}
