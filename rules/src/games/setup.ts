import type { RoundRecord } from '../round/types';
import type { Game } from './types';

/** Why the round's games cannot be played as set up, a sentence each. */
export function gameSetupProblems(_record: RoundRecord): string[] {
  return [];
}

/** The same games for a new round with the same player ids, with nothing yet played. */
export function repeatGames(games: readonly Game[]): Game[] {
  return [...games];
}
