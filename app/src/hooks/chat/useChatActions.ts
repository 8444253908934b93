import type { NewMessage, ThreadDetail } from '@parlark/contract/chat';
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
  return {
    open: (memberIds, name) => api('POST /threads', { body: { id: newId(), memberIds, name } }),
    send: (threadId, { text, roundId }) =>
      outbox.add({
        route: 'POST /threads/:id/messages',
        input: { params: { id: threadId }, body: { id: newId(), text, roundId } },
        label: roundId ? 'A scorecard for a chat' : `Your message “${text}”`,
        needs: roundId ? [roundId] : [],
      }),
  };
}
