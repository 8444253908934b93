import { requireEditable, requireOwnCard, requirePlayer } from '@parlark/rules/round/access';
import { holeHistories } from '@parlark/rules/round/holeHistory';
import { holeInPlay } from '@parlark/rules/round/progress';
import type { Cell, RoundRecord } from '@parlark/rules/round/types';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { reportFailure } from '../../components/common/feedback';
import { Fill } from '../../components/common/Row';
import { RoundTabs } from '../../components/round/RoundTabs';
import { WithRound } from '../../components/round/WithRound';
import { Scorecard } from '../../components/scorecard/Scorecard';
import { LastScoreStrip } from '../../components/scoreSheet/LastScoreStrip';
import { ScoreSheet } from '../../components/scoreSheet/ScoreSheet';
import { useAccount } from '../../contexts/appContexts';
import { useRoundAction } from '../../hooks/round/useRoundAction';
import { useRecordedRounds } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';
import { FRAME_WIDTH } from '../../theme/theme';

/** The card's fixed columns with the history among them, and the least that a player's column needs beside them. */
const [FIXED_WIDTH, PLAYER_WIDTH] = [148, 42];

function WholeCard({ record }: { record: RoundRecord }): ReactNode {
  const { userId, device } = useAccount();
  const { players } = record;
  const { id: roundId, courseId } = record.round;
  const own = requireOwnCard(players, userId);
  const [cell, setCell] = useState<Cell | null>(null);
  // The sheet shows a score first, and the card behind it just after.
  const drawn = useDeferredValue(record);
  useRoundAction(record);

  const earlier = useRecordedRounds().data;
  const hasRoom = Math.min(useWindowDimensions().width, FRAME_WIDTH) >= FIXED_WIDTH + players.length * PLAYER_WIDTH;
  const histories = useMemo(
    () =>
      courseId && earlier
        ? holeHistories(
            earlier.filter(({ id }) => id !== roundId),
            courseId,
          )
        : null,
    [earlier, courseId, roundId],
  );

  const openHole = useCallback((hole: number) => go.backTo('Hole', { roundId, hole: String(hole) }), [roundId]);
  const openCell = useCallback(
    (pressed: Cell) => {
      try {
        requireEditable(own, requirePlayer(players, pressed.playerId), device.now());
        setCell(pressed);
      } catch (refusal) {
        reportFailure(refusal);
      }
    },
    [own, players, device],
  );

  return (
    <Fill>
      <RoundTabs current="Card" roundId={roundId} />
      <Scorecard
        record={drawn}
        histories={hasRoom && histories?.size ? histories : null}
        holeInPlay={own.status === 'in_progress' ? holeInPlay(drawn, userId) : null}
        onOpenHole={openHole}
        onPressCell={openCell}
      />
      {cell && <ScoreSheet record={record} {...cell} onClose={() => setCell(null)} />}
      <LastScoreStrip record={record} />
    </Fill>
  );
}

export function CardScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Card" Screen={WholeCard} />;
}
