import type { HandicapLink, Marker } from '@parlark/rules/official/types';
import { and, desc, eq, isNotNull, max } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { rounds } from '../rounds/tables';
import { handicapLinks, officialPosts } from './tables';

export type StoredLink = typeof handicapLinks.$inferSelect;

export async function findLink(db: Database, userId: string): Promise<StoredLink | null> {
  const [link] = await db.select().from(handicapLinks).where(eq(handicapLinks.userId, userId));
  return link ?? null;
}

export async function findActiveLink(db: Database, userId: string): Promise<StoredLink | null> {
  const link = await findLink(db, userId);
  return link?.status === 'linked' ? link : null;
}

export function viewOfLink(link: StoredLink | null): HandicapLink | null {
  if (!link) return null;
  const { system, memberId, status, index, lastSyncAt, problem, approvalUrl } = link;
  return { system, memberId, status, index, lastSyncAt, problem, approvalUrl };
}

const MARKERS_OFFERED = 5;

export async function findLatestMarkers(db: Database, userId: string): Promise<Marker[]> {
  const { marker } = officialPosts;
  const rows = await db
    .select({ marker })
    .from(officialPosts)
    .innerJoin(rounds, eq(rounds.id, officialPosts.roundId))
    .where(and(eq(officialPosts.userId, userId), isNotNull(marker)))
    .groupBy(marker)
    .orderBy(desc(max(rounds.date)))
    .limit(MARKERS_OFFERED);
  return rows.flatMap((row) => row.marker ?? []);
}
