import { remembered } from '../remembered';
import { greenInRegulation } from '../round/card';
import { countsOnRecord, oldestFirst, type PlayedRound } from '../round/played';

/** A scored hole as the stats read it. Null is unknown, and keeps the hole out of any stat that needs the figure. */
export interface StatHole {
  hole: number;
  groundHole: number;
  par: number | null;
  gross: number;
  pickedUp: boolean;
  toPar: number | null;
  /** The hole played just before, when that one has a score. */
  previousToPar: number | null;
  putts: number | null;
  gir: boolean | null;
  drive: 'hit' | 'left' | 'right' | null;
  penalties: number | null;
  sand: number | null;
}

function readHoles({ holes, playOrder, totalOnly }: PlayedRound): StatHole[] {
  if (totalOnly !== null) return [];
  const byRow = new Map(holes.map((hole) => [hole.hole, hole]));
  const read: StatHole[] = [];
  let previousToPar: number | null = null;
  for (const row of playOrder) {
    const entry = byRow.get(row);
    if (!entry || entry.gross === null) {
      previousToPar = null;
      continue;
    }
    const { hole, groundHole, par, gross, pickedUp, fairway, penalties, sand } = entry;
    const toPar = par === null ? null : gross - par;
    const putts = pickedUp || entry.putts === null || entry.putts >= gross ? null : entry.putts;
    const [gir, drive] = [greenInRegulation(entry, par), fairway === 'n/a' ? null : fairway];
    read.push({ hole, groundHole, par, gross, pickedUp, toPar, previousToPar, putts, gir, drive, penalties, sand });
    previousToPar = toPar;
  }
  return read;
}

/** A round's scored holes in playing order; none for a round entered as a total. */
export const scoredHoles = remembered<PlayedRound, readonly StatHole[]>(readHoles);

/** The rounds that stats and trophies are made of, oldest first. */
export function careerOf(rounds: readonly PlayedRound[]): PlayedRound[] {
  return rounds.filter((round) => countsOnRecord(round) && round.totals.gross !== null).sort(oldestFirst);
}

export type HoleTest = (hole: StatHole) => boolean;

export const isParOrBetter: HoleTest = ({ toPar }) => toPar !== null && toPar <= 0;
export const isUnderPar: HoleTest = ({ toPar }) => toPar !== null && toPar < 0;
export const isDoubleOrWorse: HoleTest = ({ toPar }) => toPar !== null && toPar >= 2;
export const isThreePutt: HoleTest = ({ putts }) => putts !== null && putts >= 3;
export const isUpAndDown: HoleTest = ({ gir, putts }) => gir === false && putts !== null && putts <= 1;
export const isSandSave: HoleTest = (hole) => hole.sand === 1 && isUpAndDown(hole);
export const isHoleOut: HoleTest = ({ putts }) => putts === 0;
export const hitFairway: HoleTest = ({ drive }) => drive === 'hit';
export const missedFairway: HoleTest = ({ drive }) => drive === 'left' || drive === 'right';
export const hitGreen: HoleTest = ({ gir }) => gir === true;
export const missedGreen: HoleTest = ({ gir }) => gir === false;

/** How many more full rounds it takes to have `least` holes. */
export function roundsShortOf(least: number, holes: number): number {
  return Math.max(0, Math.ceil((least - holes) / 18));
}
