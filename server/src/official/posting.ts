import type { PostingAnswers } from '@parlark/contract/official';
import { memberIdProblem, plainMemberId } from '@parlark/rules/official/platforms';
import { postableRows } from '@parlark/rules/official/postable';
import { withOfficialState } from '@parlark/rules/official/state';
import type { Marker } from '@parlark/rules/official/types';
import { Refusal, invalidField } from '@parlark/rules/refusal';
import { requireOwnCard } from '@parlark/rules/round/access';
import { postCard } from '@parlark/rules/round/lifecycle';
import { playedRoundOf } from '@parlark/rules/round/played';
import type { Actor, RoundRecord } from '@parlark/rules/round/types';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { enqueueJob } from '../jobs/queue';
import { findActiveLink, type StoredLink } from './queries';
import { officialPosts } from './tables';
import { rememberTee } from './tees';

export const DELIVERY_TASK = 'postOfficialScore';

export interface PostKey {
  userId: string;
  roundId: string;
}

export type StoredPost = typeof officialPosts.$inferSelect;

export function isPost({ userId, roundId }: PostKey): SQL | undefined {
  return and(eq(officialPosts.userId, userId), eq(officialPosts.roundId, roundId));
}

export async function changePost(db: Database, key: PostKey, changes: Partial<StoredPost>): Promise<void> {
  await db.update(officialPosts).set(changes).where(isPost(key));
}

export function scheduleDelivery(db: Database, { userId, roundId }: PostKey, delayMs = 0): Promise<void> {
  const runAt = delayMs > 0 ? new Date(Date.now() + delayMs) : undefined;
  return enqueueJob(db, DELIVERY_TASK, { userId, roundId }, { key: `${DELIVERY_TASK}/${userId}/${roundId}`, runAt });
}

export async function requireActiveLink(db: Database, userId: string): Promise<StoredLink> {
  const link = await findActiveLink(db, userId);
  if (!link) throw new Refusal('conflict', 'Link your official handicap first.');
  return link;
}

/** The card's state and its job are saved in one transaction, so that neither can exist without the other. */
export async function postAndQueue(tx: Database, record: RoundRecord, actor: Actor): Promise<RoundRecord> {
  const posted = postCard(record, actor, (await findActiveLink(tx, actor.userId)) !== null);
  if (requireOwnCard(posted.players, actor.userId).official?.state === 'queued') {
    const key = { userId: actor.userId, roundId: record.round.id };
    await tx.insert(officialPosts).values(key).onConflictDoNothing();
    await scheduleDelivery(tx, key);
  }
  return posted;
}

function checkedMarker({ name, memberId }: Marker, link: StoredLink): Marker {
  const problem = memberIdProblem(link.system, memberId);
  if (problem) throw invalidField('marker.memberId', problem);
  if (plainMemberId(memberId) === link.memberId)
    throw invalidField('marker.memberId', 'You cannot mark your own card.');
  return { name, memberId: plainMemberId(memberId) };
}

export async function answerAndQueue(
  tx: Database,
  record: RoundRecord,
  { tee, marker, arrived }: PostingAnswers,
  actor: Actor,
): Promise<RoundRecord> {
  const { userId } = actor;
  const card = requireOwnCard(record.players, userId);
  if (!card.official) throw new Refusal('conflict', 'Post the round first.');
  if (['accepted', 'queued'].includes(card.official.state)) return record;
  const key = { userId, roundId: record.round.id };

  if (card.official.state === 'unconfirmed' && arrived !== undefined) {
    if (arrived) return withOfficialState(record, card, { state: 'accepted', reason: null });
    await changePost(tx, key, { sent: null });
  }
  const link = await requireActiveLink(tx, userId);
  const rows = postableRows(playedRoundOf(record, card));
  if (tee && rows) await rememberTee(tx, link, { round: record.round, card, rows }, tee);
  if (marker) await changePost(tx, key, { marker: checkedMarker(marker, link) });
  return postAndQueue(tx, record, actor);
}
