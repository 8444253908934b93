import type { Board } from '@parlark/rules/group/board';
import { standingsOf, type Basis } from '@parlark/rules/round/standings';
import { useState, type ReactNode } from 'react';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { StandingsTable } from './StandingsTable';

interface Props {
  board: Board;
  /** Whether new scores are arriving by themselves. */
  isLive: boolean;
  ownPlayerId?: string;
}

const BASES = [
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Net' },
] as const;

function Status({ board, isLive }: Props): ReactNode {
  if (board.isFinished) return <Tag icon="flag-checkered" label="Final" />;
  return isLive ? (
    <Tag kind="solid" icon="access-point" label="Live" />
  ) : (
    <Tag kind="notice" icon="cloud-off-outline" label="Offline" />
  );
}

export function Leaderboard({ board, isLive, ownPlayerId }: Props): ReactNode {
  const [chosen, setChosen] = useState<Basis>('gross');
  const hasNet = board.players.some(({ totals }) => totals.net !== null);
  const basis = hasNet ? chosen : 'gross';
  return (
    <>
      <Row>
        <Fill>
          <AppText type="section" numberOfLines={2}>
            {board.courseName}
          </AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {formatDay(board.date)}
          </AppText>
        </Fill>
        <Status board={board} isLive={isLive} />
      </Row>
      {hasNet && <Choice label="Rank by" options={BASES} value={basis} onChange={setChosen} />}
      <StandingsTable standings={standingsOf(board.players, basis)} basis={basis} ownPlayerId={ownPlayerId} />
    </>
  );
}
