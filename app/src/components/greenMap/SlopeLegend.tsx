import { formatHeight } from '@parlark/rules/greens/describe';
import { CONTOUR_INTERVAL_MM, SLOPE_BANDS } from '@parlark/rules/greens/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { MARKS, SLOPE_COLORS } from '../../theme/mapColors';
import { RADIUS, SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

export function SlopeLegend(): ReactNode {
  const interval = formatHeight(CONTOUR_INTERVAL_MM / 1000, useMe().units);
  return (
    <Panel style={styles.legend}>
      <Row gap={0} accessible role="img" aria-label="Slope: blue is level, red is steepest" style={styles.bands}>
        {[0, ...SLOPE_BANDS].map((percent, at) => (
          <View key={percent} style={[styles.band, { backgroundColor: SLOPE_COLORS[at] }]}>
            <AppText type="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.2} style={styles.percent}>
              {percent}%
            </AppText>
          </View>
        ))}
      </Row>
      <AppText type="caption" tone="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.2}>
        Arrows point downhill · Lines every {interval}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, paddingHorizontal: SPACE.sm, paddingVertical: 6, gap: 2, borderRadius: RADIUS.hero },
  bands: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  band: { flex: 1, paddingVertical: 1 },
  percent: { color: MARKS.slopeInk },
});
