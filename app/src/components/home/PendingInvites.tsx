import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../contexts/appContexts';
import { useContacts } from '../../hooks/friends/useContacts';
import type { RoundsState } from '../../services/rounds/shownRounds';
import { GolferTile } from '../friends/GolferTile';
import { CardOffer } from '../group/CardOffer';
import { ScoreChangeNotice } from '../group/ScoreChangeNotice';

const MOST_OF_A_KIND = 3;

function unansweredIds({ inPlay, finished }: RoundsState): string[] {
  return [...inPlay, ...finished].filter(({ accepted }) => !accepted).map(({ id }) => id);
}

/** What other golfers are waiting for this one to answer or see. */
export function PendingInvites(): ReactNode {
  const roundIds = useStore(useAccount().rounds.state, useShallow(unansweredIds));
  const requests = useContacts('incoming').data ?? [];
  return (
    <>
      <ScoreChangeNotice />
      {roundIds.slice(0, MOST_OF_A_KIND).map((roundId) => (
        <CardOffer key={roundId} roundId={roundId} />
      ))}
      {requests.slice(0, MOST_OF_A_KIND).map((golfer) => (
        <GolferTile key={golfer.id} golfer={golfer} />
      ))}
    </>
  );
}
