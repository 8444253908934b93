import { distinctName } from '@parlark/rules/names';
import type { Player } from '@parlark/rules/round/types';

type Named = Pick<Player, 'userId' | 'name'>;

/** What a group calls a player, or "You". */
export function shortName(player: Named, group: readonly Named[], userId: string): string {
  return player.userId === userId ? 'You' : distinctName(player.name, group);
}

/** The golfer first, then the rest in their order. */
export function ownFirst<Entry extends Named>(group: readonly Entry[], userId: string): Entry[] {
  return [...group].sort((a, b) => Number(b.userId === userId) - Number(a.userId === userId));
}
