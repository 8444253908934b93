import { requireOwnCard } from '@parlark/rules/round/access';
import { holeInPlay } from '@parlark/rules/round/progress';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useMainAction, type MainAction } from '../../components/footer/mainAction';
import { useAccount } from '../../contexts/appContexts';
import { go } from '../../navigation/go';
import { useRoundEnding } from './useRoundEnding';

/** The centre button on a round's card, leaderboard and games: back to the hole in play, then Finish, then Summary. */
export function useRoundAction(record: RoundRecord): void {
  const { userId } = useAccount();
  const { finish } = useRoundEnding(record);
  const roundId = record.round.id;

  function next(): MainAction {
    if (requireOwnCard(record.players, userId).status !== 'in_progress') {
      return { label: 'Summary', icon: 'flag-checkered', onPress: () => go.backTo('RoundSummary', { roundId }) };
    }
    const hole = holeInPlay(record, userId);
    if (hole === null) return { label: 'Finish', icon: 'flag-checkered', onPress: finish };
    return { label: `Hole ${hole}`, icon: 'flag', onPress: () => go.backTo('Hole', { roundId }) };
  }
  useMainAction(next());
}
