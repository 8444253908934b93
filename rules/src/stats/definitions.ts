// The one table of stats. The server, the screens and the export all read it.
import {
  hitFairway,
  hitGreen,
  isDoubleOrWorse,
  isHoleOut,
  isParOrBetter,
  isSandSave,
  isThreePutt,
  isUnderPar,
  isUpAndDown,
  missedFairway,
  missedGreen,
  type HoleTest,
} from './holes';
import { fromTotals, times, total, trouble, type HoleFigure, type Tally } from './tally';
import type { StatUnit } from './units';

export interface StatDefinition {
  label: string;
  unit: StatUnit;
  tally: Tally;
  meaning: string;
  /** 1 where more is better, −1 where less is, 0 where it depends. */
  direction: -1 | 0 | 1;
}

const stat =
  (direction: StatDefinition['direction']) =>
  (label: string, unit: StatUnit, tally: Tally, meaning: string): StatDefinition => ({
    label,
    unit,
    tally,
    meaning,
    direction,
  });
const [lower, neither, higher] = [stat(-1), stat(0), stat(1)];

const strokes: HoleFigure = (hole) => hole.gross;
const toPar: HoleFigure = (hole) => hole.toPar;
const putts: HoleFigure = (hole) => hole.putts;
const hasPar: HoleTest = (hole) => hole.par !== null;
const hasDrive: HoleTest = (hole) => hole.drive !== null;
const hasGreen: HoleTest = (hole) => hole.gir !== null;
const hasPutts: HoleTest = (hole) => hole.putts !== null;
const onPar =
  (par: number): HoleTest =>
  (hole) =>
    hole.par === par;
const scored =
  (overPar: number): HoleTest =>
  (hole) =>
    hole.toPar === overPar;
const greensAmong = (among: HoleTest): Tally => times(hitGreen, (hole) => hasGreen(hole) && among(hole));

const scoring = {
  scoringAverage: lower('Scoring average', 'perRound', fromTotals('gross'), 'Strokes for 18 holes.'),
  toPar: lower('Score to par', 'roundToPar', fromTotals('toPar'), 'Strokes over or under par for 18 holes.'),
  netToPar: lower(
    'Net score to par',
    'roundToPar',
    fromTotals('netToPar'),
    'Your score to par after handicap strokes, for 18 holes.',
  ),
  frontNine: lower(
    'Front nine',
    'perNine',
    total(strokes, ({ hole }) => hole <= 9),
    'Strokes for holes 1 to 9.',
  ),
  backNine: lower(
    'Back nine',
    'perNine',
    total(strokes, ({ hole }) => hole > 9),
    'Strokes for holes 10 to 18.',
  ),
  par3Average: lower('Par 3 average', 'perHole', total(strokes, onPar(3)), 'Strokes on a par 3.'),
  par4Average: lower('Par 4 average', 'perHole', total(strokes, onPar(4)), 'Strokes on a par 4.'),
  par5Average: lower('Par 5 average', 'perHole', total(strokes, onPar(5)), 'Strokes on a par 5.'),
  eagles: higher(
    'Eagles or better',
    'perRound',
    times((hole) => (hole.toPar ?? 0) <= -2, hasPar),
    'Holes of two or more under par, in 18.',
  ),
  birdies: higher('Birdies', 'perRound', times(scored(-1), hasPar), 'Holes of one under par, in 18.'),
  pars: higher('Pars', 'perRound', times(scored(0), hasPar), 'Holes of level par, in 18.'),
  bogeys: neither('Bogeys', 'perRound', times(scored(1), hasPar), 'Holes of one over par, in 18.'),
  doublesOrWorse: lower(
    'Doubles or worse',
    'perRound',
    times(isDoubleOrWorse, hasPar),
    'Holes of two or more over par, in 18.',
  ),
  parOrBetterPct: higher(
    'Par or better',
    'percent',
    times(isParOrBetter, hasPar),
    'The share of holes played in par or better.',
  ),
  bounceBackPct: higher(
    'Bounce back',
    'percent',
    times(isUnderPar, (hole) => hasPar(hole) && (hole.previousToPar ?? 0) > 0),
    'Birdie or better straight after a bogey or worse.',
  ),
};

const driving = {
  fairwayPct: higher(
    'Fairways hit',
    'percent',
    times(hitFairway, hasDrive),
    'Tee shots that found the fairway, par 3s aside.',
  ),
  missLeftPct: lower(
    'Missed left',
    'percent',
    times(({ drive }) => drive === 'left', hasDrive),
    'Tee shots that finished left of the fairway.',
  ),
  missRightPct: lower(
    'Missed right',
    'percent',
    times(({ drive }) => drive === 'right', hasDrive),
    'Tee shots that finished right of the fairway.',
  ),
  toParFromFairway: lower(
    'Score from the fairway',
    'holeToPar',
    total(toPar, hitFairway),
    'Your score to par on a hole where you hit the fairway.',
  ),
  toParOffFairway: lower(
    'Score after a miss',
    'holeToPar',
    total(toPar, missedFairway),
    'Your score to par on a hole where you missed the fairway.',
  ),
  penaltiesPerRound: lower(
    'Penalties',
    'perRound',
    trouble('penalties'),
    'Penalty strokes in 18 holes, on cards that hold more than strokes.',
  ),
};

const approach = {
  girPct: higher(
    'Greens in regulation',
    'percent',
    times(hitGreen, hasGreen),
    'On the green with two putts left for par.',
  ),
  par3GirPct: higher('Greens on par 3s', 'percent', greensAmong(onPar(3)), 'Par 3 greens reached in one.'),
  par4GirPct: higher('Greens on par 4s', 'percent', greensAmong(onPar(4)), 'Par 4 greens reached in two or fewer.'),
  par5GirPct: higher('Greens on par 5s', 'percent', greensAmong(onPar(5)), 'Par 5 greens reached in three or fewer.'),
  girFromFairwayPct: higher(
    'Greens from the fairway',
    'percent',
    greensAmong(hitFairway),
    'Greens in regulation after hitting the fairway.',
  ),
  girOffFairwayPct: higher(
    'Greens after a miss',
    'percent',
    greensAmong(missedFairway),
    'Greens in regulation after missing the fairway.',
  ),
};

const shortGame = {
  scramblingPct: higher(
    'Scrambling',
    'percent',
    times(isParOrBetter, missedGreen),
    'Par or better after missing the green.',
  ),
  upAndDownPct: higher(
    'Up and down',
    'percent',
    times(isUpAndDown, missedGreen),
    'One putt or none after missing the green, whatever the score.',
  ),
  sandSavePct: higher(
    'Sand saves',
    'percent',
    times(isSandSave, (hole) => missedGreen(hole) && (hole.sand ?? 0) > 0),
    'One bunker shot and at most one putt, on holes with sand and a missed green.',
  ),
  sandShotsPerRound: lower(
    'Bunker shots',
    'perRound',
    trouble('sand'),
    'Shots from sand in 18 holes, on cards that hold more than strokes.',
  ),
  holeOutsPerRound: higher('Chip-ins', 'perRound', times(isHoleOut, hasPutts), 'Holes finished with no putt, in 18.'),
  toParMissedGreen: lower(
    'Score off the green',
    'holeToPar',
    total(toPar, missedGreen),
    'Your score to par on a hole where you missed the green.',
  ),
};

const putting = {
  puttsPerRound: lower('Putts', 'perRound', total(putts), 'Putts in 18 holes. A hole you picked up on is left out.'),
  puttsPerGir: lower(
    'Putts per green hit',
    'perHole',
    total(putts, hitGreen),
    'Putts on a green reached in regulation.',
  ),
  puttsPerMissedGreen: lower(
    'Putts per green missed',
    'perHole',
    total(putts, missedGreen),
    'Putts after missing the green.',
  ),
  onePuttPct: higher(
    'One-putts',
    'percent',
    times((hole) => hole.putts === 1, hasPutts),
    'The share of holes finished with one putt.',
  ),
  twoPuttPct: neither(
    'Two-putts',
    'percent',
    times((hole) => hole.putts === 2, hasPutts),
    'The share of holes finished with two putts.',
  ),
  threePuttPct: lower(
    'Three-putt rate',
    'percent',
    times(isThreePutt, hasPutts),
    'The share of holes that took three putts or more.',
  ),
  threePuttsPerRound: lower(
    'Three-putts',
    'perRound',
    times(isThreePutt, hasPutts),
    'Holes that took three putts or more, in 18.',
  ),
  birdieConversionPct: higher(
    'Birdie chances taken',
    'percent',
    times(isUnderPar, hitGreen),
    'Birdie or better on greens reached in regulation.',
  ),
};

export const STATS = { ...scoring, ...driving, ...approach, ...shortGame, ...putting };

export type StatId = keyof typeof STATS;

const idsOf = (stats: Partial<typeof STATS>): StatId[] => Object.keys(stats) as StatId[];

export const STAT_IDS = idsOf(STATS);

export const STAT_GROUPS = {
  scoring: { title: 'Scoring', ids: idsOf(scoring) },
  driving: { title: 'Driving', ids: idsOf(driving) },
  approach: { title: 'Approach', ids: idsOf(approach) },
  shortGame: { title: 'Short game', ids: idsOf(shortGame) },
  putting: { title: 'Putting', ids: idsOf(putting) },
};

export type StatGroup = keyof typeof STAT_GROUPS;

export const STAT_GROUP_IDS = Object.keys(STAT_GROUPS) as StatGroup[];
