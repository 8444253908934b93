import { sum } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServer } from '../../hooks/useServer';
import { go } from '../../navigation/go';
import { UnreadBadge } from '../chat/UnreadBadge';
import { IconAction } from '../common/IconAction';

/** Home's ways to other golfers: an invite code, and chats. */
export function ChatButton(): ReactNode {
  const threads = useServer('GET /threads', {}, { keep: true }).data?.threads ?? [];
  const unread = sum(threads.map((thread) => thread.unread));
  return (
    <>
      <IconAction icon="account-plus" label="Join a round by its code" onPress={() => go.to('Join')} />
      <View>
        <IconAction
          icon="message-outline"
          label={unread > 0 ? `Chats, ${unread} unread` : 'Chats'}
          onPress={() => go.to('Chats')}
        />
        <UnreadBadge count={unread} style={styles.corner} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
