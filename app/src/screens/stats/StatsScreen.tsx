import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, STAT_GROUPS, STAT_GROUP_IDS, type StatId } from '@parlark/rules/stats/definitions';
import { reportOn } from '@parlark/rules/stats/report';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, type ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { ProgressTabs } from '../../components/common/SectionTabs';
import { AdSlot } from '../../components/pro/AdSlot';
import { changeSince } from '../../components/stats/Change';
import { Figures } from '../../components/stats/Figures';
import { GoDeeper } from '../../components/stats/GoDeeper';
import { Headline } from '../../components/stats/Headline';
import { LinkedPanel } from '../../components/stats/LinkedPanel';
import { PeriodChoice } from '../../components/stats/PeriodChoice';
import { GroupPicture } from '../../components/stats/pictures';
import { StatTrend } from '../../components/stats/StatTrend';
import { WhereToImprove } from '../../components/stats/WhereToImprove';
import { WithCareer } from '../../components/stats/WithCareer';
import { periodBefore, usePeriod } from '../../hooks/stats/usePeriod';
import { go } from '../../navigation/go';

function Overview({ career }: { career: PlayedRound[] }): ReactNode {
  const period = usePeriod();
  const { rounds, lines } = useMemo(() => reportOn(career, period), [career, period]);
  const figureOf = (id: StatId): string => formatStat(lines[id].value, STATS[id].unit);
  const { change, holes } = lines.scoringAverage;
  return (
    <>
      <PeriodChoice career={career} />
      <Headline
        label={`Scoring average · ${countOf(rounds.length, 'round')}`}
        figure={figureOf('scoringAverage')}
        remark={
          change === null
            ? `From ${countOf(holes, 'hole')}`
            : changeSince(periodBefore(period), 'scoringAverage', change)
        }
      >
        <StatTrend id="scoringAverage" rounds={rounds} onHero />
        <Figures
          onHero
          figures={[
            ['Fairways', figureOf('fairwayPct')],
            ['Greens', figureOf('girPct')],
            ['Putts', figureOf('puttsPerRound')],
          ]}
        />
      </Headline>
      <WhereToImprove rounds={rounds} />
      <GoDeeper rounds={rounds} />
      {STAT_GROUP_IDS.map((group) => {
        const { title, ids } = STAT_GROUPS[group];
        return (
          <Section key={group} title={title}>
            <LinkedPanel
              link={`All ${ids.length} ${title.toLowerCase()} stats`}
              onPress={() => go.to('StatTable', { group })}
            >
              <GroupPicture group={group} rounds={rounds} />
            </LinkedPanel>
          </Section>
        );
      })}
      <AdSlot />
    </>
  );
}

export function StatsScreen(): ReactNode {
  return (
    <Page header={<ProgressTabs current="Stats" />}>
      <WithCareer>{(career) => <Overview career={career} />}</WithCareer>
    </Page>
  );
}
