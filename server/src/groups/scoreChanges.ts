import type { ScoreChangeView } from '@parlark/contract/groups';
import { scoreChangeOf } from '@parlark/rules/group/scoreChange';
import type { Seat } from '@parlark/rules/round/access';
import { cellKey, mergeScores, scoreFromEdit } from '@parlark/rules/round/merge';
import type { HoleScore, ScoreEdit } from '@parlark/rules/round/types';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { publish } from '../events/bus';
import { heldBy } from '../rounds/queries';
import { cards, rounds } from '../rounds/tables';
import { scoreChanges } from './tables';

const MOST_LISTED = 50;

export interface MarkedScore {
  score: HoleScore;
  markedBy: string | null;
}

/** One request's edits, with the cells that they touch before and after. */
interface Written {
  roundId: string;
  editor: Seat;
  players: readonly Seat[];
  edits: readonly ScoreEdit[];
  stored: ReadonlyMap<string, MarkedScore>;
  merged: readonly MarkedScore[];
}

type Notice = typeof scoreChanges.$inferInsert;

/** Other golfers' scores that the editor has replaced. */
function overwritten({ roundId, editor, players, stored, merged }: Written): Notice[] {
  return merged.flatMap(({ score }) => {
    const change = scoreChangeOf(stored.get(cellKey(score))?.score, score);
    const userId = players.find(({ id }) => id === score.playerId)?.userId;
    return change && userId && userId !== editor.userId ? { userId, editorId: editor.userId, roundId, change } : [];
  });
}

/** The editor's own scores, entered with no signal, that arrive to find a scorer's later entry already there. */
function overtaken({ roundId, editor: { id: ownId, userId }, players, edits, merged }: Written): Notice[] {
  return merged.flatMap(({ score, markedBy }) => {
    if (!userId || score.playerId !== ownId || markedBy === null || markedBy === ownId) return [];
    const [entered] = mergeScores([], edits.filter((edit) => cellKey(edit) === cellKey(score)).map(scoreFromEdit));
    const change = scoreChangeOf(entered, score);
    return change ? { userId, editorId: players.find(({ id }) => id === markedBy)?.userId, roundId, change } : [];
  });
}

/** Tells golfers whose scores someone else has changed. An ordinary score costs it no query. */
export async function noteScoreChanges(db: Database, written: Written): Promise<void> {
  const notices = [...overwritten(written), ...overtaken(written)];
  if (notices.length === 0) return;
  // The same change again, as from a retry, moves the notice to the top and does not double it.
  const { userId, roundId, change } = scoreChanges;
  const set = { id: sql`default`, editorId: sql`excluded.editor_id` };
  await db
    .insert(scoreChanges)
    .values(notices)
    .onConflictDoUpdate({ target: [userId, roundId, change], set });
  const userIds = [...new Set(notices.map((notice) => notice.userId))];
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
