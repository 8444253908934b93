// How a golfer comes into someone else's round, or turns it down.
import { Refusal } from '../refusal';
import { findOwnCard, requireOwnCard } from '../round/access';
import { deleteCard, withPlayer } from '../round/lifecycle';
import { countsOnRecord } from '../round/played';
import type { Known } from '../round/start';
import type { Actor, Player, RoundRecord } from '../round/types';
import { asGuestCard, releaseCard, withNewCard } from './players';

export function acceptCard(record: RoundRecord, { userId }: Actor): RoundRecord {
  return withPlayer(record, { ...requireOwnCard(record.players, userId), accepted: true });
}

/** The scorer keeps the card as a guest's, so the group's scores and games stand. */
export function declineCard(record: RoundRecord, actor: Actor): RoundRecord {
  const card = requireOwnCard(record.players, actor.userId);
  if (card.accepted) throw new Refusal('conflict', 'You have already accepted this card. Delete the round instead.');
  return withPlayer(deleteCard(record, actor), asGuestCard(card));
}

/**
 * A block takes the blocked golfer out of the blocker's own round, and declines a card kept for the blocker.
 * A card that its golfer accepted and finished is part of their record, and stays.
 */
export function afterBlock(record: RoundRecord, blockedId: string, actor: Actor): RoundRecord {
  if (record.round.ownerId !== actor.userId) {
    return findOwnCard(record.players, actor.userId)?.accepted === false ? declineCard(record, actor) : record;
  }
  const theirs = findOwnCard(record.players, blockedId);
  return theirs && !countsOnRecord(theirs) ? releaseCard(record, theirs.id, actor) : record;
}

/** The card of a golfer who deleted the round. They have only one, so it is the one they come back to. */
export function formerCard({ players }: RoundRecord, userId: string): Player | undefined {
  return players.find((card) => card.userId === userId && card.status === 'deleted');
}

export function claimableCards(record: RoundRecord, userId: string): Player[] {
  const former = formerCard(record, userId);
  return former ? [former] : record.players.filter((card) => card.userId === null && card.status !== 'deleted');
}

interface Joiner {
  /** A card to claim, or the id for a new one. */
  playerId: string;
  teeId?: string | null;
  name: string;
}

/** For a golfer who holds an invite: claims a card with its scores, or starts a new one. */
export function joinRound(record: RoundRecord, joiner: Joiner, actor: Actor, known?: Known): RoundRecord {
  const { playerId, teeId, name } = joiner;
  const { userId } = actor;
  if (findOwnCard(record.players, userId)) return acceptCard(record, actor);

  const card = record.players.find(({ id }) => id === playerId);
  if (!card) return withNewCard(record, { id: playerId, userId, name, teeId }, userId, known);
  if (!claimableCards(record, userId).includes(card)) throw new Refusal('conflict', 'That card is already taken.');

  const completedAt = card.status === 'deleted' ? record.round.finishedAt : card.completedAt;
  return withPlayer(record, { ...asGuestCard({ ...card, completedAt }), userId, name });
}
