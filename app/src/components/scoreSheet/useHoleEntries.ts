import { ownFirst, shortName } from '@parlark/rules/names';
import { cardOf, type CardHole } from '@parlark/rules/round/card';
import { cardsKeptBy } from '@parlark/rules/round/progress';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import { useAccount } from '../../contexts/appContexts';
import type { UnsavedScore } from './sitting';

export interface HoleEntry extends CardHole {
  player: Player;
  name: string;
  isEditable: boolean;
  /** True while the strokes shown are being written to device storage. */
  isSaving?: boolean;
}

/** One row of the card across the group, with the golfer first. */
export function useHoleEntries(record: RoundRecord, hole: number): HoleEntry[] {
  const { userId, device } = useAccount();
  const kept = cardsKeptBy(record, userId, device.now());
  return ownFirst(record.players, userId).flatMap((player) => {
    const row = cardOf(record, player).holes.find((candidate) => candidate.hole === hole);
    const name = shortName(player, record.players, userId);
    return row ? { ...row, player, name, isEditable: kept.includes(player) } : [];
  });
}

export function applyUnsavedScores(entries: HoleEntry[], unsavedScores: readonly UnsavedScore[]): HoleEntry[] {
  return entries.map((entry) => {
    const unsaved = unsavedScores.filter(({ playerId }) => playerId === entry.player.id).at(-1);
    return unsaved ? { ...entry, strokes: unsaved.strokes, pickedUp: unsaved.pickedUp, isSaving: true } : entry;
  });
}

/** "Your 5", "Ann’s pick-up" or, before there is one, "Bo’s score". */
export function whoseScore({ name, strokes, pickedUp }: HoleEntry): string {
  return `${name === 'You' ? 'Your' : `${name}’s`} ${strokes ?? (pickedUp ? 'pick-up' : 'score')}`;
}
