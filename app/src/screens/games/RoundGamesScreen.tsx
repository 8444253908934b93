import { hasStakes, isSettled } from '@parlark/rules/games/balances';
import { resultsOf } from '@parlark/rules/games/results';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Page } from '../../components/common/Page';
import { StateMessage } from '../../components/common/StateMessage';
import { Payments } from '../../components/games/Payments';
import { GamePanel } from '../../components/games/round/GamePanel';
import { HoldUps } from '../../components/games/round/HoldUps';
import { RunningTotal } from '../../components/games/round/RunningTotal';
import { RoundTabs } from '../../components/round/RoundTabs';
import { WithRound } from '../../components/round/WithRound';
import { useAccount } from '../../contexts/appContexts';
import { useRoundAction } from '../../hooks/round/useRoundAction';
import { go } from '../../navigation/go';

function RoundGames({ record }: { record: RoundRecord }): ReactNode {
  const { id: roundId, ownerId } = record.round;
  const isOwner = useAccount().userId === ownerId;
  const change = (): void => go.to('ChangeGames', { roundId });
  useRoundAction(record);

  return (
    <Page header={<RoundTabs current="RoundGames" roundId={roundId} />}>
      {record.games.length === 0 && (
        <StateMessage
          icon="dice-multiple"
          title="No games in this round"
          detail={
            isOwner
              ? 'Add one at any time. It counts every hole already scored.'
              : 'The golfer who made the round can add one.'
          }
          action={isOwner ? { label: 'Add a game', onPress: change } : undefined}
        />
      )}
      {hasStakes(record) && <RunningTotal record={record} />}
      {isSettled(record) && <Payments record={record} />}
      <HoldUps record={record} />
      {resultsOf(record).map((result) => (
        <GamePanel key={result.game.id} record={record} result={result} />
      ))}
      {isOwner && record.games.length > 0 && (
        <ActionButton kind="outlined" icon="pencil" label="Change games" onPress={change} />
      )}
    </Page>
  );
}

export function RoundGamesScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Games" Screen={RoundGames} />;
}
