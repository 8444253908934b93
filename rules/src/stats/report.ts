import type { PlayedRound } from '../round/played';
import { STATS, STAT_IDS, type StatDefinition, type StatId } from './definitions';
import { roundsIn, type Period } from './period';
import { STAT_UNITS } from './units';

export interface Measured {
  /** Null when no hole has what the stat needs. */
  value: number | null;
  holes: number;
}

export function measure(
  { tally, unit }: Pick<StatDefinition, 'tally' | 'unit'>,
  rounds: readonly PlayedRound[],
): Measured {
  const { amount, holes } = tally(rounds);
  return { value: holes === 0 ? null : (amount * STAT_UNITS[unit].scale) / holes, holes };
}

export function statValue(id: StatId, rounds: readonly PlayedRound[]): number | null {
  return measure(STATS[id], rounds).value;
}

export function forEachStat<Value>(valueOf: (id: StatId) => Value): Record<StatId, Value> {
  return Object.fromEntries(STAT_IDS.map((id) => [id, valueOf(id)])) as Record<StatId, Value>;
}

interface StatLine extends Measured {
  /** This period's value less the one before; null unless both have one. */
  change: number | null;
}

interface StatReport {
  rounds: PlayedRound[];
  lines: Record<StatId, StatLine>;
}

type PeriodRounds = ReturnType<typeof roundsIn>;

export function computeStatLine(id: StatId, { current, before }: PeriodRounds): StatLine {
  const [now, then] = [measure(STATS[id], current), measure(STATS[id], before)];
  return { ...now, change: now.value === null || then.value === null ? null : now.value - then.value };
}

export function reportOn(career: readonly PlayedRound[], period: Period): StatReport {
  const periodRounds = roundsIn(career, period);
  return { rounds: periodRounds.current, lines: forEachStat((id) => computeStatLine(id, periodRounds)) };
}

/** A few holes, scaled to 18, would make a wild point on a chart. */
const LEAST_CHARTED_HOLES = 9;

/** A stat round by round. */
export function historyOf(id: StatId, rounds: readonly PlayedRound[]): { date: string; value: number }[] {
  return rounds.flatMap((round) => {
    const { value } = measure(STATS[id], [round]);
    return value === null || round.totals.holesPlayed < LEAST_CHARTED_HOLES ? [] : { date: round.date, value };
  });
}
