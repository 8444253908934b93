import type { Player } from '../round/types';

/** What to tell a golfer who edits or deletes a card that went to an official platform. */
export function officialRecordNote({ official }: Pick<Player, 'official'>): string | null {
  return official?.state === 'accepted'
    ? 'Your official record keeps this score as it was posted. Only your club can change it there.'
    : null;
}
