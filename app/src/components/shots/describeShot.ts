import { FOOT_METRES, formatLength } from '@parlark/rules/distance/units';
import type { Units } from '@parlark/rules/golfer';
import { CLUBS } from '@parlark/rules/shots/clubs';
import { lengthOf } from '@parlark/rules/shots/played';
import type { Shot } from '@parlark/rules/shots/types';

/** A golfer who plays in yards putts in feet. */
export const PUTT_UNITS = {
  yards: {
    name: 'feet',
    symbol: 'ft',
    metres: FOOT_METRES,
    usual: [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 35, 40, 50, 60, 80],
  },
  metres: {
    name: 'metres',
    symbol: 'm',
    metres: 1,
    usual: [0.3, 0.6, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 25],
  },
};

/** Such as "Driver 243 yd" or "Putt 15 ft"; null when nothing is known yet. */
export function captionOf(shot: Shot, units: Units): string | null {
  if (shot.lie === 'green') {
    const { metres, symbol } = PUTT_UNITS[units];
    return shot.puttMetres === null ? 'Putt' : `Putt ${Number((shot.puttMetres / metres).toFixed(1))} ${symbol}`;
  }
  const length = lengthOf(shot);
  return (
    [shot.club && CLUBS[shot.club].name, length !== null && formatLength(length, units)].filter(Boolean).join(' ') ||
    null
  );
}
