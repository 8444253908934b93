import type { NewMessage, ThreadDetail } from '@parlark/contract/chat';
import { useState } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';

interface ChatActions {
  /** A named group, or with no name the one chat with one friend. */
  open(memberIds: string[], name?: string): Promise<ThreadDetail>;
  /** Resolves once the message is safe in the outbox. */
  send(threadId: string, message: Omit<NewMessage, 'id'>): Promise<void>;
}

export function useChatActions(): ChatActions {
  const { api, outbox } = useAccount();
  const { newId } = useServices();
  // A retry after a lost reply must reuse its id, or the server would create a second group.
  const [threadIdsByRequest] = useState(() => new Map<string, string>());
  return {
    open(memberIds, name) {
      const requestKey = JSON.stringify([memberIds, name]);
      const id = threadIdsByRequest.get(requestKey) ?? newId();
      threadIdsByRequest.set(requestKey, id);
      return api('POST /threads', { body: { id, memberIds, name } });
    },
    send: (threadId, { text, roundId }) =>
      outbox.add({
        route: 'POST /threads/:id/messages',
        input: { params: { id: threadId }, body: { id: newId(), text, roundId } },
        label: roundId ? 'A scorecard for a chat' : `Your message “${text}”`,
        needs: roundId ? [roundId] : [],
      }),
  };
}
