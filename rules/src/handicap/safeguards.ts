// Rules 5.7 to 5.9 of the Rules of Handicapping. They give the second figure, never the estimate.
import { DAY_MS } from '../calendar';
import { roundHalfUp, toTenths } from '../numbers';
import { SCORES_ON_RECORD, handicapFrom } from './average';

const SOFT_CAP_TENTHS = 30;
const HARD_CAP_TENTHS = 50;
const LOW_INDEX_DAYS = 365;

/** Keeps a gap of exactly 7 or 10 from falling short in floating point. */
const MARGIN = 1e-9;

interface DatedIndex {
  /** Midnight UTC on the date of the score, in milliseconds. */
  timestamp: number;
  index: number;
}

interface Safeguarded {
  index: number | null;
  /** The latest 20, each with the reductions it has had. */
  differentials: number[];
  lows: DatedIndex[];
}

export const NO_SCORES: Safeguarded = { index: null, differentials: [], lows: [] };

export function exceptionalReduction(indexInEffect: number | null, exactDifferential: number): number {
  if (indexInEffect === null) return 0;
  const gap = indexInEffect - exactDifferential + MARGIN;
  if (gap >= 10) return -2;
  return gap >= 7 ? -1 : 0;
}

export function limitRise(average: number, lowIndex: number): number {
  const low = toTenths(lowIndex);
  const excess = toTenths(average) - low - SOFT_CAP_TENTHS;
  return excess <= 0 ? average : (low + Math.min(HARD_CAP_TENTHS, SOFT_CAP_TENTHS + roundHalfUp(excess / 2))) / 10;
}

/** The indexes that are, or may yet become, the lowest of the year up to `date`. The first is the low index. */
export function addLowIndexCandidate(lows: readonly DatedIndex[], date: string, index: number): DatedIndex[] {
  const timestamp = Date.parse(date);
  const windowStart = timestamp - LOW_INDEX_DAYS * DAY_MS;
  return [...lows.filter((low) => low.timestamp >= windowStart && low.index < index), { timestamp, index }];
}

export function safeguardedWith(
  before: Safeguarded,
  { date, differential, reduction }: { date: string; differential: number; reduction: number },
): Safeguarded {
  const differentials = [...before.differentials, differential].slice(-SCORES_ON_RECORD).map((own) => own + reduction);
  const average = handicapFrom(differentials);
  if (average === null || differentials.length < SCORES_ON_RECORD) return { index: average, differentials, lows: [] };
  const index = limitRise(average, before.lows[0]?.index ?? average);
  return { index, differentials, lows: addLowIndexCandidate(before.lows, date, index) };
}
