import type { ReactNode } from 'react';

export function FriendPicker(_props: {
  takenUserIds: string[];
  onPick: (friend: { userId: string; name: string; handicapIndex: number | null }) => void;
}): ReactNode {
  return null;
}
