// The three families of pages that share a segmented header. Switching within one adds no step to Back.
import type { ReactNode } from 'react';
import { useRound } from '../../hooks/useRounds';
import { go } from '../../navigation/go';
import { RoundMenu } from '../round/RoundMenu';
import { TabsHeader } from './PageHeader';

const LISTS = [
  { value: 'RoundList', label: 'Rounds' },
  { value: 'CourseSearch', label: 'Courses' },
  { value: 'Friends', label: 'Friends' },
] as const;

const PROGRESS = [
  { value: 'Stats', label: 'Stats' },
  { value: 'Handicap', label: 'Handicap' },
  { value: 'Trophies', label: 'Trophies' },
] as const;

const IN_ROUND = [
  { value: 'Card', label: 'Card' },
  { value: 'Leaderboard', label: 'Leaderboard' },
  { value: 'RoundGames', label: 'Games' },
] as const;

export function ListTabs({ current }: { current: (typeof LISTS)[number]['value'] }): ReactNode {
  return <TabsHeader label="Lists" options={LISTS} value={current} onChange={(screen) => go.replace(screen)} />;
}

export function ProgressTabs({ current }: { current: (typeof PROGRESS)[number]['value'] }): ReactNode {
  return <TabsHeader label="Progress" options={PROGRESS} value={current} onChange={(screen) => go.replace(screen)} />;
}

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
