import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { controlsBottom, type Viewport } from './framing';

interface Props {
  side: 'left' | 'right';
  viewport: Viewport;
  children: ReactNode;
}

/** A column of `MapButton`s in a bottom corner, where a thumb reaches them. */
export function MapControls({ side, viewport, children }: Props): ReactNode {
  const bottom = controlsBottom(viewport);
  return <View style={[styles.column, { bottom, [side]: SPACE.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { position: 'absolute', gap: SPACE.sm, pointerEvents: 'box-none' },
});
