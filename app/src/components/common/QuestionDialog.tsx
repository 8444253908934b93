import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { feedback } from './feedback';
import { Overlay } from './Overlay';
import { Row } from './Row';

export function QuestionDialog(): ReactNode {
  const question = useStore(feedback, (state) => state.question);
  const backgroundColor = useColors().elevation.level3;
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Overlay label={title} place="center" onClose={() => answer(false)}>
      <View style={[styles.dialog, { backgroundColor }]}>
        <AppText type="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText tone="onSurfaceVariant">{message}</AppText>
        <Row wrap style={styles.answers}>
          <ActionButton kind="quiet" label={cancelLabel} onPress={() => answer(false)} />
          <ActionButton kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: SPACE.xl, padding: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.sheet },
  answers: { justifyContent: 'flex-end' },
});
