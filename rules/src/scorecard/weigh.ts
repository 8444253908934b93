// Turns what the cells of a paper card look like into strokes, by what golfers tend to score and what they added up to.
import { LIMITS } from '../limits';
import { span, sum, sumIfKnown } from '../numbers';
import { COMMONEST_PAR } from '../round/layout';
import type { Guess, Notation } from './types';

/** How likely a cell is to show each number, as written: "5", "12", "+1", "-1". What is left over is no number. */
export type Sighting = ReadonlyMap<string, number>;

interface SightedHole {
  sighting: Sighting;
  par: number | null;
}

/** One player's nine holes. */
export interface SightedNine {
  holes: SightedHole[];
  total: Sighting;
}

interface WeighedHole extends Guess {
  certainty: number;
}

const SURE = 0.9;
const STROKES = span(0, LIMITS.strokes.max);
const HARDLY_A_NUMBER = 0.08;
const PLAINLY_A_NUMBER = 0.6;
/** Rough shares of club golfers' holes, from three under par up; anything further out is `RARE`. */
const OVER_PAR_SHARES = [0.0005, 0.004, 0.05, 0.25, 0.29, 0.2, 0.1, 0.05, 0.024, 0.012, 0.006, 0.003];
const RARE = 0.0015;
/** How often a written total is not the sum of its holes. */
const MISADDED = 0.08;
/** The chance that a wrong total lands on any one number. */
const STRAY_TOTAL = 0.04;
/** Most cards count strokes, so strokes over par must fit this many times better. */
const STROKES_HEAD_START = 20;
/** A mark that is no score counts this much against a number that is one. */
const STRAY_MARK = 0.003;
const TOTALS = span(0, 9 * LIMITS.strokes.max);

const oddsOf = (sighting: Sighting, text: string | number): number => sighting.get(String(text)) ?? 0;

const oddsOverPar = (sighting: Sighting, over: number): number => oddsOf(sighting, over) + oddsOf(sighting, `+${over}`);

const numberOdds = (sighting: Sighting): number => sum([...sighting.values()]);

/** How much the cell looks like each count of strokes, indexed by the count. */
function looksOf({ sighting, par }: SightedHole, notation: Notation): number[] {
  return STROKES.map((strokes) => {
    if (strokes < LIMITS.strokes.min) return 0;
    return notation === 'strokes' ? oddsOf(sighting, strokes) : oddsOverPar(sighting, strokes - (par ?? COMMONEST_PAR));
  });
}

function shareOfHoles(strokes: number, par: number | null): number {
  if (strokes < LIMITS.strokes.min) return 0;
  if (par === null) return sum([3, 4, 4, 5].map((some) => shareOfHoles(strokes, some))) / 4;
  return OVER_PAR_SHARES[Math.max(0, strokes - par + 3)] ?? RARE;
}

export function likeliestNotation(nines: readonly SightedNine[]): Notation {
  const holes = nines.flatMap((nine) => nine.holes).filter(({ sighting }) => numberOdds(sighting) > 0.5);
  const holeFit = (hole: SightedHole, notation: Notation): number =>
    sum(looksOf(hole, notation).map((looks, strokes) => looks * shareOfHoles(strokes, hole.par)));
  const fit = (notation: Notation): number => sum(holes.map((hole) => Math.log(1e-4 + holeFit(hole, notation))));
  return fit('toPar') > fit('strokes') + Math.log(STROKES_HEAD_START) ? 'toPar' : 'strokes';
}

/** By the cell alone, indexed by strokes. A scribble, or a number that is no score, could stand for any. */
function strokeOdds(hole: SightedHole, notation: Notation): number[] {
  const looks = looksOf(hole, notation);
  const stray = Math.max(1e-6, 1 - sum(looks)) * STRAY_MARK;
  const odds = looks.map((alike, strokes) =>
    strokes < LIMITS.strokes.min ? 0 : alike * shareOfHoles(strokes, hole.par) + stray,
  );
  return odds.map((own) => own / sum(odds));
}

/** The odds of each sum of two independent counts. */
function added(a: readonly number[], b: readonly number[]): number[] {
  return span(0, a.length + b.length - 2).map((total) => sum(b.map((odds, part) => odds * (a[total - part] ?? 0))));
}

/** Golfers who write strokes over par may total either those or their strokes. The size of the total says which. */
function totalOdds({ holes, total }: SightedNine, notation: Notation, strokes: number): number {
  const par = notation === 'toPar' ? sumIfKnown(holes.map((hole) => hole.par)) : null;
  if (par === null) return notation === 'strokes' ? oddsOf(total, strokes) : 0;
  const lowestGross = par - 5;
  return (
    (strokes >= lowestGross ? oddsOf(total, strokes) : 0) +
    (strokes - par < lowestGross ? oddsOverPar(total, strokes - par) : 0)
  );
}

/** In strokes; null unless it is plain to read. */
export function writtenTotal(nine: SightedNine, notation: Notation): number | null {
  return TOTALS.find((strokes) => strokes >= 18 && totalOdds(nine, notation, strokes) > SURE) ?? null;
}

/** Each hole's likeliest strokes, given its own cell, the other eight and the written total. */
export function weighNine(nine: SightedNine, notation: Notation): WeighedHole[] {
  const alone = nine.holes.map((hole) => strokeOdds(hole, notation));
  const unhelpful = (1 - numberOdds(nine.total) * (1 - MISADDED)) * STRAY_TOTAL;
  const totals = TOTALS.map((strokes) => unhelpful + (1 - MISADDED) * totalOdds(nine, notation, strokes));

  return nine.holes.map(({ sighting, par }, at) => {
    const rest = alone.filter((_, other) => other !== at).reduce(added, [1]);
    const fitWithTotal = (strokes: number): number =>
      sum(rest.map((share, others) => share * (totals[strokes + others] ?? 0)));
    const odds = (alone[at] ?? []).map((own, strokes) => own * fitWithTotal(strokes));
    const [best, isNumber] = [Math.max(...odds), numberOdds(sighting)];
    if (isNumber < HARDLY_A_NUMBER || (notation === 'toPar' && par === null)) {
      return { value: null, unreadable: true, certainty: 0 };
    }
    const certainty = (best / sum(odds)) * Math.min(1, isNumber / PLAINLY_A_NUMBER);
    return { value: odds.indexOf(best), unreadable: certainty < SURE, certainty };
  });
}
