import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { handicapLinks } from './tables';

/** Longer than sending one score can take, logins and time-outs included. */
export const LEASE_MS = 60_000;

export interface Lease {
  /** Throws if the lease ran out and another job has taken it. */
  renew(): Promise<void>;
  release(): Promise<void>;
}

/** The sole right to post for a golfer, or null while another job has it. */
export async function takeLease(db: Database, userId: string): Promise<Lease | null> {
  const { busyUntil } = handicapLinks;
  let held = '';

  async function move(until: string | null, when: SQL | undefined): Promise<boolean> {
    const moved = await db
      .update(handicapLinks)
      .set({ busyUntil: until })
      .where(and(eq(handicapLinks.userId, userId), when));
    if (moved.rowCount === 1) held = until ?? '';
    return moved.rowCount === 1;
  }
  const fromNow = (ms: number): string => new Date(Date.now() + ms).toISOString();

  if (!(await move(fromNow(LEASE_MS), or(isNull(busyUntil), lt(busyUntil, fromNow(0)))))) return null;
  return {
    async renew() {
      if (!(await move(fromNow(LEASE_MS), eq(busyUntil, held)))) throw new Error('The lease on posting was lost.');
    },
    async release() {
      await move(null, eq(busyUntil, held));
    },
  };
}
