import { invalidField, Refusal } from '../refusal';
import type { Player, RoundRecord } from './types';

/** The part of a player that decides what they may do. */
export type Seat = Pick<Player, 'id' | 'userId' | 'name' | 'isScorer' | 'accepted' | 'status' | 'completedAt'>;

export function roundNotFound(): Refusal {
  return new Refusal('not_found', 'This round was deleted, or you are not in it.');
}

export function findOwnCard<Card extends Seat>(players: readonly Card[], userId: string): Card | undefined {
  return players.find((player) => player.userId === userId && player.status !== 'deleted');
}

/** The one membership check: a golfer sees a round exactly while they have a card in it. */
export function requireOwnCard<Card extends Seat>(players: readonly Card[], userId: string): Card {
  const card = findOwnCard(players, userId);
  if (!card) throw roundNotFound();
  return card;
}

export function requirePlayer<Card extends Seat>(players: readonly Card[], playerId: string): Card {
  const player = players.find(({ id }) => id === playerId);
  if (!player) throw invalidField('playerId', 'That player is not in this round.');
  return player;
}

export function requireOwner({ round, players }: RoundRecord, userId: string): void {
  requireOwnCard(players, userId);
  if (round.ownerId !== userId) throw new Refusal('forbidden', 'Only the golfer who made the round can do that.');
}

/** `at` is when the edit was made, so that one made offline before the card was completed still merges. */
export function mayEditCard(editor: Seat, card: Seat, at: number): boolean {
  if (editor.id === card.id) return true;
  if (!editor.isScorer) return false;
  return card.userId === null || card.completedAt === null || at <= Date.parse(card.completedAt);
}

export function requireEditable(editor: Seat, card: Seat, at: number): void {
  if (mayEditCard(editor, card, at)) return;
  const who = card.completedAt !== null && card.userId !== null ? card.name : `${card.name} or the scorer`;
  throw new Refusal('forbidden', `Only ${who} can change this card.`);
}

export function requireHoleByHole({ totalOnly }: Pick<Player, 'totalOnly'>): void {
  if (totalOnly !== null) throw new Refusal('conflict', 'This round was entered as a total, so it has no holes.');
}

/** The round as one golfer may see it. */
export function seenBy(record: RoundRecord, userId: string): RoundRecord {
  const own = requireOwnCard(record.players, userId);
  const players = record.players.map((player) =>
    player === own ? player : { ...player, note: '', official: null, shots: [] },
  );
  return { ...record, players };
}
