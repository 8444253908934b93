import { FORMER_GOLFER } from '../golfer';
import { findOwnCard } from './access';
import { deleteCard } from './lifecycle';
import type { Actor, RoundRecord } from './types';

/** The round once a golfer's account is gone: the group keeps their strokes, and nothing that says whose they were. */
export function leaveNameless(record: RoundRecord, actor: Actor): RoundRecord {
  const left = findOwnCard(record.players, actor.userId) ? deleteCard(record, actor) : record;
  const players = left.players.map((player) =>
    player.userId === actor.userId ? { ...player, userId: null, name: FORMER_GOLFER, handicapIndex: null } : player,
  );
  return { ...left, players };
}
