// The phone's half of the link: it answers the watch as the server would, and leaves it each change to the round.
import type { ErrorReply } from '@parlark/contract/common';
import type { WatchReply, WatchRequest } from '@parlark/rules/watch/types';
import { createSerially } from '../../utils/serially';
import type { Account } from '../session/account';
import type { AppServices } from '../types';
import { admitWatch, hasPairedWatch, noticeRevoked } from './pairing';
import { snapshotOf } from './snapshot';
import { isWatchsToRetry, takeEdits } from './takeEdits';
import type { WatchService } from './types';

interface LinkParts extends Pick<AppServices, 'serverUrl' | 'onWake'> {
  account: Account;
  watch: WatchService;
  onError: (error: unknown) => void;
}

const SIGNED_OUT: ErrorReply = { error: { code: 'signed_out', message: 'This watch was signed out.' } };

/** Runs until the returned function is called. */
export function linkWatch({ account, watch, serverUrl, onWake, onError }: LinkParts): () => void {
  // Snapshots are made in turn, since one that saw half of a later one's work could call a new round ended.
  const serially = createSerially();
  let published = '';

  function report(error: unknown): void {
    if (!isWatchsToRetry(error)) onError(error);
  }

  async function answer(request: WatchRequest): Promise<WatchReply | ErrorReply> {
    const admitted = await admitWatch(account, request);
    if (!admitted) return SIGNED_OUT;
    const { userId } = account;
    const settledIds = request.userId === userId ? await takeEdits(account, request) : [];
    const pairing = admitted.token === undefined ? undefined : { serverUrl, token: admitted.token, userId };
    const snapshot = await serially(() => snapshotOf(account, request.roundId));
    return { ...snapshot, settledIds, problem: null, pairing, now: account.device.now() };
  }

  async function publish(): Promise<void> {
    if (!(await hasPairedWatch(account))) return;
    const text = JSON.stringify(await snapshotOf(account));
    if (text !== published) await watch.publish(text);
    published = text;
  }

  const publishInTurn = (): void => void serially(publish).catch(report);
  const checkPairings = (): void => void noticeRevoked(account).catch(report);

  const stops = [
    watch.serve(async (text) => JSON.stringify(await answer(JSON.parse(text) as WatchRequest)), report),
    account.rounds.state.subscribe(publishInTurn),
    account.courses.state.subscribe(publishInTurn),
    account.profile.state.subscribe(publishInTurn),
    account.outbox.queue.subscribe(publishInTurn),
    account.queries.client.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === 'updated' && event.action.type === 'success';
      if (isAnswer && (event.query.queryKey as unknown[])[0] === 'GET /me/devices') checkPairings();
    }),
    onWake(checkPairings),
  ];
  publishInTurn();
  checkPairings();
  return () => stops.forEach((stop) => stop());
}
