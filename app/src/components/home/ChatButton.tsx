import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import { ChatsLink } from '../chat/ChatsLink';
import { IconAction } from '../common/IconAction';

/** Home's ways to other golfers: an invite code, and chats. */
export function ChatButton(): ReactNode {
  return (
    <>
      <IconAction icon="qrcode" label="Join a round by its code" onPress={() => go.to('Join')} />
      <ChatsLink />
    </>
  );
}
