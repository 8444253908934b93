import { countOf, formatHandicap } from '@parlark/rules/format';
import { roundHalfUp } from '@parlark/rules/numbers';
import { nineOf } from '@parlark/rules/round/layout';
import type { PlayedRound } from '@parlark/rules/round/played';
import { CARD_ROWS, type Player } from '@parlark/rules/round/types';
import { formatDay } from '../../utils/dates';

function extentOf({ playOrder, totals, status }: PlayedRound): string | null {
  if (totals.holesPlayed === 0) return 'No scores';
  if (totals.holesPlayed < playOrder.length) {
    return status === 'in_progress' ? `Thru ${totals.holesPlayed}` : countOf(totals.holesPlayed, 'hole');
  }
  if (nineOf(playOrder) === 1) return 'Back nine';
  return playOrder.length === CARD_ROWS ? null : countOf(playOrder.length, 'hole');
}

/** The line under a course's name, such as "Sat 2 Jan · White · Back nine". */
export function describeRound(round: PlayedRound): string {
  return [formatDay(round.date), round.tee.name, extentOf(round)].filter(Boolean).join(' · ');
}

/** The line under a player's name, such as "White · Index 12.4 · Gets 14". */
export function describeCard({ tee, handicapIndex, courseHandicap }: Player): string {
  const strokes = courseHandicap === null ? null : roundHalfUp(courseHandicap);
  const parts = [
    tee.name,
    handicapIndex !== null && `Index\u00a0${formatHandicap(handicapIndex)}`,
    strokes === null ? 'No handicap' : `${strokes < 0 ? 'Gives' : 'Gets'}\u00a0${Math.abs(strokes)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
