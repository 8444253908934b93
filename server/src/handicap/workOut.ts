import { roundedDifferential } from '@parlark/rules/handicap/differential';
import { latestScores, replayHandicap, type HandicapScore } from '@parlark/rules/handicap/replay';
import { trendOf } from '@parlark/rules/handicap/trend';
import type { PlayedRound } from '@parlark/rules/round/played';

const TREND_POINTS = 20;

/** For a nine, the differential is its own nine-hole one. */
export type RoundFigures = [roundId: string, adjustedGross: number, differential: number];

/** All that the API tells of a golfer's handicap record. */
export interface WorkedHandicap {
  estimate: number | null;
  summary: {
    estimate: number | null;
    safeguarded: number | null;
    history: Pick<HandicapScore, 'roundIds' | 'date' | 'differential' | 'counted'>[];
    waitingNine: string | null;
    trend: ReturnType<typeof trendOf>;
  };
  figures: RoundFigures[];
}

export function workOutHandicap(played: readonly PlayedRound[]): WorkedHandicap {
  const record = replayHandicap(played);
  const { estimate, safeguarded, waitingNine } = record;
  const history = latestScores(record).map(({ roundIds, date, differential, counted }) => {
    return { roundIds, date, differential, counted };
  });
  const figures: RoundFigures[] = [];
  for (const [roundId, working] of record.rounds) {
    if (typeof working === 'string') continue;
    figures.push([roundId, working.adjustedGross, roundedDifferential(working.exactDifferential)]);
  }
  const trend = trendOf(record).slice(-TREND_POINTS);
  return {
    estimate,
    summary: { estimate, safeguarded, history, waitingNine: waitingNine?.round.id ?? null, trend },
    figures,
  };
}
