// Applies what the socket says to an account. An event is only ever a short cut: whenever one may have been missed,
// the same news is fetched over REST, and both merge to the same result.
import type { RouteName } from '@parlark/contract/routes';
import type { Room, ServerMessage } from '@parlark/contract/socket';
import { describeScoreChange } from '@parlark/rules/group/scoreChange';
import { ApiError, OfflineError } from '../api/errors';
import { friendRequestNews, messageNews, roundNews } from '../push/news';
import { raiseIfWanted } from '../push/switches';
import type { Destination, News, PushService } from '../push/types';
import type { Account } from '../session/account';
import { followRooms } from './followRooms';
import { liveState } from './liveState';
import { adoptMessage, refresh, refreshThread } from './messageCache';
import type { RealtimeEvent, RealtimeService } from './types';

interface LiveParts {
  account: Account;
  realtime: RealtimeService;
  push: PushService;
  onScoreChanged: (sentence: string, roundId: string) => void;
  /** The golfer has tapped a notification. */
  onOpen: (destination: Destination) => void;
  onError: (error: unknown) => void;
}

export function startLiveUpdates(parts: LiveParts): { wake(): void; stop(): void } {
  const { account, realtime, push, onScoreChanged, onOpen, onError } = parts;
  const { rounds, storage, syncState, userId } = account;
  const { client } = account.queries;
  const refetch = (...routes: RouteName[]): Promise<unknown> => refresh(client, ...routes.map((route) => [route]));
  const raise = (news: News): void => void raiseIfWanted(storage, push, news).catch(onError);

  async function tellOfScoreChange(): Promise<void> {
    const marks = storage.shelf<{ id: number }>('told', ['id']);
    const reply = await account.api('GET /score-changes', {});
    client.setQueryData(['GET /score-changes', {}], reply);
    const [latest] = reply.changes;
    if (!latest || latest.id <= ((await marks.get('scoreChange'))?.id ?? 0)) return;
    await marks.put('scoreChange', { id: latest.id });
    onScoreChanged(describeScoreChange(latest), latest.roundId);
  }

  function catchUp({ roundId, threadId }: Room): Promise<unknown> {
    if (roundId) return rounds.pull(roundId);
    if (threadId) return refreshThread(client, threadId);
    const lists = refetch('GET /threads', 'GET /threads/:id/messages', 'GET /friends');
    return Promise.all([account.sync(), lists, tellOfScoreChange()]);
  }

  async function adoptScore(event: Extract<ServerMessage, { type: 'score' }>): Promise<void> {
    const { roundId, revision, isLast } = event;
    await rounds.adoptScores(roundId, [event], isLast ? revision : null);
    const { inPlay, records } = rounds.state.getState();
    const held = records[roundId]?.round ?? inPlay.find(({ id }) => id === roundId);
    if (isLast && held && held.revision < revision) await rounds.pull(roundId);
  }

  async function handle(event: RealtimeEvent): Promise<unknown> {
    if (liveState.getState().isConnected === (event.type === 'dropped')) {
      liveState.setState({ isConnected: event.type !== 'dropped' });
    }
    switch (event.type) {
      case 'score':
        return adoptScore(event);
      case 'joined':
      case 'round':
      case 'thread':
        return catchUp(event);
      case 'left':
      case 'error':
        // Fetching it shows why: the round or chat is gone, or the golfer is signed out.
        followed.forget(event);
        return catchUp(event);
      case 'resync':
        return catchUp({});
      case 'message':
        if (event.senderId !== userId && event.threadId !== liveState.getState().openThreadId)
          raise(messageNews(event));
        return adoptMessage(client, event);
      case 'read':
        return refetch('GET /threads');
      case 'friends':
        if (event.requestFrom) raise(friendRequestNews(event.requestFrom));
        return refetch('GET /friends', 'GET /golfers', 'GET /golfers/:id', 'GET /threads/:id');
      case 'scoreChanged':
        return tellOfScoreChange();
    }
  }

  /** A fetch that fails is marked on the sync state, which has the account catch up again until it succeeds. */
  function noteFailure(error: unknown): void {
    if (error instanceof OfflineError || error instanceof ApiError) syncState.setState({ error });
    else onError(error);
  }

  const connection = realtime.connect(account.token, (event) => void handle(event).catch(noteFailure));
  connection.join({});
  const followed = followRooms(account, connection);
  const stops = [
    followed.stop,
    connection.close,
    push.receive(onOpen),
    account.outbox.onSent((sent) => {
      if (sent.route === 'POST /threads/:id/messages') adoptMessage(client, sent.reply);
    }),
    rounds.state.subscribe((after, before) => {
      if (!syncState.getState().hasCaughtUp) return;
      const { writes } = account.outbox.queue.getState();
      roundNews(before, after, (id) => writes.some(({ roundId }) => roundId === id)).forEach(raise);
    }),
    () => liveState.setState({ isConnected: false }),
  ];
  return { wake: connection.wake, stop: () => stops.forEach((stop) => stop()) };
}
