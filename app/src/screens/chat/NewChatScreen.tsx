import { CHAT_IS_FULL, SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { notify } from '../../components/common/feedback';
import { Field } from '../../components/common/Field';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { StateMessage } from '../../components/common/StateMessage';
import { useMainAction } from '../../components/footer/mainAction';
import { FriendChecklist } from '../../components/friends/FriendChecklist';
import { useChatActions } from '../../hooks/chat/useChatActions';
import { useContacts } from '../../hooks/friends/useContacts';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';

function NewChatForm(): ReactNode {
  const chat = useChatActions();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [name, setName] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const lacksName = memberIds.length > 1 && name.trim() === '';

  const open = useAction(
    async () => {
      const thread = await chat.open(memberIds, name.trim() || undefined);
      go.replace('Chat', { threadId: thread.id });
    },
    { refreshes: ['GET /threads'] },
  );

  function start(): void {
    setHasTried(true);
    if (memberIds.length === 0) notify('Choose a friend first.');
    else if (memberIds.length >= SOCIAL_LIMITS.chatMembers.max) notify(CHAT_IS_FULL);
    else if (!lacksName && !open.isPending) open.mutate();
  }
  useMainAction({ label: 'Start chat', icon: 'message-outline', onPress: start });

  return (
    <Page header={<PageHeader title="New chat" />}>
      <AppText type="detail" tone="onSurfaceVariant">
        Choose one friend, or several for a group.
      </AppText>
      <Field
        label="Group name"
        hint="Leave it blank for a one-to-one chat."
        error={hasTried && lacksName ? 'Give the group a name.' : undefined}
        value={name}
        onChangeText={setName}
        maxLength={SOCIAL_LIMITS.chatNameLength.max}
      />
      <Panel flush>
        <FriendChecklist chosenIds={memberIds} onChange={setMemberIds} />
      </Panel>
    </Page>
  );
}

export function NewChatScreen(): ReactNode {
  const hasNoFriends = useContacts('friend').data?.length === 0;
  if (!hasNoFriends) return <NewChatForm />;
  return (
    <Page header={<PageHeader title="New chat" />}>
      <StateMessage
        icon="message-outline"
        title="No friends yet"
        detail="Add the golfers you play with, and you can chat here."
        action={{ label: 'Find friends', onPress: () => go.fromHome('Friends') }}
      />
    </Page>
  );
}
