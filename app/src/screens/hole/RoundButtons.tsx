import { memo, type ReactNode } from 'react';
import { MapButton } from '../../components/HoleMap/MapButton';
import { go } from '../../navigation/go';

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
