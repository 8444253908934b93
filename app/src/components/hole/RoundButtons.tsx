import { memo, type ReactNode } from 'react';
import { go } from '../../navigation/go';
import { MapButton } from '../holeMap/MapButton';

interface Props {
  roundId: string;
  hasGames: boolean;
}

export const RoundButtons = memo(function RoundButtons({ roundId, hasGames }: Props): ReactNode {
  return (
    <>
      <MapButton icon="table" label="Scorecard" onPress={() => go.to('Card', { roundId })} />
      <MapButton icon="podium" label="Leaderboard" onPress={() => go.to('Leaderboard', { roundId })} />
      {hasGames && <MapButton icon="cash-multiple" label="Games" onPress={() => go.to('RoundGames', { roundId })} />}
    </>
  );
});
