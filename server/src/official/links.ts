import { PLATFORMS, memberIdProblem, plainMemberId } from '@parlark/rules/official/platforms';
import type { HandicapSystem } from '@parlark/rules/official/types';
import type { User } from '@parlark/rules/golfer';
import { Refusal, invalidField } from '@parlark/rules/refusal';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Standing } from './platform';
import { withPlatform } from './platforms';
import { findLink, type StoredLink } from './queries';
import { handicapLinks } from './tables';

const APPROVAL_MS = 3 * 24 * 60 * 60 * 1000;

const ENDED = { index: null, approvalUrl: null, secret: null };

interface LinkRequest {
  system: HandicapSystem;
  memberId: string;
  returnTo: 'web' | 'app';
}

/** Changes nothing if the link was ended or replaced while the platform was being asked. */
async function changeLink(db: Database, link: StoredLink, changes: Partial<StoredLink>): Promise<StoredLink> {
  const { userId, requestedAt, status } = handicapLinks;
  await db
    .update(handicapLinks)
    .set(changes)
    .where(and(eq(userId, link.userId), eq(requestedAt, link.requestedAt), eq(status, link.status)));
  return { ...link, ...changes };
}

export async function startLink(
  context: Context,
  user: User,
  { system, returnTo, ...request }: LinkRequest,
): Promise<void> {
  const { db } = context;
  const problem = memberIdProblem(system, request.memberId);
  if (problem) throw invalidField('memberId', problem);
  const memberId = plainMemberId(request.memberId);

  // The number is held before the platform is asked, since asking ends any consent that stands for it.
  const link = await db.transaction(async (tx) => {
    const [replaced] = await tx.delete(handicapLinks).where(eq(handicapLinks.userId, user.id)).returning();
    if (replaced?.status === 'linked') throw new Refusal('conflict', 'Unlink your current official handicap first.');
    const [held] = await tx
      .insert(handicapLinks)
      .values({ userId: user.id, system, memberId, status: 'pending', requestedAt: new Date().toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!held) throw invalidField('memberId', 'Another Parlark account is using this number. Unlink it there first.');
    return held;
  });

  try {
    const started = await withPlatform(context, system, (platform) =>
      platform.link({ memberId, email: user.email, returnTo }),
    );
    await changeLink(db, link, { ...started, lastSyncAt: new Date().toISOString() });
  } catch (error) {
    await changeLink(db, link, { status: 'failed', problem: error instanceof Refusal ? error.message : null });
    throw error instanceof Refusal ? invalidField('memberId', error.message) : error;
  }
}

function changesFor(link: StoredLink, standing: Standing): Partial<StoredLink> {
  if (standing.status === 'linked') return { ...standing, problem: null, approvalUrl: null };
  if (standing.status === 'ended') {
    return { ...ENDED, status: link.status === 'pending' ? 'failed' : 'revoked', problem: standing.problem };
  }
  const hasLapsed = Date.now() - Date.parse(link.requestedAt) > APPROVAL_MS;
  return hasLapsed
    ? { ...ENDED, status: 'failed', problem: 'It was not approved within three days.' }
    : { problem: null };
}

/** Brings a pending or active link's state and index up to date. */
export async function syncLink(context: Context, link: StoredLink): Promise<StoredLink> {
  if (link.status !== 'pending' && link.status !== 'linked') return link;
  // Until the platform has been asked for this link, an approval that it reports belongs to an earlier one.
  if (link.lastSyncAt === null) return changeLink(context.db, link, changesFor(link, { status: 'pending' }));
  const standing = await withPlatform(context, link.system, (platform) => platform.fetchIndex(link)).catch(
    async (error: unknown) => {
      await changeLink(context.db, link, { problem: `${PLATFORMS[link.system].name} did not answer the last sync.` });
      throw error;
    },
  );
  return context.db.transaction(async (tx) => {
    if (standing.status === 'linked' && link.status === 'pending') await endRivalLinks(tx, link);
    return changeLink(tx, link, { ...changesFor(link, standing), lastSyncAt: new Date().toISOString() });
  });
}

/** Several accounts may be on their way to one approval page; the last to come back approved keeps the number. */
async function endRivalLinks(db: Database, link: StoredLink): Promise<void> {
  const { userId, system, memberId } = handicapLinks;
  await db
    .update(handicapLinks)
    .set({ ...ENDED, status: 'revoked', problem: 'This number was linked to another Parlark account.' })
    .where(and(eq(system, link.system), eq(memberId, link.memberId), ne(userId, link.userId)));
}

/** A null code means that the golfer declined on the platform's page. */
export async function takeApproval(
  context: Context,
  userId: string,
  { code, state }: { code: string | null; state: string },
): Promise<void> {
  const { db } = context;
  const link = await findLink(db, userId);
  if (link?.status !== 'pending' || link.approvalUrl === null) return;
  if (code === null) {
    await changeLink(db, link, { ...ENDED, status: 'failed', problem: 'It was not approved.' });
    return;
  }
  const secret = await withPlatform(context, link.system, async (platform) => platform.redeem?.(link, { code, state }));
  await syncLink(context, await changeLink(db, link, { secret: secret ?? null }));
}

/** The link ends here even when the platform cannot be told. */
export async function endLink({ db, services, log }: Context, userId: string): Promise<void> {
  const link = await findLink(db, userId);
  if (link?.status !== 'linked' && link?.status !== 'pending') return;
  await services.platforms[link.system]?.unlink?.(link).catch((error: unknown) => {
    log.warn({ error, system: link.system }, 'consent could not be withdrawn at the platform');
  });
  await db
    .update(handicapLinks)
    .set({ ...ENDED, status: 'revoked', problem: null })
    .where(eq(handicapLinks.userId, userId));
}
