import { remembered } from '../remembered';
import type { RoundRecord } from '../round/types';
import { GAMES, nameOf, seatingOf } from './catalogue';
import { gameCardOf, type GameCard } from './gameCard';
import type { Outcome, Step } from './gameRules';
import { moneyOf, playWithPresses } from './presses';
import { problemWith } from './setup';
import type { Game, Money } from './types';

/** A game as it stands, worked out afresh from the scores and calls. */
export interface GameResult extends Outcome {
  game: Game;
  name: string;
  card: GameCard;
  /** Set when a change to the round has made the game unplayable. It then moves nothing. */
  problem: string | null;
  /** Cents, or hundredths of a point in a game without a stake. */
  money: Money;
}

function resultOf(record: RoundRecord, game: Game): GameResult {
  const seating = seatingOf(record, game);
  const card = gameCardOf(record, game, seating);
  const problem = problemWith(record, game, seating);
  const outcome: Outcome = problem
    ? { status: problem, steps: [], riding: () => null }
    : playWithPresses(GAMES[game.type], card);

  const { holes } = record.round;
  const placeOf = ({ hole }: Step): number => (hole === null ? holes.length : holes.indexOf(hole));
  const steps = [...outcome.steps].sort((a, b) => placeOf(a) - placeOf(b));
  return { ...outcome, steps, game, name: nameOf(game), card, problem, money: moneyOf(outcome, card.settings.players) };
}

/** A record never changes, and several parts of a screen ask about the same one on every tap. */
export const resultsOf = remembered((record: RoundRecord) => record.games.map((game) => resultOf(record, game)));
