import { invalidField } from '../refusal';
import { teeHole } from '../round/layout';
import type { Player, RoundRecord } from '../round/types';
import { GAMES, nameOf, seatingOf } from './catalogue';
import { DEFAULT_CURRENCY, type Currency } from './currencies';
import { lineUpOf } from './lineUp';
import type { GameTerms, GameType } from './types';

/** A game on its usual terms, for everyone in the round. */
export function newGame(type: GameType, id: string, terms: Partial<GameTerms> = {}): GameTerms {
  return { id, type, stakeCents: GAMES[type].usualStakeCents, settings: {}, pressesAllowed: false, ...terms };
}

/** A round's games net into one settlement, so those with a stake share a currency. */
export function currencyOf(games: readonly GameTerms[]): Currency {
  return (games.find(({ stakeCents }) => stakeCents > 0) ?? games[0])?.settings.currency ?? DEFAULT_CURRENCY;
}

export function inCurrency(game: GameTerms, currency: Currency): GameTerms {
  return { ...game, settings: { ...game.settings, currency } };
}

/** Why a game cannot be played in this round, or null when it can. */
export function problemWith(record: RoundRecord, game: GameTerms, seating = seatingOf(record, game)): string | null {
  const rules = GAMES[game.type];
  const { settings, players, handicaps } = seating;
  const rows = record.round.holes;
  const lacks = ({ tee }: Player, figure: 'par' | 'strokeIndex'): boolean =>
    rows.some((row) => teeHole(tee, row)[figure] === null);

  if (new Set(players).size < players.length) return `${nameOf(game)} lists a player twice.`;
  const lineUpProblem = rules.lineUpProblem(settings);
  if (lineUpProblem) return lineUpProblem;
  if (players.some(({ totalOnly }) => totalOnly !== null))
    return `${nameOf(game)} needs a score for each hole, not a total.`;

  const withoutPars = rules.needsPars?.(settings) && players.find((player) => lacks(player, 'par'));
  if (withoutPars) return `${nameOf(game)} needs every hole’s par. Add them to the ${withoutPars.tee.name} tee.`;
  const withoutIndexes = players.find(
    (player) => (handicaps[player.id] ?? 0) % rows.length !== 0 && lacks(player, 'strokeIndex'),
  );
  return withoutIndexes
    ? `Net ${nameOf(game)} needs every hole’s stroke index. Add them to the ${withoutIndexes.tee.name} tee, or play gross.`
    : null;
}

/** Why the round's games cannot be played as set up, a sentence each. */
export function gameSetupProblems(record: RoundRecord): string[] {
  const { games } = record;
  const problems = games.flatMap((game) => problemWith(record, game) ?? []);
  if (new Set(games.map(({ id }) => id)).size < games.length) problems.push('A game is listed twice.');
  if (games.some((game) => game.stakeCents > 0 && currencyOf([game]) !== currencyOf(games))) {
    problems.push('All of a round’s games are played in one currency.');
  }
  return [...new Set(problems)];
}

export function requirePlayableGames(record: RoundRecord): void {
  const problems = gameSetupProblems(record);
  if (problems.length > 0) throw invalidField('games', problems.join(' '));
}

/**
 * The round's games without what has happened in them, to edit or to play again with the same player ids.
 * One that simply had everyone in it is left open, so that it takes newcomers too.
 */
export function repeatGames({ games, players: group }: RoundRecord): GameTerms[] {
  const sidesOf = (game: GameTerms): string => lineUpOf(game, group).sides.join('/');
  return games.map(({ calls, held, ...game }) => {
    const { players, sides, ...settings } = game.settings;
    const forEveryone = { ...game, settings };
    return sidesOf(game) === sidesOf(forEveryone) ? forEveryone : game;
  });
}
