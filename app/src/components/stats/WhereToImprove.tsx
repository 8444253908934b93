import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { whereToImprove } from '@parlark/rules/stats/improve';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { golferOff } from '../../hooks/stats/useOwnLevel';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { Footnote } from './Footnote';

export function WhereToImprove({ rounds }: { rounds: PlayedRound[] }): ReactNode {
  const colors = useColors();
  const { roundsNeeded, against, isBySkill, leaks } = useMemo(() => whereToImprove(rounds), [rounds]);
  return (
    <Section title="Where to improve">
      <Panel style={styles.list}>
        {leaks.map(({ title, strokes, sentence }, rank) => (
          <Row key={title} gap={SPACE.md} accessible>
            <View style={[styles.cost, { backgroundColor: rank === 0 ? colors.gold : colors.tile }]}>
              <AppText type="figure" tone={rank === 0 ? 'onGold' : 'onSurface'}>
                {formatStat(strokes, 'perRound')}
              </AppText>
              <AppText type="caption" maxFontSizeMultiplier={1.25} tone={rank === 0 ? 'onGold' : 'onSurfaceVariant'}>
                strokes
              </AppText>
            </View>
            <Fill>
              <AppText type="title">{title}</AppText>
              <AppText type="detail" tone="onSurfaceVariant">
                {sentence}
              </AppText>
            </Fill>
          </Row>
        ))}
        {leaks.length === 0 && (
          <AppText type="detail" tone="onSurfaceVariant">
            {roundsNeeded > 0
              ? `This needs ${countOf(roundsNeeded, 'more round')} scored hole by hole, best with putts and fairways.`
              : 'Nothing stands out: no part of your game is losing strokes.'}
          </AppText>
        )}
        {roundsNeeded === 0 && (
          <Footnote>
            Measured against {golferOff(against)}.
            {isBySkill ? '' : ' Enter putts and fairways to learn which shots are to blame.'}
          </Footnote>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  cost: { minWidth: 60, paddingVertical: SPACE.sm, alignItems: 'center', borderRadius: RADIUS.chip },
});
