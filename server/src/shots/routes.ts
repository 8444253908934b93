import type { shotRoutes } from '@parlark/contract/shots';
import { requireOwnCard } from '@parlark/rules/round/access';
import { groundReader } from '@parlark/rules/shots/ground';
import { applyShotEdits } from '@parlark/rules/shots/merge';
import type { Round } from '@parlark/rules/round/types';
import type { ShotBatch } from '@parlark/rules/shots/types';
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

export function shotHandlers({ db }: Context): Handlers<typeof shotRoutes> {
  return {
    'PUT /rounds/:id/shots': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, async (record, tx) => {
        requireOwnCard(record.players, caller.user.id);
        // A golfer whose Pro has lapsed can still delete what they tracked.
        const onlyDeletes = body.shots.every(({ deleted, start }) => deleted && !start);
        if (!onlyDeletes) requirePro(caller.user, 'shots', record.round.startedAt);
        return applyShotEdits(record, await withGround(tx, body, record.round, caller.user.id), actorOf(caller));
      }),
  };
}
