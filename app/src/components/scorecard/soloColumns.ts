// A golfer playing alone has room on the card for putts, fairways and greens.
import { sum } from '@parlark/rules/numbers';
import { greenInRegulation, type CardHole } from '@parlark/rules/round/card';

export interface SoloColumn {
  name: string;
  ofHole: (hole: CardHole) => string | number | null;
  /** Null while no hole has the figure. */
  ofHoles: (holes: CardHole[]) => string | number | null;
}

const FAIRWAYS = { left: 'Left', hit: 'Hit', right: 'Right', 'n/a': null };

const fairwayOf = ({ fairway }: CardHole): string | null => fairway && FAIRWAYS[fairway];

function greenOf(hole: CardHole): string | null {
  const isHit = greenInRegulation(hole, hole.par);
  return isHit === null ? null : isHit ? 'Hit' : 'Miss';
}

function tally(results: (string | null)[]): string | null {
  const known = results.filter((result) => result !== null);
  return known.length === 0 ? null : `${known.filter((result) => result === 'Hit').length}/${known.length}`;
}

function totalPutts(holes: CardHole[]): number | null {
  const known = holes.flatMap(({ putts }) => putts ?? []);
  return known.length === 0 ? null : sum(known);
}

export const SOLO_COLUMNS: SoloColumn[] = [
  { name: 'Putts', ofHole: ({ putts }) => putts, ofHoles: totalPutts },
  { name: 'Drive', ofHole: fairwayOf, ofHoles: (holes) => tally(holes.map(fairwayOf)) },
  { name: 'GIR', ofHole: greenOf, ofHoles: (holes) => tally(holes.map(greenOf)) },
];
