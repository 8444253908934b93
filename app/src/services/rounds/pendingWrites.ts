import { Refusal } from '@parlark/rules/refusal';
import { roundNotFound } from '@parlark/rules/round/access';
import { startRound, type NewRound } from '@parlark/rules/round/start';
import type { Actor, RoundRecord } from '@parlark/rules/round/types';
import type { QueuedWrite, Write } from '../sync/writes';
import { cardEffects } from './effects/cardEffects';
import { gameEffects } from './effects/gameEffects';
import { groupEffects } from './effects/groupEffects';
import { postingEffects } from './effects/postingEffects';
import { shotEffects } from './effects/shotEffects';

type Effect = (record: RoundRecord, input: unknown, actor: Actor) => RoundRecord;

const effects = { ...cardEffects, ...gameEffects, ...groupEffects, ...postingEffects, ...shotEffects };

/** The round after one write. Throws the `Refusal` that the server would give. */
export function applyWrite(record: RoundRecord | undefined, write: Write, actor: Actor): RoundRecord {
  if (write.route === 'POST /rounds') return record ?? startRound(write.input.body as NewRound, actor);
  if (!record) throw roundNotFound();
  return (effects[write.route] as Effect | undefined)?.(record, write.input, actor) ?? record;
}

/** A refused write no longer shows, except that a refused round stays in sight with its scores. */
export function writesOnRound(queue: readonly QueuedWrite[], roundId: string): QueuedWrite[] {
  return queue.filter((write) => write.roundId === roundId && (!write.refusal || write.creates === roundId));
}

/** The server's copy of a round with this device's unsent writes laid over it. */
export function withPendingWrites(
  confirmed: RoundRecord | undefined,
  writes: readonly QueuedWrite[],
  userId: string,
): RoundRecord | undefined {
  return writes.reduce((record, write) => {
    try {
      return applyWrite(record, write, { userId, at: write.madeAt });
    } catch (error) {
      // The round has changed under this write. The server will refuse it too, and the golfer is told then.
      if (error instanceof Refusal) return record;
      throw error;
    }
  }, confirmed);
}
