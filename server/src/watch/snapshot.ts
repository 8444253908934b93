import type { User } from '@parlark/rules/golfer';
import { findOwnCard } from '@parlark/rules/round/access';
import type { CardStatus } from '@parlark/rules/round/types';
import type { WatchRound, WatchSnapshot } from '@parlark/rules/watch/types';
import { golferForWatch, roundForWatch, roundForWrist } from '@parlark/rules/watch/views';
import { and, eq } from 'drizzle-orm';
import { findCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import { findRecords } from '../rounds/queries';
import { wasDeleted } from '../rounds/save';
import { cards, rounds } from '../rounds/tables';

/** Null for a round that has not arrived. One that is gone, or has no card of the golfer's, is `deleted`. */
export async function findCardStatus(db: Database, roundId: string, userId: string): Promise<CardStatus | null> {
  const [found] = await db
    .select({ status: cards.status })
    .from(rounds)
    .leftJoin(cards, and(eq(cards.roundId, rounds.id), eq(cards.userId, userId)))
    .where(eq(rounds.id, roundId));
  return found?.status ?? (found || (await wasDeleted(db, roundId)) ? 'deleted' : null);
}

async function findRoundUnderWay(db: Database, user: User, heldId?: string): Promise<WatchRound | null> {
  const inPlay = await db
    .select({ id: rounds.id, startedAt: rounds.startedAt, source: rounds.source, accepted: cards.accepted })
    .from(cards)
    .innerJoin(rounds, eq(rounds.id, cards.roundId))
    .where(and(eq(cards.userId, user.id), eq(cards.status, 'in_progress')));
  const id = roundForWrist(inPlay, Date.now(), heldId);
  const [record] = id === undefined ? [] : await findRecords(db, [id]);
  if (!record || !findOwnCard(record.players, user.id)) return null;
  const { courseId } = record.round;
  return roundForWatch(record, courseId === null ? null : await findCourse(db, courseId, user.id), user, Date.now());
}

/** `heldId` is the round that the watch is showing. */
export async function findSnapshot(db: Database, user: User, heldId?: string): Promise<WatchSnapshot> {
  const status = heldId && (await findCardStatus(db, heldId, user.id));
  return {
    golfer: golferForWatch(user),
    round: await findRoundUnderWay(db, user, heldId),
    endedIds: status && status !== 'in_progress' ? [heldId] : [],
  };
}
