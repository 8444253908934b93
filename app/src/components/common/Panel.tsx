import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SHADOW, SPACE, useColors } from '../../theme/theme';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  /** No padding, for a panel of `MenuRow`s or a table. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The white card that most content sits on. */
export function Panel({ children, onPress, tone = 'surface', flush, style }: Props): ReactNode {
  const look = [styles.panel, flush ? styles.flush : styles.padded, { backgroundColor: useColors()[tone] }, style];
  return onPress ? (
    <Tap onPress={onPress} style={look}>
      {children}
    </Tap>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: 14, gap: SPACE.sm },
  flush: { overflow: 'hidden' },
});
