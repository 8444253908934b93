// The two ways a round's games change. The app loads this at start, so it imports none of the games themselves.
import { Refusal, invalidField } from '../refusal';
import { requireEditable, requireOwnCard, requireOwner, requirePlayer } from '../round/access';
import { isEntered } from '../round/card';
import { holdToPresent } from '../round/futureStamps';
import { compareStamps, isLater, type Stamp } from '../round/stamp';
import type { Actor, RoundRecord } from '../round/types';
import { lineUpOf, withLineUp, wolfInTurn } from './lineUp';
import type { Call, Game, GameTerms, GameType, StampedCall } from './types';

/** Replaces the round's games. One that stays keeps the calls made in it, and a new one learns who has left. */
export function setGames(record: RoundRecord, terms: readonly GameTerms[], { userId }: Actor): RoundRecord {
  requireOwner(record, userId);
  const leftCalls = record.games.flatMap(({ calls = [] }) => calls.filter(({ kind, isOn }) => kind === 'left' && isOn));
  const inheritedCalls = [...new Map(leftCalls.map((call) => [keyOf(call), call])).values()];
  const games = terms.map((game) => {
    const before = record.games.find(({ id, type }) => id === game.id && type === game.type);
    return {
      ...withLineUp(game, record.players),
      calls: before ? (before.calls ?? []) : inheritedCalls,
      held: before?.held ?? [],
    };
  });
  return { ...record, games };
}

/** Calls as they travel: the body of `PUT /rounds/:id/calls`. */
export interface CallBatch {
  deviceId: string;
  calls: { gameId: string; call: Call; editedAt: string; seq: number }[];
}

const ONLY_IN: Partial<Record<Call['kind'], GameType>> = {
  wolf: 'wolf',
  mishap: 'animals',
  last: 'animals',
  potato: 'hot_potato',
};

/** Calls with the same key replace each other. */
function keyOf(call: Call): string {
  const topic = 'segment' in call ? call.segment : 'animal' in call ? call.animal : '';
  return [call.kind, call.hole, call.playerId, topic].join('/');
}

/** The stamps that a new call on the hole must come after. */
export function stampsOn({ calls = [] }: Game, hole: number): Stamp[] {
  return calls.filter((call) => call.hole === hole).map(({ stamp }) => stamp);
}

function mergeCall(game: Game, call: StampedCall, now: number): Game {
  const { calls = [] } = game;
  const { stamp, held } = holdToPresent(call.stamp, stampsOn(game, call.hole), game.held ?? [], now);
  const replaced = calls.find((other) => keyOf(other) === keyOf(call));
  if (!isLater(stamp, replaced?.stamp)) return game;
  const merged = [...calls.filter((other) => other !== replaced), { ...call, stamp }];
  return { ...game, held, calls: merged.sort((a, b) => compareStamps(a.stamp, b.stamp)) };
}

function wasScoredBefore({ scores }: RoundRecord, playerIds: string[], { hole, stamp }: StampedCall): boolean {
  const entries = scores.filter((score) => score.hole === hole && playerIds.includes(score.playerId));
  return entries.some((score) => isEntered(score) && isLater(stamp, score.stamps.strokes));
}

function requireCallAllowed(record: RoundRecord, game: Game, call: StampedCall, userId: string): void {
  const caller = requireOwnCard(record.players, userId);
  requireEditable(caller, requirePlayer(record.players, call.playerId), call.stamp[0]);

  const { players } = lineUpOf(game, record.players);
  const { holes } = record.round;
  if (!players.includes(call.playerId)) throw invalidField('playerId', 'That player is not in this game.');
  if (!holes.includes(call.hole)) throw invalidField('hole', `Hole ${call.hole} is not in this round.`);
  if ((ONLY_IN[call.kind] ?? game.type) !== game.type) throw invalidField('kind', 'This game has no such call.');
  if (call.kind === 'wolf' && (call.pick === call.playerId || ![...players, 'lone', 'blind'].includes(call.pick))) {
    throw invalidField('pick', 'The Wolf picks another player in the game, or goes alone.');
  }
  if (call.kind === 'press' && !game.pressesAllowed)
    throw new Refusal('conflict', 'This game is played without presses.');

  // A scorer can put any hole right. A player makes only the calls that are theirs to make.
  if (caller.isScorer) return;
  if (call.kind === 'press' && wasScoredBefore(record, players, call)) {
    throw new Refusal('forbidden', `Hole ${call.hole} already has scores, so only the scorer can change its press.`);
  }
  const wolf = wolfInTurn(players, holes.indexOf(call.hole), holes.length) ?? call.playerId;
  if (call.kind === 'wolf' && wolf !== call.playerId) {
    throw new Refusal('forbidden', `You are not the Wolf on hole ${call.hole}.`);
  }
}

/** Merges calls as scores merge: the latest of each wins, whatever the order of arrival. */
export function makeCalls(record: RoundRecord, { deviceId, calls }: CallBatch, { userId, at }: Actor): RoundRecord {
  requireOwnCard(record.players, userId);
  const games = new Map(record.games.map((game) => [game.id, game]));
  for (const { gameId, call, editedAt, seq } of calls) {
    const game = games.get(gameId);
    if (!game) throw new Refusal('conflict', 'That game is no longer part of this round.');
    const stamped: StampedCall = { ...call, stamp: [Date.parse(editedAt), deviceId, seq] };
    requireCallAllowed(record, game, stamped, userId);
    games.set(gameId, mergeCall(game, stamped, Date.parse(at)));
  }
  return { ...record, games: [...games.values()] };
}
