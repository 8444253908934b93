import type { Thread } from '@parlark/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotificationPrompt } from '../../components/chat/NotificationPrompt';
import { UnreadBadge } from '../../components/chat/UnreadBadge';
import { AppText } from '../../components/common/AppText';
import { ListPage } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { useMainAction } from '../../components/footer/mainAction';
import { PersonRow } from '../../components/friends/PersonRow';
import { useAccount } from '../../contexts/appContexts';
import { useThreads } from '../../hooks/chat/useThreads';
import { go } from '../../navigation/go';
import { previewOf } from '../../services/push/news';
import { SPACE } from '../../theme/theme';
import { formatMoment } from '../../utils/clockTime';

function ThreadTile({ id, title, isGroup, unread, latest }: Thread): ReactNode {
  const { userId } = useAccount();
  const speaker = latest?.senderId === userId ? 'You: ' : isGroup ? `${latest?.senderName}: ` : '';
  return (
    <Panel flush>
      <PersonRow
        name={title}
        isGroup={isGroup}
        detail={latest ? speaker + previewOf(latest) : 'No messages yet'}
        onPress={() => go.to('Chat', { threadId: id })}
        end={
          <View style={styles.end}>
            <AppText type="caption" tone="onSurfaceVariant">
              {latest && formatMoment(latest.sentAt)}
            </AppText>
            <UnreadBadge count={unread} />
          </View>
        }
      />
    </Panel>
  );
}

export function ChatsScreen(): ReactNode {
  const threads = useThreads();
  useMainAction({ label: 'New chat', icon: 'message-plus-outline', onPress: () => go.to('NewChat') });
  return (
    <ListPage
      header={<PageHeader title="Chats" />}
      from={threads}
      keyOf={({ id }) => id}
      renderItem={(thread) => <ThreadTile {...thread} />}
      empty={{
        icon: 'message-outline',
        title: 'No chats yet',
        detail: 'Message a friend, or start a group for your regular four-ball.',
        action: { label: 'Find friends', onPress: () => go.to('Friends') },
      }}
    >
      <NotificationPrompt />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', gap: SPACE.xs },
});
