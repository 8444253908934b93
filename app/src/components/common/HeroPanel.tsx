import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS, SPACE, useColors } from '../../theme/theme';

/** The deep green card for a screen's headline figure. Text on it takes the `onHeader` tones. */
export function HeroPanel({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const shade = useId();
  return (
    <View style={[styles.panel, { backgroundColor: colors.header }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
        <Defs>
          <LinearGradient id={shade} x1="0" y1="0" x2="0.5" y2="1">
            <Stop offset="0" stopColor={colors.hillTop} />
            <Stop offset="1" stopColor={colors.hillFoot} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${shade})`} />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  content: { padding: SPACE.lg },
});
