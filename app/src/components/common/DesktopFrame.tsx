import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FRAME_WIDTH, RADIUS, SHADOW, useColors } from '../../theme/theme';

const WIDEST_PHONE = 520;
const FAR_HILLS = 'M0 55C12 40 26 42 40 56S72 66 84 48S96 42 100 44V100H0Z';
const NEAR_HILLS = 'M0 82C16 66 30 70 46 80S82 64 100 74V100H0Z';

/** In a wide window, keeps the app the width of a phone, in front of some hills. */
export function DesktopFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isWide = useWindowDimensions().width > WIDEST_PHONE;
  return (
    <View style={[styles.desk, isWide && styles.wideDesk, { backgroundColor: colors.desk }]}>
      {isWide && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <Path d={FAR_HILLS} fill={colors.deskHills} opacity={0.55} />
          <Path d={NEAR_HILLS} fill={colors.deskHills} />
        </Svg>
      )}
      <View style={[styles.app, isWide && styles.framed, { backgroundColor: colors.background }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wideDesk: { paddingVertical: 12 },
  app: { flex: 1, width: '100%', overflow: 'hidden' },
  framed: { width: FRAME_WIDTH, maxHeight: 900, borderRadius: RADIUS.sheet, boxShadow: SHADOW.raised },
});
