import { countOf, listOf } from '@parlark/rules/format';
import { balancesOf, hasStakes } from '@parlark/rules/games/balances';
import { formatMoney } from '@parlark/rules/games/currencies';
import { paymentsFor, type Payment } from '@parlark/rules/games/money';
import { holesLackingCall } from '@parlark/rules/games/prompts';
import { resultsOf } from '@parlark/rules/games/results';
import { currencyOf } from '@parlark/rules/games/setup';
import { namerOf } from '@parlark/rules/games/words';
import { findOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/appContexts';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';

/** All of a round's games netted into who pays whom. Nothing when they are all for points. */
export function Payments({ record }: { record: RoundRecord }): ReactNode {
  const ownId = findOwnCard(record.players, useAccount().userId)?.id;
  if (!hasStakes(record)) return null;

  const names = namerOf(record.players);
  const payments = paymentsFor(balancesOf(record));
  const unpicked = resultsOf(record)
    .flatMap(holesLackingCall)
    .map(({ hole }) => `hole ${hole}`);
  const inWords = ({ from, to }: Payment): string =>
    from === ownId ? `You pay ${names(to)}` : `${names(from)} pays ${to === ownId ? 'you' : names(to)}`;

  return (
    <Panel tone="totals">
      {payments.length === 0 ? (
        <AppText type="title">All level. Nobody pays.</AppText>
      ) : (
        <View role="list" aria-label="Who pays whom" style={styles.list}>
          {payments.map((payment) => (
            <Row key={payment.from + payment.to} role="listitem" gap={SPACE.md}>
              <Fill>
                <AppText type="title">{inWords(payment)}</AppText>
              </Fill>
              <AppText type="figure">{formatMoney(payment.cents, currencyOf(record.games))}</AppText>
            </Row>
          ))}
        </View>
      )}
      {unpicked.length > 0 && (
        <AppText type="detail" tone="error">
          Not counted until the Wolf’s pick is in:{' '}
          {unpicked.length > 3 ? countOf(unpicked.length, 'hole') : listOf(unpicked)}.
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
