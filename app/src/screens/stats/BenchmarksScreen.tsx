import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { compareWith, HANDICAP_BANDS, leadOf, type Comparison } from '@parlark/rules/stats/benchmarks';
import { STATS } from '@parlark/rules/stats/definitions';
import { roundsIn } from '@parlark/rules/stats/period';
import { formatStat } from '@parlark/rules/stats/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceBar } from '../../components/charts/Bar';
import { AppText } from '../../components/common/AppText';
import { KeyGrid } from '../../components/common/KeyGrid';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { ProOnly } from '../../components/pro/ProOnly';
import { Footnote } from '../../components/stats/Footnote';
import { Headline } from '../../components/stats/Headline';
import { PeriodChoice } from '../../components/stats/PeriodChoice';
import { WithCareer } from '../../components/stats/WithCareer';
import { golferOff, useOwnLevel } from '../../hooks/stats/useOwnLevel';
import { usePeriod } from '../../hooks/stats/usePeriod';
import { SPACE } from '../../theme/theme';

function ComparisonRow({ comparison, handicap }: { comparison: Comparison; handicap: number }): ReactNode {
  const { id, value, benchmark, publisher, band, holes } = comparison;
  const [{ label, unit }, lead] = [STATS[id], leadOf(comparison)];
  return (
    <View role="group" aria-label={label}>
      <Row>
        <Fill>
          <AppText type="title">{label}</AppText>
        </Fill>
        <AppText type="figureSmall" tone={lead === null ? 'onSurfaceVariant' : lead < 0 ? 'worse' : 'better'}>
          {formatStat(value, unit)}
        </AppText>
        <AppText type="detail" tone="onSurfaceVariant">
          vs {formatStat(benchmark, unit)}
        </AppText>
      </Row>
      <BalanceBar lead={2 * (lead ?? 0)} />
      <Row spread wrap gap={0}>
        <Footnote>{countOf(holes, 'hole')}</Footnote>
        <Footnote>
          {publisher}
          {band === handicap ? '' : `, whose figures end at ${band}`}
        </Footnote>
      </Row>
    </View>
  );
}

function Benchmarks({ career }: { career: PlayedRound[] }): ReactNode {
  const rounds = roundsIn(career, usePeriod()).current;
  const own = useOwnLevel(rounds);
  const [chosen, setChosen] = useState<number | 'own'>('own');
  const handicap = chosen === 'own' ? own : chosen;
  const comparisons = compareWith(handicap, rounds);
  const leads = comparisons.flatMap((comparison) => leadOf(comparison) ?? []);
  const bands = HANDICAP_BANDS.map((band) => ({ value: band, label: band === 0 ? 'Scratch' : String(band) }));
  return (
    <>
      <PeriodChoice career={career} />
      <Headline
        label={`You match or beat ${golferOff(handicap)} in`}
        figure={`${leads.filter((lead) => lead >= 0).length} of ${leads.length}`}
        remark={`stats, over ${countOf(rounds.length, 'round')}`}
      />
      <KeyGrid<number | 'own'>
        label="Compare with a handicap of"
        columns={4}
        options={[{ value: 'own', label: 'Mine' }, ...bands]}
        value={chosen}
        onChange={setChosen}
      />
      <Panel style={{ gap: SPACE.lg }}>
        {comparisons.map((comparison) => (
          <ComparisonRow key={comparison.id} comparison={comparison} handicap={handicap} />
        ))}
      </Panel>
      <Footnote>
        A bar to the right is better. Each benchmark is its publisher’s average for 18 holes. Their tables run from
        scratch to {HANDICAP_BANDS.at(-1)}, so a handicap outside that is compared with the nearest.
      </Footnote>
    </>
  );
}

export function BenchmarksScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Benchmarks" />}>
      <ProOnly feature="benchmarks">
        <WithCareer>{(career) => <Benchmarks career={career} />}</WithCareer>
      </ProOnly>
    </Page>
  );
}
