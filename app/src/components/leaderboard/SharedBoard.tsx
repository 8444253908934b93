import type { Board } from '@parlark/rules/group/board';
import { shortName } from '@parlark/rules/names';
import { UNKNOWN_HOLE } from '@parlark/rules/round/layout';
import { BLANK_VALUES } from '@parlark/rules/round/merge';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isFinalRefusal } from '../../services/api/errors';
import { Loaded } from '../common/Loaded';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { StateMessage } from '../common/StateMessage';
import { NineTable } from '../roundSummary/NineTable';
import { ninesOf } from '../scorecard/nines';
import { Leaderboard } from './Leaderboard';

const REFRESH_MS = 4000;

function HoleByHole({ players }: Board): ReactNode {
  const group = players.map((player) => ({ ...player, userId: null }));
  const columns = group.map((player) => ({
    player,
    name: shortName(player, group, ''),
    holes: player.holes.map((row) => ({
      ...UNKNOWN_HOLE,
      ...BLANK_VALUES,
      groundHole: row.hole,
      received: null,
      ...row,
    })),
  }));
  const played = columns.flatMap(({ holes }) => holes).filter(({ gross }) => gross !== null);
  if (played.length === 0) return null;
  return (
    <Section title="Hole by hole">
      <Panel flush>
        {ninesOf(played).map((nine) => (
          <NineTable key={nine.name} nine={nine} columns={columns} />
        ))}
      </Panel>
    </Section>
  );
}

/** A round as someone outside it sees it. They have no place in its room, so it is fetched again while play goes on. */
export function SharedBoard({ id, load }: { id: string; load: () => Promise<Board> }): ReactNode {
  const board = useQuery({
    queryKey: ['shared board', id],
    queryFn: load,
    refetchInterval: ({ state }) => (state.data?.isFinished || isFinalRefusal(state.error) ? false : REFRESH_MS),
  });
  if (isFinalRefusal(board.error)) return <StateMessage icon="eye-off" title={board.error.message} />;
  return (
    <Loaded from={board}>
      {(data) => (
        <>
          <Leaderboard board={data} isLive={!board.error} />
          <HoleByHole {...data} />
        </>
      )}
    </Loaded>
  );
}
