import { formatHandicap } from '@parlark/rules/format';
import { latestScores, type HandicapRecord } from '@parlark/rules/handicap/replay';
import type { ReactNode } from 'react';
import { HeroPanel } from '../../components/common/HeroPanel';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { ProgressTabs } from '../../components/common/SectionTabs';
import { describeAveraging } from '../../components/handicap/describeCounting';
import { EstimateTrend } from '../../components/handicap/EstimateTrend';
import { HeadlineFigure, HeadlineNote } from '../../components/handicap/HeadlineFigure';
import { NextRound } from '../../components/handicap/NextRound';
import { ScoreHistory } from '../../components/handicap/ScoreHistory';
import { SyncStatus } from '../../components/official/SyncStatus';
import { AdSlot } from '../../components/pro/AdSlot';
import { useHandicapRecord } from '../../hooks/handicap/useHandicapRecord';
import { go } from '../../navigation/go';

function Standing({ record }: { record: HandicapRecord }): ReactNode {
  const { estimate, safeguarded, scores } = record;
  return (
    <>
      <HeroPanel>
        <HeadlineFigure record={record} />
        <HeadlineNote>{describeAveraging(scores.length)}</HeadlineNote>
      </HeroPanel>
      <Panel flush>
        {safeguarded !== null && safeguarded !== estimate && (
          <MenuRow
            icon="scale-balance"
            title={`${formatHandicap(safeguarded)} with the official safeguards`}
            detail={
              latestScores(record).some(({ reduction }) => reduction !== 0)
                ? 'The official rules would cut your estimate further for an exceptional score.'
                : 'The official rules would slow your estimate’s rise from its low of the past year.'
            }
          />
        )}
        <SyncStatus />
      </Panel>
      {estimate !== null && <NextRound record={record} />}
      <EstimateTrend record={record} />
      {record.rounds.size > 0 && <ScoreHistory record={record} />}
    </>
  );
}

export function HandicapScreen(): ReactNode {
  return (
    <Page header={<ProgressTabs current="Handicap" />}>
      <Loaded from={useHandicapRecord()}>{(record) => <Standing record={record} />}</Loaded>
      <Panel flush>
        <MenuRow
          icon="pencil"
          title="Post a past score"
          detail="A total, or hole by hole"
          onPress={() => go.to('PostScore')}
        />
        <MenuRow
          icon="upload"
          title="Bring your history"
          detail="From another app or a spreadsheet"
          onPress={() => go.to('ImportHistory')}
        />
      </Panel>
      <AdSlot />
    </Page>
  );
}
