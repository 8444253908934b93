import type { Player } from '@parlark/rules/round/types';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { releasedCards } from './tables';

/** Notes whose name a card carries as it turns into a guest's, and forgets that once it is claimed or renamed. */
export async function trackRelease(tx: Database, roundId: string, was: Player, now: Player): Promise<void> {
  const keepsName = now.userId === null && now.name === was.name;
  if (was.userId !== null && keepsName) {
    await tx.insert(releasedCards).values({ roundId, playerId: now.id, userId: was.userId });
  } else if (was.userId === null && !keepsName) {
    await tx.delete(releasedCards).where(and(eq(releasedCards.roundId, roundId), eq(releasedCards.playerId, now.id)));
  }
}
