import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { deepStats, type DeepStats, type GainedArea } from '@parlark/rules/shots/deepStats';
import { SHOT_CATEGORIES } from '@parlark/rules/shots/gained';
import { roundsIn } from '@parlark/rules/stats/period';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, useState, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Choice } from '../../components/common/Choice';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { StateMessage } from '../../components/common/StateMessage';
import { ProOnly } from '../../components/pro/ProOnly';
import { Footnote } from '../../components/stats/Footnote';
import { GainedBars } from '../../components/stats/GainedBars';
import { Headline } from '../../components/stats/Headline';
import { PeriodChoice } from '../../components/stats/PeriodChoice';
import { WithCareer } from '../../components/stats/WithCareer';
import { golferOff, useOwnLevel } from '../../hooks/stats/useOwnLevel';
import { usePeriod } from '../../hooks/stats/usePeriod';
import { useMe } from '../../hooks/useMe';

const RIVALS = [
  { value: 'own', label: 'My level' },
  { value: 'scratch', label: 'Scratch' },
  { value: 'tour', label: 'PGA Tour' },
] as const;

function Ranking({ title, areas }: { title: string; areas: GainedArea[] }): ReactNode {
  if (areas.length === 0) return null;
  return (
    <Section title={title}>
      <Panel flush>
        {areas.map(({ label, gained, shots }, rank) => (
          <MenuRow
            key={label}
            title={`${rank + 1}. ${label}`}
            detail={countOf(shots, label === SHOT_CATEGORIES.putting ? 'green' : 'shot')}
            end={
              <AppText type="figure" tone={gained < 0 ? 'worse' : 'better'}>
                {formatStat(gained, 'roundToPar')}
              </AppText>
            }
          />
        ))}
      </Panel>
    </Section>
  );
}

function Gained({ stats, rival }: { stats: DeepStats; rival: string }): ReactNode {
  const { total, holes, categories, approaches, ranked } = stats;
  return (
    <>
      <Headline
        label={`Strokes a round against ${rival}`}
        figure={formatStat(total, 'roundToPar')}
        remark={`From ${countOf(holes, 'tracked hole')}`}
      />
      <Panel>
        <GainedBars areas={Object.values(categories)} />
      </Panel>
      <Ranking title="Weaknesses" areas={ranked.filter(({ gained }) => gained < 0).reverse()} />
      <Ranking title="Strengths" areas={ranked.filter(({ gained }) => gained >= 0)} />
      <Section title="Approach by distance">
        <Panel>
          <GainedBars areas={approaches} />
        </Panel>
      </Section>
      <Footnote>
        Each shot is priced by Mark Broadie’s PGA Tour averages. Figures against a handicap are estimates: they share
        out its gap to the Tour as 68% long game, 16% short game and 16% putting.
      </Footnote>
    </>
  );
}

function StrokesGained({ career }: { career: PlayedRound[] }): ReactNode {
  const period = usePeriod();
  const { units } = useMe();
  const rounds = useMemo(() => roundsIn(career, period).current, [career, period]);
  const own = useOwnLevel(rounds);
  const [rival, setRival] = useState<(typeof RIVALS)[number]['value']>('own');
  const handicap = { own, scratch: 0, tour: null }[rival];
  const stats = deepStats(rounds, handicap, units);
  return (
    <>
      <PeriodChoice career={career} />
      {stats.roundsNeeded > 0 ? (
        <StateMessage
          icon="map-marker-plus"
          title={`This needs ${countOf(stats.roundsNeeded, 'more tracked round')}`}
          detail={`On each hole, tap the marker button at your ball and give your first putt’s length. You have ${countOf(stats.holes, 'complete hole')} so far.`}
        />
      ) : (
        <>
          <Choice label="Compare with" options={RIVALS} value={rival} onChange={setRival} />
          <Gained stats={stats} rival={handicap === null ? 'the PGA Tour' : golferOff(handicap)} />
        </>
      )}
    </>
  );
}

export function StrokesGainedScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Strokes gained" />}>
      <ProOnly feature="deepStats">
        <WithCareer>{(career) => <StrokesGained career={career} />}</WithCareer>
      </ProOnly>
    </Page>
  );
}
