import type { ThreadDetail } from '@parlark/contract/chat';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { askToConfirm } from '../common/feedback';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { FriendChecklist } from '../friends/FriendChecklist';
import { PersonRow } from '../friends/PersonRow';

const LEAVING = {
  title: 'Leave this group?',
  message: 'You will no longer see its messages. A member can add you again.',
  confirmLabel: 'Leave',
  danger: true,
};

/** A chat's members, and the ways in and out of it. */
export function ChatMenu({ thread, onClose }: { thread: ThreadDetail; onClose: () => void }): ReactNode {
  const { api, userId } = useAccount();
  const { id, title, isGroup, members } = thread;
  const [newIds, setNewIds] = useState<string[] | null>(null);

  const add = useAction(
    async (memberIds: string[]) => {
      await api('POST /threads/:id/members', { params: { id }, body: { memberIds } });
      setNewIds(null);
    },
    { refreshes: ['GET /threads/:id'] },
  );
  const leave = useAction(
    async () => {
      if (isGroup && !(await askToConfirm(LEAVING))) return;
      await api('POST /threads/:id/leave', { params: { id } });
      go.backTo('Chats');
    },
    { refreshes: ['GET /threads'] },
  );

  function openPage(golferId: string): void {
    onClose();
    go.to('Golfer', { golferId });
  }

  if (newIds) {
    const confirm = (
      <ActionButton
        label="Add"
        disabled={newIds.length === 0}
        busy={add.isPending}
        onPress={() => add.mutate(newIds)}
      />
    );
    return (
      <Sheet flush title="Add friends" actions={confirm} onClose={() => setNewIds(null)}>
        <FriendChecklist leaveOut={members.map((member) => member.id)} chosenIds={newIds} onChange={setNewIds} />
      </Sheet>
    );
  }
  return (
    <Sheet flush title={title} onClose={onClose}>
      {isGroup && <MenuRow icon="account-plus" title="Add friends" onPress={() => setNewIds([])} />}
      {members
        .filter((member) => member.id !== userId)
        .map((member) => (
          <PersonRow key={member.id} name={member.name} onPress={() => openPage(member.id)} />
        ))}
      <MenuRow
        danger={isGroup}
        icon="exit-to-app"
        title={isGroup ? 'Leave the group' : 'Put this chat away'}
        detail={isGroup ? undefined : 'It comes back with the next message'}
        onPress={() => leave.mutate()}
      />
    </Sheet>
  );
}
