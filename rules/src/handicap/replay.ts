// A round's hole caps depend on the handicap of its day, so any change is worked out again from the oldest round.
import { sum } from '../numbers';
import { countsOnRecord, oldestFirst, type PlayedRound } from '../round/played';
import { CARD_ROWS } from '../round/types';
import { SCORES_ON_RECORD, averagingFor, handicapFrom } from './average';
import { roundedDifferential } from './differential';
import { NO_SCORES, exceptionalReduction, safeguardedWith } from './safeguards';
import { workingOf, type Omission, type Working } from './working';

export interface WorkedRound {
  round: PlayedRound;
  working: Working;
}

/** One 18-hole differential: a round, or two nines dated by the later. */
export interface HandicapScore {
  roundIds: string[];
  parts: WorkedRound[];
  date: string;
  differential: number;
  /** Whether it is among the lowest that today's estimate averages. */
  counted: boolean;
  /** The estimate once this score was in. */
  estimate: number | null;
  /** What an exceptional score takes off the safeguarded figure: 0, -1 or -2. */
  reduction: number;
}

export interface HandicapRecord {
  estimate: number | null;
  /** The estimate with exceptional score reductions and the soft and hard caps. */
  safeguarded: number | null;
  /** Every score, oldest first. */
  scores: HandicapScore[];
  waitingNine: WorkedRound | null;
  /** Each finished round's arithmetic, or why it has none, by round id. */
  rounds: Map<string, Working | Omission>;
}

/** The scores that the estimate is drawn from, newest first. */
export function latestScores({ scores }: Pick<HandicapRecord, 'scores'>): HandicapScore[] {
  return scores.slice(-SCORES_ON_RECORD).reverse();
}

/** The sort is stable, so among equal differentials the newer counts. */
function markCounted(scores: HandicapScore[]): void {
  const lowestFirst = latestScores({ scores }).sort((a, b) => a.differential - b.differential);
  for (const score of lowestFirst.slice(0, averagingFor(scores.length)?.lowest ?? 0)) score.counted = true;
}

/** A change to one round leaves nearly all the others with the handicap that they had on their day. */
const lastWorked = new WeakMap<PlayedRound, { index: number | null; working: Working | Omission }>();

function workingOff(index: number | null, round: PlayedRound): Working | Omission {
  const last = lastWorked.get(round);
  if (last?.index === index) return last.working;
  const working = workingOf(round, index);
  lastWorked.set(round, { index, working });
  return working;
}

/** Takes all of a golfer's rounds, in any order and state. */
export function replayHandicap(played: readonly PlayedRound[]): HandicapRecord {
  const rounds: HandicapRecord['rounds'] = new Map();
  const scores: HandicapScore[] = [];
  const differentials: number[] = [];
  let estimate: number | null = null;
  let safeguarded = NO_SCORES;
  let waiting: { nine: WorkedRound; since: number } | null = null;
  // A handicap changes overnight, so all the rounds of one day are played off the same one.
  let morning = { date: '', estimate: null as number | null, safeguarded: safeguarded.index };

  for (const round of played.filter(countsOnRecord).sort(oldestFirst)) {
    const { date } = round;
    if (date !== morning.date) morning = { date, estimate, safeguarded: safeguarded.index };
    const working = workingOff(morning.estimate, round);
    rounds.set(round.id, working);
    if (typeof working === 'string') continue;

    const parts = [{ round, working }];
    if (working.rows.length < CARD_ROWS) {
      if (!waiting) {
        waiting = { nine: { round, working }, since: scores.length };
        continue;
      }
      parts.unshift(waiting.nine);
      waiting = null;
    }

    const exact = sum(parts.map((part) => part.working.exactDifferential));
    const differential = roundedDifferential(exact);
    const reduction = exceptionalReduction(morning.safeguarded, exact);
    differentials.push(differential);
    estimate = handicapFrom(differentials);
    safeguarded = safeguardedWith(safeguarded, { date, differential, reduction });
    const roundIds = parts.map((part) => part.round.id);
    scores.push({ roundIds, parts, date, differential, counted: false, estimate, reduction });
    if (waiting && scores.length - waiting.since >= SCORES_ON_RECORD) waiting = null;
  }

  markCounted(scores);
  return { estimate, safeguarded: safeguarded.index, scores, waitingNine: waiting?.nine ?? null, rounds };
}
