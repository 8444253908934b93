import { formatMoney } from '@parlark/rules/games/currencies';
import { unpaidOn, type LedgerEntry, type Tab } from '@parlark/rules/games/ledger';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ledger } from '../../../hooks/games/useLedger';
import { SPACE, TOUCH } from '../../../theme/theme';
import { formatDay } from '../../../utils/dates';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { reportFailure } from '../../common/feedback';
import { Icon } from '../../common/Icon';
import { LongList } from '../../common/LongList';
import { Fill } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { Tap } from '../../common/Tap';
import { Amount } from '../Amount';

interface Props {
  tab: Tab;
  mark: Ledger['mark'];
  onClose: () => void;
}

export function TabSheet({ tab: { name, balance, currency, entries }, mark, onClose }: Props): ReactNode {
  const format = (cents: number): string => formatMoney(cents, currency);
  const unpaid = entries.filter((entry) => unpaidOn(entry) !== 0);
  const owing = (cents: number): string =>
    cents > 0 ? `${name} owes you ${format(cents)}` : `You owe ${name} ${format(cents)}`;

  function setPaid(chosen: LedgerEntry[], isPaid: boolean): void {
    const marks = chosen.map(({ roundId, playerId, cents }) => ({ roundId, playerId, paidCents: isPaid ? cents : 0 }));
    mark(name, marks).catch(reportFailure);
  }

  function stateOf(entry: LedgerEntry): string {
    if (unpaidOn(entry) === 0) return 'Paid';
    return entry.paidCents === 0 ? 'Not paid' : `Corrected since it was paid. ${owing(unpaidOn(entry))}`;
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText type="title" role="status">
        {balance === 0 ? 'You’re all square' : owing(balance)}
      </AppText>
      {unpaid.length > 0 && <ActionButton icon="check" label="Mark as paid" onPress={() => setPaid(unpaid, true)} />}
      <View>
        <LongList items={entries} shownAtFirst={20} moreLabel="Earlier rounds">
          {(entry) => {
            const isPaid = unpaidOn(entry) === 0;
            return (
              <Tap
                key={entry.roundId + entry.playerId}
                role="checkbox"
                aria-checked={isPaid}
                onPress={() => setPaid([entry], !isPaid)}
                style={styles.entry}
              >
                <Icon name={isPaid ? 'checkbox-marked' : 'checkbox-blank-outline'} />
                <Fill>
                  <AppText numberOfLines={1}>{entry.courseName}</AppText>
                  <AppText type="detail" tone="onSurfaceVariant">
                    {formatDay(entry.date)} · {stateOf(entry)}
                  </AppText>
                </Fill>
                <Amount value={entry.cents} format={format} />
              </Tap>
            );
          }}
        </LongList>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH, paddingVertical: SPACE.xs },
});
