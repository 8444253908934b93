import { sum } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThreads } from '../../hooks/chat/useThreads';
import { go } from '../../navigation/go';
import { IconAction } from '../common/IconAction';
import { UnreadBadge } from './UnreadBadge';

export function ChatsLink(): ReactNode {
  const threads = useThreads().data ?? [];
  const unread = sum(threads.map((thread) => thread.unread));
  const label = unread > 0 ? `Chats, ${unread} unread` : 'Chats';
  return (
    <View>
      <IconAction icon="message-outline" label={label} onPress={() => go.to('Chats')} />
      <UnreadBadge count={unread} style={styles.corner} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
