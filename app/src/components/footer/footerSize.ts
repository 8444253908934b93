import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const OVAL = { width: 110, height: 76, lift: 16 };
export const HILLS_HEIGHT = 80;

/** How much of the screen's foot the footer covers, up to the top of its centre button. */
export function useFooterClearance(): number {
  return OVAL.lift + OVAL.height + useHomeBarLift();
}

/** The footer's own bottom margin already clears part of the home bar. */
export function useHomeBarLift(): number {
  return Math.max(0, useSafeAreaInsets().bottom - OVAL.lift);
}
