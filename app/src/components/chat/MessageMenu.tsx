import type { Message } from '@parlark/contract/chat';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useFriendship } from '../../hooks/friends/useFriendship';
import { useAction } from '../../hooks/useAction';
import { notify } from '../common/feedback';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

const REASONS = ['Abuse or harassment', 'Spam or a scam', 'Hateful or sexual content', 'Something else'];

export function MessageMenu({ message, onClose }: { message: Message; onClose: () => void }): ReactNode {
  const { api, userId } = useAccount();
  const { id: messageId, threadId, senderId, senderName, text } = message;
  const { block } = useFriendship({ id: senderId, name: senderName });
  const [isReporting, setIsReporting] = useState(false);
  const copy = useAction(() => setStringAsync(text).then(onClose));
  const report = useAction(async (reason: string) => {
    await api('POST /threads/:id/messages/:messageId/report', {
      params: { id: threadId, messageId },
      body: { reason },
    });
    onClose();
    notify(`Reported. ${senderName} is not told.`, { label: 'Block them', onPress: block });
  });

  return (
    <Sheet flush title={isReporting ? 'What is wrong with it?' : `Message from ${senderName}`} onClose={onClose}>
      {isReporting ? (
        REASONS.map((reason) => <MenuRow key={reason} title={reason} onPress={() => report.mutate(reason)} />)
      ) : (
        <>
          {text !== '' && <MenuRow icon="content-copy" title="Copy" onPress={() => copy.mutate()} />}
          {senderId !== userId && (
            <MenuRow danger icon="flag-outline" title="Report" onPress={() => setIsReporting(true)} />
          )}
        </>
      )}
    </Sheet>
  );
}
