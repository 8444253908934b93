import type { CardHole } from '@parlark/rules/round/card';

export interface Nine {
  name: string;
  includes: (row: CardHole) => boolean;
}

const NINES: Nine[] = [
  { name: 'Out', includes: ({ hole }) => hole <= 9 },
  { name: 'In', includes: ({ hole }) => hole > 9 },
];

/** The halves of the card that have any of these rows. */
export function ninesOf(rows: readonly CardHole[]): Nine[] {
  return NINES.filter(({ includes }) => rows.some(includes));
}
