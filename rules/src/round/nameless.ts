import { FORMER_GOLFER } from '../golfer';
import { findOwnCard } from './access';
import { deleteCard } from './lifecycle';
import type { Actor, Player, RoundRecord } from './types';

function namelessCard(card: Player): Player {
  return { ...card, userId: null, name: FORMER_GOLFER, handicapIndex: null };
}

/** The round once a golfer's account is gone: the group keeps their strokes, and nothing that says whose they were. */
export function leaveNameless(record: RoundRecord, actor: Actor): RoundRecord {
  const left = findOwnCard(record.players, actor.userId) ? deleteCard(record, actor) : record;
  const players = left.players.map((player) => (player.userId === actor.userId ? namelessCard(player) : player));
  return { ...left, players };
}

/** The same for a guest's card that was once theirs, unless another golfer has claimed it since. */
export function forgetGuestName(record: RoundRecord, playerId: string): RoundRecord {
  const players = record.players.map((card) => (card.id === playerId && !card.userId ? namelessCard(card) : card));
  return { ...record, players };
}
