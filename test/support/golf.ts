// Builders for rounds, with no server.
import { randomUUID } from 'node:crypto';
import { finishRound } from '@parlark/rules/round/lifecycle';
import { applyEdits } from '@parlark/rules/round/scoring';
import { startRound } from '@parlark/rules/round/start';

export const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4];
export const STROKE_INDEXES = [7, 3, 15, 11, 1, 9, 17, 5, 13, 8, 16, 12, 2, 6, 10, 18, 4, 14];
export const ACTOR = { userId: 'user-0', at: '2026-06-01T09:00:00.000Z' };

export function aTee({ pars = PARS, strokeIndexes = STROKE_INDEXES, ...figures } = {}) {
  const holes = pars.map((par, at) => ({ par, strokeIndex: strokeIndexes[at] ?? null, metres: null }));
  return { name: 'White', gender: 'male', rating: 72, slope: 113, nines: [], holes, ...figures };
}

/** A number is strokes, 'X' a pick-up, and an object any of a hole score's fields. */
export function changesFor(entry) {
  if (entry === 'X') return { pickedUp: true };
  return typeof entry === 'number' ? { strokes: entry } : entry;
}

/** Each player's scores in play order, by player id, as edits; null leaves a hole blank. */
export function cellsFor(holes, scoresByPlayer) {
  return Object.entries(scoresByPlayer).flatMap(([playerId, entries]) =>
    entries.flatMap((entry, at) => (entry === null ? [] : { playerId, hole: holes[at], changes: changesFor(entry) })),
  );
}

/** `players` is `{ A: { scores: [4, 'X'], courseHandicap: 12 } }`. Ids are the names, and the first player owns the round. */
export function aRound(players, { isFinished = false, ...request } = {}) {
  const entries = Object.entries(players);
  const cards = entries.map(([id, { scores, ...card }], at) => ({
    id,
    name: id,
    userId: at === 0 ? ACTOR.userId : null,
    tee: aTee(),
    ...card,
  }));
  const outing = {
    id: randomUUID(),
    courseId: 'course',
    courseName: 'Test Links',
    teeId: null,
    date: '2026-06-01',
    source: 'live',
  };
  const started = startRound({ ...outing, players: cards, ...request }, ACTOR);
  const cells = cellsFor(started.round.holes, Object.fromEntries(entries.map(([id, { scores = [] }]) => [id, scores])));
  const scored = applyEdits(
    started,
    cells.map((cell) => ({ ...cell, stamp: [1, 'builder', 0] })),
    ACTOR.userId,
  );
  return isFinished ? finishRound(scored, ACTOR) : scored;
}
