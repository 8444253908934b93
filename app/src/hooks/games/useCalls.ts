import { stampsOn } from '@parlark/rules/games/changes';
import type { CallableIds } from '@parlark/rules/games/prompts';
import type { Call } from '@parlark/rules/games/types';
import { ownFirst } from '@parlark/rules/names';
import { requirePlayer } from '@parlark/rules/round/access';
import { cardsKeptBy } from '@parlark/rules/round/progress';
import type { RoundRecord } from '@parlark/rules/round/types';
import { reportFailure } from '../../components/common/feedback';
import { useAccount } from '../../contexts/appContexts';
import { paidGamesOf } from '../../services/sync/paidParts';

const SUBJECTS: Record<Call['kind'], string> = {
  wolf: 'Wolf pick',
  press: 'press',
  mishap: 'animal',
  last: 'animal',
  potato: 'hot potato',
  left: 'leaving',
};

export interface Calls {
  callable: CallableIds;
  /** Makes one call in each of these games. */
  make: (gameIds: string[], call: Call) => void;
}

/** Picks, presses and animals go through the outbox, stamped as scores are. */
export function useCalls(record: RoundRecord): Calls {
  const { userId, device, rounds } = useAccount();
  const { id: roundId, courseName } = record.round;

  function make(gameIds: string[], call: Call): void {
    const earlier = record.games.flatMap((game) => stampsOn(game, call.hole));
    const editedAt = device.timeOfEdit(earlier);
    const calls = gameIds.map((gameId) => ({ gameId, call, editedAt, seq: device.nextSeq() }));
    const { name } = requirePlayer(record.players, call.playerId);
    rounds
      .change({
        route: 'PUT /rounds/:id/calls',
        input: { params: { id: roundId }, body: { deviceId: device.id, calls } },
        label: `${name}’s ${SUBJECTS[call.kind]} on hole ${call.hole} at ${courseName}`,
        roundId,
        needs: call.kind === 'left' ? [] : [paidGamesOf(roundId)],
      })
      .catch(reportFailure);
  }

  return { make, callable: ownFirst(cardsKeptBy(record, userId, device.now()), userId).map(({ id }) => id) };
}
