import { balancesOf, isSettled } from '@parlark/rules/games/balances';
import { formatMoney } from '@parlark/rules/games/currencies';
import { currencyOf } from '@parlark/rules/games/setup';
import { namerOf, signOf } from '@parlark/rules/games/words';
import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../contexts/appContexts';
import { SPACE, useColors } from '../../../theme/theme';
import { AppText } from '../../common/AppText';
import { HeroPanel } from '../../common/HeroPanel';
import { Row } from '../../common/Row';
import { HeroAmount } from '../Amount';

/** What all the games come to: the golfer's own sum, over everyone else's. */
export function RunningTotal({ record }: { record: RoundRecord }): ReactNode {
  const own = requireOwnCard(record.players, useAccount().userId);
  const { [own.id]: ownCents = 0, ...others } = balancesOf(record);
  const names = namerOf(record.players);
  const currency = currencyOf(record.games);
  return (
    <HeroPanel>
      <AppText type="detail" tone="onHeader">
        {isSettled(record) ? 'Your result' : 'You, if it ended now'}
      </AppText>
      <HeroAmount cents={ownCents} currency={currency} />
      <Row wrap gap={SPACE.sm} style={[styles.others, { borderColor: useColors().headerRule }]}>
        {Object.entries(others).map(([id, cents]) => (
          <View key={id} style={styles.other}>
            <AppText type="detail" tone="onHeaderAccent" numberOfLines={1}>
              {names(id)}
            </AppText>
            <AppText type="figureSmall" tone="onHeader">
              {signOf(cents) + formatMoney(cents, currency)}
            </AppText>
          </View>
        ))}
      </Row>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  others: { marginTop: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1 },
  other: { flexGrow: 1, minWidth: '25%', maxWidth: '48%' },
});
