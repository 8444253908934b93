import type { Period } from '@parlark/rules/stats/period';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const chosen = createStore<Period>(() => 'last10');

export const choosePeriod = (period: Period): void => chosen.setState(period, true);

/** The period that every Stats page is showing. */
export function usePeriod(): Period {
  return useStore(chosen);
}

/** What a trend is measured against. */
export function periodBefore(period: Period): string {
  return typeof period === 'number' ? String(period - 1) : 'the rounds before';
}
