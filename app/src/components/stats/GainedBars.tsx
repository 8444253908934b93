import type { GainedArea } from '@parlark/rules/shots/deepStats';
import { formatStat } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceBar } from '../charts/Bar';
import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';

/** Strokes gained and lost, either side of a middle line. */
export function GainedBars({ areas }: { areas: GainedArea[] }): ReactNode {
  const widest = Math.max(1, ...areas.map(({ gained }) => Math.abs(gained)));
  return areas.map(({ label, gained, shots }) => (
    <View key={label} accessible>
      <Row>
        <Fill>
          <AppText type="label">{label}</AppText>
        </Fill>
        <AppText type="figureSmall" tone={shots === 0 ? 'onSurfaceVariant' : gained < 0 ? 'worse' : 'better'}>
          {formatStat(shots === 0 ? null : gained, 'roundToPar')}
        </AppText>
      </Row>
      <BalanceBar lead={gained / widest} />
    </View>
  ));
}
