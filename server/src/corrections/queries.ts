import { and, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { cards, rounds } from '../rounds/tables';
import { corrections, type Correction } from './tables';

const partners = alias(cards, 'partners');

export function holdsForEveryone({ status }: Correction): boolean {
  return status === 'approved' || status === 'agreed';
}

/** Oldest first. */
export function findCorrections(db: Database, courseIds: string[]): Promise<Correction[]> {
  return db
    .select()
    .from(corrections)
    .where(inArray(corrections.courseId, courseIds))
    .orderBy(corrections.changedAt, corrections.id);
}

/** Those a golfer has agreed to share a round with on a course. Being put on a stranger's card is not enough. */
export async function findPartners(db: Database, courseId: string, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: partners.userId })
    .from(cards)
    .innerJoin(rounds, and(eq(rounds.id, cards.roundId), eq(rounds.courseId, courseId)))
    .innerJoin(partners, and(eq(partners.roundId, cards.roundId), eq(partners.accepted, true)))
    .where(and(eq(cards.userId, userId), eq(cards.accepted, true), ne(cards.status, 'deleted')));
  return rows.flatMap(({ id }) => id ?? []);
}

/** Each live round on a course of those of the golfers whose address is confirmed, with everyone who was in it. */
export function findLiveGroups(
  db: Database,
  courseId: string,
  userIds: string[],
): Promise<{ userId: string; group: string[] }[]> {
  return db
    .select({ userId: users.id, group: sql<string[]>`array_agg(${partners.userId})` })
    .from(cards)
    .innerJoin(users, and(eq(users.id, cards.userId), eq(users.emailConfirmed, true)))
    .innerJoin(rounds, and(eq(rounds.id, cards.roundId), eq(rounds.courseId, courseId), eq(rounds.source, 'live')))
    .innerJoin(partners, and(eq(partners.roundId, cards.roundId), isNotNull(partners.userId)))
    .where(
      and(
        inArray(cards.userId, userIds),
        eq(cards.accepted, true),
        ne(cards.status, 'deleted'),
        isNull(cards.totalOnly),
      ),
    )
    .groupBy(users.id, cards.roundId);
}
