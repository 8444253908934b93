import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { useFooterClearance } from '../Footer/footerSize';

/** The strip above the footer that the map's credits take. */
export const CREDITS_HEIGHT = 28;

/** A column of `MapButton`s in a bottom corner, where a thumb reaches them. */
export function MapControls({ side, children }: { side: 'left' | 'right'; children: ReactNode }): ReactNode {
  const bottom = useFooterClearance() + CREDITS_HEIGHT;
  return <View style={[styles.column, { bottom, [side]: SPACE.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { position: 'absolute', gap: SPACE.sm, pointerEvents: 'box-none' },
});
