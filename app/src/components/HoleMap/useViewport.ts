import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFooterClearance } from '../Footer/footerSize';
import type { Viewport } from './framing';

/** The room that the map has, once the view given this `onLayout` has been measured. */
export function useViewport(): [Viewport | null, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const clearance = useFooterClearance();
  return [
    useMemo(() => (width > 0 ? { width, height, floor: height - clearance } : null), [width, height, clearance]),
    // In a browser, a screen behind another measures nothing.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout),
  ];
}
