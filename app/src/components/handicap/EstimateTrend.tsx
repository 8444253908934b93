import { addDays } from '@parlark/rules/calendar';
import { formatHandicap } from '@parlark/rules/format';
import { SCORES_ON_RECORD } from '@parlark/rules/handicap/average';
import type { HandicapRecord } from '@parlark/rules/handicap/replay';
import { trendOf } from '@parlark/rules/handicap/trend';
import { useState, type ReactNode } from 'react';
import { formatDay } from '../../utils/dates';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';

const PERIODS = [
  { value: 'latest', label: `Last ${SCORES_ON_RECORD}` },
  { value: 'year', label: 'A year' },
  { value: 'all', label: 'All time' },
] as const;

export function EstimateTrend({ record }: { record: HandicapRecord }): ReactNode {
  const [period, setPeriod] = useState<(typeof PERIODS)[number]['value']>('latest');
  const all = trendOf(record);
  const last = all.at(-1);
  if (!last || all.length < 2) return null;

  const yearBefore = addDays(last.date, -365);
  const points = { all, latest: all.slice(-SCORES_ON_RECORD), year: all.filter(({ date }) => date >= yearBefore) }[
    period
  ];
  const first = points[0] ?? last;
  const low = points.reduce((best, point) => (point.estimate < best.estimate ? point : best));
  return (
    <Section title="Estimate over time">
      <Panel>
        {all.length > SCORES_ON_RECORD && (
          <Choice label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        )}
        <TrendChart
          label={`Your estimate went from ${formatHandicap(first.estimate)} to ${formatHandicap(last.estimate)}`}
          values={points.map(({ estimate }) => estimate)}
          times={points.map(({ date }) => Date.parse(date))}
          axes={{ format: formatHandicap, first: formatDay(first.date), last: formatDay(last.date) }}
        />
        <AppText type="detail" tone="onSurfaceVariant">
          Lowest: <AppText type="label">{formatHandicap(low.estimate)}</AppText> on {formatDay(low.date)}
        </AppText>
      </Panel>
    </Section>
  );
}
