import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { useFooterClearance } from '../footer/footerSize';
import { AppText } from './AppText';
import { blockDoubleTap } from './DoubleTapGuard';
import { dismissNotice, feedback } from './feedback';
import { useHasOverlay } from './Overlay';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/**
 * Sits at the bottom, or at the top while a sheet or the keyboard is down there. A tap dismisses it. Paper's `Snackbar`
 * logs a warning on the web.
 */
export function NoticeBar({ hasFooter }: { hasFooter: boolean }): ReactNode {
  const notice = useStore(feedback, (state) => state.notice);
  const { inverseSurface, inversePrimary } = useColors();
  const insets = useSafeAreaInsets();
  const footerClearance = useFooterClearance();
  const hasOverlay = useHasOverlay();
  const isKeyboardOpen = useIsKeyboardOpen();

  useEffect(() => {
    if (!notice) return;
    blockDoubleTap();
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, notice.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { message, action } = notice;
  const bottom = hasFooter ? footerClearance : insets.bottom;
  return (
    <View style={[styles.position, hasOverlay || isKeyboardOpen ? { top: insets.top } : { bottom }]}>
      <Surface role="alert" aria-live="polite" elevation={2} style={[styles.bar, { backgroundColor: inverseSurface }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismissNotice} style={styles.message}>
          <AppText type="detail" tone="inverseOnSurface">
            {message}
          </AppText>
        </Pressable>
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
