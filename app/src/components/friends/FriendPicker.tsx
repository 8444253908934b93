import { formatHandicap } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { FriendList } from './FriendList';
import { PersonRow } from './PersonRow';

interface Props {
  takenUserIds: string[];
  onPick: (friend: { userId: string; name: string; handicapIndex: number | null }) => void;
}

export function FriendPicker({ takenUserIds, onPick }: Props): ReactNode {
  return (
    <FriendList
      leaveOut={takenUserIds}
      renderFriend={({ id, name, estimate }) => (
        <PersonRow
          key={id}
          name={name}
          detail={estimate === null ? 'Friend' : `Friend · ${formatHandicap(estimate)}`}
          onPress={() => onPick({ userId: id, name, handicapIndex: estimate })}
        />
      )}
    />
  );
}
