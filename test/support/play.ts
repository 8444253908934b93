// Sets golf up through the API, for a golfer from `server.addGolfer()`.
import { randomUUID } from 'node:crypto';
import { PARS, STROKE_INDEXES, cellsFor } from './golf';

/** A course with a card and no map: par 72, rated 72.0 and 113 unless told otherwise. */
export async function addCourse(
  golfer,
  { name = 'Test Links', pars = PARS, strokeIndexes = STROKE_INDEXES, tees = [{}] } = {},
) {
  const body = {
    id: randomUUID(),
    name,
    lat: 52.1,
    lng: -1.2,
    holes: pars.map((par, at) => ({ number: at + 1, par, strokeIndex: strokeIndexes[at] })),
    tees: tees.map((tee) => ({ id: randomUUID(), name: 'White', gender: 'male', rating: 72, slope: 113, ...tee })),
  };
  return golfer.api('POST /courses', { body });
}

/** `others` are the rest of the group: `{ name }` for a guest, `{ userId }` for a golfer. */
export function startRoundOn({ course, tees }, golfer, { own = {}, others = [], ...fields } = {}) {
  const players = [{ userId: golfer.id, ...own }, ...others].map((player) => ({ id: randomUUID(), ...player }));
  const body = {
    id: randomUUID(),
    courseId: course.id,
    teeId: tees[0].id,
    date: '2026-06-01',
    source: 'live',
    players,
  };
  return golfer.api('POST /rounds', { body: { ...body, ...fields } });
}

let seq = 0;

/** `cards` holds each player's scores in play order, in the order of the round's players. */
export function sendScores(golfer, { round, players }, cards) {
  const cells = cellsFor(round.holes, Object.fromEntries(cards.map((entries, at) => [players[at].id, entries])));
  const editedAt = new Date().toISOString();
  const scores = cells.map(({ changes, ...cell }) => ({ ...cell, ...changes, editedAt, seq: ++seq }));
  return golfer.api('PUT /rounds/:id/scores', { params: { id: round.id }, body: { deviceId: 'test', scores } });
}

export async function playRound(course, golfer, cards, fields) {
  const view = await startRoundOn(course, golfer, fields);
  await sendScores(golfer, view, cards);
  return golfer.api('POST /rounds/:id/complete', { params: { id: view.round.id } });
}
