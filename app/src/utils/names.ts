import type { Player } from '@parlark/rules/round/types';

type Named = Pick<Player, 'userId' | 'name'>;

export const firstWord = ({ name }: Pick<Named, 'name'>): string => name.split(' ')[0] || name;

/** What a group calls a player: "You", or a first name unless two share it. */
export function shortName(player: Named, group: readonly Named[], userId: string): string {
  if (player.userId === userId) return 'You';
  const namesakes = group.filter((other) => other.userId !== userId && firstWord(other) === firstWord(player));
  return namesakes.length > 1 ? player.name : firstWord(player);
}

/** The golfer first, then the rest in their order. */
export function ownFirst<Entry extends Named>(group: readonly Entry[], userId: string): Entry[] {
  return [...group].sort((a, b) => Number(b.userId === userId) - Number(a.userId === userId));
}
