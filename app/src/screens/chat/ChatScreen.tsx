import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatMenu } from '../../components/chat/ChatMenu';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { IconAction } from '../../components/common/IconAction';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { StateMessage } from '../../components/common/StateMessage';
import { useThreads } from '../../hooks/chat/useThreads';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useServer } from '../../hooks/useServer';
import { isFinalRefusal } from '../../services/api/errors';
import { useColors } from '../../theme/theme';

export function ChatScreen({ threadId }: { threadId: string }): ReactNode {
  const colors = useColors();
  const { data: thread, error } = useServer('GET /threads/:id', { params: { id: threadId } }, { keep: true });
  // The list names a chat that has never been opened, so it can be answered with no signal.
  const listed = useThreads().data?.find(({ id }) => id === threadId);
  const { title = 'Chat', isGroup = false } = thread ?? listed ?? {};
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardOpen() ? 0 : bottom;

  if (isFinalRefusal(error)) {
    return (
      <Page header={<PageHeader title={title} />}>
        <StateMessage icon="message-outline" title={error.message} />
      </Page>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <PageHeader
        title={title}
        actions={
          thread && (
            <IconAction icon="dots-vertical" label="Chat menu" tone="onSurface" onPress={() => setIsMenuOpen(true)} />
          )
        }
      />
      <MessageList threadId={threadId} isGroup={isGroup} />
      <View
        style={[styles.foot, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        {thread?.canSend === false ? (
          <MenuRow icon="lock-outline" title="You are no longer friends" detail="This chat can only be read." />
        ) : (
          <Composer key={threadId} threadId={threadId} />
        )}
      </View>
      {thread && isMenuOpen && <ChatMenu thread={thread} onClose={() => setIsMenuOpen(false)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  foot: { borderTopWidth: 1 },
});
