import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, STAT_GROUPS, STAT_GROUP_IDS, type StatGroup, type StatId } from '@parlark/rules/stats/definitions';
import { reportOn } from '@parlark/rules/stats/report';
import { formatStat } from '@parlark/rules/stats/units';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/common/AppText';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Sheet } from '../../components/common/Sheet';
import { Change } from '../../components/stats/Change';
import { Footnote } from '../../components/stats/Footnote';
import { PeriodChoice } from '../../components/stats/PeriodChoice';
import { GroupPicture } from '../../components/stats/pictures';
import { StatTrend } from '../../components/stats/StatTrend';
import { WithCareer } from '../../components/stats/WithCareer';
import { periodBefore, usePeriod } from '../../hooks/stats/usePeriod';

function StatTable({ career, group }: { career: PlayedRound[]; group: StatGroup }): ReactNode {
  const period = usePeriod();
  const { rounds, lines } = useMemo(() => reportOn(career, period), [career, period]);
  const [openId, setOpenId] = useState<StatId | null>(null);
  return (
    <>
      <PeriodChoice career={career} />
      <Panel>
        <GroupPicture group={group} rounds={rounds} />
      </Panel>
      <Panel flush>
        {STAT_GROUPS[group].ids.map((id, at) => {
          const { value, holes, change } = lines[id];
          const figures = (
            <View>
              <AppText type="figure" align="right">
                {formatStat(value, STATS[id].unit)}
              </AppText>
              <Change id={id} change={change} />
            </View>
          );
          return (
            <Fragment key={id}>
              {at > 0 && <Divider />}
              <MenuRow
                title={STATS[id].label}
                detail={holes === 0 ? 'None entered' : countOf(holes, 'hole')}
                end={figures}
                onPress={() => setOpenId(id)}
              />
            </Fragment>
          );
        })}
      </Panel>
      <Footnote>
        Arrows compare with {periodBefore(period)}. Tap a stat to see what it means, and how it went round by round.
      </Footnote>
      {openId && (
        <Sheet title={STATS[openId].label} onClose={() => setOpenId(null)}>
          <AppText tone="onSurfaceVariant">{STATS[openId].meaning}</AppText>
          <StatTrend id={openId} rounds={rounds} />
        </Sheet>
      )}
    </>
  );
}

export function StatTableScreen(params: { group: string }): ReactNode {
  const group = STAT_GROUP_IDS.find((id) => id === params.group) ?? 'scoring';
  return (
    <Page header={<PageHeader title={STAT_GROUPS[group].title} />}>
      <WithCareer>{(career) => <StatTable career={career} group={group} />}</WithCareer>
    </Page>
  );
}
