import type { HandicapLink } from '@parlark/rules/official/types';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { handicapLinks } from './tables';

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
