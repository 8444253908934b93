import { countOf } from '@parlark/rules/format';
import { nineOf } from '@parlark/rules/round/layout';
import type { PlayedRound } from '@parlark/rules/round/played';
import { CARD_ROWS } from '@parlark/rules/round/types';
import { formatDay } from '../../utils/dates';

function extentOf({ playOrder, totals, status }: PlayedRound): string | null {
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
