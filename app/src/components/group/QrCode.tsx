import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADIUS, useColors } from '../../theme/theme';

const SIDE = 208;

/** Dark on white by night too, which is what cameras read best. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const colors = useColors();
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" accessible aria-label={label} style={[styles.ground, { backgroundColor: colors.onHeader }]}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`} aria-hidden>
        <Path d={squares.join('')} fill={colors.hillFoot} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignSelf: 'center', borderRadius: RADIUS.card },
});
