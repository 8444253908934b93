import { span } from '../numbers';
import { CARD_ROWS } from './types';

export const ALL_ROWS = span(1, CARD_ROWS);
export const FRONT_ROWS = ALL_ROWS.slice(0, 9);
export const BACK_ROWS = ALL_ROWS.slice(9);

export function ninesInPlayOrder([first = 1]: readonly number[]): number[][] {
  return BACK_ROWS.includes(first) ? [BACK_ROWS, FRONT_ROWS] : [FRONT_ROWS, BACK_ROWS];
}

export function inCardOrder(rows: readonly number[]): number[] {
  return [...rows].sort((a, b) => a - b);
}
