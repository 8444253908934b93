import { hasStakes, isSettled } from '@parlark/rules/games/balances';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { StandingRows } from './GameStandings';
import { Payments } from './Payments';

/** The summary's part on games: who pays whom, then how each game ended. */
export function Settlement({ record }: { record: RoundRecord }): ReactNode {
  if (record.games.length === 0) return null;
  const isOver = isSettled(record);
  const hasDebts = isOver && hasStakes(record);
  return (
    <Section
      title={hasDebts ? 'Settle up' : isOver ? 'Games' : 'Games so far'}
      action={hasDebts && <ActionButton kind="quiet" label="Ledger" onPress={() => go.to('Games')} />}
    >
      <Payments record={record} />
      <Panel onPress={() => go.to('RoundGames', { roundId: record.round.id })}>
        <StandingRows record={record} showsBets />
      </Panel>
    </Section>
  );
}
