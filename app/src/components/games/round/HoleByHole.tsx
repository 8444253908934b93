import type { GameResult } from '@parlark/rules/games/results';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../../theme/theme';
import { AppText } from '../../common/AppText';
import { Fill, Row } from '../../common/Row';
import { StateMessage } from '../../common/StateMessage';
import { MoneyLine } from '../MoneyLine';

function AccountRow({ mark, children }: { mark: string | number; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Row role="listitem" gap={SPACE.md} style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <View style={[styles.mark, { backgroundColor: colors.tile }]}>
        <AppText type="label" align="center">
          {mark}
        </AppText>
      </View>
      <Fill style={styles.steps}>{children}</Fill>
    </Row>
  );
}

/** Why each cent of a game moved. */
export function HoleByHole({ result: { steps, card, money, status } }: { result: GameResult }): ReactNode {
  if (steps.length === 0) {
    return <StateMessage icon="golf-tee" title="Nothing has moved yet" detail="Each hole shows here once it counts." />;
  }
  return (
    <View role="list">
      {[...new Set(steps.map(({ hole }) => hole))].map((hole) => (
        <AccountRow key={hole} mark={hole ?? (card.isOver ? 'End' : 'Now')}>
          {steps
            .filter((step) => step.hole === hole)
            .map((step, position) => (
              <View key={position}>
                <AppText type="detail">{step.text}</AppText>
                <MoneyLine money={step.money ?? {}} card={card} />
              </View>
            ))}
        </AccountRow>
      ))}
      <AccountRow mark="Total">
        <View>
          <AppText type="label">{status}</AppText>
          <MoneyLine money={money} card={card} />
        </View>
      </AccountRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACE.sm, borderTopWidth: 1 },
  mark: { minWidth: 44, padding: SPACE.xs, borderRadius: RADIUS.chip },
  steps: { gap: SPACE.xs, paddingTop: SPACE.xs },
});
