import { boardOf } from '@parlark/rules/group/board';
import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useNetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { GameStandings } from '../../components/games/GameStandings';
import { CardOffer } from '../../components/group/CardOffer';
import { LinkRows } from '../../components/group/LinkRows';
import { ScoreChangeNotice } from '../../components/group/ScoreChangeNotice';
import { Leaderboard } from '../../components/leaderboard/Leaderboard';
import { RoundTabs } from '../../components/round/RoundTabs';
import { WithRound } from '../../components/round/WithRound';
import { useAccount } from '../../contexts/appContexts';
import { useRoundAction } from '../../hooks/round/useRoundAction';
import { go } from '../../navigation/go';
import { liveState } from '../../services/realtime/liveState';

function LiveBoard({ record }: { record: RoundRecord }): ReactNode {
  const roundId = record.round.id;
  const own = requireOwnCard(record.players, useAccount().userId);
  const hasNetwork = useNetworkState().isConnected !== false;
  const isLive = useStore(liveState, (state) => state.isConnected) && hasNetwork;
  useRoundAction(record);
  return (
    <Page header={<RoundTabs current="Leaderboard" roundId={roundId} />}>
      <CardOffer roundId={roundId} />
      <Leaderboard board={boardOf(record)} isLive={isLive} ownPlayerId={own.id} />
      <ScoreChangeNotice roundId={roundId} />
      <GameStandings record={record} />
      <Panel flush>
        <MenuRow
          icon="account-group"
          title="Players"
          detail="Tees, handicaps and scorers"
          onPress={() => go.to('RoundGroup', { roundId })}
        />
        <LinkRows round={record.round} />
      </Panel>
    </Page>
  );
}

export function LeaderboardScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Leaderboard" Screen={LiveBoard} />;
}
