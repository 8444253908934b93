import type { Message } from '@parlark/contract/chat';
import type { RouteReply } from '@parlark/contract/routes';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export type MessagePage = RouteReply<'GET /threads/:id/messages'>;

export const messagesKey = (threadId: string): QueryKey => ['GET /threads/:id/messages', threadId];

/** Invalidating alone would settle for a first fetch still under way, which may have been answered before the news. */
export async function refresh(client: QueryClient, ...keys: QueryKey[]): Promise<unknown> {
  await Promise.all(keys.map((queryKey) => client.cancelQueries({ queryKey })));
  return Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

export function refreshThread(client: QueryClient, id: string): Promise<unknown> {
  return refresh(client, ['GET /threads'], ['GET /threads/:id', { params: { id } }], messagesKey(id));
}

/** Shows a message at once, and once only. The fetch that follows stores it on the device, with any that were missed. */
export function adoptMessage(client: QueryClient, message: Message): void {
  client.setQueryData<InfiniteData<MessagePage>>(messagesKey(message.threadId), (held) => {
    const [newest, ...older] = held?.pages ?? [];
    if (!held || !newest || newest.messages.some(({ id }) => id === message.id)) return held;
    const messages = [message, ...newest.messages].sort((a, b) => b.seq - a.seq);
    return { ...held, pages: [{ ...newest, messages }, ...older] };
  });
  void refresh(client, ['GET /threads'], messagesKey(message.threadId));
}

/** A refetch asks again for every page held, so a chat that is closed keeps only its newest. */
export function dropOlderPages(client: QueryClient, threadId: string): void {
  client.setQueryData<InfiniteData<MessagePage>>(
    messagesKey(threadId),
    (held) => held && { pages: held.pages.slice(0, 1), pageParams: held.pageParams.slice(0, 1) },
  );
}
