import type { Message } from '@parlark/contract/chat';
import { countOf, formatToPar } from '@parlark/rules/format';
import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import { useConversation, type UnsentMessage } from '../../hooks/chat/useConversation';
import { go } from '../../navigation/go';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { formatClock, formatDayOf, isSameDay } from '../../utils/clockTime';
import { formatDay } from '../../utils/dates';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Loaded } from '../common/Loaded';
import { Fill, Row } from '../common/Row';
import { StateMessage } from '../common/StateMessage';
import { Bubble } from './Bubble';
import { MessageMenu } from './MessageMenu';

function ScorecardPreview({ courseName, date, totals }: NonNullable<Message['scorecard']>): ReactNode {
  return (
    <Row gap={SPACE.md} style={[styles.card, { backgroundColor: useColors().surface }]}>
      <View style={styles.course}>
        <AppText type="title" numberOfLines={2}>
          {courseName}
        </AppText>
        <AppText type="caption" tone="onSurfaceVariant">
          {formatDay(date)} · {countOf(totals.holesPlayed, 'hole')}
        </AppText>
        <AppText type="label" tone="primary">
          Open scorecard
        </AppText>
      </View>
      <View>
        <AppText type="figureLarge">{totals.gross ?? '–'}</AppText>
        <AppText type="detail" tone="onSurfaceVariant" align="center">
          {totals.toPar !== null && formatToPar(totals.toPar)}
        </AppText>
      </View>
    </Row>
  );
}

interface SentProps {
  message: Message;
  previous: Message | undefined;
  isGroup: boolean;
  onMenu: (message: Message) => void;
}

const Sent = memo(function Sent({ message, previous, isGroup, onMenu }: SentProps): ReactNode {
  const { id: messageId, threadId, senderId, sentAt, scorecard } = message;
  const isOwn = senderId === useAccount().userId;
  const opensDay = !previous || !isSameDay(previous.sentAt, sentAt);
  const openMenu = (): void => onMenu(message);
  return (
    <View>
      {opensDay && (
        <AppText type="caption" weight="semibold" tone="onSurfaceVariant" align="center" style={styles.day}>
          {formatDayOf(sentAt)}
        </AppText>
      )}
      <Bubble
        isOwn={isOwn}
        sender={isGroup && !isOwn && (opensDay || previous.senderId !== senderId) ? message.senderName : undefined}
        text={message.text}
        footnote={formatClock(sentAt)}
        onPress={scorecard ? () => go.to('SharedCard', { threadId, messageId }) : openMenu}
        onLongPress={openMenu}
      >
        {scorecard && <ScorecardPreview {...scorecard} />}
      </Bubble>
    </View>
  );
});

function Unsent({ write: { input, refusal } }: { write: UnsentMessage }): ReactNode {
  const isStalled = useStore(useAccount().outbox.status, (status) => status.isStalled);
  const footnote = refusal ? `Not sent. ${refusal.message}` : isStalled ? 'Waiting to send' : 'Sending';
  return (
    <Bubble isOwn text={input.body.text || 'Your scorecard'} footnote={footnote} onPress={() => go.to('Unsent')} />
  );
}

export function MessageList({ threadId, isGroup }: { threadId: string; isGroup: boolean }): ReactNode {
  const conversation = useConversation(threadId);
  const { loadOlder } = conversation;
  const [chosen, setChosen] = useState<Message | null>(null);
  return (
    <Fill>
      <Loaded from={conversation}>
        {(entries) =>
          entries.length === 0 ? (
            <StateMessage icon="message-outline" title="No messages yet" detail="Say hello, or suggest a tee time." />
          ) : (
            <FlatList
              inverted
              data={entries}
              keyExtractor={(entry) => ('seq' in entry ? entry.id : entry.input.body.id)}
              renderItem={({ item, index }) =>
                'seq' in item ? (
                  <Sent
                    message={item}
                    previous={entries[index + 1] as Message | undefined}
                    isGroup={isGroup}
                    onMenu={setChosen}
                  />
                ) : (
                  <Unsent write={item} />
                )
              }
              initialNumToRender={15}
              onEndReached={loadOlder}
              ListFooterComponent={
                loadOlder && (
                  <View>
                    <ActionButton kind="quiet" label="Earlier messages" onPress={loadOlder} />
                  </View>
                )
              }
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
            />
          )
        }
      </Loaded>
      {chosen && <MessageMenu message={chosen} onClose={() => setChosen(null)} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  day: { marginTop: SPACE.lg, marginBottom: SPACE.xs },
  card: { marginVertical: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.card },
  course: { flexShrink: 1, flexGrow: 1, gap: 2 },
});
