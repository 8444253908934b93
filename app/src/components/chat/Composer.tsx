import { SOCIAL_LIMITS } from '@parlark/rules/friends/limits';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useAccount } from '../../contexts/appContexts';
import { useChatActions } from '../../hooks/chat/useChatActions';
import { SPACE, TOUCH, useColors } from '../../theme/theme';
import { TYPE } from '../../theme/type';
import { ErrorText } from '../common/ErrorText';
import { reportFailure } from '../common/feedback';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';

const { max: LONGEST } = SOCIAL_LIMITS.messageLength;
const CHARACTERS_A_LINE = 28;
const MOST_LINES = 5;

/** What the golfer has typed, kept on the device until it is sent. */
function useDraft(threadId: string): [string, (text: string) => void] {
  const { storage } = useAccount();
  const shelf = useMemo(() => storage.shelf<{ text: string }>('drafts', ['text']), [storage]);
  const [draft, setDraft] = useState<string>();
  useEffect(() => {
    shelf.get(threadId).then((stored) => setDraft((typed) => typed ?? stored?.text), reportFailure);
  }, [shelf, threadId]);

  function change(text: string): void {
    setDraft(text);
    (text ? shelf.put(threadId, { text }) : shelf.remove(threadId)).catch(reportFailure);
  }
  return [draft ?? '', change];
}

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const colors = useColors();
  const chat = useChatActions();
  const [draft, setDraft] = useDraft(threadId);
  const text = draft.trim();
  const excess = text.length - LONGEST;
  const canSend = text !== '' && excess <= 0;

  function send(): void {
    if (!canSend) return;
    setDraft('');
    chat.send(threadId, { text }).catch((error: unknown) => {
      setDraft(text);
      reportFailure(error);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  // A phone's input grows by itself, and its Return key makes a new line.
  const lines = Math.max(draft.split('\n').length, Math.ceil(draft.length / CHARACTERS_A_LINE));
  const inBrowser = Platform.OS === 'web' && { numberOfLines: Math.min(lines, MOST_LINES), onKeyPress: sendOnEnter };

  return (
    <View style={styles.composer}>
      {excess > 0 && (
        <ErrorText
          message={`A message holds ${LONGEST.toLocaleString('en')} characters. This one is ${excess} over.`}
        />
      )}
      <Row gap={SPACE.xs} style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.onSurfaceVariant}
          value={draft}
          onChangeText={setDraft}
          {...inBrowser}
          style={[styles.input, { color: colors.onSurface, backgroundColor: colors.tile }]}
        />
        <IconAction icon="send" label="Send" disabled={!canSend} onPress={send} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm, gap: SPACE.xs },
  row: { alignItems: 'flex-end' },
  input: {
    ...TYPE.body,
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 132,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 11,
    borderRadius: TOUCH / 2,
  },
});
