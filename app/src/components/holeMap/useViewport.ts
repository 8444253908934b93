import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFooterClearance } from '../footer/footerSize';
import type { Viewport } from './framing';

const LEAST_USEFUL_HEIGHT = 290;

/**
 * The room that the map has, once the view given this `onLayout` has been measured. It makes way for something
 * `raisedBy` high above the footer, except on a phone too short for both.
 */
export function useViewport(raisedBy: number): [Viewport | null, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const aboveFooter = height - useFooterClearance();
  const floor = aboveFooter - raisedBy >= LEAST_USEFUL_HEIGHT ? aboveFooter - raisedBy : aboveFooter;
  return [
    useMemo(() => (width > 0 ? { width, height, floor } : null), [width, height, floor]),
    // In a browser, a screen behind another measures nothing.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout),
  ];
}
