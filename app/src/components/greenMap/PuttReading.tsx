import { describePutt } from '@parlark/rules/greens/describe';
import type { Putt } from '@parlark/rules/greens/slope';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { RADIUS, SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';

export function PuttReading({ putt }: { putt: Putt | null }): ReactNode {
  const { units } = useMe();
  return (
    <Panel style={styles.panel}>
      <Row gap={0} role="group" aria-label="Putt">
        {putt &&
          describePutt(putt, units).map(({ figure, caption }, at) => (
            <Fill key={at} accessible>
              <AppText type="figureLarge" tone="primary" align="center" maxFontSizeMultiplier={1}>
                {figure}
              </AppText>
              <AppText type="label" align="center" maxFontSizeMultiplier={1.2}>
                {caption}
              </AppText>
            </Fill>
          ))}
      </Row>
      <AppText type="caption" tone="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.15}>
        Drag the ball and the pin to where they are
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { margin: SPACE.md, paddingHorizontal: SPACE.xs, paddingVertical: 10, gap: 6, borderRadius: RADIUS.hero },
});
