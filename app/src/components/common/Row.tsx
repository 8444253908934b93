import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = SPACE.sm, spread, wrap, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} />;
}

/** Takes the room that its neighbours leave. */
export function Fill({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
