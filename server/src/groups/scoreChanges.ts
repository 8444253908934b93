import type { ScoreChangeView } from '@parlark/contract/groups';
import type { Seat } from '@parlark/rules/round/access';
import type { HoleScore } from '@parlark/rules/round/types';
import { scoreChangeOf } from '@parlark/rules/together/scoreChange';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { heldBy } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';
import { scoreChanges } from './tables';

const MOST_LISTED = 50;

interface Rewritten {
  roundId: string;
  editorId: string;
  players: readonly Seat[];
  rewrites: { before: HoleScore | undefined; after: HoleScore }[];
}

/** Tells golfers whose scores someone else has changed. An ordinary score costs it no query. */
export async function noteScoreChanges(
  db: Database,
  { roundId, editorId, players, rewrites }: Rewritten,
): Promise<void> {
  const rows = rewrites.flatMap(({ before, after }) => {
    const change = scoreChangeOf(before, after);
    const userId = players.find(({ id }) => id === after.playerId)?.userId;
    return change && userId && userId !== editorId ? { userId, editorId, roundId, change } : [];
  });
  if (rows.length === 0) return;
  await db.insert(scoreChanges).values(rows);
  const userIds = [...new Set(rows.map(({ userId }) => userId))];
  await publish(db, { type: 'inbox', userIds, message: { type: 'scoreChanged' } });
}

export async function listScoreChanges(db: Database, userId: string): Promise<ScoreChangeView[]> {
  const { id, roundId, change } = scoreChanges;
  const rows = await db
    .select({ id, roundId, change, courseName: rounds.courseName, editorName: users.displayName })
    .from(scoreChanges)
    .innerJoin(rounds, eq(rounds.id, roundId))
    .innerJoin(cards, and(eq(cards.roundId, roundId), heldBy(userId)))
    .leftJoin(users, eq(users.id, scoreChanges.editorId))
    .where(eq(scoreChanges.userId, userId))
    .orderBy(desc(id))
    .limit(MOST_LISTED);
  return rows.map(({ change, editorName, ...row }) => ({ ...row, ...change, editorName: editorName ?? 'A scorer' }));
}

export async function dismissScoreChanges(db: Database, userId: string, ids: number[]): Promise<void> {
  await db.delete(scoreChanges).where(and(eq(scoreChanges.userId, userId), inArray(scoreChanges.id, ids)));
}
