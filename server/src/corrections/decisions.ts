// How a correction comes to hold for everyone, or for no one.
import { changesAgree, findAgreeingTrio } from '@parlark/rules/course/agreement';
import { eq, sql } from 'drizzle-orm';
import { refreshSummaries } from '../courses/queries';
import type { Database } from '../database/connect';
import { findCorrections, findLiveGroups } from './queries';
import { corrections, type Correction } from './tables';

/** They apply in the order given, so the last has the final word on any detail in which they differ. */
function setStatus(db: Database, changed: readonly Correction[], status: Correction['status']): Promise<void> {
  return db.transaction(async (tx) => {
    const courseIds = [...new Set(changed.map(({ courseId }) => courseId))];
    for (const courseId of courseIds) await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${courseId}))`);
    for (const { id } of changed) {
      await tx
        .update(corrections)
        .set({ status, changedAt: sql`clock_timestamp()` })
        .where(eq(corrections.id, id));
    }
    await refreshSummaries(tx, courseIds);
  });
}

/** A correction, after the others that say the same. */
function withEchoes(correction: Correction, among: readonly Correction[]): Correction[] {
  const echoes = among.filter(({ id, change }) => id !== correction.id && changesAgree(change, correction.change));
  return [...echoes, correction];
}

/** Approving an added course approves what its golfer has entered on it. Returns how many corrections now hold. */
export async function approve(db: Database, correction: Correction): Promise<number> {
  const waiting = (await findCorrections(db, [correction.courseId])).filter(({ status }) => status === 'waiting');
  const entered = waiting.filter(({ id, userId }) => id !== correction.id && userId && userId === correction.userId);
  const approved = [correction, ...(correction.change.kind === 'course' ? entered : [])].flatMap((one) =>
    withEchoes(one, waiting),
  );
  await setStatus(db, approved, 'approved');
  return approved.length;
}

/** Undoes a correction and all that say the same, for their own golfers too. Returns how many. */
export async function revert(db: Database, correction: Correction): Promise<number> {
  const all = await findCorrections(db, [correction.courseId]);
  const peers = all.filter(({ status }) => status === correction.status || status === 'waiting');
  const reverted = withEchoes(correction, peers);
  await setStatus(db, reverted, 'reverted');
  return reverted.length;
}

/** Confirms whatever three golfers agree on, unless the operator has reverted the same before. */
export async function confirmAgreed(db: Database, courseId: string): Promise<void> {
  const all = await findCorrections(db, [courseId]);
  const waiting = all.filter(({ status }) => status === 'waiting');
  const reverted = all.filter(({ status }) => status === 'reverted');
  const claims = waiting.flatMap((correction) => {
    const { userId, change, isPicked } = correction;
    const counts = userId && !isPicked && !reverted.some((other) => changesAgree(change, other.change));
    return counts ? { userId, change, correction } : [];
  });
  const golfers = [...new Set(claims.map(({ userId }) => userId))];
  if (golfers.length < 3) return;

  const rounds = await findLiveGroups(db, courseId, golfers);
  let witnesses = claims.flatMap((claim) => {
    const groups = rounds.filter(({ userId }) => userId === claim.userId).map(({ group }) => group);
    return groups.length > 0 ? { ...claim, groups } : [];
  });
  for (let first; (first = findAgreeingTrio(witnesses)?.[0]);) {
    const agreed = withEchoes(first.correction, waiting);
    await setStatus(db, agreed, 'agreed');
    witnesses = witnesses.filter(({ correction }) => !agreed.includes(correction));
  }
}
