import type { XY } from '@parlark/rules/distance/plane';
import type { ReactNode, WheelEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CameraControl } from './useCamera';

interface Props {
  label: string;
  height: number;
  control: CameraControl;
  onTap: (at: XY) => void;
  /** 1 for the next hole and -1 for the one before. Once zoomed, a drag moves the map instead. */
  onSwipe?: (step: 1 | -1) => void;
}

const SWIPE_POINTS = 60;
const WHEEL_TO_DOUBLE = 300;

/** A clear sheet over the map that takes its taps, swipes, drags and pinches. */
export function MapGestures({ label, height, control, onTap, onSwipe }: Props): ReactNode {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, isComplete) => isComplete && onTap({ x, y }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => control.zoomBy(scaleChange, { x: focalX, y: focalY }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => control.panBy({ x: changeX, y: changeY }))
    .onEnd(({ translationX, translationY }, isComplete) => {
      const isSwipe = Math.abs(translationX) > Math.max(SWIPE_POINTS, 1.5 * Math.abs(translationY));
      if (isComplete && isSwipe && !control.isZoomed) onSwipe?.(translationX < 0 ? 1 : -1);
    });

  function onWheel({ deltaY, nativeEvent }: WheelEvent): void {
    control.zoomBy(2 ** (-deltaY / WHEEL_TO_DOUBLE), { x: nativeEvent.offsetX, y: nativeEvent.offsetY });
  }

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
      <View
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.sheet, { height }]}
        {...(Platform.OS === 'web' && { onWheel })}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, left: 0, right: 0 },
});
