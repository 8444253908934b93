import { mayEditCard, requireOwnCard } from './access';
import { isEntered } from './card';
import type { HoleScore, Player, RoundRecord } from './types';

export function hasScoreOn({ scores }: RoundRecord, { id }: Player, hole: number | undefined): boolean {
  return scores.some((score) => score.playerId === id && score.hole === hole && isEntered(score));
}

/** False once the card is finished, or its player is marked as having left the games. */
export function isStillPlaying({ games }: RoundRecord, card: Player): boolean {
  const hasLeft = games.some(({ calls = [] }) =>
    calls.some(({ kind, playerId, isOn }) => kind === 'left' && isOn && playerId === card.id),
  );
  return card.status === 'in_progress' && !hasLeft;
}

/** Whether a player with no phone in the round is blank at `holeIndex`, having scored the hole before it. */
function isAwaitingGuest(record: RoundRecord, holeIndex: number): boolean {
  const hasScore = (card: Player, index: number): boolean => hasScoreOn(record, card, record.round.holes[index]);
  return record.players
    .filter((card) => (card.userId === null || !card.accepted) && isStillPlaying(record, card))
    .some((card) => !hasScore(card, holeIndex) && (holeIndex === 0 || hasScore(card, holeIndex - 1)));
}

/**
 * The row after the furthest that the golfer has scored, so correcting an earlier one does not move play back. A golfer
 * with no score yet is where the group is, and a scorer waits for the guests' scores. Null once the last hole is scored.
 */
export function holeInPlay(record: RoundRecord, userId: string): number | null {
  const { round, players, scores } = record;
  const own = requireOwnCard(players, userId);
  const furthest = (cells: HoleScore[]): number => Math.max(0, ...cells.map(({ hole }) => round.holes.indexOf(hole)));
  const entered = scores.filter(isEntered);
  const ownEntered = entered.filter(({ playerId }) => playerId === own.id);
  if (ownEntered.length === 0) return round.holes[furthest(entered)] ?? null;

  const lastIndex = furthest(ownEntered);
  const isWaiting = own.isScorer && isAwaitingGuest(record, lastIndex);
  return round.holes[isWaiting ? lastIndex : lastIndex + 1] ?? null;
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
export function blankHoleCount(record: RoundRecord, cards: readonly Player[]): number {
  return record.round.holes.filter((hole) => cards.some((card) => !hasScoreOn(record, card, hole))).length;
}
