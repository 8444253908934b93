import { formatHandicap } from '@parlark/rules/format';
import { replayHandicap } from '@parlark/rules/handicap/replay';
import type { PlayedRound } from '@parlark/rules/round/played';
import type { ReactNode } from 'react';
import { useHandicapRecord } from '../../hooks/handicap/useHandicapRecord';
import { useFinishedRounds } from '../../hooks/round/useRounds';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { describeCounting } from '../handicap/describeCounting';

function describeEffect(before: number | null, after: number | null): string | null {
  if (after === null || after === before) return null;
  if (before === null) return `Gives you your first estimate, ${formatHandicap(after)}`;
  return `${after < before ? 'Lowers' : 'Raises'} your estimate from ${formatHandicap(before)} to ${formatHandicap(after)}`;
}

/** What a score will do to the estimate, before it is saved. */
export function ScorePreview({ card }: { card: PlayedRound }): ReactNode {
  const before = useHandicapRecord().data?.estimate;
  const finished = useFinishedRounds().data ?? [];
  if (before === undefined) return null;
  const after = replayHandicap([...finished, card]);
  const { title, detail } = describeCounting(after, card.id);
  return (
    <Panel flush tone="totals">
      <MenuRow icon="chart-line" title={title} detail={describeEffect(before, after.estimate) ?? detail} />
    </Panel>
  );
}
