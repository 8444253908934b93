import type { XY } from '@parlark/rules/distance/plane';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export const HANDLE_SIZE = 48;

interface Props {
  label: string;
  /** Its middle, on the screen. */
  at: XY;
  onDrag: (to: XY) => void;
  onDrop?: (to: XY) => void;
  onPress?: () => void;
  children?: ReactNode;
}

/** Something on the map that a thumb can drag. */
export function Handle({ label, at, onDrag, onDrop, onPress, children }: Props): ReactNode {
  const [grabbedAt, setGrabbedAt] = useState<XY | null>(null);
  const start = grabbedAt ?? at;
  const moved = (drag: { translationX: number; translationY: number }): XY => {
    return { x: start.x + drag.translationX, y: start.y + drag.translationY };
  };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(onPress ? 6 : 0)
    .onBegin(() => setGrabbedAt(at))
    .onUpdate((drag) => onDrag(moved(drag)))
    .onEnd((drag) => onDrop?.(moved(drag)))
    .onFinalize(() => setGrabbedAt(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((_, isComplete) => isComplete && onPress?.());

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        aria-label={label}
        {...(onPress ? { role: 'button', tabIndex: 0, onAccessibilityTap: onPress } : { role: 'img' })}
        collapsable={false}
        style={[styles.handle, { transform: [{ translateX: at.x }, { translateY: at.y }] }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
