// A tap can put a new control under the finger, which the second tap of an accidental double tap would then press.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { TOUCH } from '../../theme/theme';

/** From the start of the first touch to the start of the second. */
const DOUBLE_TAP_MS = 450;

interface Touch {
  x: number;
  y: number;
  timestamp: number;
}

let lastTouch: Touch | null = null;
const blockedTouch = createStore<Touch | null>(() => null);

function getRemainingMs({ timestamp }: Touch): number {
  return timestamp + DOUBLE_TAP_MS - performance.now();
}

/** Returns false, so that the touch goes on to its target. */
function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, timestamp: performance.now() };
  return false;
}

/** Blocks a second tap at the position of the last one. The rest of the screen stays responsive. */
export function blockDoubleTap(): void {
  if (lastTouch && getRemainingMs(lastTouch) > 0) blockedTouch.setState(lastTouch, true);
}

function Blocker(): ReactNode {
  const touch = useStore(blockedTouch);
  useEffect(() => {
    if (!touch) return;
    const timer = setTimeout(() => blockedTouch.setState(null, true), getRemainingMs(touch));
    return () => clearTimeout(timer);
  }, [touch]);

  if (!touch) return null;
  const position = { left: touch.x - TOUCH / 2, top: touch.y - TOUCH / 2 };
  return <View aria-hidden onStartShouldSetResponder={() => true} style={[styles.blocker, position]} />;
}

/** Must fill the window, because touches are located in window coordinates. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={styles.window}>
      {children}
      <Blocker />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  blocker: { position: 'absolute', width: TOUCH, height: TOUCH },
});
