import { holdUpsOf } from '@parlark/rules/games/holdUps';
import { namerOf } from '@parlark/rules/games/words';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { useCalls } from '../../../hooks/games/useCalls';
import { NoticePanel } from '../../common/NoticePanel';

/** Says whose missing score the games are waiting for, and lets them go on without someone who has gone home. */
export function HoldUps({ record }: { record: RoundRecord }): ReactNode {
  const { callable, make } = useCalls(record);
  const names = namerOf(record.players);
  return holdUpsOf(record).map(({ playerId, hole, gameIds, hasLeft }) => (
    <NoticePanel
      key={playerId}
      action={
        callable.includes(playerId) && {
          label: `${names(playerId)} ${hasLeft ? 'is back' : 'has left'}`,
          onPress: () => make(gameIds, { kind: 'left', hole, playerId, isOn: !hasLeft }),
        }
      }
    >
      {hasLeft
        ? `${names(playerId)} has left, so no game waits for their scores.`
        : `Hole ${hole} doesn’t count until ${names(playerId)} has a score or a pick-up on it.`}
    </NoticePanel>
  ));
}
