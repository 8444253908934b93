import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, type StatId } from '@parlark/rules/stats/definitions';
import { historyOf } from '@parlark/rules/stats/report';
import { formatStat } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { formatDay } from '../../utils/dates';
import { TrendChart } from '../charts/TrendChart';

/** A stat round by round, once there are two rounds to join. */
export function StatTrend({ id, rounds, onHero }: { id: StatId; rounds: PlayedRound[]; onHero?: boolean }): ReactNode {
  const history = historyOf(id, rounds);
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last || first === last) return null;
  const format = (value: number): string => formatStat(value, STATS[id].unit).replace(/\.0$/, '');
  return (
    <View style={{ marginTop: SPACE.md }}>
      <TrendChart
        onHero={onHero}
        height={120}
        label={`${STATS[id].label} by round, from ${format(first.value)} to ${format(last.value)}`}
        values={history.map(({ value }) => value)}
        axes={{ format, first: formatDay(first.date), last: formatDay(last.date) }}
      />
    </View>
  );
}
