import { Refusal } from '@parlark/rules/refusal';
import { requireOwnCard } from '@parlark/rules/round/access';
import { finishOwnCard, finishRound } from '@parlark/rules/round/lifecycle';
import { editsOf } from '@parlark/rules/round/scoring';
import { finishesForAll, roundStartedBy, stepsOf, type WatchStep } from '@parlark/rules/watch/edits';
import type { WatchReceipt, WatchRequest } from '@parlark/rules/watch/types';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { requireCourse } from '../courses/queries';
import { findActiveLink } from '../official/queries';
import { createRound } from '../rounds/create';
import { findRecords } from '../rounds/queries';
import { actorOf } from '../rounds/routes';
import { changeRound } from '../rounds/save';
import { writeScores } from '../rounds/writeScores';
import { markShots } from '../shots/routes';
import { requirePro } from '../subscriptions/requirePro';
import { findCardStatus } from './snapshot';

async function storeStep(context: Context, step: WatchStep, caller: Caller): Promise<unknown> {
  const [{ db }, { user }] = [context, caller];
  switch (step.kind) {
    case 'start': {
      const course = await requireCourse(db, step.edit.courseId, user.id);
      const officialIndex = (await findActiveLink(db, user.id))?.index ?? null;
      const record = await createRound(db, roundStartedBy(step.edit, course, user, officialIndex), caller);
      return requireOwnCard(record?.players ?? [], user.id);
    }
    case 'score': {
      const [record] = await findRecords(db, [step.roundId]);
      const own = requireOwnCard(record?.players ?? [], user.id);
      return writeScores(context, step.roundId, editsOf(step.batchFor(own.id)), caller);
    }
    case 'shot':
      return changeRound(db, step.roundId, (record, tx) => markShots(tx, record, step.batchIn(record.round), caller));
    case 'finish':
      return changeRound(db, step.roundId, (record) => {
        const finish = finishesForAll(record, user.id) ? finishRound : finishOwnCard;
        requirePro(user, 'watchPlay', record.round.startedAt);
        return finish(record, actorOf(caller));
      });
  }
}

const PRO_LAPSED = 'Pro has ended. Open Parlark on your phone to send these scores.';
const NOT_ARRIVED = 'Open Parlark on your phone to send this round.';
const ROUND_GONE = 'That round was deleted, so its last changes were not kept.';

/** A refused edit stays on the watch, for the phone to take, unless its round is gone. */
export async function storeEdits(context: Context, request: WatchRequest, caller: Caller): Promise<WatchReceipt> {
  const receipt: WatchReceipt = { settledIds: [], problem: null };
  for (const step of stepsOf(request)) {
    try {
      await storeStep(context, step, caller);
      receipt.settledIds.push(...step.editIds);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if ((await findCardStatus(context.db, step.roundId, caller.user.id)) === 'deleted') {
        receipt.settledIds.push(...step.editIds);
        receipt.problem ??= ROUND_GONE;
      } else if (error.kind === 'pro_required') receipt.problem ??= PRO_LAPSED;
      else receipt.problem ??= error.kind === 'not_found' ? NOT_ARRIVED : error.message;
    }
  }
  return receipt;
}
