import { roundedDifferential } from '@parlark/rules/handicap/differential';
import { replayHandicap, type HandicapRecord } from '@parlark/rules/handicap/replay';
import type { PlayedRound } from '@parlark/rules/round/played';
import type { Database } from '../database/connect';
import { findPlayedRounds } from '../rounds/playedRounds';

export interface RoundFigures {
  adjustedGross: number;
  /** For a nine, its own nine-hole differential. */
  differential: number;
}

const replayed = new WeakMap<readonly PlayedRound[], HandicapRecord>();

export async function findHandicapRecord(db: Database, userId: string): Promise<HandicapRecord> {
  const played = await findPlayedRounds(db, userId);
  const record = replayed.get(played) ?? replayHandicap(played);
  replayed.set(played, record);
  return record;
}

export async function findEstimate(db: Database, userId: string): Promise<number | null> {
  return (await findHandicapRecord(db, userId)).estimate;
}

/** What each of a golfer's rounds comes to in their handicap record, by round id. */
export async function findRoundFigures(db: Database, userId: string): Promise<Map<string, RoundFigures>> {
  const figures = new Map<string, RoundFigures>();
  for (const [roundId, working] of (await findHandicapRecord(db, userId)).rounds) {
    if (typeof working === 'string') continue;
    const differential = roundedDifferential(working.exactDifferential);
    figures.set(roundId, { adjustedGross: working.adjustedGross, differential });
  }
  return figures;
}
