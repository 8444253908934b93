import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useChatActions } from '../../hooks/chat/useChatActions';
import { useThreads } from '../../hooks/chat/useThreads';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import { notify } from '../common/feedback';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { FriendList } from '../friends/FriendList';
import { PersonRow } from '../friends/PersonRow';

type Recipient = { name: string } & ({ threadId: string } | { friendId: string });

function RecipientSheet({ roundId, onClose }: { roundId: string; onClose: () => void }): ReactNode {
  const chat = useChatActions();
  const threads = useThreads().data ?? [];
  const { mutate: sendTo } = useAction(async (to: Recipient) => {
    onClose();
    const threadId = 'threadId' in to ? to.threadId : (await chat.open([to.friendId])).id;
    await chat.send(threadId, { text: '', roundId });
    notify(`Your scorecard is on its way to ${to.name}.`, {
      label: 'Open chat',
      onPress: () => go.to('Chat', { threadId }),
    });
  });
  return (
    <Sheet flush title="Send the scorecard to" onClose={onClose}>
      {threads.map(({ id, title: name, isGroup }) => (
        <PersonRow key={id} name={name} isGroup={isGroup} onPress={() => sendTo({ name, threadId: id })} />
      ))}
      <FriendList
        leaveOut={threads.flatMap(({ friendId }) => friendId ?? [])}
        renderFriend={({ id, name }) => (
          <PersonRow key={id} name={name} onPress={() => sendTo({ name, friendId: id })} />
        )}
      />
    </Sheet>
  );
}

export function SendToChat({ record }: { record: RoundRecord }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow icon="message-outline" title="Send to a chat" onPress={() => setIsOpen(true)} />
      {isOpen && <RecipientSheet roundId={record.round.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
