import type { Database } from '../database/connect';

export interface RoundFigures {
  adjustedGross: number | null;
  differential: number | null;
}

export function findEstimate(_db: Database, _userId: string): Promise<number | null> {
  return Promise.resolve(null);
}

/** What each of a golfer's rounds comes to in their handicap record, by round id. */
export function findRoundFigures(_db: Database, _userId: string): Promise<Map<string, RoundFigures>> {
  return Promise.resolve(new Map<string, RoundFigures>());
}
