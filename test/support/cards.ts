// One golfer's finished cards, as the stats read them.
import { playedRoundOf } from '@parlark/rules/round/played';
import { PARS, aRound } from './golf';

export function aPlayedRound(scores, { card = {}, ...request } = {}) {
  const record = aRound({ A: { scores, ...card } }, { isFinished: true, ...request });
  return playedRoundOf(record, record.players[0]);
}

/** Every hole so many over par, with the same details. */
export const allHoles = (overPar, details = {}) => PARS.map((par) => ({ strokes: par + overPar, ...details }));

// prettier-ignore
const WORKED = [
  // strokes, putts, fairway, sand, penalties     par  to par  green hit
  [4, 2, 'hit'],                                // 4    0      yes
  [5, 2, 'right'],                              // 4   +1
  [2, 1],                                       // 3   −1      yes
  [7, 2, 'right', null, 1],                     // 5   +2
  [4, 1, 'left', 1],                            // 4    0
  [5, 3, 'hit'],                                // 4   +1      yes
  [4, 2, null, 1],                              // 3   +1
  [3, 1, 'hit'],                                // 5   −2      yes
  [4, 2, 'right'],                              // 4    0      yes
  [3, 0, 'hit'],                                // 4   −1
  [3, 2],                                       // 3    0      yes
  [6, 2, 'left'],                               // 5   +1
  [7, 3, 'right', 2],                           // 4   +3
  [4, 2, 'hit'],                                // 4    0      yes
  [5, 1, 'right', null, 1],                     // 4   +1
  [3, 2],                                       // 3    0      yes
  [5, 1, 'hit'],                                // 5    0
  [5, 2, 'hit'],                                // 4   +1
];

/** A 79 with a little of everything, whose stats are worked out on paper in the tests. */
export const WORKED_CARD = WORKED.map(([strokes, putts, fairway, sand, penalties]) => ({
  strokes,
  putts,
  fairway,
  sand,
  penalties,
}));
