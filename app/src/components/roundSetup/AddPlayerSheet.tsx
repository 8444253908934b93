import { formatHandicap } from '@parlark/rules/format';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import type { RoundDigest } from '@parlark/rules/round/played';
import type { ReactNode } from 'react';
import { useFinishedRounds } from '../../hooks/round/useRounds';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { FriendPicker } from '../friends/FriendPicker';

type Newcomer = Omit<PlannedPlayer, 'id'>;

interface Props {
  group: readonly PlannedPlayer[];
  onPick: (player: Newcomer) => void;
  onNewGuest: () => void;
  onClose: () => void;
}

const GUESTS_OFFERED = 5;

/** The guests of the latest rounds who are not in the group yet, each as they last played. */
function recentGuests(rounds: readonly RoundDigest[], group: readonly PlannedPlayer[]): Newcomer[] {
  const seen = new Set(group.map(({ name }) => name.toLowerCase()));
  const guests: Newcomer[] = [];
  for (const { userId, name, teeId, handicapIndex } of rounds.flatMap((round) => round.group)) {
    if (userId === null && !seen.has(name.toLowerCase())) guests.push({ userId, name, teeId, handicapIndex });
    if (guests.length === GUESTS_OFFERED) break;
    seen.add(name.toLowerCase());
  }
  return guests;
}

export function AddPlayerSheet({ group, onPick, onNewGuest, onClose }: Props): ReactNode {
  const guests = recentGuests(useFinishedRounds().data ?? [], group);
  return (
    <Sheet flush title="Add a player" onClose={onClose}>
      <MenuRow icon="account-plus" title="New guest" detail="They need no account" onPress={onNewGuest} />
      {guests.map((guest) => (
        <MenuRow
          key={guest.name}
          icon="history"
          title={guest.name}
          detail={guest.handicapIndex === null ? 'Guest' : `Guest · ${formatHandicap(guest.handicapIndex)}`}
          onPress={() => onPick(guest)}
        />
      ))}
      <FriendPicker
        takenUserIds={group.flatMap(({ userId }) => userId ?? [])}
        onPick={({ userId, name, handicapIndex }) => onPick({ userId, name, handicapIndex, teeId: null })}
      />
    </Sheet>
  );
}
