import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Button, Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { useFooterClearance } from '../footer/footerSize';
import { AppText } from './AppText';
import { feedback } from './feedback';
import { useHasOverlay } from './Overlay';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

function dismissNotice(): void {
  feedback.setState({ notice: null });
}

/** Sits above the footer, or at the top while a sheet's keys are down there. Paper's `Snackbar` logs a warning on the web. */
export function NoticeBar(): ReactNode {
  const notice = useStore(feedback, (state) => state.notice);
  const { inverseSurface, inversePrimary } = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useFooterClearance();
  const hasOverlay = useHasOverlay();

  useEffect(() => {
    if (!notice) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, notice.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { message, action } = notice;
  return (
    <View style={[styles.position, hasOverlay ? { top } : { bottom }]}>
      <Surface role="alert" aria-live="polite" elevation={2} style={[styles.bar, { backgroundColor: inverseSurface }]}>
        <AppText type="detail" tone="inverseOnSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            textColor={inversePrimary}
            contentStyle={styles.action}
            onPress={() => {
              dismissNotice();
              action.onPress();
            }}
          >
            {action.label}
          </Button>
        )}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 0, right: 0, padding: SPACE.sm, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.chip },
  message: { flex: 1, paddingHorizontal: SPACE.sm, paddingVertical: 14 },
  action: { minHeight: TOUCH },
});
