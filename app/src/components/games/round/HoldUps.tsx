import { holdUpsOf } from '@parlark/rules/games/holdUps';
import { namerOf } from '@parlark/rules/games/words';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { useCalls } from '../../../hooks/useCalls';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Panel } from '../../common/Panel';

/** Says whose missing score the games are waiting for, and lets them go on without someone who has gone home. */
export function HoldUps({ record }: { record: RoundRecord }): ReactNode {
  const { callable, make } = useCalls(record);
  const names = namerOf(record.players);
  return holdUpsOf(record).map(({ playerId, hole, gameIds, hasLeft }) => (
    <Panel key={playerId} tone="notice">
      <AppText type="detail" tone="onNotice">
        {hasLeft
          ? `${names(playerId)} has left, so no game waits for their scores.`
          : `Hole ${hole} doesn’t count until ${names(playerId)} has a score or a pick-up on it.`}
      </AppText>
      {callable.includes(playerId) && (
        <ActionButton
          kind="outlined"
          label={`${names(playerId)} ${hasLeft ? 'is back' : 'has left'}`}
          onPress={() => make(gameIds, { kind: 'left', hole, playerId, isOn: !hasLeft })}
        />
      )}
    </Panel>
  ));
}
