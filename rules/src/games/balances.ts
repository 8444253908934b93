import type { RoundRecord } from '../round/types';
import { addUp } from './money';
import { resultsOf } from './results';
import type { Money } from './types';

export function hasStakes({ games }: RoundRecord): boolean {
  return games.some(({ stakeCents }) => stakeCents > 0);
}

/** What all of a round's games come to, in cents, by player id. Games for points add nothing. */
export function balancesOf(record: RoundRecord): Money {
  const staked = resultsOf(record).filter(({ game }) => game.stakeCents > 0);
  return addUp(
    staked.map(({ money }) => money),
    record.players.map(({ id }) => id),
  );
}

/** Whether the balances are debts yet: the round was finished, or every player in a game has finished their card. */
export function isSettled(record: RoundRecord): boolean {
  const playing = record.players.filter(({ status }) => status === 'in_progress');
  return playing.every(({ id }) => resultsOf(record).every(({ card }) => !card.settings.players.includes(id)));
}
