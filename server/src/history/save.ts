import type { TeeFigures } from '@parlark/rules/course/types';
import { requireOwnCard } from '@parlark/rules/round/access';
import { withPlayer } from '@parlark/rules/round/lifecycle';
import type { Database } from '../database/connect';
import { insertManyRounds } from '../rounds/insertMany';
import { changeRound } from '../rounds/save';
import type { ImportPlan } from './plan';

/** The file that supplies a rating may lack the pars and stroke indexes that the first file had. */
function mergeTees(imported: TeeFigures, stored: TeeFigures): TeeFigures {
  const holes = imported.holes.map((hole, index) => ({
    ...hole,
    par: hole.par ?? stored.holes[index]?.par ?? null,
    strokeIndex: hole.strokeIndex ?? stored.holes[index]?.strokeIndex ?? null,
  }));
  return { ...imported, holes };
}

/** All of an import is saved, or none of it. */
export function saveImport(db: Database, { added, rerated }: ImportPlan, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await insertManyRounds(tx, added);
    for (const { round, players } of rerated) {
      const { tee, teeId } = requireOwnCard(players, userId);
      const { courseId, courseName, groundHoles } = round;
      await changeRound(tx, round.id, (held) => {
        const placed = { ...held, round: { ...held.round, courseId, courseName, groundHoles } };
        const card = requireOwnCard(held.players, userId);
        return withPlayer(placed, { ...card, tee: mergeTees(tee, card.tee), teeId });
      });
    }
  });
}
