import type { CallBatch } from '@parlark/rules/games/changes';
import { addsPaidParts } from '@parlark/rules/games/paid';
import type { Game } from '@parlark/rules/games/types';
import type { ProStanding } from '@parlark/rules/pro';
import type { RoundRecord } from '@parlark/rules/round/types';
import { eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import { requirePro } from '../subscriptions/requirePro';

const NEVER_PAID: ProStanding = { isPro: false, proExpiresAt: null };

/** `before` is the games that the round already had. */
export function requireGamesPaidFor({ round, games }: RoundRecord, owner: ProStanding, before: Game[] = []): void {
  if (addsPaidParts(before, games)) requirePro(owner, 'games', round.startedAt);
}

/** A press is a new bet, which the owner's Pro must cover whoever calls it. Other calls only record play, as scores do. */
export async function requireCallsPaidFor(db: Database, { round }: RoundRecord, { calls }: CallBatch): Promise<void> {
  if (!calls.some(({ call }) => call.kind === 'press' && call.isOn)) return;
  const [owner] = round.ownerId === null ? [] : await db.select().from(users).where(eq(users.id, round.ownerId));
  requirePro(owner ?? NEVER_PAID, 'games', round.startedAt);
}
