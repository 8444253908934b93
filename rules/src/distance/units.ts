import type { Units } from '../golfer';

const METRES_PER_UNIT: Record<Units, number> = { yards: 0.9144, metres: 1 };

export const FOOT_METRES = METRES_PER_UNIT.yards * (1 / 3);

export const UNIT_NAMES: Record<Units, string> = { yards: 'Yards', metres: 'Metres' };
export const UNIT_SYMBOL: Record<Units, string> = { yards: 'yd', metres: 'm' };

/** A distance as the golfer reads it: whole yards or whole metres. */
export function inUnits(metres: number, units: Units): number {
  return Math.floor(metres / METRES_PER_UNIT[units] + 0.5);
}

export function toMetres(distance: number, units: Units): number {
  return distance * METRES_PER_UNIT[units];
}

/** "243 yd". */
export function formatLength(metres: number, units: Units): string {
  return `${inUnits(metres, units)} ${UNIT_SYMBOL[units]}`;
}
