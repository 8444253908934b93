import { isEntered } from '../round/card';
import type { PlayedRound } from '../round/played';
import { ALL_ROWS, ninesInPlayOrder } from '../round/rows';

/**
 * The rows that a card is posted as, or null when it holds no whole nine. Since 2024 a nine goes as a nine, and 10 to 17
 * holes go as 18 for the platform to fill.
 */
export function postableRows(round: Pick<PlayedRound, 'holes' | 'playOrder' | 'totalOnly'>): number[] | null {
  const isTotal = round.totalOnly !== null;
  const played = new Set(round.holes.filter((hole) => isTotal || isEntered(hole)).map(({ hole }) => hole));
  const wholeNine = ninesInPlayOrder(round.playOrder).find((rows) => rows.every((row) => played.has(row)));
  if (!wholeNine || (isTotal && played.size % wholeNine.length !== 0)) return null;
  return played.size === wholeNine.length ? wholeNine : ALL_ROWS;
}
