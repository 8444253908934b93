// Takes a queued card to its platform at most once. Neither platform promises to ignore a repeat, so what is about to be
// sent is written down first, and nothing is sent again until it is known not to have arrived.
import { withOfficialState, type OfficialState } from '@parlark/rules/official/state';
import { findOwnCard } from '@parlark/rules/round/access';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { findRecords, heldBy } from '../rounds/queries';
import { changeRound } from '../rounds/save';
import { cards } from '../rounds/tables';
import { LEASE_MS, takeLease, type Lease } from './lease';
import { syncLink } from './links';
import { PlatformRefusal, PlatformUnreached, type OfficialScore } from './platform';
import { changePost, isPost, scheduleDelivery, type PostKey, type StoredPost } from './posting';
import { prepareScore, refused, type Posting } from './prepare';
import { findLink } from './queries';
import { officialPosts } from './tables';

const TURN_WAIT_MS = 400;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60 * 60 * 1000;

/** How long a request whose reply was lost is given to show on the record. */
const SETTLING_MS = 5 * 60 * 1000;

type Outcome = OfficialState & { officialScoreId?: string };
type Queued = Pick<Posting, 'record' | 'card'> & { post: StoredPost };

async function findQueued(db: Database, key: PostKey): Promise<Queued | null> {
  const [record] = await findRecords(db, [key.roundId]);
  const [post] = await db.select().from(officialPosts).where(isPost(key));
  const card = record && findOwnCard(record.players, key.userId);
  return record && post && card?.official?.state === 'queued' ? { record, card, post } : null;
}

/** A like score on the record that no other round of the golfer's accounts for: an earlier try's, or their own entry. */
async function findOnRecord(db: Database, { platform, link }: Posting, score: OfficialScore): Promise<Outcome | null> {
  const alike = (await platform.findScores?.(link, score)) ?? [];
  const { userId, roundId, officialScoreId } = officialPosts;
  const claims = await db
    .select({ id: officialScoreId })
    .from(officialPosts)
    .innerJoin(cards, and(eq(cards.roundId, roundId), heldBy(link.userId)))
    .where(and(eq(userId, link.userId), ne(roundId, score.roundId), inArray(officialScoreId, alike)));
  const unclaimed = alike.find((id) => !claims.some((claim) => claim.id === id));
  return unclaimed === undefined ? null : { state: 'accepted', reason: null, officialScoreId: unclaimed };
}

async function send(db: Database, posting: Posting, post: StoredPost, lease: Lease): Promise<Outcome> {
  const { platform, link } = posting;
  if (post.sent?.memberId === link.memberId) {
    if (!platform.findScores) return { state: 'unconfirmed', reason: null };
    // The card may have been corrected since, so what was sent is looked for as it was.
    const arrived = await findOnRecord(db, posting, post.sent.score);
    if (arrived) return arrived;
    if (Date.now() - Date.parse(post.sent.at) < SETTLING_MS) throw new Error('The last try may still arrive.');
  }

  const score = await prepareScore(db, posting);
  if ('state' in score) return score;
  const entered = await findOnRecord(db, posting, score);
  if (entered) return { ...entered, reason: 'It was already on your record, so it was not sent again.' };

  await lease.renew();
  await changePost(db, post, { sent: { at: new Date().toISOString(), memberId: link.memberId, score } });
  try {
    return { state: 'accepted', reason: null, officialScoreId: await platform.postScore(link, score) };
  } catch (error) {
    if (error instanceof PlatformRefusal || error instanceof PlatformUnreached)
      await changePost(db, post, { sent: null });
    throw error;
  }
}

async function attempt(context: Context, { record, card, post }: Queued, lease: Lease): Promise<Outcome> {
  const stored = await findLink(context.db, post.userId);
  const link = stored && (await syncLink(context, stored));
  const platform = link && context.services.platforms[link.system];
  if (!platform || link.status !== 'linked') return refused('Your official handicap is no longer linked.');
  return send(context.db, { platform, link, record, card, marker: post.marker }, post, lease).catch(
    (error: unknown) => {
      if (error instanceof PlatformRefusal) return refused(error.message);
      throw error;
    },
  );
}

async function settle(db: Database, key: PostKey, { officialScoreId, ...official }: Outcome): Promise<void> {
  await changeRound(db, key.roundId, async (record, tx) => {
    await changePost(tx, key, { failures: 0, officialScoreId });
    const card = findOwnCard(record.players, key.userId);
    return card?.official ? withOfficialState(record, card, official) : record;
  });
}

export async function deliver(context: Context, key: PostKey): Promise<void> {
  const { db, log } = context;
  if (!(await findQueued(db, key))) return;
  // The queue leaves a killed process's job locked for four hours, so each try first books the next.
  await scheduleDelivery(db, key, LEASE_MS);
  const lease = await takeLease(db, key.userId);
  if (!lease) return scheduleDelivery(db, key, TURN_WAIT_MS);

  const queued = await findQueued(db, key);
  try {
    if (queued) await settle(db, key, await attempt(context, queued, lease));
  } catch (error) {
    log.warn({ error }, 'official posting will be retried');
    const failures = queued?.post.failures ?? 0;
    await changePost(db, key, { failures: failures + 1 });
    await scheduleDelivery(db, key, Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures));
  } finally {
    await lease.release();
  }
}
