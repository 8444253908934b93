import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { personalBests } from '@parlark/rules/stats/career';
import { STATS, type StatId } from '@parlark/rules/stats/definitions';
import { roundsIn, yearsOf } from '@parlark/rules/stats/period';
import { computeStatLine, measure, statValue } from '@parlark/rules/stats/report';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Change } from '../../components/stats/Change';
import { Figures } from '../../components/stats/Figures';
import { HardestHoles } from '../../components/stats/HardestHoles';
import { Headline } from '../../components/stats/Headline';
import { StatTrend } from '../../components/stats/StatTrend';
import { WithCareer } from '../../components/stats/WithCareer';
import { go } from '../../navigation/go';
import { formatDay } from '../../utils/dates';

const YEAR_FIGURES: [string, StatId][] = [
  ['Score', 'scoringAverage'],
  ['Fairways', 'fairwayPct'],
  ['Greens', 'girPct'],
  ['Putts', 'puttsPerRound'],
];

function Career({ career }: { career: PlayedRound[] }): ReactNode {
  const years = useMemo(() => yearsOf(career).map((year) => ({ year, rounds: roundsIn(career, year) })), [career]);
  const bests = useMemo(() => personalBests(career), [career]);
  const { value, holes } = measure(STATS.scoringAverage, career);
  return (
    <>
      <Headline
        label="Career scoring average"
        figure={formatStat(value, 'perRound')}
        remark={`${countOf(career.length, 'round')} · ${countOf(holes, 'hole')}`}
      >
        <StatTrend id="scoringAverage" rounds={career} onHero />
      </Headline>
      <Section title="Year by year">
        {years.map(({ year, rounds }) => (
          <Panel key={year}>
            <Row>
              <Fill>
                <AppText type="title">
                  {year} · {countOf(rounds.current.length, 'round')}
                </AppText>
              </Fill>
              <Change id="scoringAverage" change={computeStatLine('scoringAverage', rounds).change} />
            </Row>
            <Figures
              figures={YEAR_FIGURES.map(([label, id]) => [
                label,
                formatStat(statValue(id, rounds.current), STATS[id].unit),
              ])}
            />
          </Panel>
        ))}
      </Section>
      {bests.length > 0 && (
        <Section title="Personal bests">
          <Panel flush>
            {bests.map(({ label, value: best, round }) => (
              <MenuRow
                key={label}
                title={label}
                detail={`${round.courseName} · ${formatDay(round.date)}`}
                end={
                  <AppText type="figure" tone="primary">
                    {best}
                  </AppText>
                }
                onPress={() => go.to('RoundSummary', { roundId: round.id })}
              />
            ))}
          </Panel>
        </Section>
      )}
      <HardestHoles career={career} />
    </>
  );
}

export function CareerScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Career" />}>
      <WithCareer>{(career) => <Career career={career} />}</WithCareer>
    </Page>
  );
}
