import type { GameResult } from '@parlark/rules/games/results';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** The separate bets within one game, such as a Nassau's nines and its presses. */
export function Bets({ parts = [] }: Pick<GameResult, 'parts'>): ReactNode {
  const { tile } = useColors();
  if (parts.length === 0) return null;
  return (
    <View role="list" aria-label="Bets" style={[styles.bets, { backgroundColor: tile }]}>
      {parts.map(({ name, status }) => (
        <Row key={name} role="listitem" spread wrap gap={0}>
          <AppText type="label">{name}</AppText>
          <AppText type="detail" align="right" style={styles.betStatus}>
            {status}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bets: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.chip },
  betStatus: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.sm },
});
