import { countOf } from '@parlark/rules/format';
import { formatMoney } from '@parlark/rules/games/currencies';
import { seasonTotals, tabsOf, type LedgerEntry } from '@parlark/rules/games/ledger';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLedger, type Ledger } from '../../../hooks/games/useLedger';
import { AppText } from '../../common/AppText';
import { HeroPanel } from '../../common/HeroPanel';
import { Loaded } from '../../common/Loaded';
import { MenuRow } from '../../common/MenuRow';
import { Panel } from '../../common/Panel';
import { Section } from '../../common/Section';
import { Amount, HeroAmount } from '../Amount';
import { TabSheet } from './TabSheet';

function Season({ entries }: { entries: LedgerEntry[] }): ReactNode {
  // Out of season, the last year with a result says more than an empty one.
  const year = entries[0]?.date.slice(0, 4) ?? '';
  const totals = seasonTotals(entries, year);
  if (totals.length === 0) return null;
  return (
    <HeroPanel>
      <AppText type="detail" tone="onHeader">
        Your {year} season
      </AppText>
      {totals.map(({ currency, cents, rounds }) => (
        <View key={currency}>
          <HeroAmount cents={cents} currency={currency} />
          <AppText type="detail" tone="onHeaderAccent">
            over {countOf(rounds, 'round')}
          </AppText>
        </View>
      ))}
    </HeroPanel>
  );
}

function Tabs({ entries, mark }: { entries: LedgerEntry[]; mark: Ledger['mark'] }): ReactNode {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const tabs = tabsOf(entries);
  const opened = tabs.find(({ key }) => key === openKey);
  return (
    <Panel flush>
      {tabs.length === 0 && (
        <MenuRow
          icon="scale-balance"
          title="Nobody owes anybody"
          detail="Finish a round with a stake on it, and the running balance with each partner shows here."
        />
      )}
      {tabs.map(({ key, name, userId, balance, currency }) => (
        <MenuRow
          key={key}
          icon={balance === 0 ? 'check-circle' : 'account'}
          title={name}
          detail={`${balance === 0 ? 'All square' : balance > 0 ? 'Owes you' : 'You owe'}${userId ? '' : ' · Guest'}`}
          end={<Amount type="figure" value={balance} format={(cents) => formatMoney(cents, currency)} />}
          onPress={() => setOpenKey(key)}
        />
      ))}
      {opened && <TabSheet tab={opened} mark={mark} onClose={() => setOpenKey(null)} />}
    </Panel>
  );
}

export function SeasonLedger(): ReactNode {
  const ledger = useLedger();
  return (
    <Section title="Ledger">
      <Loaded from={ledger}>
        {(entries) => (
          <>
            <Season entries={entries} />
            <Tabs entries={entries} mark={ledger.mark} />
            <AppText type="caption" tone="onSurfaceVariant">
              {ledger.error ? 'Shown as it last loaded, so the latest rounds may be missing. ' : ''}
              Parlark records what is owed, and moves no money.
            </AppText>
          </>
        )}
      </Loaded>
    </Section>
  );
}
