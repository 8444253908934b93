// Builders for rounds with side games, with no server.
import { makeCalls } from '@parlark/rules/games/changes';
import { newGame } from '@parlark/rules/games/setup';
import { ACTOR, aRound } from './golf';

/** Its id is its type. */
export const aGame = (type, { stakeCents = 100, pressesAllowed = false, ...settings } = {}) =>
  newGame(type, type, { stakeCents, pressesAllowed, settings });

/** `cards` is `{ A: [4, 'X'] }`, or `{ A: { scores, courseHandicap } }` for more. */
export function aRoundOf(games, cards, request = {}) {
  const players = Object.entries(cards).map(([id, card]) => [id, Array.isArray(card) ? { scores: card } : card]);
  return aRound(Object.fromEntries(players), { games: [games].flat(), ...request });
}

let seq = 0;

/** Makes calls in the round's first game, as its owner. */
export function withCalls(record, ...calls) {
  const stamped = calls.map((call) => ({
    gameId: record.games[0].id,
    call: { isOn: true, ...call },
    editedAt: ACTOR.at,
    seq: ++seq,
  }));
  return makeCalls(record, { deviceId: 'builder', calls: stamped }, ACTOR);
}
