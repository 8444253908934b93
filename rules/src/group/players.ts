// What the owner may do to a round's players. Each change is safe to repeat, since a reply can be lost.
import { lineUpOf } from '../games/lineUp';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { requireOwnCard, requireOwner, requirePlayer } from '../round/access';
import { cardOf } from '../round/card';
import { withPlayer } from '../round/lifecycle';
import { newCard, type Known, type NewPlayer } from '../round/start';
import type { Actor, Player, RoundRecord } from '../round/types';

/** Why the round can take no new card, or null when it can. */
export function whyNoRoom({ round, players }: RoundRecord): string | null {
  if (round.finishedAt !== null) return 'This round is finished, so it takes no new players.';
  return players.length < LIMITS.players.max ? null : `A round holds at most ${LIMITS.players.max} players.`;
}

/** A newcomer on a tee that is already in play gets the group's copy of it; with no tee named, the owner's. */
export function withNewCard(record: RoundRecord, entry: NewPlayer, madeBy: string, known?: Known): RoundRecord {
  const { round, players } = record;
  const problem = whyNoRoom(record);
  if (problem) throw new Refusal('conflict', problem);
  if (entry.userId && players.some(({ userId }) => userId === entry.userId)) {
    throw new Refusal('conflict', 'That golfer already has a card in this round.');
  }
  const model = players.find(({ teeId, userId }) => (entry.teeId ? teeId === entry.teeId : userId === round.ownerId));
  const placed = entry.tee || !model ? entry : { ...entry, teeId: model.teeId, tee: model.tee };
  return { ...record, players: [...players, newCard(placed, round, madeBy, known)] };
}

export function addPlayer(record: RoundRecord, entry: NewPlayer, { userId }: Actor, known?: Known): RoundRecord {
  requireOwner(record, userId);
  return record.players.some(({ id }) => id === entry.id) ? record : withNewCard(record, entry, userId, known);
}

/** The card with its strokes, and nothing that ties it to a golfer's account. */
export function asGuestCard(card: Player): Player {
  const status = card.completedAt === null ? 'in_progress' : 'completed';
  return { ...card, userId: null, isScorer: false, accepted: true, status, note: '', official: null, shots: [] };
}

function requireRemovable({ round }: RoundRecord, card: Player): void {
  if (card.userId === null) return;
  if (card.userId === round.ownerId) throw new Refusal('conflict', 'To leave your own round, delete it.');
  if (card.accepted && card.status !== 'in_progress') {
    throw new Refusal('forbidden', `${card.name} has finished, so the card is theirs alone.`);
  }
}

export function hasScores(record: RoundRecord, card: Player): boolean {
  return cardOf(record, card).totals.holesPlayed > 0;
}

export function isInGame({ games, players }: RoundRecord, card: Player): boolean {
  return games.some((game) => lineUpOf(game, players).players.includes(card.id));
}

/** Takes a golfer out of the round, and keeps their card as a guest's, which they can claim again if invited. */
export function releaseCard(record: RoundRecord, playerId: string, { userId }: Actor): RoundRecord {
  requireOwner(record, userId);
  const card = requirePlayer(record.players, playerId);
  requireRemovable(record, card);
  return card.userId === null ? record : withPlayer(record, asGuestCard(card));
}

/** Takes a card out of the round altogether. Nobody can do that to scores that are another golfer's. */
export function removePlayer(record: RoundRecord, playerId: string, { userId }: Actor): RoundRecord {
  requireOwner(record, userId);
  const card = record.players.find(({ id }) => id === playerId);
  if (!card) return record;
  requireRemovable(record, card);
  if ((card.userId !== null || card.status === 'deleted') && hasScores(record, card)) {
    throw new Refusal('conflict', `${card.name} has scores on this card, so it stays in the round.`);
  }
  if (isInGame(record, card)) {
    throw new Refusal('conflict', `${card.name} is in a game. Change or remove the game first.`);
  }
  return {
    ...record,
    players: record.players.filter((player) => player !== card),
    scores: record.scores.filter((score) => score.playerId !== playerId),
  };
}

function requireGolfer({ players }: RoundRecord, playerId: string): Player {
  const card = requirePlayer(players, playerId);
  if (card.userId !== null && card.accepted && card.status !== 'deleted') return card;
  throw new Refusal('conflict', `${card.name} has to join the round on their own phone first.`);
}

export function setScorer(record: RoundRecord, playerId: string, isScorer: boolean, { userId }: Actor): RoundRecord {
  requireOwner(record, userId);
  const card = requireGolfer(record, playerId);
  if (card.userId === userId && !isScorer) throw new Refusal('conflict', 'The owner of a round is always a scorer.');
  return withPlayer(record, { ...card, isScorer });
}

/** Passes the round, with its scoring, to another golfer's phone. The old owner goes on as a player. */
export function handOver(record: RoundRecord, playerId: string, { userId }: Actor): RoundRecord {
  const own = requireOwnCard(record.players, userId);
  const heir = requireGolfer(record, playerId);
  if (heir.userId === record.round.ownerId) return record;
  requireOwner(record, userId);
  const passed = { ...record, round: { ...record.round, ownerId: heir.userId } };
  return withPlayer(withPlayer(passed, { ...own, isScorer: false }), { ...heir, isScorer: true });
}
