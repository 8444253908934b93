import { requireOwnCard } from '@parlark/rules/round/access';
import { withPlayer } from '@parlark/rules/round/lifecycle';
import type { Database } from '../database/connect';
import { insertManyRounds } from '../rounds/insertMany';
import { changeRound } from '../rounds/save';
import type { ImportPlan } from './plan';

/** All of an import is saved, or none of it. */
export function saveImport(db: Database, { added, rerated }: ImportPlan, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await insertManyRounds(tx, added);
    for (const { round, players } of rerated) {
      const { tee, teeId } = requireOwnCard(players, userId);
      const { courseId, courseName, groundHoles } = round;
      await changeRound(tx, round.id, (held) => {
        const placed = { ...held, round: { ...held.round, courseId, courseName, groundHoles } };
        return withPlayer(placed, { ...requireOwnCard(held.players, userId), tee, teeId });
      });
    }
  });
}
