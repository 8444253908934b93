import type { GameCard } from '@parlark/rules/games/gameCard';
import type { Money } from '@parlark/rules/games/types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Amount } from './Amount';

/** Who is up and who is down, winners first. Nothing while nobody is. */
export function MoneyLine({ money, card }: { money: Money; card: GameCard }): ReactNode {
  const moved = Object.entries(money).filter(([, value]) => value !== 0);
  if (moved.length === 0) return null;
  return (
    <Row wrap gap={0}>
      {moved
        .sort(([, a], [, b]) => b - a)
        .map(([id, value]) => (
          // Separate elements, because a line can break between a sign and its currency symbol.
          <Row key={id} gap={SPACE.xs} style={styles.player}>
            <AppText type="detail" tone="onSurfaceVariant" style={styles.name}>
              {card.names(id)}
            </AppText>
            <Amount type="label" value={value} format={card.amount} />
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { maxWidth: '100%', paddingRight: SPACE.sm },
  name: { flexShrink: 1 },
});
