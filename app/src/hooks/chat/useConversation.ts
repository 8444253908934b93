import type { Message } from '@parlark/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryPersister, type QueryKey } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { reportFailure } from '../../components/common/feedback';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';
import { OfflineError } from '../../services/api/errors';
import { liveState } from '../../services/realtime/liveState';
import { dropOlderPages, messagesKey, type MessagePage } from '../../services/realtime/messageCache';
import type { QueuedWrite } from '../../services/sync/writes';

export type UnsentMessage = QueuedWrite<'POST /threads/:id/messages'>;

interface Conversation extends Loadable<(Message | UnsentMessage)[]> {
  /** Null at the start of the chat. */
  loadOlder: (() => void) | null;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the golfer is looking at the chat, its messages count as read and raise no notification. */
function useReading(threadId: string, newestSeq: number | undefined): void {
  const { api } = useAccount();
  const isConnected = useStore(liveState, (state) => state.isConnected);
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const isLooking = useIsFocused() && isInFront;

  useEffect(() => {
    if (!isLooking) return;
    liveState.setState({ openThreadId: threadId });
    return () => liveState.setState((live) => (live.openThreadId === threadId ? { openThreadId: null } : live));
  }, [isLooking, threadId]);

  useEffect(() => {
    if (!isLooking || newestSeq === undefined) return;
    api('PUT /threads/:id/read', { params: { id: threadId }, body: { seq: newestSeq } }).catch((error: unknown) => {
      // With no signal, this runs again when the connection returns.
      if (!(error instanceof OfflineError)) reportFailure(error);
    });
  }, [api, isLooking, isConnected, threadId, newestSeq]);
}

/** A chat's messages, newest first, led by those that are still in the outbox. */
export function useConversation(threadId: string): Conversation {
  const { api, outbox, queries } = useAccount();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: messagesKey(threadId),
    queryFn: ({ pageParam }) =>
      api('GET /threads/:id/messages', { params: { id: threadId }, query: { before: pageParam ?? undefined } }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.before,
    persister: queries.keep as QueryPersister<MessagePage, QueryKey, number | null>,
  });
  const sent = data?.pages.flatMap(({ messages }) => messages);
  useEffect(() => () => dropOlderPages(queries.client, threadId), [queries, threadId]);
  useReading(threadId, sent?.[0]?.seq);

  const unsent = useStore(outbox.queue, ({ writes }) => writes)
    .filter((write): write is UnsentMessage => write.route === 'POST /threads/:id/messages')
    .filter(({ input }) => input.params.id === threadId && !sent?.some(({ id }) => id === input.body.id))
    .reverse();

  return {
    data: sent || unsent.length > 0 ? [...unsent, ...(sent ?? [])] : undefined,
    error,
    refetch,
    loadOlder: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : null,
  };
}
