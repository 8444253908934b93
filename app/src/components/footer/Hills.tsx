import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { HILLS_HEIGHT, useHomeBarLift } from './footerSize';

const TWO_HILLS = 'M0 17Q68-12 142 11Q195 32 248 11Q322-12 390 17V81H0Z';

export function Hills(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.hills}>
      <Svg width="100%" height={HILLS_HEIGHT} viewBox="0 0 390 80" preserveAspectRatio="none" aria-hidden>
        <Defs>
          <LinearGradient id="hills" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.hillTop} />
            <Stop offset="1" stopColor={colors.hillFoot} />
          </LinearGradient>
        </Defs>
        <Path d={TWO_HILLS} fill="url(#hills)" />
      </Svg>
      <View style={{ height: useHomeBarLift(), backgroundColor: colors.hillFoot }} />
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
