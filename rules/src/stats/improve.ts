// Where a golfer's strokes go, measured against a golfer a little better: against perfection every card would say "hit more greens".
import type { PlayedRound } from '../round/played';
import { handicapScoringLike, typical, type BenchmarkId } from './benchmarks';
import { STATS, type StatId } from './definitions';
import { hitFairway, hitGreen, missedFairway, missedGreen, roundsShortOf, type HoleTest } from './holes';
import { measure, statValue } from './report';
import { times, total, type HoleFigure } from './tally';
import { formatStat } from './units';

type Rounds = readonly PlayedRound[];

interface Suspect {
  title: string;
  stat: BenchmarkId;
  /** Strokes a round for each unit of the stat. */
  price: (rounds: Rounds) => number;
  /** The sentence up to its cost, given the golfer's own figure. */
  says: (figure: string, rounds: Rounds) => string;
}

const valueOf = (id: StatId, rounds: Rounds): number => statValue(id, rounds) ?? 0;

/** Penalties and third putts are priced by themselves, so they are taken out of what a miss costs. */
const strikingToPar: HoleFigure = ({ toPar, penalties, putts }) =>
  toPar === null ? null : toPar - (penalties ?? 0) - Math.max(0, (putts ?? 0) - 2);

/** What a miss costs this golfer on one hole; null until they have both hit and missed. */
function costOfMiss(missed: HoleTest, hit: HoleTest): (rounds: Rounds) => number | null {
  const tallies = [total(strikingToPar, missed), total(strikingToPar, hit)];
  return (rounds) => {
    const [afterMiss = null, afterHit = null] = tallies.map(
      (tally) => measure({ tally, unit: 'perHole' }, rounds).value,
    );
    return afterMiss === null || afterHit === null ? null : Math.max(0, afterMiss - afterHit);
  };
}

function holesARound(which: HoleTest): (rounds: Rounds) => number {
  const tally = times(which, ({ par }) => par !== null);
  return (rounds) => measure({ tally, unit: 'perRound' }, rounds).value ?? 0;
}

const costOfMissedGreen = costOfMiss(missedGreen, hitGreen);
const costOfMissedFairway = costOfMiss(missedFairway, hitFairway);
const drivesARound = holesARound(({ par }) => par !== 3);

const LOPSIDED = 1.5;

function usualMiss(rounds: Rounds): string {
  const [left, right] = [valueOf('missLeftPct', rounds), valueOf('missRightPct', rounds)];
  if (Math.max(left, right) < LOPSIDED * Math.min(left, right)) return 'both ways';
  return left > right ? 'mostly left' : 'mostly right';
}

const BY_SKILL: Suspect[] = [
  {
    title: 'Approach shots',
    stat: 'girPct',
    price: (rounds) => (18 / 100) * (costOfMissedGreen(rounds) ?? 1),
    says: (figure) => `You hit ${figure} of greens in regulation`,
  },
  {
    title: 'Chipping and pitching',
    stat: 'upAndDownPct',
    price: (rounds) => (18 / 100) * (1 - valueOf('girPct', rounds) / 100),
    says: (figure) => `You get up and down ${figure} of the time`,
  },
  {
    title: 'Driving accuracy',
    stat: 'fairwayPct',
    price: (rounds) => (drivesARound(rounds) / 100) * (costOfMissedFairway(rounds) ?? 0),
    says: (figure, rounds) => `You hit ${figure} of fairways and miss ${usualMiss(rounds)}`,
  },
  {
    title: 'Lag putting',
    stat: 'threePuttsPerRound',
    price: () => 1,
    says: (figure) => `You three-putt ${figure} times in 18 holes`,
  },
  {
    title: 'Keeping it in play',
    stat: 'penaltiesPerRound',
    price: () => 1,
    says: (figure) => `You take ${figure} penalties in 18 holes`,
  },
];

/** All that a card of bare strokes can tell. */
const BY_PAR = ([3, 4, 5] as const).map((par): Suspect => ({
  title: `Par ${par}s`,
  stat: `par${par}Average`,
  price: holesARound((hole) => hole.par === par),
  says: (figure) => `You average ${figure} on par ${par}s`,
}));

interface Leak {
  title: string;
  stat: StatId;
  strokes: number;
  sentence: string;
}

const LEAST_HOLES = 54;
const LEAST_HOLES_A_STAT = 9;
const LEAST_STROKES = 0.1;
const HANDICAP_STEP = 5;
const LEAKS_SHOWN = 3;

function leaksAmong(suspects: Suspect[], rounds: Rounds, handicap: number): Leak[] {
  return suspects
    .flatMap(({ title, stat, price, says }) => {
      const { value, holes } = measure(STATS[stat], rounds);
      if (value === null || holes < LEAST_HOLES_A_STAT) return [];
      const strokes = (typical(stat, handicap) - value) * STATS[stat].direction * price(rounds);
      const sentence = `${says(formatStat(value, STATS[stat].unit), rounds)}, which costs you ${strokes.toFixed(1)} strokes a round.`;
      return strokes < LEAST_STROKES ? [] : { title, stat, strokes, sentence };
    })
    .sort((a, b) => b.strokes - a.strokes)
    .slice(0, LEAKS_SHOWN);
}

interface Improvement {
  /** Rounds scored hole by hole that are still wanted before there is anything to say. */
  roundsNeeded: number;
  /** The handicap that the strokes are lost to. */
  against: number;
  /** False when the cards hold too few putts and fairways to tell one skill from another. */
  isBySkill: boolean;
  leaks: Leak[];
}

export function whereToImprove(rounds: Rounds): Improvement {
  const roundsNeeded = roundsShortOf(LEAST_HOLES, measure(STATS.pars, rounds).holes);
  const isBySkill = measure(STATS.girPct, rounds).holes >= LEAST_HOLES / 2;
  const byHole = rounds.filter(({ totalOnly }) => totalOnly === null);
  let against = handicapScoringLike(byHole) ?? 0;
  if (roundsNeeded > 0) return { roundsNeeded, against, isBySkill, leaks: [] };
  for (;;) {
    against = Math.max(0, against - HANDICAP_STEP);
    const leaks = leaksAmong(isBySkill ? BY_SKILL : BY_PAR, byHole, against);
    if (leaks.length === LEAKS_SHOWN || against === 0) return { roundsNeeded, against, isBySkill, leaks };
  }
}
