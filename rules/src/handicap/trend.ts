import { addDays } from '../calendar';
import { toTenths } from '../numbers';
import type { HandicapRecord } from './replay';

interface TrendPoint {
  date: string;
  estimate: number;
}

/** The estimate at the end of each day that had a score, oldest first. */
export function trendOf({ scores }: Pick<HandicapRecord, 'scores'>): TrendPoint[] {
  const trend: TrendPoint[] = [];
  scores.forEach(({ date, estimate }, index) => {
    if (estimate !== null && scores[index + 1]?.date !== date) trend.push({ date, estimate });
  });
  return trend;
}

/** How far the estimate has moved in the last `days`, or since it began if that is later. Null with nothing to compare. */
export function changeOver(trend: readonly TrendPoint[], days: number, today: string): number | null {
  const since = addDays(today, -days);
  const before = trend.filter(({ date }) => date <= since).at(-1) ?? trend[0];
  const now = trend.at(-1);
  return before && now && before !== now ? toTenths(now.estimate - before.estimate) / 10 : null;
}
