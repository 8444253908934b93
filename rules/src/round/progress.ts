import { mayEditCard, requireOwnCard } from './access';
import { isEntered } from './card';
import type { HoleScore, Player, RoundRecord } from './types';

/**
 * The row after the furthest that the golfer has scored, so correcting an earlier one does not move play back. A golfer
 * with no score yet is where the group is. Null once the last hole is scored.
 */
export function holeInPlay({ round, players, scores }: RoundRecord, userId: string): number | null {
  const own = requireOwnCard(players, userId);
  const furthest = (cells: HoleScore[]): number => Math.max(0, ...cells.map(({ hole }) => round.holes.indexOf(hole)));
  const entered = scores.filter(isEntered);
  const ownEntered = entered.filter(({ playerId }) => playerId === own.id);
  return round.holes[ownEntered.length > 0 ? furthest(ownEntered) + 1 : furthest(entered)] ?? null;
}

/** The row asked for if the round has it; otherwise the hole in play, or the last once all are scored. */
export function rowToShow(record: RoundRecord, userId: string, asked: number): number {
  const { holes } = record.round;
  return holes.includes(asked) ? asked : (holeInPlay(record, userId) ?? holes.at(-1) ?? 1);
}

/** The cards that the golfer may write hole scores on at `now`. */
export function cardsKeptBy({ players }: RoundRecord, userId: string, now: number): Player[] {
  const own = requireOwnCard(players, userId);
  return players.filter((card) => card.totalOnly === null && mayEditCard(own, card, now));
}

/** How many holes still lack a score on any of these cards. */
export function blankHoleCount({ round, scores }: RoundRecord, cards: readonly Player[]): number {
  const isBlank = (hole: number, { id }: Player): boolean =>
    !scores.some((score) => score.hole === hole && score.playerId === id && isEntered(score));
  return round.holes.filter((hole) => cards.some((card) => isBlank(hole, card))).length;
}
