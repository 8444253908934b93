import type { ReactNode } from 'react';
import { useRound } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';
import { TabsHeader } from '../common/PageHeader';
import { RoundMenu } from './RoundMenu';

const IN_ROUND = [
  { value: 'Card', label: 'Card' },
  { value: 'Leaderboard', label: 'Leaderboard' },
  { value: 'RoundGames', label: 'Games' },
] as const;

/** The header of a round's card, leaderboard and games. Switching between them adds no step to Back. */
export function RoundTabs({
  current,
  roundId,
}: {
  current: (typeof IN_ROUND)[number]['value'];
  roundId: string;
}): ReactNode {
  const { data: record } = useRound(roundId);
  return (
    <TabsHeader
      actions={record && <RoundMenu record={record} />}
      label="Round"
      options={IN_ROUND}
      value={current}
      onChange={(screen) => go.replace(screen, { roundId })}
    />
  );
}
