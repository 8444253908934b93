import type { shotRoutes } from '@parlark/contract/shots';
import { requireOwnCard } from '@parlark/rules/round/access';
import { groundReader } from '@parlark/rules/shots/ground';
import { applyShotEdits } from '@parlark/rules/shots/merge';
import type { Round, RoundRecord } from '@parlark/rules/round/types';
import type { ShotBatch } from '@parlark/rules/shots/types';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { findCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { actorOf, changeAndView } from '../rounds/routes';
import { requirePro } from '../subscriptions/requirePro';

/** A watch sends a bare position, so its lie is read from the course here. */
async function withGround(
  db: Database,
  batch: ShotBatch,
  { courseId, groundHoles }: Round,
  userId: string,
): Promise<ShotBatch> {
  const isWanted = batch.shots.some(({ start, ground }) => start && !ground);
  const course = isWanted && courseId !== null && (await findCourse(db, courseId, userId));
  if (!course) return batch;
  const read = groundReader(course);
  const shots = batch.shots.map((edit) =>
    edit.start && !edit.ground ? { ...edit, ground: read(groundHoles[edit.hole - 1] ?? edit.hole, edit.start) } : edit,
  );
  return { ...batch, shots };
}

export async function markShots(
  tx: Database,
  record: RoundRecord,
  batch: ShotBatch,
  caller: Caller,
): Promise<RoundRecord> {
  requireOwnCard(record.players, caller.user.id);
  // A golfer whose Pro has lapsed can still delete what they tracked.
  const onlyDeletes = batch.shots.every(({ deleted, start }) => deleted && !start);
  if (!onlyDeletes) requirePro(caller.user, 'shots', record.round.startedAt);
  return applyShotEdits(record, await withGround(tx, batch, record.round, caller.user.id), actorOf(caller));
}

export function shotHandlers({ db }: Context): Handlers<typeof shotRoutes> {
  return {
    'PUT /rounds/:id/shots': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, (record, tx) => markShots(tx, record, body, caller)),
  };
}
