// A watch's edits join this phone's outbox. Scores are free on a phone, so they are taken even after Pro has lapsed.
import type { RouteReply } from '@parlark/contract/routes';
import { Refusal } from '@parlark/rules/refusal';
import { requireOwnCard } from '@parlark/rules/round/access';
import { finishesForAll, roundStartedBy, stepsOf, type WatchStep } from '@parlark/rules/watch/edits';
import type { WatchEdit, WatchRequest } from '@parlark/rules/watch/types';
import { ApiError, OfflineError } from '../api/errors';
import { finishingWrite } from '../rounds/roundWrites';
import type { Account } from '../session/account';
import { courseOnPhone } from './snapshot';

async function takeStart(account: Account, edit: WatchEdit<'start'>): Promise<void> {
  const course = (await courseOnPhone(account, edit.courseId)) ?? (await account.courses.refresh(edit.courseId));
  const link = account.queries.client.getQueryData<RouteReply<'GET /official/link'>>(['GET /official/link', {}])?.link;
  const officialIndex = link?.status === 'linked' ? link.index : null;
  await account.rounds.start(roundStartedBy(edit, course, account.profile.state.getState(), officialIndex));
}

async function takeStep(account: Account, step: WatchStep): Promise<void> {
  if (step.kind === 'start') return takeStart(account, step.edit);
  const [{ rounds, userId }, { roundId }] = [account, step];
  const record = await rounds.open(roundId);
  const params = { id: roundId };
  const where = `at ${record.round.courseName}`;
  switch (step.kind) {
    case 'score': {
      const input = { params, body: step.batchFor(requireOwnCard(record.players, userId).id) };
      return rounds.change({ route: 'PUT /rounds/:id/scores', input, roundId, label: `Your watch’s scores ${where}` });
    }
    case 'shot': {
      const input = { params, body: step.batchIn(record.round) };
      return rounds.change({ route: 'PUT /rounds/:id/shots', input, roundId, label: `Your watch’s shots ${where}` });
    }
    case 'finish':
      return rounds.change(finishingWrite(record.round, { isForAll: finishesForAll(record, userId) }));
  }
}

/** A failure that the watch gets round by itself, by asking the server or asking again. */
export function isWatchsToRetry(error: unknown): boolean {
  return error instanceof Refusal || error instanceof OfflineError || error instanceof ApiError;
}

/** The ids of the edits that are now safe on this phone. */
export async function takeEdits(account: Account, request: WatchRequest): Promise<string[]> {
  const takenIds: string[] = [];
  for (const step of stepsOf(request)) {
    try {
      await takeStep(account, step);
      takenIds.push(...step.editIds);
    } catch (error) {
      if (!isWatchsToRetry(error)) throw error;
    }
  }
  return takenIds;
}
