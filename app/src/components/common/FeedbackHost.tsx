import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { useFooterClearance } from '../footer/footerSize';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { feedback } from './feedback';
import { Overlay, useHasOverlay } from './Overlay';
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

/** Sits above the footer, or at the top while a sheet's keys are down there. */
export function NoticeBar(): ReactNode {
  const notice = useStore(feedback, (state) => state.notice);
  const [{ top }, bottom, hasOverlay] = [useSafeAreaInsets(), useFooterClearance(), useHasOverlay()];
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.message}
      visible
      duration={notice.action ? 8000 : 4000}
      action={notice.action}
      onDismiss={() => feedback.setState({ notice: null })}
      wrapperStyle={hasOverlay ? { top } : { bottom, paddingBottom: 0 }}
    >
      {notice.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: SPACE.xl, padding: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.sheet },
  answers: { justifyContent: 'flex-end' },
});
