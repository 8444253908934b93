import type { TeeFigures } from '../course/types';
import { courseHandicapOn } from '../handicap/strokes';
import { Refusal } from '../refusal';
import { requireEditable, requireOwnCard, requirePlayer } from './access';
import type { Actor, Player, RoundRecord } from './types';

export function withPlayer(record: RoundRecord, player: Player): RoundRecord {
  return { ...record, players: record.players.map((other) => (other.id === player.id ? player : other)) };
}

function completed(card: Player, at: string): Player {
  return card.status === 'in_progress' ? { ...card, status: 'completed', completedAt: at } : card;
}

/** Guests cannot score themselves, so when no scorer is playing with them the first golfer who is becomes one. */
function ensureScorerForGuests(record: RoundRecord): RoundRecord {
  const playing = record.players.filter(({ status }) => status === 'in_progress');
  const needsScorer = playing.some(({ userId }) => userId === null) && !playing.some(({ isScorer }) => isScorer);
  const successor = playing.find(({ userId, accepted }) => userId !== null && accepted);
  return needsScorer && successor ? withPlayer(record, { ...successor, isScorer: true }) : record;
}

/** Completes the golfer's own card while the others play on. */
export function finishOwnCard(record: RoundRecord, { userId, at }: Actor): RoundRecord {
  const card = { ...completed(requireOwnCard(record.players, userId), at), accepted: true };
  return ensureScorerForGuests(withPlayer(record, card));
}

/** A scorer finishes the round for everyone; any other player finishes only their own card. */
export function finishRound(record: RoundRecord, actor: Actor): RoundRecord {
  if (!requireOwnCard(record.players, actor.userId).isScorer) return finishOwnCard(record, actor);
  return {
    ...record,
    round: { ...record.round, finishedAt: record.round.finishedAt ?? actor.at },
    players: record.players.map((card) => completed(card, actor.at)),
  };
}

/** With an official link the card stays completed until the platform accepts it; without one it is posted at once. */
export function postCard(record: RoundRecord, { userId }: Actor, isLinked: boolean): RoundRecord {
  const card = requireOwnCard(record.players, userId);
  if (card.status === 'in_progress') throw new Refusal('conflict', 'Finish the round before posting it.');
  if (card.status === 'posted') return record;
  const posting: Partial<Player> = isLinked
    ? { official: { state: 'queued', reason: null } }
    : { status: 'posted', official: null };
  return withPlayer(record, { ...card, ...posting, accepted: true });
}

/** The golfers who can still open the round. With none left, nothing of it need be kept. */
export function membersOf({ players }: Pick<RoundRecord, 'players'>): string[] {
  return players.flatMap(({ userId, status }) => (userId !== null && status !== 'deleted' ? userId : []));
}

/** Takes the round out of the golfer's record. Their strokes stay for the group, which gets a new owner if need be. */
export function deleteCard(record: RoundRecord, { userId, at }: Actor): RoundRecord {
  const card = completed(requireOwnCard(record.players, userId), at);
  const without = withPlayer(record, {
    ...card,
    status: 'deleted',
    isScorer: false,
    note: '',
    official: null,
    shots: [],
  });
  if (record.round.ownerId !== userId) return without;

  const members = without.players.filter((player) => player.userId !== null && player.status !== 'deleted');
  const heir = members.find(({ isScorer }) => isScorer) ?? members.find(({ accepted }) => accepted) ?? members[0];
  if (!heir) return without;
  return withPlayer({ ...without, round: { ...without.round, ownerId: heir.userId } }, { ...heir, isScorer: true });
}

/** The body of `PUT /rounds/:id/players/:playerId`. */
export interface CardChanges {
  name?: string;
  teeId?: string | null;
  tee?: TeeFigures;
  handicapIndex?: number | null;
  courseHandicap?: number | null;
  note?: string;
}

export function changeCard(record: RoundRecord, playerId: string, changes: CardChanges, actor: Actor): RoundRecord {
  const editor = requireOwnCard(record.players, actor.userId);
  const card = requirePlayer(record.players, playerId);
  requireEditable(editor, card, Date.parse(actor.at));
  if (changes.note !== undefined && card !== editor) throw new Refusal('forbidden', 'A note belongs to its golfer.');
  if (changes.name !== undefined && card.userId !== null)
    throw new Refusal('forbidden', 'Only a guest can be renamed.');

  const next = { ...card, ...changes };
  if (changes.courseHandicap === undefined) {
    if (changes.handicapIndex === null) next.courseHandicap = null;
    else if (next.handicapIndex !== null && (changes.tee || changes.handicapIndex !== undefined)) {
      next.courseHandicap = courseHandicapOn(next.handicapIndex, next.tee, record.round.holes);
    }
  }
  return withPlayer(record, next);
}
