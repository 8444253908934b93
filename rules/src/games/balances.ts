import type { RoundRecord } from '../round/types';

/** What all of a round's games come to, in cents, by player id. */
export function balancesOf({ players }: RoundRecord): Record<string, number> {
  return Object.fromEntries(players.map(({ id }) => [id, 0]));
}
